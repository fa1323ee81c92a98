import type {UpdatePolicy} from '../../../native/tv/DeviceCleaner';
import type {TvContext} from '../TvContext';

export type PolicyMode = 'ordinary' | 'guest' | 'clearing';

const NO_POLICY: UpdatePolicy = {
  systemUpdates: 'unset',
  windowStartMinute: 0,
  windowEndMinute: 0,
  isAppInstallBlocked: false,
};

const UPDATE_POLICIES: Record<PolicyMode, UpdatePolicy> = {
  ordinary: NO_POLICY,
  // From 03:00 to 05:00, so that no update is under way at a usual checkout time.
  guest: {
    ...NO_POLICY,
    systemUpdates: 'windowed',
    windowStartMinute: 3 * 60,
    windowEndMinute: 5 * 60,
  },
  clearing: {
    ...NO_POLICY,
    systemUpdates: 'postponed',
    isAppInstallBlocked: true,
  },
};

/**
 * Only the device owner sets these policies, so they follow from the mode and
 * no previous value is stored. A new process applies its mode unconditionally,
 * which releases an update block that a crash left behind.
 */
export class DevicePolicies {
  private appliedMode: PolicyMode | null = null;

  constructor(private readonly context: TvContext) {}

  /** Never rejects: a pass runs even without the block, and the next call tries again. */
  async applyMode(mode: PolicyMode): Promise<void> {
    const {deviceCleaner, statusStore, crashReporter} = this.context;
    const previousMode = this.appliedMode;
    const {canClearApps} = statusStore.getState().rights;
    if (canClearApps && mode === previousMode) {
      return;
    }
    this.appliedMode = null;
    if (!canClearApps) {
      return;
    }
    try {
      await deviceCleaner.setUpdatePolicy(UPDATE_POLICIES[mode]);
      await deviceCleaner.setGuestPolicies(mode !== 'ordinary');
      this.appliedMode = mode;
    } catch (error) {
      crashReporter.reportError(error, 'policies.apply');
    }
  }
}
