import {useLayoutEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import type {
  QrCameraProps,
  QrScanner,
} from '../../../src/native/phone/QrScanner';

type CameraPermission = Awaited<ReturnType<QrScanner['requestPermission']>>;

export class FakeQrScanner implements QrScanner {
  permission: CameraPermission = 'granted';
  private readonly listeners = new Set<(text: string) => void>();

  async requestPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  /** Makes every mounted camera report a QR code with `text`. */
  scanText(text: string): void {
    this.listeners.forEach(listener => listener(text));
  }

  readonly Camera = (props: QrCameraProps): ReactElement => (
    <FakeCamera {...props} listeners={this.listeners} />
  );
}

function FakeCamera({
  listeners,
  onScan,
  style,
}: QrCameraProps & {listeners: Set<(text: string) => void>}): ReactElement {
  // A test scans as soon as the view exists, which can be before a passive effect runs.
  useLayoutEffect(() => {
    listeners.add(onScan);
    return () => {
      listeners.delete(onScan);
    };
  }, [listeners, onScan]);

  return <View testID="camera" style={style} />;
}
