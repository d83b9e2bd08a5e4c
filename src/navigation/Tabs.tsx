import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CacheRecoveryBoundary } from '../components/CacheRecoveryBoundary';
import { ForumScreen } from '../screens/forum/ForumScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => <CacheRecoveryBoundary>{children}</CacheRecoveryBoundary>,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Learn: LearnScreen,
    Places: PlacesScreen,
    Forum: ForumScreen,
    Me: MeScreen,
  },
});
