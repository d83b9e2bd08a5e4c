import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { baseApi } from './api/baseApi';
import { ErrorBoundary } from './components/ErrorBoundary';
import type { DeviceServices } from './device/DeviceServices';
import { DeviceServicesProvider } from './device/DeviceServicesContext';
import { createI18n } from './i18n/createI18n';
import { CACHE_PREFIX } from './lib/responseCache';
import { removeKeysWithPrefix } from './lib/storedJson';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { subscribeToDevice } from './store/subscribeToDevice';
import { ThemeProvider } from './theme/ThemeProvider';

function SettingsProvider({ children }: { children: ReactNode }) {
  const { language, theme } = useAppSelector((state) => state.settings);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

export function App({ services }: { services: DeviceServices }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    services.splashScreen.hide();
    return subscribeToDevice(store, services.connectivity);
  }, [store, services]);

  // A corrupt copy of server data would crash the same screen again.
  function clearServerData() {
    removeKeysWithPrefix(services.storage, CACHE_PREFIX);
    store.dispatch(baseApi.util.resetApiState());
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceServicesProvider services={services}>
            <StoreProvider store={store}>
              <SettingsProvider>
                <ErrorBoundary onReset={clearServerData}>
                  <RootNavigator />
                </ErrorBoundary>
              </SettingsProvider>
            </StoreProvider>
          </DeviceServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
