import { version } from '../../../package.json';
import type {
  Connectivity,
  DeviceServices,
  KeyValueStorage,
  Speech,
} from '../../../src/device/DeviceServices';
import { getSystemLanguage } from '../../../src/device/getSystemLanguage';
import { DatePicker, LinearGradient, VideoWebView } from './components';
import { geolocation } from './geolocation';
import { imagePicker } from './imagePicker';

const storage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

const speech: Speech = {
  speakJapanese(text) {
    const voice = speechSynthesis.getVoices().find(({ lang }) => lang.startsWith('ja'));
    if (!voice) return Promise.resolve('no_voice');
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
    return Promise.resolve('spoken');
  },
  stop: () => speechSynthesis.cancel(),
};

/** Stand-ins for the native modules, built on the browser's own APIs. */
export function createBrowserServices(serverUrl: string): DeviceServices {
  return {
    serverUrl,
    appVersion: version,
    systemLanguage: getSystemLanguage(),
    storage,
    connectivity,
    splashScreen: { hide: () => undefined },
    speech,
    imagePicker,
    geolocation,
    components: { LinearGradient, VideoWebView, DatePicker },
  };
}
