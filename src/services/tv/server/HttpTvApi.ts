import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createApiClient, type ApiClient} from '../../../api/ApiClient';
import {
  createLinkCode,
  createOverride,
  getSchedule,
  registerDevice,
  reportApps,
  requestSetupMail,
  sendHeartbeat,
  setGuestMode,
  uploadRunResults,
  type Heartbeat,
  type LinkCode,
  type ReportAppsData,
  type Schedule,
} from '../../../api/generated';
import type {TvDependencies} from '../../../native/tv/TvDependencies';
import type {Upload} from '../../../stores/StoredTvState';
import {StoredValue} from '../../../stores/StoredValue';
import {SECOND_MS} from '../../../utils/timeUnits';
import {
  RegistrationDeferredError,
  type Registration,
  type TvApi,
} from './TvApi';

/** Without it, a server that refuses every token would get registrations without pause. */
const MIN_REGISTRATION_INTERVAL_MS = 15 * SECOND_MS;

const registrationSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  deviceToken: z.string(),
});

export class HttpTvApi implements TvApi {
  private readonly client: ApiClient;
  private readonly storedRegistration: StoredValue<
    z.infer<typeof registrationSchema>
  >;
  private readonly mutex = new Mutex();
  private registration: Registration | null = null;
  private refusedToken: string | null = null;
  private registeredAtElapsedMs = -Infinity;

  constructor(
    private readonly dependencies: TvDependencies,
    onRefused: () => void,
  ) {
    this.storedRegistration = new StoredValue(
      dependencies.secureStorage,
      dependencies.crashReporter,
      'deviceRegistration',
      registrationSchema,
    );
    this.client = createApiClient({
      serverUrl: dependencies.serverUrl,
      httpAdapter: dependencies.httpAdapter,
      getToken: () => this.registration?.deviceToken ?? null,
      onUnauthorized: () => {
        this.refusedToken = this.registration?.deviceToken ?? null;
        this.registration = null;
        onRefused();
      },
    });
  }

  /** A keystore failure rejects: registering again would lose the TV's link. */
  getRegistration(): Promise<Registration> {
    return this.mutex.runExclusive(async () => {
      if (this.registration === null) {
        const stored = await this.storedRegistration.readValue();
        this.registration =
          stored && stored.deviceToken !== this.refusedToken
            ? stored
            : await this.registerDevice();
      }
      return this.registration;
    });
  }

  async getSchedule(activeStayId: string | null): Promise<Schedule> {
    const query = activeStayId === null ? {} : {activeStayId};
    return (await getSchedule({...(await this.getOptions()), query})).data;
  }

  async sendUpload(upload: Upload): Promise<void> {
    const options = await this.getOptions();
    switch (upload.type) {
      case 'override':
        await createOverride({...options, body: upload.body});
        break;
      case 'guestMode':
        await setGuestMode({...options, body: upload.body});
        break;
      case 'results':
        await uploadRunResults({
          ...options,
          path: {id: upload.runId},
          body: upload.body,
        });
        break;
    }
  }

  async sendHeartbeat(body: Heartbeat): Promise<void> {
    await sendHeartbeat({...(await this.getOptions()), body});
  }

  async reportApps(body: ReportAppsData['body']): Promise<void> {
    await reportApps({...(await this.getOptions()), body});
  }

  async createLinkCode(): Promise<LinkCode> {
    return (await createLinkCode(await this.getOptions())).data;
  }

  async requestSetupMail(email: string): Promise<void> {
    await requestSetupMail({...(await this.getOptions()), body: {email}});
  }

  private async registerDevice(): Promise<Registration> {
    const {deviceModel, appVersion, system} = this.dependencies;
    const intervalMs =
      system.getElapsedRealtimeMs() - this.registeredAtElapsedMs;
    if (intervalMs < MIN_REGISTRATION_INTERVAL_MS) {
      throw new RegistrationDeferredError();
    }
    const {data} = await registerDevice({
      client: this.client,
      body: {model: deviceModel, appVersion},
    });
    this.registeredAtElapsedMs = system.getElapsedRealtimeMs();
    const registration = {id: data.id, deviceToken: data.deviceToken};
    await this.storedRegistration.writeValue({version: 1, ...registration});
    return registration;
  }

  private async getOptions(): Promise<{client: ApiClient; path: {id: string}}> {
    const {id} = await this.getRegistration();
    return {client: this.client, path: {id}};
  }
}
