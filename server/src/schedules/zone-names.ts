/**
 * The zones that tzdata has renamed since Android 7.0. A TV's time zone data is rarely
 * updated, and newer data still resolves the former names.
 */
const FORMER_NAMES = new Map([
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

export function getCompatibleZoneName(timeZone: string): string {
  return FORMER_NAMES.get(timeZone) ?? timeZone;
}
