import type {SharedDependencies} from '../SharedDependencies';
import type {Unsubscribe} from '../Subscription';
import type {DateTimePickerComponent} from './DateTimePicker';
import type {Notifier} from './Notifier';
import type {PhotoPicker} from './PhotoPicker';
import type {QrScanner} from './QrScanner';

export interface DeepLinks {
  /** The URL that started the app, or null. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface PhoneDependencies extends SharedDependencies {
  /** IANA name of the phone's own time zone. */
  systemTimeZone: string;
  uses24HourClock: boolean;
  getNowMs(): number;
  /** Returns `byteCount` cryptographically random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
  copyText(text: string): void;
  openAppSettings(): Promise<void>;
  deepLinks: DeepLinks;
  notifier: Notifier;
  qrScanner: QrScanner;
  photoPicker: PhotoPicker;
  DateTimePicker: DateTimePickerComponent;
}
