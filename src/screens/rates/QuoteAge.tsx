import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { isQuoteOutdated } from '../../lib/exchange';

/** Appears once the quote is more than 6 hours old, also while the screen stays open. */
export function OutdatedLabel({ at }: { at: string }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const now = useNow();
  if (!isQuoteOutdated({ at }, now)) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Icon source={ClockAlert} size={14} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        {t('rates.outdated')}
      </Text>
      <Text variant="caption" color="tertiary">
        {formatRelativeTime(at, now)}
      </Text>
    </View>
  );
}

export function UpdateTime({ at }: { at: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Text variant="caption" color="tertiary">
      {t('rates.updatedAt', { time: formatDateTime(at) })}
    </Text>
  );
}
