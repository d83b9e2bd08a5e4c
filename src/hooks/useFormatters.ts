import { createFormatters, type Formatters } from '../lib/formatters';
import { useLanguage } from '../store/hooks';

const FORMATTERS = { vi: createFormatters('vi'), ja: createFormatters('ja') };

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
