import {beforeEach} from 'vitest';
import type {BookingSource} from '../../src/booking-sources/booking-source.types';
import {Connection} from '../../src/connections/connection.entity';
import {signInHost} from '../support/factories';
import {
  createSourceStay,
  FakeBookingSource,
} from '../support/fake-booking-source';
import {useTestServer} from '../support/test-server';

export const STAY = createSourceStay('2030-06-08', '2030-06-12');

export function useConnectionServer() {
  const source = new FakeBookingSource();
  const sources: BookingSource[] = [];
  const server = useTestServer(() => ({bookingSources: sources}));

  beforeEach(() => {
    source.accounts.clear();
    sources.splice(0, sources.length, source);
  });

  async function requestAsNewHost(
    method: string,
    path: string,
    body?: unknown,
  ) {
    const {token} = await signInHost(server);
    return server.request(method, path, {token, body});
  }

  function createInput(apiKey: string) {
    return {provider: 'fake', credential: {apiKey}};
  }

  function countConnections() {
    return server.dataSource.manager.count(Connection);
  }

  return {
    source,
    sources,
    server,
    requestAsNewHost,
    createInput,
    countConnections,
  };
}
