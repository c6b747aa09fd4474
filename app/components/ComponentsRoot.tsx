import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/themedStyles';
import { ThemeProvider } from '../theme/ThemeProvider';
import { DialogHost } from './overlays/DialogHost';
import { ToastHost } from './overlays/ToastHost';

/** Everything that the shared components need around them. Mount it once, outside navigation. */
export function ComponentsRoot({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider>
      <Page>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            {children}
            <ToastHost />
            <DialogHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </Page>
    </ThemeProvider>
  );
}

function Page({ children }: { children: ReactNode }) {
  return <GestureHandlerRootView style={useStyles().page}>{children}</GestureHandlerRootView>;
}

const useStyles = themedStyles((palette) => ({ page: { flex: 1, backgroundColor: palette.page } }));
