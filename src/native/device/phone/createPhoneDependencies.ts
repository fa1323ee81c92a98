import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Platform} from 'react-native';
import {getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeepLinks, PhoneDependencies} from '../../phone/PhoneDependencies';
import {createSharedDependencies} from '../shared/createSharedDependencies';
import {AndroidPickerDialog} from './AndroidPickerDialog';
import {cameraKitScanner} from './CameraKitScanner';
import {IosPickerSheet} from './IosPickerSheet';
import {libraryPhotoPicker} from './LibraryPhotoPicker';
import {createNotifeeNotifier} from './NotifeeNotifier';

const deepLinks: DeepLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

export function createPhoneDependencies(): PhoneDependencies {
  return {
    ...createSharedDependencies(),
    systemTimeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
    getNowMs: () => Date.now(),
    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    copyText: text => Clipboard.setString(text),
    openAppSettings: () => Linking.openSettings(),
    deepLinks,
    notifier: createNotifeeNotifier(),
    qrScanner: cameraKitScanner,
    photoPicker: libraryPhotoPicker,
    DateTimePicker:
      Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog,
  };
}
