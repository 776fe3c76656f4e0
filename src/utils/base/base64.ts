import { strFromU8, strToU8 } from 'fflate';

// Hermes and browsers have both, though React Native's types leave them out.
declare function atob(base64: string): string;
declare function btoa(latin1: string): string;

export function fromBase64(base64: string): Uint8Array {
  return strToU8(atob(base64), true);
}

export function toBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}
