// Importing each weight by its own path keeps the other fonts out of the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './components/overlays/ConfirmProvider';
import { ToastProvider } from './components/overlays/ToastProvider';
import { useSessionState } from './hooks/data/useSession';
import { DeviceContext } from './hooks/useDevice';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppServices } from './platform/services';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { CrashBoundary } from './providers/CrashBoundary';
import { FormattersProvider } from './providers/FormattersProvider';
import { RuntimeProvider } from './runtime/RuntimeProvider';
import { useStartedRuntime } from './runtime/useStartedRuntime';
import { SignInScreen } from './screens/auth/SignInScreen';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
function SessionScreens(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const session = useSessionState();
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <CrashBoundary>
      <ToastProvider>
        <ConfirmProvider key={session.status}>
          {session.status === 'signed_out' ? (
            <SignInScreen signOutReason={session.reason} />
          ) : (
            <FormattersProvider>
              <AppNavigator isReplicaComplete={session.firstSync.isComplete} />
            </FormattersProvider>
          )}
        </ConfirmProvider>
      </ToastProvider>
    </CrashBoundary>
  );
}

export function App({ services }: { services: AppServices }): ReactElement | null {
  const runtime = useStartedRuntime(services);
  if (!runtime) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={services.device}>
            <RuntimeProvider runtime={runtime}>
              <AppearanceProvider>
                <SessionScreens />
              </AppearanceProvider>
            </RuntimeProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
