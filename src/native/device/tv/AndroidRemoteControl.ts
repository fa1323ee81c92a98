import {BackHandler} from 'react-native';
import NativeRemoteControl from '../../specs/NativeRemoteControl';
import type {RemoteControl} from '../../tv/RemoteControl';

export const androidRemoteControl: RemoteControl = {
  subscribeToKeys(listener) {
    const subscription = NativeRemoteControl.onRemoteKey(listener);
    return () => subscription.remove();
  },

  addBackHandler(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handler,
    );
    return () => subscription.remove();
  },
};
