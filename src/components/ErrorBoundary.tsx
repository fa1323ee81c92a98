import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CrashReporter} from '../native/CrashReporter';
import {AppText} from './AppText';
import {GradientBackground} from './GradientBackground';
import {IconBadge} from './IconBadge';

export const RECOVERY_DELAY_MS = 3_000;

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Reports a render error, then mounts its children again: a TV runs unattended. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  state = {hasError: false};
  private recoveryTimer?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error, 'render');
    this.recoveryTimer = setTimeout(
      () => this.setState({hasError: false}),
      RECOVERY_DELAY_MS,
    );
  }

  componentWillUnmount(): void {
    clearTimeout(this.recoveryTimer);
  }

  render(): ReactNode {
    return this.state.hasError ? <RecoveryNotice /> : this.props.children;
  }
}

function RecoveryNotice(): ReactElement {
  const {t} = useTranslation('common');
  return (
    <View style={styles.screen}>
      <GradientBackground />
      <IconBadge name="refresh" size={72} hasHalo />
      <AppText size="title" weight="bold" isCentered>
        {t('recovery.title')}
      </AppText>
      <AppText tone="neutral" isCentered>
        {t('recovery.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
});
