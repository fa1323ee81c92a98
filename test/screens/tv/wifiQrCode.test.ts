import {formatWifiQrCode} from '../../../src/screens/tv/home/wifiQrCode';

it('encodes a protected network', () => {
  expect(formatWifiQrCode({ssid: 'Café Guest', password: 'seaview-2027'})).toBe(
    'WIFI:T:WPA;S:Café Guest;P:seaview-2027;;',
  );
});

it('encodes an open network without a password field', () => {
  expect(formatWifiQrCode({ssid: 'Lobby', password: null})).toBe(
    'WIFI:T:nopass;S:Lobby;;',
  );
});

it('escapes each reserved character in both fields', () => {
  expect(formatWifiQrCode({ssid: 'a;b:c', password: 'd\\e,"f"'})).toBe(
    'WIFI:T:WPA;S:a\\;b\\:c;P:d\\\\e\\,\\"f\\";;',
  );
});
