import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface QrCameraProps {
  /** Called repeatedly while a code stays in view. */
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  requestPermission(): Promise<'granted' | 'denied' | 'unavailable'>;
  Camera: ComponentType<QrCameraProps>;
}
