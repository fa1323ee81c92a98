import type {FakeDeviceState} from '../../fakes/tv/FakeDeviceCleaner';
import {pageSettings} from '../browser/pageSettings';

/** What a TV keeps across a restart, apart from the app's own storage. */
export interface HardwareState {
  isPoweredOn: boolean;
  isConnected: boolean;
  bootCount: number;
  device: Partial<FakeDeviceState>;
}

const STORAGE_KEY = `${pageSettings.deviceName}/hardware`;
/** Slow enough to watch the progress screen. */
const CLEAR_DELAY_MS = 1_200;

export function readHardwareState(): HardwareState {
  return {
    isPoweredOn: true,
    isConnected: true,
    bootCount: 0,
    device: {clearDelayMs: CLEAR_DELAY_MS},
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function updateHardwareState(changes: Partial<HardwareState>): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...readHardwareState(), ...changes}),
  );
}
