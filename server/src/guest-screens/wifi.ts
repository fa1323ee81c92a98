import type {CredentialCipher} from '../crypto/credential-cipher';
import type {Property} from '../properties/property.entity';
import type {WifiDto} from './wifi.dto';

type WifiColumns = Pick<Property, 'wifiSsid' | 'encryptedWifiPassword'>;

export function readWifi(
  {wifiSsid, encryptedWifiPassword}: WifiColumns,
  cipher: CredentialCipher,
): WifiDto | null {
  if (wifiSsid === null) {
    return null;
  }
  return {
    ssid: wifiSsid,
    password: encryptedWifiPassword && cipher.decrypt(encryptedWifiPassword),
  };
}

export function toWifiColumns(
  wifi: WifiDto | null,
  cipher: CredentialCipher,
): WifiColumns {
  return {
    wifiSsid: wifi?.ssid ?? null,
    encryptedWifiPassword: wifi?.password
      ? cipher.encrypt(wifi.password)
      : null,
  };
}
