import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  useDeleteOrderMutation,
  useGetOrderQuery,
  useSetOrderStatusMutation,
} from '../../api/orders';
import type { Schemas } from '../../api/types';
import { SaveButton } from '../../components/content/SaveButton';
import { Screen } from '../../components/Screen';
import { ActionMenuButton, type MenuAction } from '../../components/sheets/ActionMenuButton';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { QueryScrollView } from '../../components/states/QueryView';
import { useToast } from '../../components/Toast';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useMemberAction } from '../../hooks/useMemberAction';
import { getVacancy } from '../../lib/vacancy';
import { useCurrentUser } from '../../store/hooks';
import { useStatusActions } from '../jobs/vacancy/useStatusActions';
import { OrderDetails } from './OrderDetails';

function ModeratorMenuButton({ order }: { order: Schemas['Order'] }) {
  const { id } = order;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const [setOrderStatus] = useSetOrderStatusMutation();
  const [deleteOrder] = useDeleteOrderMutation();
  const statusActions = useStatusActions(getVacancy(order), (status) =>
    setOrderStatus({ id, status }).unwrap(),
  );

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('orders.deletionTitle'),
      message: t('orders.deletionMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOrder(id).unwrap();
    navigation.goBack();
    showToast({ message: t('content.deletion.done') });
  }

  const actions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('OrderForm', { id }),
    },
    ...statusActions,
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <ActionMenuButton
      actions={actions.map((action) => ({
        ...action,
        onPress: () => runMemberAction(action.onPress),
      }))}
    />
  );
}

export function OrderScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const isModerator = useCurrentUser()?.role === 'moderator';
  const query = useCachedQuery(['order', id], useGetOrderQuery(id));
  const order = query.data;
  return (
    <Screen
      actions={
        order && (
          <>
            <SaveButton targetType="order" targetId={id} isSaved={order.isSaved} />
            {isModerator && <ModeratorMenuButton order={order} />}
          </>
        )
      }
    >
      <QueryScrollView query={query}>{(data) => <OrderDetails order={data} />}</QueryScrollView>
    </Screen>
  );
}
