import {z} from 'zod';
import type {DeviceAccount} from '../../../native/tv/DeviceCleaner';
import {accountSchema} from '../../../stores/StoredTvState';
import {StoredValue} from '../../../stores/StoredValue';
import type {TvContext} from '../TvContext';
import type {SystemAccountView} from '../TvRuntime';

/** Fire TV's device registration. Removing it deregisters the TV. */
const AMAZON_ACCOUNT_TYPE = 'com.amazon.account';

const baselineSchema = z.object({
  version: z.literal(1),
  accounts: z.array(
    accountSchema.extend({isSetupAccount: z.boolean(), isKept: z.boolean()}),
  ),
});

export function isSameAccount(
  account: DeviceAccount,
  other: DeviceAccount,
): boolean {
  return account.type === other.type && account.name === other.name;
}

/** Rule 14: the accounts that were on the TV at its first link, and which of them stay. */
export class SystemAccounts {
  private readonly storedBaseline: StoredValue<z.infer<typeof baselineSchema>>;
  private baseline: SystemAccountView[] | null = null;

  constructor(private readonly context: TvContext) {
    this.storedBaseline = new StoredValue(
      context.storage,
      context.crashReporter,
      'tv.systemAccounts',
      baselineSchema,
    );
  }

  /**
   * Records the baseline at the first call for a linked TV. It waits for the
   * right to remove accounts, because Android hides accounts without it.
   */
  async loadBaseline(): Promise<SystemAccountView[]> {
    const {deviceCleaner, stateStore, statusStore} = this.context;
    this.baseline ??= (await this.storedBaseline.readValue())?.accounts ?? null;
    if (
      this.baseline === null &&
      stateStore.getState().schedule?.property &&
      statusStore.getState().rights.canRemoveAccounts
    ) {
      const accounts = await deviceCleaner.listAccounts();
      await this.saveBaseline(accounts.map(createBaselineEntry));
    }
    return this.baseline ?? [];
  }

  /** The accounts of the baseline that are still on the TV. */
  async listSystemAccounts(): Promise<SystemAccountView[]> {
    const accounts = await this.context.deviceCleaner.listAccounts();
    return (await this.loadBaseline()).filter(entry =>
      accounts.some(account => isSameAccount(account, entry)),
    );
  }

  async setAccountKept(account: DeviceAccount, isKept: boolean): Promise<void> {
    const baseline = (await this.loadBaseline()).map(entry =>
      isSameAccount(entry, account) && !entry.isSetupAccount
        ? {...entry, isKept}
        : entry,
    );
    await this.saveBaseline(baseline);
  }

  /** The accounts on the TV that a pass removes. */
  async listGuestAccounts(): Promise<DeviceAccount[]> {
    const keptAccounts = (await this.loadBaseline()).filter(
      entry => entry.isKept,
    );
    if (this.baseline === null) {
      throw new Error(
        'The system accounts are not recorded, so no account can be removed safely',
      );
    }
    return (await this.context.deviceCleaner.listAccounts()).filter(
      account =>
        account.type !== AMAZON_ACCOUNT_TYPE &&
        !keptAccounts.some(kept => isSameAccount(kept, account)),
    );
  }

  /** Called after a pass, so that the address of a removed account does not stay in storage. */
  async pruneBaseline(): Promise<void> {
    const baseline = await this.loadBaseline();
    if (baseline.some(entry => !entry.isKept)) {
      const present = await this.listSystemAccounts();
      // A kept account stays in the baseline, since Android may only be hiding it.
      await this.saveBaseline(
        baseline.filter(entry => entry.isKept || present.includes(entry)),
      );
    }
  }

  private saveBaseline(accounts: SystemAccountView[]): Promise<void> {
    this.baseline = accounts;
    return this.storedBaseline.writeValue({version: 1, accounts});
  }
}

function createBaselineEntry(
  {type, name}: DeviceAccount,
  index: number,
): SystemAccountView {
  const isSetupAccount = index === 0 || type === AMAZON_ACCOUNT_TYPE;
  return {type, name, isSetupAccount, isKept: isSetupAccount};
}
