import type {Wifi} from '../../../api/generated';

const RESERVED_CHARACTER_PATTERN = /[\\;,:"]/g;

/** The `WIFI:` text that makes a phone's camera offer to join the network. */
export function formatWifiQrCode({ssid, password}: Wifi): string {
  return password
    ? `WIFI:T:WPA;S:${escapeField(ssid)};P:${escapeField(password)};;`
    : `WIFI:T:nopass;S:${escapeField(ssid)};;`;
}

function escapeField(value: string): string {
  return value.replace(RESERVED_CHARACTER_PATTERN, '\\$&');
}
