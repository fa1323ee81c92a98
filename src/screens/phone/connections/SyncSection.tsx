import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {syncConnection, type Connection} from '../../../api/generated';
import {Card} from '../../../components/Card';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {ListRow} from '../../../components/phone/ListRow';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import {usePropertyTime} from '../../../hooks/phone/usePropertyTime';
import {joinDetails} from '../../../services/phone/DisplayNames';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {describeLastSync, getConnectionStatus} from './connectionTexts';
import {SOURCE_READ_TIMEOUT_MS} from './credentialForm';

export function SyncSection({
  connection,
}: {
  connection: Connection;
}): ReactElement {
  const {t} = useTranslation('setup');
  const styles = useStyles(createStyles);
  const time = usePropertyTime(null);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const status = getConnectionStatus(connection, t);
  const counts = joinDetails([
    t('counts.properties', {count: connection.propertyCount}),
    t('counts.devices', {count: connection.deviceCount}),
  ]);
  const sync = useCommand(async client => {
    const {data} = await syncConnection({
      client,
      path: {id: connection.id},
      timeout: SOURCE_READ_TIMEOUT_MS,
    });
    if (data.failure) {
      showToast(t(`failures.${data.failure}`), 'error');
    } else {
      showToast(t('connection.syncDone'));
    }
  });

  return (
    <Card>
      <ListRow
        icon={status.icon}
        tone={status.tone}
        title={status.label}
        subtitle={`${describeLastSync(connection, time, t)}\n${counts}`}
      />
      <View style={styles.actions}>
        {sync.isError && (
          <Banner tone="error" message={getErrorMessage(sync.error)} />
        )}
        <Button
          label={t('connection.syncNow')}
          icon="sync"
          variant="secondary"
          isCompact
          isLoading={sync.isPending}
          onPress={() => sync.mutate()}
        />
      </View>
    </Card>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    actions: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  });
