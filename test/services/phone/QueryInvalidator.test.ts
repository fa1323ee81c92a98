import {QueryClient, QueryObserver, type QueryKey} from '@tanstack/react-query';
import {QueryInvalidator} from '../../../src/services/phone/QueryInvalidator';
import {queryKeys} from '../../../src/services/phone/QueryKeys';

const REPLY_DELAY_MS = 100;

beforeEach(() => {
  jest.useFakeTimers();
});

function observeQuery(queryKey: QueryKey) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, REPLY_DELAY_MS, 'reply')),
  );
  new QueryObserver(queryClient, {queryKey, queryFn}).subscribe(() => {});
  const invalidator = new QueryInvalidator(queryClient);
  const sendChange = (topic: string, propertyId: string | null = null) =>
    invalidator.handleChangeEvent(JSON.stringify({topic, propertyId}));
  return {queryFn, sendChange};
}

async function waitForReplies() {
  await jest.advanceTimersByTimeAsync(10 * REPLY_DELAY_MS);
}

it('refetches twice for a burst of 1,000 events', async () => {
  const {queryFn, sendChange} = observeQuery(queryKeys.propertyOverview);
  await waitForReplies();
  queryFn.mockClear();

  for (let index = 0; index < 1_000; index++) {
    sendChange('properties');
  }
  await waitForReplies();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('repeats a first load that was in flight during the change', async () => {
  const {queryFn, sendChange} = observeQuery(queryKeys.propertyOverview);

  sendChange('properties');
  await waitForReplies();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('refetches a property when one of its runs changes', async () => {
  const {queryFn, sendChange} = observeQuery(queryKeys.property('first'));
  await waitForReplies();

  sendChange('runs', 'first');
  await waitForReplies();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('does not refetch another property', async () => {
  const {queryFn, sendChange} = observeQuery(queryKeys.property('first'));
  await waitForReplies();

  sendChange('properties', 'second');
  await waitForReplies();

  expect(queryFn).toHaveBeenCalledTimes(1);
});
