import { AppRegistry, TextInput } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createBrowserServices } from './services/createBrowserServices';

// BottomSheetTextInput calls this function, which react-native-web does not define.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const rootElement = document.getElementById('root');
const serverUrl = rootElement?.dataset.serverUrl;
if (!serverUrl) throw new Error('index.html must have a #root element with data-server-url');

const services = createBrowserServices(serverUrl);

function PreviewApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: rootElement });
