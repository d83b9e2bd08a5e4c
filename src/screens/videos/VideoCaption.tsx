import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

export function VideoCaption({ video: { level, publishedAt } }: { video: Schemas['Video'] }) {
  const { formatRelativeTime } = useFormatters();
  return (
    <View className="flex-row items-center gap-2">
      {level !== 'other' && <Tag tone="brand" label={level} />}
      <Text variant="caption" color="tertiary" className="shrink">
        {formatRelativeTime(publishedAt)}
      </Text>
    </View>
  );
}
