import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { requireReleaseSources } from './release-sources';

const ENTRY = '/apps/mobile/index.tsx';

const folder = await mkdtemp(join(tmpdir(), 'meercart-'));
afterAll(() => rm(folder, { recursive: true }));

async function check(...sources) {
  await writeFile(join(folder, 'index.hbc.map'), JSON.stringify({ sources }));
  return requireReleaseSources(folder);
}

test("a release bundle may hold a library's own dev folder", async () => {
  await expect(
    check(ENTRY, '/node_modules/expo/dev/log.js'),
  ).resolves.toBeUndefined();
});

test.each([
  '/dev/mobile/billing.ts',
  '/test/browser/support/fixtures.ts',
  '/apps/mobile/src/test/native-mocks.js',
  '/apps/mobile/src/app/__tests__/home.test.tsx',
])('a release bundle may not hold %s', async (source) => {
  await expect(check(ENTRY, source)).rejects.toThrow(source);
});

test('a source map with paths in an unknown form proves nothing', async () => {
  await expect(
    check('index.tsx', '../../dev/mobile/billing.ts'),
  ).rejects.toThrow(ENTRY);
});
