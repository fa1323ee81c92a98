import axios from 'axios';
import {createApiClient, type ApiClient} from '../../src/api/ApiClient';
import {
  createConnection,
  linkDevice,
  listProperties,
  requestMagicLink,
  syncConnection,
  verifyMagicLink,
} from '../../src/api/generated';
import type {TestServer} from './TestServer';
import type {TvPage} from './TvPage';

export const HOST_EMAIL = 'marta@example.com';
export const ADMIN_PIN = '4827';

/** A host who uses the API directly, to arrange what a test does not drive through the phone. */
export class TestHost {
  readonly client: ApiClient;
  sessionToken = '';

  constructor(private readonly server: TestServer) {
    this.client = createApiClient({
      serverUrl: server.url,
      httpAdapter: axios.getAdapter('http'),
      getToken: () => this.sessionToken,
      onUnauthorized: () => {},
    });
  }

  async signIn() {
    await requestMagicLink({client: this.client, body: {email: HOST_EMAIL}});
    const {links} = await this.server.waitForMail(HOST_EMAIL);
    const token = new URL(links[0]).searchParams.get('token')!;
    this.sessionToken = (
      await verifyMagicLink({client: this.client, body: {token}})
    ).data.sessionToken;
  }

  async connectProvider(provider: {
    providerId: string;
    credential: Record<string, string>;
  }) {
    const body = {
      provider: provider.providerId,
      credential: provider.credential,
    };
    return (await createConnection({client: this.client, body})).data;
  }

  async syncConnection(id: string) {
    // Unlike the apps' XMLHttpRequest adapter, Node's labels an empty body as a form.
    await syncConnection({
      client: this.client,
      path: {id},
      headers: {'Content-Type': false},
    });
  }

  async findProperty(name: string) {
    const {data} = await listProperties({
      client: this.client,
      query: {search: name},
    });
    return data.items.find(property => property.name === name)!;
  }

  async linkTv(tv: TvPage, propertyId: string, roomLabel = 'Loft') {
    const {code} = await tv.page.evaluate(() =>
      window.tvControls!.createLinkCode(),
    );
    return (
      await linkDevice({
        client: this.client,
        body: {code, propertyId, roomLabel, adminPin: ADMIN_PIN},
      })
    ).data;
  }
}
