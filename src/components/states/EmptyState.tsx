import { View } from 'react-native';
import { Button } from '../Button';
import type { IconSource } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-1.5 px-8 py-12">
      <IconTile icon={icon} size={64} />
      <Text role="heading" variant="sectionTitle" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="tertiary" className="text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" isCompact className="mt-3" {...action} />}
    </View>
  );
}
