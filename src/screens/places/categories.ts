import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Handshake from 'lucide-react-native/icons/handshake';
import Languages from 'lucide-react-native/icons/languages';
import School from 'lucide-react-native/icons/school';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { IconSource } from '../../components/Icon';

type Category = Schemas['PlaceCategory'];

export const CATEGORY_ICONS: Record<Category, IconSource> = {
  language_centre: Languages,
  labour_export: Building,
  study_abroad: GraduationCap,
  station: TrainFront,
  supermarket: ShoppingCart,
  school: School,
  organisation: Handshake,
};

const CATEGORIES = Object.keys(CATEGORY_ICONS) as Category[];
const COUNTRIES = ['VN', 'JP'] as const;

export function usePlaceOptions() {
  const { t } = useTranslation();
  return {
    categoryOptions: CATEGORIES.map((value) => ({ value, label: t(`places.categories.${value}`) })),
    countryOptions: COUNTRIES.map((value) => ({ value, label: t(`common.countries.${value}`) })),
  };
}
