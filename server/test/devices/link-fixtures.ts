import {createRental} from '../support/rental';
import type {TestServer} from '../support/test-server';
import {createTv} from '../support/tv-client';

/** A rental, and an unlinked TV that shows a code. */
export async function prepareLink(server: TestServer) {
  const rental = await createRental(server);
  const newTv = await createTv(server, null);
  const code = await newTv.createLinkCode();
  const body = {code, propertyId: rental.property.id, adminPin: '0421'};
  return {
    ...rental,
    newTv,
    code,
    body,
    linkDevice: (values = {}) =>
      rental.requestAsHost('POST', '/link', {...body, ...values}),
    previewLink: async (values = {}) =>
      (
        await rental.requestAsHost('POST', '/link/preview', {
          ...body,
          ...values,
        })
      ).body,
  };
}
