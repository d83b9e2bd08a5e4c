import type { Schemas } from '../../api/types';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';

export function useCityName(city: Schemas['City'] | null): string {
  const language = useLanguage();
  return city ? getLocalName(city, language) : '';
}
