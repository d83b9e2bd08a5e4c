import { OrderScreen } from './OrderScreen';
import { OrderFormScreen } from './OrderFormScreen';
import { OrdersScreen } from './OrdersScreen';

export const ordersScreens = {
  Orders: OrdersScreen,
  Order: OrderScreen,
  OrderForm: OrderFormScreen,
};
