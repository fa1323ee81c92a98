import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Connection, Provider} from '../../api/generated';
import {Banner} from '../../components/phone/Banner';
import {ListRow} from '../../components/phone/ListRow';
import {
  QueryContent,
  QueryPlaceholder,
} from '../../components/phone/QueryContent';
import {Screen} from '../../components/phone/Screen';
import {Section} from '../../components/phone/Section';
import {
  useConnection,
  useProviders,
} from '../../hooks/phone/useConnectionQueries';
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
  const providers = useProviders();
  return (
    <Screen
      title={query.data?.name}
      subtitle={query.data && describeSource(query.data, t)}
      onRefresh={query.refetch}>
      <QueryContent query={query}>
        {connection =>
          providers.data ? (
            <ConnectionDetails
              connection={connection}
              provider={providers.data.find(
                ({id}) => id === connection.provider,
              )}
            />
          ) : (
            <QueryPlaceholder query={providers} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

interface ConnectionDetailsProps {
  connection: Connection;
  /** Undefined when the server no longer supports it; the connection can still be removed. */
  provider: Provider | undefined;
}

function ConnectionDetails({
  connection,
  provider,
}: ConnectionDetailsProps): ReactElement {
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
      {webhookUrl && provider?.webhookHelp && (
        <WebhookSection help={provider.webhookHelp} url={webhookUrl} />
      )}
      <Section title={t('connection.manage')}>
        {provider && (
          <ListRow
            icon="key-outline"
            title={replaceAction.label}
            subtitle={t('replace.hint')}
            onPress={replaceAction.onPress}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('remove.action')}
          trailing={null}
          onPress={() => setOverlay('remove')}
        />
      </Section>
      {overlay === 'replace' && provider && (
        <ReplaceCredentialSheet
          title={replaceAction.label}
          connectionId={connection.id}
          provider={provider}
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
