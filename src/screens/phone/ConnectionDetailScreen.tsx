import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Connection} from '../../api/generated';
import {Banner} from '../../components/phone/Banner';
import {ListRow} from '../../components/phone/ListRow';
import {QueryContent} from '../../components/phone/QueryContent';
import {Screen} from '../../components/phone/Screen';
import {Section} from '../../components/phone/Section';
import {useConnection} from '../../hooks/phone/useConnectionQueries';
import type {PhoneScreenProps} from '../../navigation/PhoneRoutes';
import {
  describeSource,
  getConnectionStatus,
} from './connections/connectionTexts';
import {RemoveConnectionDialog} from './connections/RemoveConnectionDialog';
import {ReplaceCredentialSheet} from './connections/ReplaceCredentialSheet';
import {SyncSection} from './connections/SyncSection';
import {WebhookSection} from './connections/WebhookSection';

export function ConnectionDetailScreen({
  route,
}: PhoneScreenProps<'ConnectionDetail'>): ReactElement {
  const {t} = useTranslation('setup');
  const query = useConnection(route.params.connectionId);
  return (
    <Screen
      title={query.data?.name}
      subtitle={query.data && describeSource(query.data, t)}
      onRefresh={query.refetch}>
      <QueryContent query={query}>
        {connection => <ConnectionDetails connection={connection} />}
      </QueryContent>
    </Screen>
  );
}

function ConnectionDetails({
  connection,
}: {
  connection: Connection;
}): ReactElement {
  const {t} = useTranslation('setup');
  const [overlay, setOverlay] = useState<'replace' | 'remove' | null>(null);
  const {failure, kind, skippedRecordCount, webhookUrl} = connection;
  const replaceAction = {
    label: t(kind === 'calendarFeed' ? 'replace.feedTitle' : 'replace.title'),
    onPress: () => setOverlay('replace'),
  };

  return (
    <>
      {failure && (
        <Banner
          tone={getConnectionStatus(connection, t).tone}
          message={`${t(`failures.${failure}`)}. ${t(`connection.advice.${connection.status === 'revoked' ? 'revoked' : 'failing'}`)}`}
          action={connection.status === 'revoked' ? replaceAction : undefined}
        />
      )}
      {skippedRecordCount > 0 && (
        <Banner
          tone="warning"
          message={t('connection.skippedRecords', {count: skippedRecordCount})}
        />
      )}
      <SyncSection connection={connection} />
      {webhookUrl && (
        <WebhookSection providerId={connection.provider} url={webhookUrl} />
      )}
      <Section title={t('connection.manage')}>
        <ListRow
          icon="key-outline"
          title={replaceAction.label}
          subtitle={t('replace.hint')}
          onPress={replaceAction.onPress}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('remove.action')}
          trailing={null}
          onPress={() => setOverlay('remove')}
        />
      </Section>
      {overlay === 'replace' && (
        <ReplaceCredentialSheet
          title={replaceAction.label}
          connection={connection}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'remove' && (
        <RemoveConnectionDialog
          connection={connection}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
