import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ConfirmationCard} from '../../../components/tv/ConfirmationCard';
import {TvButton} from '../../../components/tv/TvButton';
import {TvModal} from '../../../components/tv/TvModal';
import {useTvRuntime, useTvState} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import {useTvNavigation} from '../../../navigation/tvRoutes';
import type {SystemAccountView} from '../../../services/tv/TvRuntime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {SystemAccountsPanel} from './SystemAccountsPanel';

/** Without a PIN anyone can open Admin, so it then has no action but Close (rule 21). */
export function AdminActions({
  hasPreferredFocus,
}: {
  hasPreferredFocus: boolean;
}): ReactElement {
  const {t} = useTranslation('tv');
  const styles = useStyles(createStyles);
  const runtime = useTvRuntime();
  const navigation = useTvNavigation();
  const runCommand = useCommand();
  const hasPin = useTvState(state => state.admin.hasPin);
  const isDeviceOwner = useTvState(
    state => !state.admin.missingRights.includes('clearApps'),
  );
  const [accounts, setAccounts] = useState<SystemAccountView[] | null>(null);
  const [isConfirmingRelease, setIsConfirmingRelease] = useState(false);

  return (
    <View style={styles.actions}>
      {hasPin && (
        <>
          <TvButton
            icon="account-cog"
            label={t('accounts.title')}
            style={styles.button}
            onPress={() =>
              runCommand(() => runtime.listSystemAccounts().then(setAccounts))
            }
          />
          <TvButton
            icon="cog"
            label={t('admin.systemSettings')}
            style={styles.button}
            onPress={() => runCommand(() => runtime.openSystemSettings())}
          />
        </>
      )}
      <TvButton
        icon="lock"
        label={t('admin.close')}
        hasPreferredFocus={hasPreferredFocus}
        style={styles.button}
        onPress={() => navigation.goBack()}
      />
      {hasPin && isDeviceOwner && (
        <TvButton
          icon="shield-remove"
          label={t('release.label')}
          style={styles.button}
          onPress={() => setIsConfirmingRelease(true)}
        />
      )}
      {accounts && (
        <SystemAccountsPanel
          initialAccounts={accounts}
          onClose={() => setAccounts(null)}
        />
      )}
      {isConfirmingRelease && (
        <TvModal onRequestClose={() => setIsConfirmingRelease(false)}>
          <ConfirmationCard
            icon="shield-remove"
            tone="error"
            title={t('release.title')}
            message={t('release.message')}
            confirmLabel={t('release.confirm')}
            onConfirm={() =>
              runtime.releaseOwnership().then(() => navigation.popTo('Home'))
            }
            onClose={() => setIsConfirmingRelease(false)}
          />
        </TvModal>
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.sm,
    },
    button: {width: '48.5%'},
  });
