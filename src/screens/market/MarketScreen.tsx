import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListListingsInfiniteQuery } from '../../api/market';
import type { Schemas } from '../../api/types';
import { FilterBar } from '../../components/filters/FilterBar';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ListingGrid } from './ListingGrid';
import { OwnShopButton } from './shop/OwnShopButton';
import { ShopStrip } from './shop/ShopStrip';
import { useListingFilters } from './useListingFilters';

const KINDS = ['classified', 'item'] as const;

export function MarketScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const [kind, setKind] = useState<Schemas['ListingKind']>('classified');
  const { params, q, isFiltered, clearAll, barProps } = useListingFilters();
  const queryParams = { ...params, kind, q, status: 'active' } as const;
  const query = usePagedQuery(
    q ? null : ['listings', queryParams],
    useListListingsInfiniteQuery(queryParams),
  );
  const kindOptions = KINDS.map((value) => ({ value, label: t(`market.kinds.${value}`) }));
  const emptyState = (
    <EmptyState
      icon={ShoppingBag}
      title={t(`market.empty.${kind}`)}
      message={t(`market.emptyHints.${kind}`)}
    />
  );

  return (
    <Screen title={t('market.title')}>
      <View className="gap-2 pb-1">
        <View className="px-4">
          <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
        </View>
        <FilterBar {...barProps} />
      </View>
      <ListingGrid
        // Another result starts at its first row.
        key={JSON.stringify([kind, params])}
        query={query}
        header={kind === 'item' && <ShopStrip cityId={params.cityId} q={q} />}
        empty={isFiltered ? <NoMatchState onClear={clearAll} /> : emptyState}
        hasFloatingButton
      />
      {kind === 'item' ? (
        <OwnShopButton />
      ) : (
        <FloatingButton
          icon={Plus}
          label={t('market.newListing.classified')}
          onPress={() => runMemberAction(() => navigation.navigate('ListingForm', {}))}
        />
      )}
    </Screen>
  );
}
