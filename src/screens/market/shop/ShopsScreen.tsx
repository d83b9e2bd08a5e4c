import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListShopsInfiniteQuery } from '../../../api/market';
import type { Schemas } from '../../../api/types';
import { DebouncedSearchField } from '../../../components/DebouncedSearchField';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { RowsSkeleton } from '../../../components/states/Skeleton';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { OwnShopButton } from './OwnShopButton';
import { ShopRow } from './ShopRow';

const renderShop = (shop: Schemas['ShopSummary']) => <ShopRow shop={shop} />;

export function ShopsScreen() {
  const { t } = useTranslation();
  const [q, setQuery] = useState('');
  const query = usePagedQuery(q ? null : ['shops', { q }], useListShopsInfiniteQuery({ q }));
  const emptyState = (
    <EmptyState icon={Store} title={t('market.shop.empty')} message={t('market.emptyHints.item')} />
  );

  return (
    <Screen title={t('market.shop.all')}>
      <View className="px-4 pb-1">
        <DebouncedSearchField
          query={q}
          onChangeQuery={setQuery}
          placeholder={t('market.shop.search')}
        />
      </View>
      <PagedList
        query={query}
        getKey={(shop) => shop.id}
        renderItem={renderShop}
        skeleton={<RowsSkeleton thumbnailSize={56} />}
        empty={q ? <NoMatchState onClear={() => setQuery('')} /> : emptyState}
        hasFloatingButton
      />
      <OwnShopButton />
    </Screen>
  );
}
