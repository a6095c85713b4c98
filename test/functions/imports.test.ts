import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { importExportFile } from '@meercart/functions/src/modules/open-food-facts/export-file';
import { afterAll, describe, expect, test } from 'vitest';
import { toOffProduct } from '../../dev/food-databases/off-product';
import { barcode, listing, startService } from './support/product-service';

const folder = mkdtempSync(join(tmpdir(), 'meercart-imports-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
const npmRun = (script, ...rest) =>
  promisify(execFile)('npm', ['run', '--silent', script, '--', ...rest]);

describe('catalog:import', () => {
  const row = (serial, fields) =>
    JSON.stringify(toOffProduct(listing(serial, fields)));

  test('fills the catalogue from a gzipped export, counts what it skips, and can run again', async () => {
    const { projectId, scan, calls } = await startService([]);
    const lines = [
      row(1, { allergenTags: ['en:gluten'] }),
      '{"code": "50',
      row(2, { lang: 'fr' }),
      row(3, { barcode: '212345003992' }),
    ];
    const file = saved('export.jsonl.gz', gzipSync(lines.join('\n')));
    const run = () =>
      npmRun('catalog:import', file, '--project', projectId, '--country', 'us');

    expect((await run()).stdout.trim().split('\n')).toEqual([
      'Read 4 rows, wrote 1 product.',
      'Skipped 1 row: not sold in en:united-states.',
      'Skipped 1 row: a shop’s own code, or no valid barcode.',
      'Skipped 1 row: malformed, the first on line 2.',
    ]);
    expect((await run()).stdout).toContain(
      'wrote 0 products.\nSkipped 1 row: already up to date.',
    );
    expect((await scan(barcode(1))).products).toMatchObject([
      { allergenTags: ['gluten'] },
    ]);
    expect(calls()).toEqual({ off: 0, usda: 0 });
  });

  test('an older delta never undoes a newer one', async () => {
    const { catalogue, scan } = await startService([]);
    const deltas = [
      row(1, { updatedOn: '2026-01-01' }),
      `\uFEFF${row(1, { updatedOn: '2026-03-01', traceTags: ['en:peanuts'] })}\r\n\r\n`,
      row(1, { updatedOn: '2026-02-01' }),
    ];
    for (const delta of deltas) {
      await importExportFile(catalogue, { file: saved('delta.json', delta) });
    }
    expect((await scan(barcode(1))).products).toMatchObject([
      { traceTags: ['peanut'] },
    ]);
  });

  test('a download that was cut short is reported', async () => {
    const { catalogue } = await startService([]);
    const file = saved('cut.jsonl.gz', gzipSync(row(1)).subarray(0, 60));
    await expect(importExportFile(catalogue, { file })).rejects.toThrow(
      'unexpected end of file',
    );
  });
});

describe('reviewed:import', () => {
  const SHEET = `Barcode;Name;Ingredients;Allergens;May contain\n${barcode(1)};Halva;Tahini, sugar;sesame;peanuts\n`;

  test('writes nothing on a dry run, and then a record that wins', async () => {
    const { projectId, firestore, scan, type } = await startService([
      listing(1),
    ]);
    const file = saved('reviewed.csv', SHEET);

    const { stdout } = await npmRun(
      'reviewed:import',
      file,
      '--project',
      projectId,
      '--dry-run',
    );
    expect(stdout).toContain('1 reviewed product would be written');
    expect(await firestore.listCollections()).toEqual([]);

    await npmRun('reviewed:import', file, '--project', projectId);
    const products = [
      { source: 'reviewed', allergenTags: ['sesame'], traceTags: ['peanut'] },
    ];
    expect(await scan(barcode(1))).toMatchObject({ products });
    expect(await type('halv')).toMatchObject({ products });
  });

  test('one bad row stops every row', async () => {
    const { projectId, firestore } = await startService([]);
    const file = saved('mangled.csv', `${SHEET}5,099E+12;Tea;Black tea;;\n`);

    await expect(
      npmRun('reviewed:import', file, '--project', projectId),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /Row 3: barcode .* scientific notation.*\nNothing was written/,
      ),
    });
    expect(await firestore.listCollections()).toEqual([]);
  });
});
