import {Pressable, TVFocusGuideView} from 'react-native';
import {getModel} from 'react-native-device-info';
import {v4 as createUuidV4} from 'uuid';
import type {
  TvDependencies,
  TvInputDependencies,
} from '../../tv/TvDependencies';
import {createSharedDependencies} from '../shared/createSharedDependencies';
import {androidAppLauncher} from './AndroidAppLauncher';
import {androidDeviceCleaner} from './AndroidDeviceCleaner';
import {androidPhotoCache} from './AndroidPhotoCache';
import {androidRemoteControl} from './AndroidRemoteControl';
import {androidTvSystem} from './AndroidTvSystem';

export function createTvDependencies(): TvDependencies {
  return {
    ...createSharedDependencies(),
    deviceModel: getModel(),
    deviceCleaner: androidDeviceCleaner,
    appLauncher: androidAppLauncher,
    system: androidTvSystem,
    photoCache: androidPhotoCache,
    createUuid: () => createUuidV4(),
  };
}

export const tvInputDependencies: TvInputDependencies = {
  remoteControl: androidRemoteControl,
  FocusGuide: TVFocusGuideView,
  Pressable,
};
