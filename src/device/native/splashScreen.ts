import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../DeviceServices';

export const splashScreen: SplashScreen = {
  hide() {
    void BootSplash.hide({ fade: true });
  },
};
