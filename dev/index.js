import 'react-native-get-random-values';
import { AppRegistry, DevSettings, NativeModules } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/nativeServices';
import { registerBackgroundNotificationHandler } from '../src/services/notifications';
import { BILLING_OUTCOMES, createFakeBilling } from './billing/fakeBilling';

const DEV_SERVER_PORT = 3000;

// "localhost" is the phone itself. The dev server runs on the host that served this bundle.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const apiBaseUrl = `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  billing: createFakeBilling({ storage: nativeServices.keyValueStorage }),
};

for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Fake billing: ${outcome}`, () =>
    services.billing.setOutcome(outcome),
  );
}

function DebugApp() {
  return <App services={services} apiBaseUrl={apiBaseUrl} />;
}

registerBackgroundNotificationHandler();
AppRegistry.registerComponent(appName, () => DebugApp);
