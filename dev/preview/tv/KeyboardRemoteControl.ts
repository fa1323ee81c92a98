import type {RemoteKeyEvent} from '../../../src/native/tv/RemoteControl';
import {FakeRemoteControl} from '../../fakes/tv/FakeRemoteControl';
import {findTopModal, moveFocus} from './spatialNavigation';

const REMOTE_KEYS: Record<string, RemoteKeyEvent['key']> = {
  Enter: 'select',
  Escape: 'back',
  m: 'menu',
};

/** The arrow keys are the D-pad, Enter is Select, Escape is Back and M is Menu. */
export class KeyboardRemoteControl extends FakeRemoteControl {
  constructor() {
    super();
    addEventListener('keydown', event => this.handleKeyDown(event), true);
    addEventListener('keyup', event => this.handleKeyUp(event), true);
  }

  private handleKeyDown(event: KeyboardEvent): void {
    if (!event.repeat) {
      this.emitKey({key: REMOTE_KEYS[event.key] ?? 'other', action: 'down'});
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
    this.emitKey({key: REMOTE_KEYS[event.key] ?? 'other', action: 'up'});
    // As on Android, a Modal takes Back for itself.
    if (event.key === 'Escape' && !findTopModal()) {
      this.runBackHandlers();
    }
  }
}
