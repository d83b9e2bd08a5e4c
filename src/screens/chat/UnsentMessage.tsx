import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isConnectionError } from '../../api/requestError';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useConnectedSocket } from './ChatProvider';
import { ListingCard } from './ListingCard';
import { MessageBubble } from './MessageBubble';
import type { Outbox, OutboxEntry } from './useOutbox';

interface UnsentMessageProps {
  entry: OutboxEntry;
  outbox: Outbox;
}

function FailureActions({ entry: { error, ...message }, outbox }: UnsentMessageProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const socket = useConnectedSocket();
  const isRefused = error !== undefined && !isConnectionError(error) && error.status !== 400;
  return (
    <View className="items-end gap-1.5 pb-1.5">
      <Text role="alert" variant="caption" color="danger" className="text-right">
        {isRefused ? getErrorMessage(error) : t('chat.failed')}
      </Text>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          isCompact
          label={t('chat.discard')}
          onPress={() => outbox.discardMessage(message.clientId)}
        />
        <Button
          variant="secondary"
          isCompact
          icon={RotateCw}
          label={t('chat.resend')}
          isDisabled={!socket}
          onPress={() => outbox.retryMessage(message)}
        />
      </View>
    </View>
  );
}

/** A message that is being sent, or that failed. */
export function UnsentMessage({ entry, outbox }: UnsentMessageProps) {
  const { t } = useTranslation();
  const { text, imageUrl, listing, isSending } = entry;
  return (
    <MessageBubble
      isOwn
      senderName={t('chat.you')}
      text={text}
      imageUrl={imageUrl}
      thumbnailUrl={imageUrl}
      quote={listing && <ListingCard {...listing} caption={listing.priceText} />}
    >
      {isSending ? (
        <Text variant="tag" weight="regular" color="tertiary" className="px-1 pb-1.5">
          {t('chat.sending')}
        </Text>
      ) : (
        <FailureActions entry={entry} outbox={outbox} />
      )}
    </MessageBubble>
  );
}
