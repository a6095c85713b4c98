import { createHash } from 'node:crypto';

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Enough to tell a day's callers apart, and too little to give an address back. */
export function addressDigest(address: string): string {
  return digest(address).slice(0, 6);
}
