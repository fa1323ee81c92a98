import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {testConnection} from '../../../api/generated';
import type {BannerProps} from '../../../components/phone/Banner';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {useApiClient} from '../../../hooks/phone/usePhoneRuntime';
import {
  credentialSchema,
  SOURCE_READ_TIMEOUT_MS,
  type Credential,
} from './credentialForm';

export interface ConnectionTest {
  isPending: boolean;
  /** The outcome, until the credential is edited. */
  notice: BannerProps | null;
  /** Whether a test has started since the last `reset`. */
  hasStarted: boolean;
  start(): void;
  reset(): void;
}

/** Tries `credential` without saving it. */
export function useConnectionTest(
  providerId: string,
  credential: Credential,
): ConnectionTest {
  const {t} = useTranslation('setup');
  const client = useApiClient();
  const getErrorMessage = useErrorMessage();
  const test = useMutation({
    async mutationFn(testedCredential: Credential) {
      const body = {
        provider: providerId,
        credential: credentialSchema.parse(testedCredential),
      };
      return (
        await testConnection({client, body, timeout: SOURCE_READ_TIMEOUT_MS})
      ).data;
    },
  });

  function getNotice(): BannerProps | null {
    if (test.isError) {
      return {tone: 'error', message: getErrorMessage(test.error)};
    }
    if (!test.isSuccess) {
      return null;
    }
    const {failure, propertyCount, reservationCount} = test.data;
    if (failure) {
      return {tone: 'error', message: t(`errors.${failure}`)};
    }
    if (propertyCount === 0) {
      return {tone: 'warning', message: t('addConnection.testFoundNothing')};
    }
    return {
      tone: 'success',
      message: t('addConnection.testPassed', {
        properties: t('counts.properties', {count: propertyCount}),
        stays: t('counts.stays', {count: reservationCount}),
      }),
    };
  }

  return {
    isPending: test.isPending,
    notice: test.variables === credential ? getNotice() : null,
    hasStarted: !test.isIdle,
    start: () => test.mutate(credential),
    reset: test.reset,
  };
}
