import type {DeepLinks} from '../../../src/native/phone/PhoneDependencies';
import type {Unsubscribe} from '../../../src/native/Subscription';

export class FakeDeepLinks implements DeepLinks {
  private readonly listeners = new Set<(url: string) => void>();

  constructor(private readonly initialUrl: string | null = null) {}

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Delivers `url` as the system does to a running app. */
  openUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
