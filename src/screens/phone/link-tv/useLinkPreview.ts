import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  previewLink,
  type LinkPreview,
  type LinkPreviewRequest,
} from '../../../api/generated';
import {useApiClient} from '../../../hooks/phone/usePhoneRuntime';
import {queryKeys} from '../../../services/phone/QueryKeys';

/** The TV that shows `request.code`. It is loaded once, because link attempts are rate limited. */
export function useLinkPreview(
  request: LinkPreviewRequest,
): UseQueryResult<LinkPreview> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.linkPreview(request),
    staleTime: Infinity,
    gcTime: 0,
    queryFn: async () => (await previewLink({client, body: request})).data,
  });
}
