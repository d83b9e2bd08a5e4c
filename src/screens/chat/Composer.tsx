import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldRules } from '../../api/fieldRules';
import { IconButton } from '../../components/IconButton';
import { UploadTile } from '../../components/images/UploadTile';
import { useImageUploads } from '../../components/images/useImageUploads';
import { MessageBar } from '../../components/MessageBar';
import { useForm } from '../../hooks/useForm';
import { toImageUrls, type FormImage } from '../../lib/formImages';
import { ListingCard, listingQuoteSchema, type ListingQuote } from './ListingCard';
import type { OutgoingMessage } from './useOutbox';

interface ComposerProps {
  conversationId: string;
  /** Replaces the draft's quote whenever it changes. */
  listingToQuote: ListingQuote | undefined;
  /** While false, the user can type but not send. */
  isReady: boolean;
  onSend: (message: OutgoingMessage) => void;
}

export function Composer({ conversationId, listingToQuote, isReady, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const form = useForm({
    draftKey: `chat:${conversationId}`,
    nullableFields: { listing: listingQuoteSchema },
    initialValues: { text: '', images: [] as FormImage[], listing: null as ListingQuote | null },
    rules: fieldRules.sendMessage,
    async onSubmit({ text, images, listing }, clientId) {
      const imageUrl = toImageUrls(images)[0] ?? null;
      const createdAt = new Date().toISOString();
      onSend({ clientId, text: text.trim(), imageUrl, listing, createdAt });
    },
  });
  const textField = form.getField('text');
  const imageField = form.getField('images');
  const { pickFormImages, getTileProps, uploadError } = useImageUploads(imageField);
  const { text, images, listing } = form.values;
  const [image] = images;

  const setQuote = useEffectEvent((quote: ListingQuote) => form.setValues({ listing: quote }));
  useEffect(() => {
    if (listingToQuote) setQuote(listingToQuote);
  }, [listingToQuote]);

  async function attachImage() {
    const pickedImages = await pickFormImages(1);
    if (pickedImages.length > 0) imageField.onChange(pickedImages);
  }

  return (
    <View>
      {listing && (
        <View className="border-t border-border px-3 py-2">
          <ListingCard
            {...listing}
            caption={listing.priceText}
            accessory={
              <IconButton
                icon={X}
                size={20}
                color="tertiary"
                label={t('chat.removeQuote')}
                onPress={() => form.setValues({ listing: null })}
              />
            }
          />
        </View>
      )}
      {image && (
        <View className="flex-row border-t border-border px-3 py-2">
          <UploadTile key={image.key} purpose="chat" {...getTileProps(image)} />
        </View>
      )}
      <MessageBar
        value={text}
        onChange={textField.onChange}
        placeholder={t('chat.placeholder')}
        sendLabel={t('chat.send')}
        canSend={isReady && (text.trim() !== '' || image !== undefined)}
        onSend={form.submit}
        error={textField.error ?? imageField.error ?? uploadError}
        accessory={
          <IconButton
            icon={ImagePlus}
            color="secondary"
            label={t('images.add')}
            onPress={attachImage}
          />
        }
      />
    </View>
  );
}
