export const ADMIN_PIN_LENGTH = 4;

export function generateAdminPin(
  getRandomBytes: (byteCount: number) => Uint8Array,
): string {
  // Four bytes make the modulo's bias negligible.
  const randomNumber = getRandomBytes(4).reduce(
    (sum, byte) => sum * 256 + byte,
    0,
  );
  return String(randomNumber % 10 ** ADMIN_PIN_LENGTH).padStart(
    ADMIN_PIN_LENGTH,
    '0',
  );
}
