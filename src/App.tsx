import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n';
import { StartupGate } from './screens/startup/StartupGate';
import type { ServiceContext } from './services/context';
import { resumeServices } from './services/lifecycle';
import { createStore, reloadOnChange } from './store/createStore';

interface AppProps {
  /** The entry point shares it with the background work that runs without React. */
  context: ServiceContext;
  safeAreaMetrics?: Metrics | null;
}

export function App({
  context,
  safeAreaMetrics = initialWindowMetrics,
}: AppProps): ReactNode {
  const [store] = useState(() => createStore(context));

  useEffect(() => reloadOnChange(store, context), [store, context]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void resumeServices(context);
      }
    });
    return () => subscription.remove();
  }, [context]);

  return (
    <ServicesContext value={context}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={safeAreaMetrics}>
              <StatusBar barStyle="dark-content" />
              <StartupGate />
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
