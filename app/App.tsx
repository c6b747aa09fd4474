import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ComponentsRoot } from './components/ComponentsRoot';
import { eraseExportsWithTrips } from './data/exportedFiles';
import { startApp } from './data/session';
import { AppNavigator } from './screens/AppNavigator';
import { CrashScreen } from './screens/CrashScreen';
import type { Services } from './services/services';

/** Starts reading the local copy at once, while React is still getting ready. */
export function createApp(services: Services): ComponentType {
  startApp(services);
  eraseExportsWithTrips();
  return function App() {
    return (
      <ComponentsRoot>
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={(error) => services.reportError(error as Error)}
        >
          <AppNavigator />
        </ErrorBoundary>
      </ComponentsRoot>
    );
  };
}
