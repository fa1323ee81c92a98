import type {Unsubscribe} from '../../Subscription';

type PressListener = (url: string) => void;

/** Passes notification presses on. A press can arrive before the app has mounted and subscribed. */
export class PressRelay {
  private readonly listeners = new Set<PressListener>();
  private pendingUrl: string | null = null;

  emitPress(url: string): void {
    this.pendingUrl = this.listeners.size === 0 ? url : null;
    this.listeners.forEach(listener => listener(url));
  }

  subscribe(listener: PressListener): Unsubscribe {
    this.listeners.add(listener);
    if (this.pendingUrl !== null) {
      this.emitPress(this.pendingUrl);
    }
    return () => {
      this.listeners.delete(listener);
    };
  }
}
