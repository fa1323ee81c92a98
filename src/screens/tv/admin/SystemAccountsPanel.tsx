import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {OptionList} from '../../../components/tv/OptionList';
import {SidePanel} from '../../../components/tv/SidePanel';
import {TvButton} from '../../../components/tv/TvButton';
import {TvModal} from '../../../components/tv/TvModal';
import {useTvRuntime} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import type {SystemAccountView} from '../../../services/tv/TvRuntime';

interface SystemAccountsPanelProps {
  initialAccounts: SystemAccountView[];
  onClose(): void;
}

/** The host confirms which accounts survive a checkout (rule 14). */
export function SystemAccountsPanel({
  initialAccounts,
  onClose,
}: SystemAccountsPanelProps): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const runCommand = useCommand();
  const [accounts, setAccounts] = useState(initialAccounts);

  async function toggleAccount({
    type,
    name,
    isKept,
  }: SystemAccountView): Promise<void> {
    try {
      await runtime.setAccountKept({type, name}, !isKept);
      setAccounts(await runtime.listSystemAccounts());
    } catch (error) {
      // The failure's toast is behind this window.
      onClose();
      throw error;
    }
  }

  return (
    <TvModal onRequestClose={onClose}>
      <SidePanel
        title={t('accounts.title')}
        message={t('accounts.message')}
        widthDp={568}>
        {accounts.length === 0 ? (
          <AppText style={styles.list}>{t('accounts.empty')}</AppText>
        ) : (
          <OptionList
            style={styles.list}
            initialIndex={0}
            options={accounts.map(account => ({
              id: `${account.type}/${account.name}`,
              label: account.name,
              ...(account.isSetupAccount
                ? {detail: t('accounts.alwaysKept')}
                : {
                    role: 'switch',
                    isChecked: account.isKept,
                    detail: t(
                      account.isKept ? 'accounts.kept' : 'accounts.removed',
                    ),
                    onPress: () => runCommand(() => toggleAccount(account)),
                  }),
            }))}
          />
        )}
        <TvButton
          label={t('close')}
          hasPreferredFocus
          style={styles.button}
          onPress={onClose}
        />
      </SidePanel>
    </TvModal>
  );
}

const styles = StyleSheet.create({
  list: {flexShrink: 1},
  button: {alignSelf: 'flex-start', marginTop: 16},
});
