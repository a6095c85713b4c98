import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

const RELEASE_ENTRY = '/apps/mobile/index.tsx';
const NOT_FOR_RELEASE =
  /^\/(dev|test)\/|^\/(apps|packages)\/[^/]+\/src\/(test\/|.*(__tests__\/|\.test\.))/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Throws unless the source maps in a folder are the release app's, with no dev or test code. */
export async function requireReleaseSources(folder: string): Promise<void> {
  const maps = (await readdir(folder)).filter((file) => file.endsWith('.map'));
  const texts = await Promise.all(
    maps.map((file) => readFile(join(folder, file), 'utf8')),
  );
  const sources = texts.flatMap(
    (text) => sourceMapSchema.parse(JSON.parse(text)).sources,
  );

  // Without this, a change in how Metro writes paths would let everything through.
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`No source map in ${folder} lists ${RELEASE_ENTRY}.`);
  }
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) {
    throw new Error(`The bundle in ${folder} holds ${strays.join(', ')}.`);
  }
}
