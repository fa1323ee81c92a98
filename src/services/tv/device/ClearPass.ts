import pLimit from 'p-limit';
import pTimeout, {TimeoutError} from 'p-timeout';
import type {ClearError} from '../../../api/generated';
import type {DeviceAccount} from '../../../native/tv/DeviceCleaner';
import type {FailedItems} from '../../../stores/StoredTvState';
import type {
  AppProgress,
  ItemProgress,
  PassProgress,
} from '../../../stores/TvStatusStore';
import {SECOND_MS} from '../../../utils/timeUnits';
import {hasFailedAccounts, type PassResult} from '../rules/recordResults';
import {selectPackagesToClear} from '../rules/selectPackages';
import type {TvContext} from '../TvContext';
import {isSameAccount, type SystemAccounts} from './SystemAccounts';

const CONCURRENT_CLEAR_COUNT = 4;
export const CLEAR_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_LABEL_LENGTH = 100;

const PENDING: ItemProgress = {
  status: 'pending',
  error: null,
  isRetrying: false,
};

/**
 * One pass: the apps, then the accounts, each with one retry. It stores no
 * progress. After a power cut it runs again in full, because anyone may have
 * signed in meanwhile.
 */
export class ClearPass {
  private progress: PassProgress;
  private remainingAccounts: FailedItems['accounts'];

  /** With `failedItems`, the pass retries those items and no others. */
  constructor(
    private readonly context: TvContext,
    private readonly systemAccounts: SystemAccounts,
    purpose: PassProgress['purpose'],
    private readonly failedItems: FailedItems | null,
  ) {
    this.remainingAccounts = failedItems?.accounts ?? 'unknown';
    const accounts = hasFailedAccounts(this.remainingAccounts) ? PENDING : null;
    this.progress = {purpose, apps: [], accounts};
  }

  /** Rejects only when the installed packages cannot be listed. */
  async run(): Promise<PassResult> {
    const {deviceCleaner, stateStore} = this.context;
    const startedAtMs = stateStore.readClock().nowMs;
    const packages = selectPackagesToClear(
      await deviceCleaner.listPackages(),
      await deviceCleaner.listEssentialPackageNames(),
    );
    const apps = (this.failedItems?.apps ?? packages).map(app => ({
      packageName: app.packageName,
      label: shortenLabel(app),
      ...PENDING,
    }));
    this.setProgress({apps});

    const limitConcurrency = pLimit(CONCURRENT_CLEAR_COUNT);
    const clearApp = async ({packageName}: AppProgress): Promise<void> => {
      // An app that was uninstalled since its failure has lost its data.
      const isInstalled = packages.some(app => app.packageName === packageName);
      await this.runWithRetry(
        async () => (isInstalled ? this.clearAppData(packageName) : null),
        item => this.setAppProgress(packageName, item),
      );
    };
    await Promise.all(apps.map(app => limitConcurrency(clearApp, app)));

    if (this.progress.accounts !== null) {
      await this.runWithRetry(
        () => this.removeAccounts(),
        accounts => this.setProgress({accounts}),
      );
    }
    return {
      ...this.progress,
      remainingAccounts: this.remainingAccounts,
      startedAtMs,
      // A sync during the pass can correct the clock backwards.
      finishedAtMs: Math.max(startedAtMs, stateStore.readClock().nowMs),
    };
  }

  private async runWithRetry(
    attempt: () => Promise<ClearError | null>,
    setItem: (item: ItemProgress) => void,
  ): Promise<void> {
    const attemptSafely = (): Promise<ClearError | null> =>
      attempt().catch(error => this.classifyError(error));
    setItem({status: 'clearing', error: null, isRetrying: false});
    let error = await attemptSafely();
    if (error !== null) {
      setItem({status: 'clearing', error: null, isRetrying: true});
      error = await attemptSafely();
    }
    setItem({status: error ? 'failed' : 'done', error, isRetrying: false});
  }

  private async clearAppData(packageName: string): Promise<ClearError | null> {
    const {deviceCleaner, statusStore} = this.context;
    if (!statusStore.getState().rights.canClearApps) {
      return 'missingRights';
    }
    const isCleared = await pTimeout(deviceCleaner.clearAppData(packageName), {
      milliseconds: CLEAR_TIMEOUT_MS,
    });
    return isCleared ? null : 'refused';
  }

  /** A second listing decides, not what each removal reports. */
  private async removeAccounts(): Promise<ClearError | null> {
    const {deviceCleaner, statusStore} = this.context;
    if (!statusStore.getState().rights.canRemoveAccounts) {
      return 'missingRights';
    }
    const accounts = await this.listAccountsToRemove();
    let error: ClearError = 'refused';
    for (const account of accounts) {
      try {
        await pTimeout(deviceCleaner.removeAccount(account), {
          milliseconds: CLEAR_TIMEOUT_MS,
        });
      } catch (cause) {
        error = this.classifyError(cause);
      }
    }
    const remainingAccounts = await this.listAccountsToRemove();
    this.remainingAccounts = remainingAccounts;
    return remainingAccounts.length === 0 ? null : error;
  }

  /** A retry can run during a later stay, whose guest's accounts must remain. */
  private async listAccountsToRemove(): Promise<DeviceAccount[]> {
    const accounts = await this.systemAccounts.listGuestAccounts();
    const failedAccounts = this.failedItems?.accounts ?? 'unknown';
    return accounts.filter(
      account =>
        failedAccounts === 'unknown' ||
        failedAccounts.some(failed => isSameAccount(failed, account)),
    );
  }

  private classifyError(error: unknown): ClearError {
    if (error instanceof TimeoutError) {
      return 'timeout';
    }
    this.context.crashReporter.reportError(error, 'checkout.clearItem');
    return 'refused';
  }

  private setAppProgress(packageName: string, item: ItemProgress): void {
    const apps = this.progress.apps.map(app =>
      app.packageName === packageName ? {...app, ...item} : app,
    );
    this.setProgress({apps});
  }

  private setProgress(changes: Partial<PassProgress>): void {
    this.progress = {...this.progress, ...changes};
    this.context.statusStore.setState({pass: this.progress});
  }
}

/** A label that the server accepts, so that one invalid label cannot get a whole upload refused. */
export function shortenLabel(app: {
  packageName: string;
  label: string;
}): string {
  const label = app.label.trim() || app.packageName;
  return Array.from(label).slice(0, MAX_LABEL_LENGTH).join('');
}
