import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readDevOptions } from './dev-options';

const folder = await mkdtemp(join(tmpdir(), 'meercart-'));
afterAll(() => rm(folder, { recursive: true }));

async function withProducts(text) {
  const file = join(folder, 'products.jsonl');
  await writeFile(file, text);
  return readDevOptions(['--products', file]);
}

test('npm run dev uses the stand-in on loopback by default', async () => {
  expect(await readDevOptions([])).toEqual({
    live: false,
    host: '127.0.0.1',
    listings: [],
  });
});

test('a products file may have a byte-order mark, CRLF, blank lines and rows with no barcode', async () => {
  const { listings } = await withProducts(
    '\ufeff{"barcode":"12345670"}\r\n\r\n{"barcode":null}\r\n{"barcode":"96385074","origin":"usda"}',
  );
  expect(listings).toMatchObject([
    { barcode: '12345670', origin: 'off' },
    { barcode: '96385074', origin: 'usda' },
  ]);
});

test.each([
  ['{"barcode":', 'line 2: not JSON'],
  ['{"barcode":"12x"}', 'line 2: barcode: expected digits'],
])('the bad row %s is named by its line', async (row, message) => {
  await expect(withProducts(`{"barcode":"1"}\n${row}`)).rejects.toThrow(
    message,
  );
});

test('--host takes an address, not a name', async () => {
  await expect(readDevOptions(['--host', 'lan'])).rejects.toThrow(
    'such as 192.168.1.20',
  );
});
