import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {getAccount} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/phone/ListRow';
import {StaleDataBanner} from '../../components/phone/QueryContent';
import {Section} from '../../components/phone/Section';
import {TabScreen} from '../../components/phone/TabScreen';
import {useNotificationPermission} from '../../hooks/phone/useNotificationPermission';
import {useApiClient, useDependencies} from '../../hooks/phone/usePhoneRuntime';
import {queryKeys} from '../../services/phone/QueryKeys';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {DeleteAccountRow} from './account/DeleteAccountRow';
import {LanguageRow} from './account/LanguageRow';
import {SignOutRow} from './account/SignOutRow';

/** The language and sign-out rows work without the server, so they show in every state. */
export function AccountScreen(): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const client = useApiClient();
  const {appVersion} = useDependencies();
  const notifications = useNotificationPermission();
  const account = useQuery({
    queryKey: queryKeys.account,
    queryFn: async () => (await getAccount({client})).data,
  });
  const email = account.data?.email;

  return (
    <TabScreen title={t('tabs.account')}>
      <ScrollView contentContainerStyle={styles.content}>
        <StaleDataBanner query={account} />
        <Section>
          <ListRow
            icon="account"
            title={t('account.signedIn')}
            subtitle={email}
          />
        </Section>
        <Section title={t('account.preferences')}>
          <LanguageRow />
          <ListRow
            icon={notifications.isGranted ? 'bell-outline' : 'bell-off-outline'}
            title={t('account.notifications')}
            subtitle={t(
              notifications.isGranted
                ? 'account.notificationsOn'
                : 'account.notificationsOff',
            )}
            onPress={notifications.openSettings}
          />
        </Section>
        <Section>
          <SignOutRow />
          {email && <DeleteAccountRow email={email} />}
        </Section>
        <AppText size="caption" tone="neutral" isCentered>
          {t('account.version', {version: appVersion})}
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs},
  });
