import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useSetListingStatusMutation } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/Toast';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useCurrentUser } from '../../../store/hooks';
import { useOpenChat } from '../../chat/useOpenChat';
import { usePriceTexts } from '../usePriceTexts';

interface ListingProps {
  listing: Schemas['Listing'];
}

function SaleStatusButton({ listing }: ListingProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runMemberAction = useMemberAction();
  const [setListingStatus, { isLoading }] = useSetListingStatusMutation();
  const status = listing.status === 'sold' ? 'active' : 'sold';

  async function changeStatus() {
    await setListingStatus({ id: listing.id, status }).unwrap();
    showToast({ message: t(`market.statusChanged.${status}`) });
  }

  return (
    <Button
      variant="secondary"
      icon={status === 'sold' ? CircleCheck : RotateCcw}
      label={t(`market.changeStatus.${status}`)}
      isLoading={isLoading}
      onPress={() => runMemberAction(changeStatus)}
    />
  );
}

function MessageSellerButton({ listing }: ListingProps) {
  const { t } = useTranslation();
  const openChat = useOpenChat();
  const [priceText] = usePriceTexts(listing);
  const quote = { id: listing.id, title: listing.title, priceText, imageUrl: listing.thumbnailUrl };
  return (
    <Button
      icon={MessageCircle}
      label={t('market.messageSeller')}
      onPress={() => openChat({ memberId: listing.sellerId, listing: quote })}
    />
  );
}

/** The seller marks the listing as sold or on sale; others message the seller while it is on sale. */
export function ListingBottomBar({ listing }: ListingProps) {
  const isSeller = useCurrentUser()?.id === listing.sellerId;
  const hasAction = listing.status === 'active' || (isSeller && listing.status === 'sold');
  if (!hasAction) return null;
  return (
    <BottomBar>
      {isSeller ? (
        <SaleStatusButton listing={listing} />
      ) : (
        <MessageSellerButton listing={listing} />
      )}
    </BottomBar>
  );
}
