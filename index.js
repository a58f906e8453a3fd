// Hermes has no crypto.getRandomValues, so this polyfill loads before any module that uses it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/nativeServices';
import { registerBackgroundNotificationHandler } from './src/services/notifications';

const services = createNativeServices();

function ProductionApp() {
  return <App services={services} apiBaseUrl={process.env.WONDERPIP_API_URL} />;
}

registerBackgroundNotificationHandler();
AppRegistry.registerComponent(appName, () => ProductionApp);
