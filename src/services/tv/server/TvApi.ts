import type {
  Heartbeat,
  LinkCode,
  ReportAppsData,
  Schedule,
} from '../../../api/generated';
import type {Upload} from '../../../stores/StoredTvState';

export interface Registration {
  id: string;
  deviceToken: string;
}

/** The TV has no valid registration, and registered too recently to do so again. */
export class RegistrationDeferredError extends Error {}

/** The server's routes for a TV. Each call registers the TV first if it has no registration. */
export interface TvApi {
  getRegistration(): Promise<Registration>;
  /** The reply lists the stay `activeStayId` even when it has ended. */
  getSchedule(activeStayId: string | null): Promise<Schedule>;
  sendUpload(upload: Upload): Promise<void>;
  sendHeartbeat(heartbeat: Heartbeat): Promise<void>;
  reportApps(report: ReportAppsData['body']): Promise<void>;
  createLinkCode(): Promise<LinkCode>;
  requestSetupMail(email: string): Promise<void>;
}

/** `onRefused` is called when the server no longer knows the TV's token. */
export type TvApiFactory = (onRefused: () => void) => TvApi;
