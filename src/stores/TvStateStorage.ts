import type {Wifi} from '../api/generated';
import {zWifi} from '../api/generated/zod.gen';
import type {SharedDependencies} from '../native/SharedDependencies';
import {storedTvStateSchema, type StoredTvState} from './StoredTvState';
import {StoredValue} from './StoredValue';

export const TV_STATE_KEY = 'tv.state';
const WIFI_KEY = 'tv.wifi';

/** Stores the TV's state, with the Wi-Fi details in secure storage. A keystore failure loses only those. */
export class TvStateStorage {
  private readonly storedState: StoredValue<StoredTvState>;
  private readonly storedWifi: StoredValue<Wifi | null>;
  private writtenWifiJson?: string;

  constructor(private readonly dependencies: SharedDependencies) {
    const {storage, secureStorage, crashReporter} = dependencies;
    this.storedState = new StoredValue(
      storage,
      crashReporter,
      TV_STATE_KEY,
      storedTvStateSchema,
    );
    this.storedWifi = new StoredValue(
      secureStorage,
      crashReporter,
      WIFI_KEY,
      zWifi.nullable(),
    );
  }

  async readState(): Promise<StoredTvState | null> {
    const state = await this.storedState.readValue();
    return state && replaceWifi(state, await this.readWifi());
  }

  async writeState(state: StoredTvState): Promise<void> {
    await this.storedState.writeValue(replaceWifi(state, null));
    // A checkout waits for this method, and must not wait for the keystore.
    void this.writeWifi(state.schedule?.property?.wifi ?? null);
  }

  private async readWifi(): Promise<Wifi | null> {
    try {
      const wifi = await this.storedWifi.readValue();
      this.writtenWifiJson = JSON.stringify(wifi);
      return wifi;
    } catch (error) {
      this.dependencies.crashReporter.reportError(error, 'wifi.read');
      return null;
    }
  }

  private async writeWifi(wifi: Wifi | null): Promise<void> {
    const wifiJson = JSON.stringify(wifi);
    if (wifiJson === this.writtenWifiJson) {
      return;
    }
    this.writtenWifiJson = wifiJson;
    try {
      await this.storedWifi.writeValue(wifi);
    } catch (error) {
      this.writtenWifiJson = undefined;
      this.dependencies.crashReporter.reportError(error, 'wifi.write');
    }
  }
}

function replaceWifi(state: StoredTvState, wifi: Wifi | null): StoredTvState {
  const {schedule} = state;
  return schedule?.property
    ? {
        ...state,
        schedule: {...schedule, property: {...schedule.property, wifi}},
      }
    : state;
}
