import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { loadResources } from './loadResources';
import { createBrowserServices } from './services';

async function fetchApiBaseUrl() {
  const response = await fetch('/config.json');
  const { apiPort } = await response.json();
  return `http://${window.location.hostname}:${apiPort}`;
}

async function main() {
  const [services, apiBaseUrl] = await Promise.all([
    createBrowserServices(),
    fetchApiBaseUrl(),
    loadResources(),
  ]);
  window.fakeBilling = services.billing;

  // Skia reads the CanvasKit global on import, so the app loads after it.
  const { App } = require('../../src/App');
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services, apiBaseUrl },
  });
}

main();
