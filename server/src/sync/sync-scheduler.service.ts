import {performance} from 'node:perf_hooks';
import {setTimeout as delay} from 'node:timers/promises';
import {
  type BeforeApplicationShutdown,
  HttpStatus,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import {BookingSourceRegistry} from '../booking-sources/booking-source.registry';
import {Clock} from '../clock/clock';
import {Ticker} from '../clock/ticker';
import {ApiException, createNotFoundException} from '../common/api-exception';
import {getNextClaimLimit, INITIAL_CLAIM_LIMIT} from './claim-limit';
import {RecentChangesService} from './recent-changes.service';
import {
  type SyncLease,
  SyncQueue,
  type SyncRequest,
} from './sync-queue.service';
import {SyncRunner} from './sync-runner.service';

const CLAIM_INTERVAL_MS = 1000;
/** A tick spreads its syncs over this time, so that their CPU time does not delay requests. */
const START_WINDOW_MS = 800;
const MAX_START_INTERVAL_MS = 20;
const LEASE_RENEWAL_INTERVAL_MS = 4000;
const COMPLETION_CHECK_INTERVAL_MS = 100;

/** Starts this instance's syncs. None waits for another, so a slow provider delays only itself. */
@Injectable()
export class SyncScheduler implements OnModuleInit, BeforeApplicationShutdown {
  private readonly logger = new Logger(SyncScheduler.name);
  private readonly activeSyncs = new Map<SyncLease, Promise<void>>();
  private readonly activeWebhooks = new Set<Promise<void>>();
  private claimLimit = INITIAL_CLAIM_LIMIT;
  private eventLoopTimes = performance.eventLoopUtilization();
  private isShuttingDown = false;

  constructor(
    private readonly clock: Clock,
    private readonly ticker: Ticker,
    private readonly registry: BookingSourceRegistry,
    private readonly queue: SyncQueue,
    private readonly runner: SyncRunner,
    private readonly recentChanges: RecentChangesService,
  ) {}

  onModuleInit(): void {
    this.ticker.register('renewSyncLeases', LEASE_RENEWAL_INTERVAL_MS, () =>
      this.queue.renewLeases([...this.activeSyncs.keys()]),
    );
    this.ticker.register('startDueSyncs', CLAIM_INTERVAL_MS, () =>
      this.startDueSyncs(),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    await this.waitForActiveSyncs();
  }

  async queueWebhookSync(webhookToken: string): Promise<void> {
    const request = await this.queue.requestSync({webhookToken});
    if (request === null) {
      throw createNotFoundException('Webhook');
    }
    const task = this.handleWebhook(request).finally(() =>
      this.activeWebhooks.delete(task),
    );
    this.activeWebhooks.add(task);
  }

  /** Resolves when a sync that began after this call has ended, on any instance. */
  async syncAndWait(hostId: string, connectionId: string): Promise<void> {
    const request = await this.queue.requestSync({id: connectionId, hostId});
    if (request === null) {
      throw createNotFoundException('Connection');
    }
    do {
      if (this.isShuttingDown) {
        throw new ApiException(
          HttpStatus.SERVICE_UNAVAILABLE,
          'shuttingDown',
          'The instance is shutting down; the sync remains queued',
        );
      }
      const lease = await this.queue.claimRequestedSync(connectionId);
      await (lease
        ? this.startSync(lease)
        : delay(COMPLETION_CHECK_INTERVAL_MS));
    } while (
      await this.queue.isRequestPending(connectionId, request.requestNumber)
    );
  }

  async waitForActiveSyncs(): Promise<void> {
    while (this.activeSyncs.size + this.activeWebhooks.size > 0) {
      await Promise.all([...this.activeSyncs.values(), ...this.activeWebhooks]);
    }
  }

  private async handleWebhook({
    connectionId,
    provider,
  }: SyncRequest): Promise<void> {
    try {
      if (this.registry.findSource(provider)?.canReadRecentStays) {
        await this.recentChanges.importRecentChanges(connectionId);
      }
      await this.startRequestedSync(connectionId);
    } catch (error) {
      // The sync stays requested, and a later tick claims it.
      this.logger.error({error, connectionId, message: 'Sync was not started'});
    }
  }

  private async startDueSyncs(): Promise<void> {
    this.updateClaimLimit();
    const providerIds = this.registry
      .listSources()
      .map(source => source.description.id);
    const leases = await this.queue.claimDueSyncs(
      providerIds,
      this.clock.getNow(),
      this.claimLimit,
    );
    const intervalMs = Math.min(
      START_WINDOW_MS / leases.length,
      MAX_START_INTERVAL_MS,
    );
    // A webhook has to wait for its connection's lease, so those connections start first.
    leases.sort(
      (first, second) => Number(second.hasWebhook) - Number(first.hasWebhook),
    );
    for (const lease of leases) {
      void this.startSync(lease);
      await delay(intervalMs);
    }
  }

  private updateClaimLimit(): void {
    const {utilization} = performance.eventLoopUtilization(this.eventLoopTimes);
    this.eventLoopTimes = performance.eventLoopUtilization();
    this.claimLimit = getNextClaimLimit(this.claimLimit, utilization);
  }

  /** Without the lease, the request is left to the lease's holder or to the next tick. */
  private async startRequestedSync(connectionId: string): Promise<void> {
    const lease = this.isShuttingDown
      ? null
      : await this.queue.claimRequestedSync(connectionId);
    if (lease !== null) {
      void this.startSync(lease);
    }
  }

  private startSync(lease: SyncLease): Promise<void> {
    const sync = this.runSync(lease).finally(() =>
      this.activeSyncs.delete(lease),
    );
    this.activeSyncs.set(lease, sync);
    return sync;
  }

  private async runSync(lease: SyncLease): Promise<void> {
    try {
      const {isRequestedAgain} = await this.runner.runSync(lease);
      if (isRequestedAgain) {
        await this.startRequestedSync(lease.connectionId);
      }
    } catch (error) {
      // The sync stays due, and is claimed again when its lease expires.
      this.logger.error({
        error,
        connectionId: lease.connectionId,
        message: 'Sync result was not stored',
      });
    }
  }
}
