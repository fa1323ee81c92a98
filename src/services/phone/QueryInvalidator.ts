import {hashKey, type QueryClient, type QueryKey} from '@tanstack/react-query';
import {z} from 'zod';
import {queryKeys, TOPIC_QUERY_KEYS} from './QueryKeys';

const changeEventSchema = z.object({
  topic: z.enum(['properties', 'connections', 'runs']),
  propertyId: z.string().nullable(),
});

/** Turns change events into refetches. Events that arrive during a refetch share the next one. */
export class QueryInvalidator {
  private readonly pendingKeys = new Map<string, QueryKey>();
  private isRefetching = false;

  constructor(private readonly queryClient: QueryClient) {}

  invalidateAll(): void {
    this.invalidateKeys(TOPIC_QUERY_KEYS);
  }

  /** `data` is the JSON text of a `changed` event. */
  handleChangeEvent(data: string): void {
    const event = changeEventSchema.safeParse(JSON.parse(data)).data;
    // A property shows its TVs' last runs and its connection's status, so every topic affects it.
    const propertyKeys = event?.propertyId
      ? [queryKeys.propertyLists, queryKeys.property(event.propertyId)]
      : [queryKeys.properties];
    this.invalidateKeys(
      event && event.topic !== 'properties'
        ? [...propertyKeys, queryKeys[event.topic]]
        : propertyKeys,
    );
  }

  private invalidateKeys(keys: QueryKey[]): void {
    keys.forEach(key => this.pendingKeys.set(hashKey(key), key));
    if (!this.isRefetching) {
      void this.refetchPendingKeys();
    }
  }

  private async refetchPendingKeys(): Promise<void> {
    this.isRefetching = true;
    while (this.pendingKeys.size > 0) {
      const keys = [...this.pendingKeys.values()];
      this.pendingKeys.clear();
      // A first load in flight may predate the change, and invalidation alone would keep its reply.
      await Promise.all(
        keys.map(queryKey => this.queryClient.cancelQueries({queryKey})),
      );
      await Promise.all(
        keys.map(queryKey => this.queryClient.invalidateQueries({queryKey})),
      );
    }
    this.isRefetching = false;
  }
}
