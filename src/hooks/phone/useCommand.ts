import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiClient} from '../../api/ApiClient';
import {getStatusCode, UNAUTHORIZED_STATUS} from '../../api/apiErrors';
import {TOPIC_QUERY_KEYS} from '../../services/phone/QueryKeys';
import {useErrorMessage} from './useErrorMessage';
import {useApiClient, useToast} from './usePhoneRuntime';

/**
 * A request that changes server data. The screens refetch after it, also without the event stream.
 * The caller shows a failure; once the caller has unmounted, a toast does.
 */
export function useCommand<Reply, Input = void>(
  sendRequest: (client: ApiClient, input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  const {t} = useTranslation('host');
  const client = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: (input: Input) => sendRequest(client, input),
    onError(error) {
      // Sign In explains a 401.
      if (
        !isMountedRef.current &&
        getStatusCode(error) !== UNAUTHORIZED_STATUS
      ) {
        const reason = getErrorMessage(error);
        showToast(t('states.commandFailed', {reason}), 'error');
      }
    },
    // A refusal often means that the phone's copy was out of date.
    onSettled() {
      for (const queryKey of TOPIC_QUERY_KEYS) {
        void queryClient.invalidateQueries({queryKey});
      }
    },
  });
}
