import {createStay} from './scheduleFactories';
import {GUEST_ACCOUNT, startLinkedTv} from './TestTv';

export async function startCheckout(
  deviceState: Parameters<typeof startLinkedTv>[1] = {},
) {
  const tv = await startLinkedTv([createStay('Ana', -5, 2)], deviceState);
  tv.device.addAccount(GUEST_ACCOUNT);
  tv.device.signIn('com.plexapp.android');
  await tv.advanceToHour(2);
  return tv;
}
