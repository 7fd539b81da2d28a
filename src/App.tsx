import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDemoServices } from './demo/createDemoServices';
import { LocaleProvider } from './locales/LocaleProvider';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';
import { AuthGate } from './shell/AuthGate';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: AppServices }): ReactElement {
  // The demo's data lives in these services alone, so dropping them erases it.
  const [demoServices, setDemoServices] = useState<AppServices | null>(null);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ThemeProvider>
            <LocaleProvider services={services}>
              <ServicesContext value={demoServices ?? services}>
                <ErrorBoundary>
                  <AuthGate
                    key={demoServices ? 'demo' : 'store'}
                    onStartDemo={async () => setDemoServices(await createDemoServices(services))}
                    onExitDemo={() => setDemoServices(null)}
                  />
                </ErrorBoundary>
              </ServicesContext>
            </LocaleProvider>
          </ThemeProvider>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
