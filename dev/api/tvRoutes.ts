import type {
  DeviceRegistration,
  LinkCode,
  Schedule,
} from '../../src/api/generated';
import {MINUTE_MS} from '../../src/utils/timeUnits';
import {ApiRefusal, type InMemoryApiServer} from './InMemoryApiServer';

export const TV_ROUTES = {
  registerDevice: 'POST /devices',
  createLinkCode: 'POST /devices/:id/link-codes',
  requestSetupMail: 'POST /devices/:id/setup-mail',
  getSchedule: 'GET /devices/:id/schedule',
  createOverride: 'POST /devices/:id/override',
  sendHeartbeat: 'POST /devices/:id/heartbeat',
  reportApps: 'PUT /devices/:id/apps',
  setGuestMode: 'PUT /devices/:id/guest-mode',
  uploadRunResults: 'POST /runs/:id/results',
} as const;

export type SeededSchedule = Omit<Schedule, 'serverTime'>;

const UNLINKED_SCHEDULE: SeededSchedule = {
  guestMode: true,
  roomLabel: null,
  adminPinHash: null,
  property: null,
  activation: null,
  stays: [],
  clearRequests: [],
};

const LINK_CODE = 'K7QM4XTD';
const LINK_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/**
 * The TV's routes of an in-memory server. Every TV gets the seeded schedule, and
 * no upload changes it. `server.getRequests` shows what the TVs have sent.
 */
export class InMemoryTvRoutes {
  schedule = UNLINKED_SCHEDULE;
  private readonly deviceTokens = new Set<string | null>();
  private registrationCount = 0;

  constructor(private readonly server: InMemoryApiServer) {
    const {registerDevice, getSchedule, createLinkCode, ...uploadRoutes} =
      TV_ROUTES;
    server.setRoute(registerDevice, () => this.registerDevice());
    this.setDeviceRoute<Schedule>(getSchedule, () => ({
      ...this.schedule,
      serverTime: new Date(server.getNowMs()).toISOString(),
    }));
    this.setDeviceRoute<LinkCode>(createLinkCode, () => ({
      code: LINK_CODE,
      url: `${server.url}/link/${LINK_CODE}`,
      expiresAt: new Date(
        server.getNowMs() + LINK_CODE_LIFETIME_MS,
      ).toISOString(),
    }));
    for (const route of Object.values(uploadRoutes)) {
      this.setDeviceRoute(route, () => undefined);
    }
  }

  /** Changes the schedule and tells the connected TVs. */
  updateSchedule(changes: Partial<SeededSchedule>): void {
    this.schedule = {...this.schedule, ...changes};
    this.server.sendEvent('scheduleChanged');
  }

  /** Every TV's token gets 401 from now on, and a new registration is unlinked. */
  deleteDevices(): void {
    this.deviceTokens.clear();
    this.updateSchedule(UNLINKED_SCHEDULE);
  }

  private registerDevice(): DeviceRegistration {
    this.registrationCount += 1;
    const suffix = String(this.registrationCount).padStart(12, '0');
    const deviceToken = `device-token-${this.registrationCount}`;
    this.deviceTokens.add(deviceToken);
    return {id: `dddddddd-0000-4000-8000-${suffix}`, deviceToken};
  }

  private setDeviceRoute<Reply>(route: string, getReply: () => Reply): void {
    this.server.setRoute(route, ({token}) => {
      if (!this.deviceTokens.has(token)) {
        throw new ApiRefusal({
          statusCode: 401,
          code: 'unauthorized',
          message: 'The device token is unknown',
        });
      }
      return getReply();
    });
  }
}
