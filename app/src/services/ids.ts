import { getRandomValues } from 'expo-crypto';

/** A random UUID. Browsers offer `randomUUID` only over HTTPS, which a gym's LAN may lack. */
export function newId(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(16)), (byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40;
    return index === 8 ? (byte & 0x3f) | 0x80 : byte;
  })
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
