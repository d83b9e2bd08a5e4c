import Store from 'lucide-react-native/icons/store';
import type { Schemas } from '../../../api/types';
import { RemoteImage } from '../../../components/RemoteImage';

interface ShopCoverProps {
  shop: Schemas['ShopSummary'];
  className: string;
}

export function ShopCover({ shop, className }: ShopCoverProps) {
  return <RemoteImage url={shop.thumbnailUrl} placeholderIcon={Store} className={className} />;
}
