import type {Unsubscribe} from '../Subscription';

export interface RemoteKeyEvent {
  key: 'back' | 'menu' | 'select' | 'other';
  /** Auto-repeat is not reported. A held key gets `up` when the app is paused. */
  action: 'down' | 'up';
}

export interface RemoteControl {
  subscribeToKeys(listener: (event: RemoteKeyEvent) => void): Unsubscribe;
  /** The newest handler runs first, and returns true to consume the press. */
  addBackHandler(handler: () => boolean): Unsubscribe;
}
