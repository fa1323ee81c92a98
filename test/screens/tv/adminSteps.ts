import {ADMIN_HOLD_DURATION_MS} from '../../../src/hooks/tv/useAdminGesture';
import type {TvViewState} from '../../../src/stores/TvViewState';
import {pressControl, renderTvApp} from './renderTvApp';

export async function performAdminGesture(state: TvViewState) {
  const tv = await renderTvApp(state);
  await tv.holdKeys(['back', 'menu'], ADMIN_HOLD_DURATION_MS);
  return tv;
}

export async function enterPin(digits: string) {
  for (const digit of digits) {
    await pressControl(digit);
  }
}
