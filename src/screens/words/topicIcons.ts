import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Factory from 'lucide-react-native/icons/factory';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import Recycle from 'lucide-react-native/icons/recycle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { Schemas } from '../../api/types';
import type { IconSource } from '../../components/Icon';

export const TOPIC_ICONS: Record<Schemas['DictionaryTopic'], IconSource> = {
  immigration: IdCard,
  'city-hall': Landmark,
  tax: ReceiptJapaneseYen,
  insurance: ShieldCheck,
  labour: BriefcaseBusiness,
  factory: Factory,
  construction: HardHat,
  farming: Sprout,
  'food-industry': ChefHat,
  care: HandHeart,
  hospital: Stethoscope,
  housing: House,
  bank: CreditCard,
  phone: Smartphone,
  transport: TrainFront,
  rubbish: Recycle,
  disaster: Siren,
};
