import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { accountScreens } from '../screens/account';
import { ImageViewerScreen } from '../screens/images/ImageViewerScreen';
import { SourcesScreen } from '../screens/me/SourcesScreen';
import { useActiveColorScheme, useColors } from '../theme/ThemeProvider';
import { Overlays } from './Overlays';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <Overlays>{children}</Overlays>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    Sources: SourcesScreen,
    ImageViewer: { screen: ImageViewerScreen, options: { animation: 'fade' } },
    ...accountScreens,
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
