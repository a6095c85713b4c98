import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LOOPBACK } from '../addresses';
import { readListings } from '../food-databases/listings-file';

export async function readDevOptions(args: string[]) {
  const { live, host, products } = parseArgs({
    args,
    options: {
      live: { type: 'boolean', default: false },
      host: { type: 'string', default: LOOPBACK },
      products: { type: 'string', multiple: true, default: [] },
    },
  }).values;

  if (!isIPv4(host) || host === '0.0.0.0') {
    throw new Error(
      '--host takes the address that a phone would call this computer by, such as 192.168.1.20.',
    );
  }
  if (live && products.length > 0) {
    throw new Error(
      '--products fills the stand-in, which dev:live does not use.',
    );
  }
  // npm runs scripts from the root, and says in INIT_CWD where the command was typed.
  const files = products.map((file) =>
    resolve(process.env.INIT_CWD ?? '', file),
  );
  const listings = await Promise.all(files.map(readListings));
  return { live, host, listings: listings.flat() };
}
