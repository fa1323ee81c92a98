import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import type {Device} from '../../src/devices/device.entity';
import {insertDevice} from './row-factories';
import type {TestInstance} from './test-instance';
import type {TestServer} from './test-server';

export function createAppResult(label: string, error: string | null = null) {
  return {
    packageName: `com.example.${label.toLowerCase()}`,
    label,
    status: error ? 'failed' : 'done',
    error,
  };
}

/** The values of an upload that raises an alert. */
export const FAILED_PASS = {
  apps: [createAppResult('Netflix', 'timeout'), createAppResult('YouTube')],
};

export const SKIPPED_PASS = {outcome: 'skipped', apps: [], accounts: null};

export const IDLE_HEARTBEAT = {
  appVersion: '1.0.0',
  state: 'idle',
  activeStayId: null,
  isClearRequired: false,
  updateDeferred: false,
  missingRights: [],
  droppedUploadCount: 0,
};

/** Makes a TV's requests. The values default to those of a healthy TV at the server's time. */
export class TvClient {
  constructor(
    private readonly server: TestServer,
    readonly id: string,
    readonly token: string,
    private readonly instance: TestInstance = server,
  ) {}

  /** The same TV, connected to another instance. */
  connectTo(instance: TestInstance) {
    return new TvClient(this.server, this.id, this.token, instance);
  }

  request(method: string, path: string, body?: unknown) {
    return this.instance.request(method, `/devices/${this.id}/${path}`, {
      token: this.token,
      body,
    });
  }

  async getSchedule(activeStayId?: string) {
    const response = await this.request(
      'GET',
      activeStayId ? `schedule?activeStayId=${activeStayId}` : 'schedule',
    );
    expect(response.status).toBe(200);
    return response.body;
  }

  async getStays(activeStayId?: string) {
    return (await this.getSchedule(activeStayId)).stays;
  }

  async createLinkCode(): Promise<string> {
    return (await this.request('POST', 'link-codes')).body.code;
  }

  sendOverride(stay: {id: string}, source: string, values = {}) {
    return this.request('POST', 'override', {
      id: randomUUID(),
      stayId: stay.id,
      source,
      requestedAt: this.server.clock.getNow(),
      checkoutAt: null,
      ...values,
    });
  }

  sendHeartbeat(values = {}) {
    return this.request('POST', 'heartbeat', {
      ...IDLE_HEARTBEAT,
      ...values,
    });
  }

  /** `run` is a stay, or a run outside a stay. */
  uploadResults(run: {id?: string; runId: string}, values = {}) {
    const now = this.server.clock.getNow();
    return this.instance.request('POST', `/runs/${run.runId}/results`, {
      token: this.token,
      body: {
        stayId: run.id ?? null,
        clearRequestId: null,
        trigger: 'schedule',
        startedAt: now,
        finishedAt: now,
        outcome: 'cleared',
        apps: [createAppResult('Netflix'), createAppResult('YouTube')],
        accounts: {status: 'done', error: null},
        ...values,
      },
    });
  }
}

export async function createTv(
  server: TestServer,
  property: {id: string} | null,
  values: Partial<Device> = {},
) {
  const {id, token} = await insertDevice(server, property, values);
  return new TvClient(server, id, token);
}
