import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import type { Message } from '../../api/chat';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

export const listingQuoteSchema = z.object({
  id: z.string(),
  title: z.string(),
  priceText: z.string(),
  imageUrl: z.string().nullable(),
});

export type ListingQuote = z.infer<typeof listingQuoteSchema>;

interface ListingCardProps {
  title: string;
  caption?: string;
  imageUrl: string | null;
  accessory?: ReactNode;
}

export function ListingCard({ title, caption, imageUrl, accessory }: ListingCardProps) {
  return (
    <View className="flex-row items-center gap-2.5 rounded-control border border-border bg-surface p-2">
      <RemoteImage url={imageUrl} placeholderIcon={ShoppingBag} className="h-12 w-12 rounded-tag" />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

/** The listing that a stored message quotes. It opens the listing while that is available. */
export function QuotedListing({ listing }: Pick<Message, 'listing'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!listing) return <ListingCard title={t('chat.listingUnavailable')} imageUrl={null} />;

  const caption = t(listing.status === 'sold' ? 'content.statuses.sold' : 'chat.viewListing');
  return (
    <Touchable
      role="link"
      aria-label={`${listing.title}, ${caption}`}
      onPress={() => navigation.navigate('Listing', { id: listing.targetId })}
    >
      <ListingCard title={listing.title} caption={caption} imageUrl={listing.imageUrl} />
    </Touchable>
  );
}
