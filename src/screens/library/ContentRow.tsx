import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Reply from 'lucide-react-native/icons/reply';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { StatusTag } from '../../components/content/StatusTag';
import type { IconSource } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from './useOpenContent';

const TYPE_ICONS: Partial<Record<Schemas['TargetType'], IconSource>> = {
  thread: MessagesSquare,
  reply: Reply,
  review: Star,
  job: BriefcaseBusiness,
  shop: Store,
  listing: ShoppingBag,
  place: MapPin,
  order: ClipboardList,
  news: Newspaper,
  video: CirclePlay,
};

interface ContentRowProps {
  item: Schemas['ContentSummary'];
  action?: ReactNode;
}

export function ContentRow({ item, action }: ContentRowProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const openContent = useOpenContent();
  return (
    <View className="flex-row items-center pr-1.5">
      <Touchable
        onPress={() => openContent(item)}
        className="flex-1 flex-row gap-3 py-3 pl-4 pr-2.5"
      >
        <RemoteImage
          url={item.imageUrl}
          placeholderIcon={TYPE_ICONS[item.targetType]}
          className="h-14 w-14 rounded-tag"
        />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {item.title}
          </Text>
          {item.excerpt !== '' && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {item.excerpt}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" color="tertiary">
              {t(`library.types.${item.targetType}`)} · {formatRelativeTime(item.createdAt)}
            </Text>
            <StatusTag status={item.status} />
          </View>
        </View>
      </Touchable>
      {action}
    </View>
  );
}
