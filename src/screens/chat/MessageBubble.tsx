import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface MessageBubbleProps {
  isOwn: boolean;
  senderName: string;
  text: string;
  imageUrl: string | null;
  thumbnailUrl: string | null;
  quote: ReactNode;
  onOpenMenu?: () => void;
  /** Shown below the content: the time and the status. */
  children: ReactNode;
}

export function MessageBubble(props: MessageBubbleProps) {
  const { isOwn, senderName, text, imageUrl, thumbnailUrl, quote, onOpenMenu, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuProps = onOpenMenu && {
    onLongPress: onOpenMenu,
    accessibilityActions: [{ name: 'longpress', label: t('chat.messageActions') }],
    onAccessibilityAction: onOpenMenu,
  };
  return (
    <View className={`gap-1 px-4 pt-1 ${isOwn ? 'items-end' : 'items-start'}`}>
      {quote && <View className="w-60">{quote}</View>}
      {imageUrl !== null && (
        <Touchable
          aria-label={`${senderName}: ${t('chat.image')}`}
          onPress={() => navigation.navigate('ImageViewer', { urls: [imageUrl], index: 0 })}
          {...menuProps}
        >
          <RemoteImage url={thumbnailUrl} className="h-44 w-56 rounded-card" />
        </Touchable>
      )}
      {text !== '' && (
        <Touchable
          aria-label={`${senderName}: ${text}`}
          className={`min-h-11 min-w-11 max-w-[84%] justify-center rounded-card px-3.5 py-2 ${isOwn ? 'bg-brand-subtle' : 'bg-muted'}`}
          {...menuProps}
        >
          <Text variant="prose">{text}</Text>
        </Touchable>
      )}
      {children}
    </View>
  );
}
