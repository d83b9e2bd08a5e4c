import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Handshake from 'lucide-react-native/icons/handshake';
import Languages from 'lucide-react-native/icons/languages';
import School from 'lucide-react-native/icons/school';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { Schemas } from '../../api/types';
import type { IconSource } from '../../components/Icon';

export const CATEGORY_ICONS: Record<Schemas['PlaceCategory'], IconSource> = {
  language_centre: Languages,
  labour_export: Building,
  study_abroad: GraduationCap,
  station: TrainFront,
  supermarket: ShoppingCart,
  school: School,
  organisation: Handshake,
};
