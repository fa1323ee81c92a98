import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {
  FakeBooking,
  FakeReply,
  FakeRequest,
  FakeSegment,
  FakeUnit,
} from './fake-provider.types';

export {PRIVATE_MARKER} from './fake-provider.types';

type BookingInput = Pick<
  FakeBooking,
  'id' | 'unitId' | 'arrivalDate' | 'departureDate'
> &
  Partial<FakeBooking>;

/** One account of a booking system on a loopback port. Subclasses render the provider's API. */
export abstract class FakeProviderServer {
  abstract readonly providerId: string;
  readonly requests: FakeRequest[] = [];
  origin = '';
  isCredentialRevoked = false;
  /** Answers every request while it is set. */
  replyOverride: FakeReply | null = null;
  /** Awaited after a reply is built and before it is sent. */
  beforeReply: (request: FakeRequest) => Promise<unknown> = async () => {};

  protected units: FakeUnit[] = [];
  protected bookings: FakeBooking[] = [];
  protected readonly secret = randomUUID();
  protected readonly tokenPath: string | null = null;
  private readonly tokenIssueTimesMs = new Map<string, number>();
  private readonly queuedReplies: {
    reply: FakeReply;
    isMatch(request: FakeRequest): boolean;
  }[] = [];
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  abstract get credential(): Record<string, string>;

  protected abstract createReply(request: FakeRequest): FakeReply;

  getPropertyExternalId(unitId: number): string {
    return String(unitId);
  }

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  async stop(): Promise<void> {
    const closed = new Promise(resolve => this.server.close(resolve));
    this.server.closeAllConnections();
    await closed;
  }

  addUnit(unit: Pick<FakeUnit, 'id'> & Partial<FakeUnit>): void {
    this.units.push({
      name: `Room ${unit.id}`,
      timeZone: 'Europe/Lisbon',
      checkInTime: '15:00',
      checkoutTime: '11:00',
      ...unit,
    });
  }

  removeUnit(id: number): void {
    this.units = this.units.filter(unit => unit.id !== id);
  }

  addBooking(booking: BookingInput): void {
    this.bookings.push({firstName: 'Ana', status: 'confirmed', ...booking});
  }

  updateBooking(id: number, changes: Partial<FakeBooking>): void {
    this.bookings = this.bookings.map(booking =>
      booking.id === id ? {...booking, ...changes} : booking,
    );
  }

  removeBooking(id: number): void {
    this.bookings = this.bookings.filter(booking => booking.id !== id);
  }

  /** Answers the next matching request once. By default, that is any but a token request. */
  queueReply(
    reply: FakeReply,
    isMatch = (request: FakeRequest) => !request.isTokenRequest,
  ): void {
    this.queuedReplies.push({reply, isMatch});
  }

  /** Holds the reply to the next matching request until the returned function is called. */
  holdNextReply(isMatch: (request: FakeRequest) => boolean): () => void {
    let releaseReply = () => {};
    const released = new Promise<void>(resolve => (releaseReply = resolve));
    this.beforeReply = async request => {
      if (isMatch(request)) {
        this.beforeReply = async () => {};
        await released;
      }
    };
    return releaseReply;
  }

  expireTokens(): void {
    this.tokenIssueTimesMs.clear();
  }

  protected issueToken(lifetimeSeconds: number): FakeReply {
    const token = randomUUID();
    this.tokenIssueTimesMs.set(token, Date.now());
    return {
      status: 200,
      body: {
        token_type: 'Bearer',
        access_token: token,
        expires_in: lifetimeSeconds,
      },
    };
  }

  protected hasValidToken(
    {headers}: FakeRequest,
    activationDelayMs = 0,
  ): boolean {
    const issuedAtMs = this.tokenIssueTimesMs.get(
      headers.authorization?.replace('Bearer ', '') ?? '',
    );
    return (
      !this.isCredentialRevoked &&
      issuedAtMs !== undefined &&
      (activationDelayMs === 0 || Date.now() - issuedAtMs >= activationDelayMs)
    );
  }

  protected isValidSecret(value: unknown): boolean {
    return !this.isCredentialRevoked && value === this.secret;
  }

  protected isValidTokenForm(
    {method, form}: FakeRequest,
    clientId: string,
    scope: string,
  ): boolean {
    return (
      method === 'POST' &&
      form.get('grant_type') === 'client_credentials' &&
      form.get('scope') === scope &&
      form.get('client_id') === clientId &&
      this.isValidSecret(form.get('client_secret'))
    );
  }

  protected findUnit(id: number | null): FakeUnit | undefined {
    return this.units.find(unit => unit.id === id);
  }

  /** The units of each listing by the listing's id. A unit without a parent is its own listing. */
  protected groupUnitsByListing(): [number, FakeUnit[]][] {
    const groups = new Map<number, FakeUnit[]>();
    for (const unit of this.units) {
      const listingId = unit.parentId ?? unit.id;
      groups.set(listingId, [...(groups.get(listingId) ?? []), unit]);
    }
    return [...groups];
  }

  /** An unassigned booking belongs to the first multi-unit listing. */
  protected getListingId(unitId: number | null): number | undefined {
    return unitId === null
      ? this.units.find(unit => unit.parentId)?.parentId
      : (this.findUnit(unitId)?.parentId ?? unitId);
  }

  protected getSegments(booking: FakeBooking): FakeSegment[] {
    return booking.segments ?? [booking];
  }

  protected filterBookings(
    firstDeparture: string | null,
    lastArrival: string | null,
  ): FakeBooking[] {
    return this.bookings.filter(
      booking =>
        (!firstDeparture || booking.departureDate >= firstDeparture) &&
        (!lastArrival || booking.arrivalDate <= lastArrival),
    );
  }

  private async handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(message.url ?? '/', this.origin);
    const request: FakeRequest = {
      method: message.method ?? '',
      path: url.pathname,
      query: url.searchParams,
      headers: message.headers,
      form: new URLSearchParams(await text(message)),
      isTokenRequest: url.pathname === this.tokenPath,
    };
    this.requests.push(request);
    const {status, body, headers} =
      this.replyOverride ??
      this.takeQueuedReply(request) ??
      this.createReply(request);
    await this.beforeReply(request);
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    response.writeHead(status, {
      ...(!isRaw && {'content-type': 'application/json'}),
      ...headers,
    });
    response.end(isRaw ? body : JSON.stringify(body));
  }

  private takeQueuedReply(request: FakeRequest): FakeReply | undefined {
    const index = this.queuedReplies.findIndex(queued =>
      queued.isMatch(request),
    );
    return index < 0 ? undefined : this.queuedReplies.splice(index, 1)[0].reply;
  }
}

export function slicePage<Item>(
  items: Item[],
  pageNumber: string | null,
  pageSize: number,
): Item[] {
  const offset = (Number(pageNumber ?? 1) - 1) * pageSize;
  return items.slice(offset, offset + pageSize);
}
