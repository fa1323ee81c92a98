import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRun, retryRun} from '../../api/generated';
import {Banner} from '../../components/phone/Banner';
import {Button} from '../../components/phone/Button';
import {QueryContent} from '../../components/phone/QueryContent';
import {Screen} from '../../components/phone/Screen';
import {useCommand} from '../../hooks/phone/useCommand';
import {useErrorMessage} from '../../hooks/phone/useErrorMessage';
import {useApiClient} from '../../hooks/phone/usePhoneRuntime';
import {
  openProperty,
  type PhoneScreenProps,
} from '../../navigation/PhoneRoutes';
import {queryKeys} from '../../services/phone/QueryKeys';
import {RunDeviceSection} from './run-detail/RunDeviceSection';
import {RunHeadline} from './run-detail/RunHeadline';

export function RunDetailScreen({
  route,
  navigation,
}: PhoneScreenProps<'RunDetail'>): ReactElement {
  const path = {id: route.params.runId};
  const {t} = useTranslation('host');
  const client = useApiClient();
  const query = useQuery({
    queryKey: queryKeys.run(path.id),
    queryFn: async () => (await getRun({client, path})).data,
  });
  const propertyId = query.data?.propertyId;
  const canRetry = query.data?.devices.some(
    device => device.result === 'partial' && !device.isRetryPending,
  );

  return (
    <Screen
      action={
        propertyId
          ? {
              icon: 'home-outline',
              label: t('run.openProperty'),
              onPress: () => openProperty(navigation, propertyId),
            }
          : undefined
      }
      footer={canRetry && <RetryButton runId={path.id} />}
      onRefresh={query.refetch}>
      <QueryContent query={query}>
        {run => (
          <>
            <RunHeadline run={run} />
            {run.devices.map(device => (
              <RunDeviceSection key={device.deviceId} device={device} />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function RetryButton({runId}: {runId: string}): ReactElement {
  const {t} = useTranslation('host');
  const getErrorMessage = useErrorMessage();
  const retry = useCommand(client => retryRun({client, path: {id: runId}}));
  return (
    <>
      {retry.isError && (
        <Banner tone="error" message={getErrorMessage(retry.error)} />
      )}
      <Button
        label={t('actions.tryAgain')}
        icon="restore"
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </>
  );
}
