import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/LaunchScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { recordCrash } from './state/analytics/analyticsThunks';
import { subscribeToDevice } from './state/device/deviceThunks';
import { openStore } from './state/store';
import { i18n } from './translations';

function renderCrashScreen(retryRender) {
  return <RecoveryScreen cause="crash" onRetry={retryRender} />;
}

function StoreLoader({ services, apiBaseUrl }) {
  const [store, setStore] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!store && !hasFailed) {
      openStore({ services, apiBaseUrl }).then(setStore, () =>
        setHasFailed(true),
      );
    }
  }, [services, apiBaseUrl, store, hasFailed]);

  useEffect(() => store?.dispatch(subscribeToDevice()), [store]);

  if (hasFailed) {
    return (
      <RecoveryScreen cause="storage" onRetry={() => setHasFailed(false)} />
    );
  }
  if (!store) {
    return <LaunchScreen />;
  }
  return (
    <Provider store={store}>
      <ErrorBoundary
        onError={error => store.dispatch(recordCrash(error))}
        renderFallback={renderCrashScreen}
      >
        <RootNavigator />
      </ErrorBoundary>
    </Provider>
  );
}

export function App({ services, apiBaseUrl }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <StatusBar barStyle="light-content" />
            <StoreLoader services={services} apiBaseUrl={apiBaseUrl} />
            <ToastHost />
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
