import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import './global.css';
import { App } from './src/App';
import { nativeDeviceServices } from './src/device/native/nativeDeviceServices';

function PhoneApp() {
  return <App services={nativeDeviceServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
