import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDueCount } from '../useDueCount';
import { useFormatInterval } from './useFormatInterval';

export function DueWordsCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeNextReview } = useFormatInterval();
  const navigation = useNavigation();
  const { dueCount = 0, nextDueAt = null } = useDueCount() ?? {};
  const isDue = dueCount > 0;
  const idleTitle = t(nextDueAt ? 'words.review.nothingDue' : 'words.review.introduction');

  return (
    <Card className="mx-4 mb-1 mt-2 flex-row items-center gap-3">
      {!isDue && <IconTile icon={Layers} tone="brand" size={44} />}
      <View className="flex-1">
        <Text variant="rowTitle">
          {isDue ? t('words.review.due', { total: formatNumber(dueCount) }) : idleTitle}
        </Text>
        <Text variant="caption" color="tertiary">
          {isDue ? t('words.review.dueHint') : describeNextReview(nextDueAt)}
        </Text>
      </View>
      {isDue && (
        <Button
          isCompact
          label={t('words.review.start')}
          onPress={() => navigation.navigate('Review')}
        />
      )}
    </Card>
  );
}
