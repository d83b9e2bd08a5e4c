import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MeScreen } from '../screens/me/MeScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Me: MeScreen,
  },
});
