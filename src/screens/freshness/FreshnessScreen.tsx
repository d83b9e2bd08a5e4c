import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetFreshnessQuery } from '../../api/freshness';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryScrollView } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalName } from '../../lib/getLocalName';
import { useLanguage } from '../../store/hooks';

type Age = Schemas['Freshness']['news'];

interface FreshnessItem extends Age {
  title: string;
  detail?: string;
  onPress: () => void;
}

function FreshnessRow({ title, detail, updatedAt, isStale, onPress }: FreshnessItem) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const age = updatedAt ? formatRelativeTime(updatedAt) : t('freshness.noData');
  return (
    <Touchable
      onPress={() => onPress()}
      className="mx-4 min-h-14 flex-row items-center gap-2 border-b border-border py-2.5"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="rowTitle" weight="regular" className="shrink">
            {title}
          </Text>
          {isStale && <Tag label={t('freshness.stale')} tone="warning" />}
        </View>
        <Text variant="caption" color="tertiary">
          {detail ? `${age} · ${detail}` : age}
        </Text>
      </View>
      <Icon source={ChevronRight} size={20} color="tertiary" />
    </Touchable>
  );
}

/** Lists the stale items first. */
function FreshnessSection({ title, items }: { title: string; items: FreshnessItem[] }) {
  if (items.length === 0) return null;
  const sortedItems = [...items].sort(
    (left, right) => Number(right.isStale) - Number(left.isStale),
  );
  return (
    <>
      <SectionTitle isSubtle title={title} />
      {sortedItems.map((item, index) => (
        <FreshnessRow key={index} {...item} />
      ))}
    </>
  );
}

function FreshnessReport({ rates, forecasts, news, video }: Schemas['Freshness']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const staleCount = [...rates, ...forecasts, news, video].filter(({ isStale }) => isStale).length;

  const contentItems = [
    { ...news, title: t('freshness.news'), onPress: () => navigation.navigate('ArticleForm') },
    { ...video, title: t('freshness.video'), onPress: () => navigation.navigate('VideoForm') },
  ];
  const rateItems = rates.map(({ code, ...age }) => ({
    ...age,
    title: t(`rates.names.${code}`),
    onPress: () => navigation.navigate('RateEditor', { code }),
  }));
  const forecastItems = forecasts.map(({ city, dayCount, followerCount, ...age }) => ({
    ...age,
    title: getLocalName(city, language),
    detail: t('freshness.forecastDetail', { dayCount, followerCount }),
    onPress: () => navigation.navigate('ForecastEditor', { city }),
  }));

  return (
    <>
      <Notice
        tone={staleCount > 0 ? 'warning' : 'brand'}
        icon={staleCount > 0 ? ClockAlert : CircleCheck}
        title={
          staleCount > 0 ? t('freshness.staleCount', { count: staleCount }) : t('freshness.current')
        }
        className="mx-4 mt-1"
      />
      <FreshnessSection title={t('freshness.content')} items={contentItems} />
      <FreshnessSection title={t('freshness.forecasts')} items={forecastItems} />
      <FreshnessSection title={t('rates.title')} items={rateItems} />
      <Text variant="caption" color="tertiary" className="px-4 pt-4">
        {t('freshness.criteria')}
      </Text>
    </>
  );
}

export function FreshnessScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery(null, useGetFreshnessQuery());
  return (
    <Screen title={t('moderation.screens.Freshness')}>
      <QueryScrollView query={query} skeleton={<RowsSkeleton />}>
        {(freshness) => <FreshnessReport {...freshness} />}
      </QueryScrollView>
    </Screen>
  );
}
