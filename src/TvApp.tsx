import {useLayoutEffect, useMemo, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {ErrorBoundary} from './components/ErrorBoundary';
import {GradientBackground} from './components/GradientBackground';
import {ToastHost} from './components/tv/ToastHost';
import {TvProvider} from './hooks/tv/TvContext';
import {createI18n} from './i18n/createI18n';
import {tvResources} from './i18n/tvResources';
import type {CrashReporter} from './native/CrashReporter';
import type {TvInputDependencies} from './native/tv/TvDependencies';
import {TvNavigator} from './navigation/TvNavigator';
import type {TvRuntime} from './services/tv/TvRuntime';

interface TvAppProps {
  /** The entry point starts it, because it also runs without any screen. */
  runtime: TvRuntime;
  input: TvInputDependencies;
  crashReporter: CrashReporter;
}

export function TvApp({
  runtime,
  input,
  crashReporter,
}: TvAppProps): ReactElement {
  const language = useStore(runtime.store, state => state.language);
  const [i18n] = useState(() => createI18n(language, {tv: tvResources}));
  const context = useMemo(() => ({runtime, input}), [runtime, input]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary crashReporter={crashReporter}>
        <TvProvider value={context}>
          <View style={styles.app}>
            <GradientBackground />
            <ToastHost>
              <TvNavigator />
            </ToastHost>
          </View>
        </TvProvider>
      </ErrorBoundary>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1, overflow: 'hidden'},
});
