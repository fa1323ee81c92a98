import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  getConnection,
  listConnections,
  listProviders,
  type Connection,
  type Provider,
} from '../../api/generated';
import {resolveLanguage} from '../../i18n/languages';
import {queryKeys} from '../../services/phone/QueryKeys';
import {MINUTE_MS} from '../../utils/timeUnits';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {useApiClient} from './usePhoneRuntime';

/** A sync that changes nothing sends no event, but it moves `lastSyncAt`. */
const CONNECTION_REFETCH_INTERVAL_MS = MINUTE_MS;

export function useConnection(
  connectionId: string,
): UseQueryResult<Connection> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.connection(connectionId),
    refetchInterval: CONNECTION_REFETCH_INTERVAL_MS,
    queryFn: async () =>
      (await getConnection({client, path: {id: connectionId}})).data,
  });
}

export function useConnectionList(): PagedQuery<Connection> {
  const client = useApiClient();
  return usePagedQuery(
    queryKeys.connectionList,
    (cursor, signal) => listConnections({client, signal, query: {cursor}}),
    CONNECTION_REFETCH_INTERVAL_MS,
  );
}

/** Every page at once, for a list that is searched on the phone. */
export function useAllConnections(): UseQueryResult<Connection[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.allConnections,
    async queryFn({signal}) {
      const connections: Connection[] = [];
      let cursor: string | undefined;
      do {
        const {data} = await listConnections({client, signal, query: {cursor}});
        connections.push(...data.items);
        cursor = data.nextCursor ?? undefined;
      } while (cursor);
      return connections;
    },
  });
}

/** The booking systems and their forms, in the app's language. */
export function useProviders(): UseQueryResult<Provider[]> {
  const client = useApiClient();
  const language = resolveLanguage(useTranslation().i18n.language);
  return useQuery({
    queryKey: queryKeys.providers(language),
    staleTime: Infinity,
    queryFn: async () =>
      (await listProviders({client, query: {language}})).data.items,
  });
}
