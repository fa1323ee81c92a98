import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getProperty,
  getPropertyOverview,
  listProperties,
  type PropertyDetail,
  type PropertyOverview,
  type PropertySummary,
} from '../../api/generated';
import {queryKeys} from '../../services/phone/QueryKeys';
import {MINUTE_MS} from '../../utils/timeUnits';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {useApiClient} from './usePhoneRuntime';

/** No event announces that a TV has stopped sending heartbeats, or that a day has ended. */
const REFETCH_INTERVAL_MS = MINUTE_MS;

export function usePropertyList(filter: {
  search?: string;
  connectionId?: string;
}): PagedQuery<PropertySummary> {
  const client = useApiClient();
  return usePagedQuery(
    queryKeys.propertyList(filter),
    (cursor, signal) =>
      listProperties({client, signal, query: {...filter, cursor}}),
    REFETCH_INTERVAL_MS,
  );
}

export function usePropertyOverview(): UseQueryResult<PropertyOverview> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.propertyOverview,
    refetchInterval: REFETCH_INTERVAL_MS,
    queryFn: async () => (await getPropertyOverview({client})).data,
  });
}

export function useProperty(
  propertyId: string,
): UseQueryResult<PropertyDetail> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.property(propertyId),
    refetchInterval: REFETCH_INTERVAL_MS,
    queryFn: async () =>
      (await getProperty({client, path: {id: propertyId}})).data,
  });
}
