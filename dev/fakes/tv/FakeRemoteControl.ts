import type {Unsubscribe} from '../../../src/native/Subscription';
import type {
  RemoteControl,
  RemoteKeyEvent,
} from '../../../src/native/tv/RemoteControl';

export class FakeRemoteControl implements RemoteControl {
  private readonly keyListeners = new Set<(event: RemoteKeyEvent) => void>();
  private backHandlers: (() => boolean)[] = [];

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

  emitKey(event: RemoteKeyEvent): void {
    [...this.keyListeners].forEach(listener => listener(event));
  }

  /** Android does this when Back is released. Returns whether a handler consumed the press. */
  runBackHandlers(): boolean {
    return this.backHandlers.some(handler => handler());
  }
}
