import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {ErrorBoundary} from './components/ErrorBoundary';
import {GradientBackground} from './components/GradientBackground';
import {PhoneThemeProvider} from './components/phone/PhoneThemeProvider';
import {ToastHost} from './components/phone/ToastHost';
import {
  PhoneRuntimeContext,
  usePhoneRuntime,
} from './hooks/phone/usePhoneRuntime';
import {useRuntimeLifecycle} from './hooks/phone/useRuntimeLifecycle';
import type {PhoneDependencies} from './native/phone/PhoneDependencies';
import {PhoneNavigator} from './navigation/PhoneNavigator';
import {SignInScreen} from './screens/phone/SignInScreen';
import {createPhoneRuntime} from './services/phone/PhoneRuntime';

export function PhoneApp({
  dependencies,
}: {
  dependencies: PhoneDependencies;
}): ReactElement {
  const [runtime] = useState(() => createPhoneRuntime(dependencies));
  // Above the error boundary, whose remount would open the initial link again.
  const isRestored = useRuntimeLifecycle(runtime);
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PhoneRuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.translator}>
            <QueryClientProvider client={runtime.queryClient}>
              <PhoneThemeProvider>
                <ErrorBoundary crashReporter={dependencies.crashReporter}>
                  {isRestored ? <SessionGate /> : <GradientBackground />}
                  <ToastHost />
                </ErrorBoundary>
              </PhoneThemeProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </PhoneRuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionGate(): ReactElement {
  const {sessionStore} = usePhoneRuntime();
  const sessionToken = useStore(sessionStore, state => state.sessionToken);
  return sessionToken === null ? (
    <SignInScreen />
  ) : (
    <PhoneNavigator sessionToken={sessionToken} />
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
