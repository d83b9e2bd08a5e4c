import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';

interface SummaryRowProps {
  icon: ReactNode;
  title: string;
  caption: string;
  tagLabel?: string;
  children?: ReactNode;
}

export function SummaryRow({ icon, title, caption, tagLabel, children }: SummaryRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      {icon}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="rowTitle" className="shrink">
            {title}
          </Text>
          {tagLabel !== undefined && <Tag label={tagLabel} tone="brand" />}
        </View>
        <Text variant="caption" color="tertiary">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}
