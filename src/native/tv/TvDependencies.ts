import type {ComponentType} from 'react';
import type {PressableProps, ViewProps} from 'react-native';
import type {SharedDependencies} from '../SharedDependencies';
import type {AppLauncher} from './AppLauncher';
import type {DeviceCleaner} from './DeviceCleaner';
import type {PhotoCache} from './PhotoCache';
import type {RemoteControl} from './RemoteControl';
import type {TvSystem} from './TvSystem';

/** What the TV's services need. They also run headless, without any screen. */
export interface TvDependencies extends SharedDependencies {
  deviceModel: string;
  deviceCleaner: DeviceCleaner;
  appLauncher: AppLauncher;
  system: TvSystem;
  photoCache: PhotoCache;
  createUuid(): string;
}

/** The props of `TVFocusGuideView` that the screens use. */
export interface FocusGuideProps extends ViewProps {
  autoFocus?: boolean;
  trapFocusUp?: boolean;
  trapFocusDown?: boolean;
  trapFocusLeft?: boolean;
  trapFocusRight?: boolean;
}

/** What the TV's screens need in addition to the services. */
export interface TvInputDependencies {
  remoteControl: RemoteControl;
  FocusGuide: ComponentType<FocusGuideProps>;
  /** A `Pressable` that honors `hasTVPreferredFocus`. */
  Pressable: ComponentType<PressableProps>;
}
