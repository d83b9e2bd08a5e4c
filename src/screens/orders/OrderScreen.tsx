import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  useDeleteOrderMutation,
  useGetOrderQuery,
  useSetOrderStatusMutation,
} from '../../api/orders';
import type { Schemas } from '../../api/types';
import { EditorialMenuButton } from '../../components/content/EditorialMenuButton';
import { SaveButton } from '../../components/content/SaveButton';
import { Screen } from '../../components/Screen';
import { QueryScrollView } from '../../components/states/QueryView';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getVacancy } from '../../lib/vacancy';
import { useStatusActions } from '../jobs/vacancy/useStatusActions';
import { OrderDetails } from './OrderDetails';

function OrderActions({ order }: { order: Schemas['Order'] }) {
  const { id } = order;
  const navigation = useNavigation();
  const [setOrderStatus] = useSetOrderStatusMutation();
  const [deleteOrder] = useDeleteOrderMutation();
  const statusActions = useStatusActions(getVacancy(order), (status) =>
    setOrderStatus({ id, status }).unwrap(),
  );
  return (
    <>
      <SaveButton targetType="order" targetId={id} isSaved={order.isSaved} />
      <EditorialMenuButton
        otherActions={statusActions}
        onEdit={() => navigation.navigate('OrderForm', { id })}
        onDelete={() => deleteOrder(id).unwrap().then(navigation.goBack)}
      />
    </>
  );
}

export function OrderScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const query = useCachedQuery(['order', id], useGetOrderQuery(id));
  return (
    <Screen actions={query.data && <OrderActions order={query.data} />}>
      <QueryScrollView query={query}>{(order) => <OrderDetails order={order} />}</QueryScrollView>
    </Screen>
  );
}
