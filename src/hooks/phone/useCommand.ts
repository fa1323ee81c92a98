import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {ApiClient} from '../../api/ApiClient';
import {queryKeys} from '../../services/phone/QueryKeys';
import {useApiClient} from './usePhoneRuntime';

/** A request that changes server data. The screens refetch after it, also without the event stream. */
export function useCommand<Reply, Input = void>(
  sendRequest: (client: ApiClient, input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(client, input),
    // A refusal often means that the phone's copy was out of date.
    onSettled() {
      for (const queryKey of [
        queryKeys.properties,
        queryKeys.connections,
        queryKeys.runs,
      ]) {
        void queryClient.invalidateQueries({queryKey});
      }
    },
  });
}
