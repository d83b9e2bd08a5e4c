import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListOrdersInfiniteQuery } from '../../api/orders';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { OrderRow } from './OrderRow';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

/** The open orders of a labour export company, on its page. Renders nothing without any. */
export function CompanyOrders({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const {
    data: orders = [],
    error,
    refetch,
    nextPage,
  } = usePagedQuery(
    ['companyOrders', placeId],
    useListOrdersInfiniteQuery({ placeId, status: 'open' }),
  );

  function showMoreRows() {
    const nextRowCount = rowCount + ROW_COUNT_INCREMENT;
    setRowCount(nextRowCount);
    if (nextRowCount > orders.length) nextPage?.load();
  }

  if (orders.length === 0) {
    if (!error) return null;
    return (
      <Notice
        tone="neutral"
        icon={CircleAlert}
        message={t('orders.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
        className="mx-4 my-2"
      />
    );
  }
  return (
    <View>
      <SectionTitle title={t('orders.companyOrders')} />
      {orders.slice(0, rowCount).map((order) => (
        <Fragment key={order.id}>
          <OrderRow order={order} isOnCompanyPage />
          <Divider />
        </Fragment>
      ))}
      {(orders.length > rowCount || nextPage) && (
        <Button
          variant="plain"
          isCompact
          label={t(nextPage?.hasFailed ? 'common.retryNextPage' : 'orders.showMore')}
          onPress={showMoreRows}
        />
      )}
    </View>
  );
}
