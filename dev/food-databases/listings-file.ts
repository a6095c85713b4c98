import { open } from 'node:fs/promises';
import { z } from 'zod';
import { listingSchema, type Listing } from './listing';

const withoutBarcodeSchema = z.object({ barcode: z.literal([null, '']) });

/** Reads one listing a line. A row with no barcode is left out: nothing could ask for it. */
export async function readListings(path: string): Promise<Listing[]> {
  const file = await open(path);
  const listings: Listing[] = [];
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    try {
      const row: unknown = JSON.parse(line.trim());
      if (withoutBarcodeSchema.safeParse(row).success) continue;
      listings.push(listingSchema.parse(row));
    } catch (cause) {
      await file.close();
      throw new Error(`${path}, line ${lineNumber}: ${describe(cause)}`, {
        cause,
      });
    }
  }
  return listings;
}

function describe(cause: unknown): string {
  if (!(cause instanceof z.ZodError)) return 'not JSON';
  return cause.issues
    .map(({ path, message }) => [...path, message].join(': '))
    .join('; ');
}
