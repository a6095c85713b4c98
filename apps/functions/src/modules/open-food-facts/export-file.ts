import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { attempt } from 'es-toolkit';
import split from 'split2';
import { z } from 'zod';
import { InputError } from '../../lib/input-error';
import type { Catalogue } from '../catalogue/catalogue';
import { barcodeOf } from '../catalogue/codes';
import type { SourceRecord } from '../catalogue/source-record';
import { readOpenProduct } from './product';

/** All that is held in memory. A larger batch rewrites the common words' index pages less often. */
const BATCH_SIZE = 2000;
const ROWS_PER_REPORT = 10_000;
const MAX_ROW_LENGTH = 16_000_000;

type SkipReason = 'malformed' | 'other_country' | 'unscannable';

export interface ImportTally {
  rows: number;
  written: number;
  skipped: Record<SkipReason, number>;
  firstMalformedLine: number | null;
}

interface ImportOptions {
  file: string;
  /** Ids such as `en:canada`. With none, every country is taken. */
  countries?: string[];
  onProgress?: (tally: ImportTally, shareRead: number) => void;
}

const soldInSchema = z.object({
  countries_tags: z.array(z.string()).catch([]),
});

/** Streams Open Food Facts' JSONL export, or a daily delta, into the catalogue. */
export async function importExportFile(
  catalogue: Pick<Catalogue, 'add'>,
  { file, countries = [], onProgress }: ImportOptions,
): Promise<ImportTally> {
  const { size, mtime } = await stat(file);
  // The rows are as old as the file. That also makes a second run write nothing.
  const fetchedAt = new Date(Math.min(mtime.getTime(), Date.now()));
  const bytes = createReadStream(file);
  const tally: ImportTally = {
    rows: 0,
    written: 0,
    skipped: { malformed: 0, other_country: 0, unscannable: 0 },
    firstMalformedLine: null,
  };
  const batch: SourceRecord[] = [];
  const flush = async () => {
    tally.written += await catalogue.add('open', batch.splice(0), fetchedAt);
  };

  let lineNumber = 0;
  async function importLines(lines: AsyncIterable<string>) {
    for await (const line of lines) {
      lineNumber++;
      // Trimming also removes a byte-order mark.
      const text = line.trim();
      if (text === '') continue;
      const row = readRow(text, countries);
      if (typeof row === 'string') tally.skipped[row]++;
      else if (batch.push(row) === BATCH_SIZE) await flush();
      if (row === 'malformed') tally.firstMalformedLine ??= lineNumber;
      if (++tally.rows % ROWS_PER_REPORT === 0) {
        onProgress?.(tally, bytes.bytesRead / size);
      }
    }
    await flush();
  }

  await pipeline(
    bytes,
    /\.gz$/i.test(file) ? createGunzip() : new PassThrough(),
    split({ maxLength: MAX_ROW_LENGTH }),
    importLines,
  ).catch((error: Error) => {
    throw new InputError(
      `The import stopped at line ${lineNumber}: ${error.message}. What was written is kept, and running it again is harmless.`,
    );
  });
  return tally;
}

function readRow(text: string, countries: string[]): SourceRecord | SkipReason {
  const [, row] = attempt((): unknown => JSON.parse(text));
  const soldIn = soldInSchema.safeParse(row).data?.countries_tags;
  if (!soldIn) return 'malformed';
  if (countries.length > 0 && !countries.some((id) => soldIn.includes(id))) {
    return 'other_country';
  }
  const record = readOpenProduct(row);
  if (!record) return 'malformed';
  return barcodeOf(record.code) ? record : 'unscannable';
}
