import type {ComponentType, ReactElement} from 'react';
import {useTvState} from '../../hooks/tv/TvContext';
import type {TvScreen} from '../../stores/TvViewState';
import {CheckoutProgressScreen} from './checkout/CheckoutProgressScreen';
import {GuestHomeScreen} from './home/GuestHomeScreen';
import {GuestModeOffScreen} from './home/GuestModeOffScreen';
import {UnlinkedHomeScreen} from './home/UnlinkedHomeScreen';
import {RoomReadyScreen} from './ready/RoomReadyScreen';
import {StartupScreen} from './StartupScreen';

const SCREENS: Record<TvScreen, ComponentType> = {
  loading: StartupScreen,
  unlinkedHome: UnlinkedHomeScreen,
  guestModeOff: GuestModeOffScreen,
  guestHome: GuestHomeScreen,
  checkoutProgress: CheckoutProgressScreen,
  roomReady: RoomReadyScreen,
};

/** The bottom of the stack. The runtime chooses its content, so Back cannot leave a checkout. */
export function HomeScreen(): ReactElement {
  const Screen = SCREENS[useTvState(state => state.screen)];
  // The key closes the previous stay's dialogs.
  const stayId = useTvState(state => state.stay?.id);
  return <Screen key={stayId} />;
}
