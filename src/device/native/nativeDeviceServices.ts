import LinearGradient from 'react-native-linear-gradient';
import { version } from '../../../package.json';
import type { DeviceServices } from '../DeviceServices';
import { getSystemLanguage } from '../getSystemLanguage';
import { getServerUrl } from './buildConfiguration';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { geolocation } from './geolocation';
import { imagePicker } from './imagePicker';
import { speech } from './speech';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { VideoWebView } from './VideoWebView';

export const nativeDeviceServices: DeviceServices = {
  serverUrl: getServerUrl(),
  appVersion: version,
  systemLanguage: getSystemLanguage(),
  storage,
  connectivity,
  splashScreen,
  speech,
  imagePicker,
  geolocation,
  components: { LinearGradient, VideoWebView, DatePicker },
};
