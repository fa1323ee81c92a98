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
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {useApiClient} from './usePhoneRuntime';

export function usePropertyList(filter: {
  search?: string;
  connectionId?: string;
}): PagedQuery<PropertySummary> {
  const client = useApiClient();
  return usePagedQuery(queryKeys.propertyList(filter), (cursor, signal) =>
    listProperties({client, signal, query: {...filter, cursor}}),
  );
}

export function usePropertyOverview(): UseQueryResult<PropertyOverview> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.propertyOverview,
    queryFn: async () => (await getPropertyOverview({client})).data,
  });
}

export function useProperty(
  propertyId: string,
): UseQueryResult<PropertyDetail> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.property(propertyId),
    queryFn: async () =>
      (await getProperty({client, path: {id: propertyId}})).data,
  });
}
