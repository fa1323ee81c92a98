import type {Unsubscribe} from '../../../src/native/Subscription';
import type {
  RemoteControl,
  RemoteKeyEvent,
} from '../../../src/native/tv/RemoteControl';
import {findTopModal, moveFocus} from './spatialNavigation';

const REMOTE_KEYS: Record<string, RemoteKeyEvent['key']> = {
  Enter: 'select',
  Escape: 'back',
  m: 'menu',
};

/** The arrow keys are the D-pad, Enter is Select, Escape is Back and M is Menu. */
export class KeyboardRemoteControl implements RemoteControl {
  private readonly keyListeners = new Set<(event: RemoteKeyEvent) => void>();
  private backHandlers: (() => boolean)[] = [];

  constructor() {
    addEventListener('keydown', event => this.handleKeyDown(event), true);
    addEventListener('keyup', event => this.handleKeyUp(event), true);
  }

  subscribeToKeys(listener: (event: RemoteKeyEvent) => void): Unsubscribe {
    this.keyListeners.add(listener);
    return () => this.keyListeners.delete(listener);
  }

  addBackHandler(handler: () => boolean): Unsubscribe {
    this.backHandlers = [handler, ...this.backHandlers];
    return () => {
      this.backHandlers = this.backHandlers.filter(other => other !== handler);
    };
  }

  private handleKeyDown(event: KeyboardEvent): void {
    if (!event.repeat) {
      this.emitKey(event, 'down');
    }
    if (event.key.startsWith('Arrow')) {
      event.preventDefault();
      moveFocus(event);
    } else if (event.repeat && event.key === 'Enter') {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  private handleKeyUp(event: KeyboardEvent): void {
    this.emitKey(event, 'up');
    // As on Android, a Modal takes Back for itself.
    if (event.key === 'Escape' && !findTopModal()) {
      this.backHandlers.some(handler => handler());
    }
  }

  private emitKey(
    event: KeyboardEvent,
    action: RemoteKeyEvent['action'],
  ): void {
    const key = REMOTE_KEYS[event.key] ?? 'other';
    [...this.keyListeners].forEach(listener => listener({key, action}));
  }
}
