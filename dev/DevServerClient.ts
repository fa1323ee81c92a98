import axios, {type AxiosInstance} from 'axios';

export interface DevState {
  now: string;
  clockOffsetMs: number;
  hostEmail: string;
  demoPropertyId: string;
  demoPropertyName: string;
  demoStay: {
    guestFirstName: string;
    arrivalAt: string;
    departureAt: string;
    checkoutAt: string;
  } | null;
}

export interface DevMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  links: string[];
  receivedAt: string;
}

export type BookingAction = 'extend' | 'cancel' | 'restart';

/** The routes that only the server's dev entry point has. */
export class DevServerClient {
  private readonly http: AxiosInstance;

  constructor(serverUrl: string) {
    this.http = axios.create({baseURL: `${serverUrl}/dev`});
  }

  async getState(): Promise<DevState> {
    return (await this.http.get<DevState>('/state')).data;
  }

  async setClock(nowMs: number): Promise<void> {
    await this.http.post('/clock', {now: new Date(nowMs).toISOString()});
  }

  /** Newest first. */
  async listMail(): Promise<DevMail[]> {
    return (await this.http.get<{items: DevMail[]}>('/mail')).data.items;
  }

  async createSessionToken(): Promise<string> {
    return (await this.http.post<{sessionToken: string}>('/session', {})).data
      .sessionToken;
  }

  async changeBooking(action: BookingAction): Promise<void> {
    await this.http.post('/booking', {action});
  }
}
