import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { CacheRecoveryBoundary } from '../components/CacheRecoveryBoundary';
import { accountScreens } from '../screens/account';
import { chatScreens } from '../screens/chat';
import { dictionaryScreens } from '../screens/dictionary';
import { forumScreens } from '../screens/forum';
import { freshnessScreens } from '../screens/freshness';
import { jobsScreens } from '../screens/jobs';
import { libraryScreens } from '../screens/library';
import { marketScreens } from '../screens/market';
import { membersScreens } from '../screens/members';
import { moderationScreens } from '../screens/moderation';
import { newsScreens } from '../screens/news';
import { notificationsScreens } from '../screens/notifications';
import { ordersScreens } from '../screens/orders';
import { peopleScreens } from '../screens/people';
import { placesScreens } from '../screens/places';
import { ratesScreens } from '../screens/rates';
import { videosScreens } from '../screens/videos';
import { weatherScreens } from '../screens/weather';
import { wordsScreens } from '../screens/words';
import { ImageViewerScreen } from '../screens/images/ImageViewerScreen';
import { SourcesScreen } from '../screens/me/SourcesScreen';
import { useActiveColorScheme, useColors } from '../theme/ThemeProvider';
import { Overlays } from './Overlays';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <Overlays>{children}</Overlays>,
  screenLayout: ({ children }) => <CacheRecoveryBoundary>{children}</CacheRecoveryBoundary>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    Sources: SourcesScreen,
    ImageViewer: { screen: ImageViewerScreen, options: { animation: 'fade' } },
    ...accountScreens,
    ...chatScreens,
    ...dictionaryScreens,
    ...forumScreens,
    ...freshnessScreens,
    ...jobsScreens,
    ...libraryScreens,
    ...marketScreens,
    ...membersScreens,
    ...moderationScreens,
    ...newsScreens,
    ...notificationsScreens,
    ...ordersScreens,
    ...peopleScreens,
    ...placesScreens,
    ...ratesScreens,
    ...videosScreens,
    ...weatherScreens,
    ...wordsScreens,
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const { background } = useColors();
  const dark = useActiveColorScheme() === 'dark';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
  return <Navigation theme={theme} />;
}
