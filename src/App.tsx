import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './components/feedback/ToastHost';
import { PresentationProvider } from './components/PresentationProvider';
import { ServicesContext } from './hooks/useServices';
import { ErrorBoundary } from './pages/recovery/ErrorBoundary';
import { createStore } from './redux/createStore';
import { StartupGate } from './routes/StartupGate';
import type { AppServices } from './services/AppServices';

export function App({ services }: { services: AppServices }) {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PresentationProvider>
                <ErrorBoundary telemetry={services.telemetry}>
                  <StartupGate />
                </ErrorBoundary>
                <ToastHost />
              </PresentationProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
