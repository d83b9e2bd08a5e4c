import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createTestServices, type TestServices } from './createTestServices';
import { createTranslator, type Language } from './createTranslator';
import type { Session } from './server/startServer';
import { startNetworkProxy } from './server/startNetworkProxy';

interface RenderAppOptions {
  serverUrl: string;
  services?: Partial<TestServices>;
  /** Starts the app signed in. */
  session?: Session;
  language?: Language;
}

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Renders the whole app on the native renderer. Query it through `screen`. */
export async function renderApp({
  serverUrl,
  session,
  language = 'vi',
  ...options
}: RenderAppOptions) {
  const proxy = await startNetworkProxy(serverUrl);
  stopFunctions.push(proxy.stop);
  const services = createTestServices({
    systemLanguage: language,
    ...options.services,
    serverUrl: proxy.url,
  });
  if (session) services.storage.set('session', JSON.stringify(session));

  await renderAsync(<App services={services} />);

  return {
    services,
    t: createTranslator(language),
    user: userEvent.setup(),
    /** Cuts or restores the route to the server while the device still reports a connection. */
    setServerReachable: proxy.setReachable,
    /** Switches the device's network, as flight mode does. */
    setOnline(isOnline: boolean) {
      proxy.setReachable(isOnline);
      act(() => services.connectivity.setConnected(isOnline));
    },
    /** Mounts a new app on the same storage. */
    async restartApp() {
      await screen.unmountAsync();
      await renderAsync(<App services={services} />);
    },
  };
}
