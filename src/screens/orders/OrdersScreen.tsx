import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useListOrdersInfiniteQuery } from '../../api/orders';
import type { Schemas } from '../../api/types';
import { FilterBar } from '../../components/filters/FilterBar';
import { FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCurrentUser } from '../../store/hooks';
import { OrderRow } from './OrderRow';
import { useOrderFilters } from './useOrderFilters';

const renderOrder = (order: Schemas['Order']) => <OrderRow order={order} />;

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const { params, q, isFiltered, clearAll, barProps } = useOrderFilters();
  const query = usePagedQuery(
    q ? null : ['orders', params],
    useListOrdersInfiniteQuery({ ...params, q }),
  );
  const emptyState = (
    <EmptyState icon={ClipboardList} title={t('orders.empty')} message={t('orders.emptyHint')} />
  );

  return (
    <Screen title={t('orders.title')}>
      <FilterBar {...barProps} />
      <PagedList
        // Another result starts at its first row.
        key={JSON.stringify(params)}
        query={query}
        getKey={(order) => order.id}
        renderItem={renderOrder}
        hasFloatingButton={isModerator}
        empty={isFiltered ? <NoMatchState onClear={clearAll} /> : emptyState}
      />
      {isModerator && (
        <FloatingButton
          icon={Plus}
          label={t('orders.newOrder')}
          onPress={() => navigation.navigate('OrderForm')}
        />
      )}
    </Screen>
  );
}
