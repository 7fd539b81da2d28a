import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDemoServices } from './demo/createDemoServices';
import { LocaleProvider } from './locales/LocaleProvider';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';
import { AuthGate } from './shell/AuthGate';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { WindowFrame } from './shell/WindowFrame';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: AppServices }): ReactElement {
  // The demo's data lives in these services alone, so dropping them erases it.
  const [demoServices, setDemoServices] = useState<AppServices | null>(null);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <WindowFrame>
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
          </WindowFrame>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
