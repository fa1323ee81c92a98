import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {QrCameraProps, QrScanner} from '../../phone/QrScanner';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
const SCAN_INTERVAL_MS = 500;

function QrCamera({onScan, style}: QrCameraProps): ReactElement {
  return (
    <Camera
      style={style}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
    />
  );
}

export const cameraKitScanner: QrScanner = {
  async requestPermission() {
    const status = await request(CAMERA_PERMISSION);
    return status === RESULTS.GRANTED || status === RESULTS.UNAVAILABLE
      ? status
      : 'denied';
  },
  Camera: QrCamera,
};
