import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListShopsInfiniteQuery } from '../../../api/market';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { RowsSkeleton } from '../../../components/states/Skeleton';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { OwnShopButton } from './OwnShopButton';
import { ShopRow } from './ShopRow';

export function ShopsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(q ? null : ['shops', { q }], useListShopsInfiniteQuery({ q }));
  const emptyState = (
    <EmptyState icon={Store} title={t('market.shop.empty')} message={t('market.emptyHints.item')} />
  );

  return (
    <Screen title={t('market.shop.all')}>
      <View className="px-4 pb-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('market.shop.search')}
        />
      </View>
      <PagedList
        query={query}
        getKey={(shop) => shop.id}
        renderItem={(shop) => <ShopRow shop={shop} />}
        skeleton={<RowsSkeleton thumbnailSize={56} />}
        empty={q ? <NoMatchState onClear={() => setSearchText('')} /> : emptyState}
        hasFloatingButton
      />
      <OwnShopButton />
    </Screen>
  );
}
