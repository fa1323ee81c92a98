import type {
  Connection,
  LinkPreview,
  LinkPreviewRequest,
  PropertyDetail,
} from '../../src/api/generated';
import {createPhone} from './createPhone';
import {buildDevice, buildPage, buildProperty} from './hostFactories';
import {buildConnection, buildLinkPreview} from './setupFactories';

export const PREVIEW_ROUTE = 'POST /link/preview';
export const LINK_ROUTE = 'POST /link';
export const CODE_EXPIRED = {
  type: 'refuse',
  statusCode: 410,
  code: 'linkCodeExpired',
} as const;

/** A phone whose server knows a TV for every link code. */
export function createLinkingPhone({
  connections = [buildConnection()] as Connection[],
  properties = [buildProperty()] as PropertyDetail[],
  preview = {} as Partial<LinkPreview>,
} = {}) {
  const phone = createPhone();
  const {server} = phone;
  server.setRoute('GET /connections', () => buildPage(connections));
  server.setRoute('GET /properties', ({query: {search = '', connectionId}}) =>
    buildPage(
      properties.filter(
        property =>
          property.name.includes(search) &&
          (!connectionId || property.connectionId === connectionId),
      ),
    ),
  );
  server.setRoute('GET /properties/:id', ({params}) =>
    properties.find(({id}) => id === params.id),
  );
  server.setRoute<LinkPreview, LinkPreviewRequest>(PREVIEW_ROUTE, ({body}) =>
    buildLinkPreview({code: body.code, ...preview}),
  );
  server.setRoute(LINK_ROUTE, () => buildDevice());
  return phone;
}
