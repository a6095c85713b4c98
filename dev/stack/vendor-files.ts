import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

const DEV_APP = new URL('../mobile/', import.meta.url);

const FILES = [
  'zxing-wasm/reader/zxing_reader.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** The browser's barcode and text readers would otherwise fetch these from a CDN. */
export async function copyVendorFiles(): Promise<void> {
  const { resolve } = createRequire(DEV_APP);
  for (const file of FILES) {
    await cp(
      resolve(file),
      new URL(`public/vendor/${basename(file)}`, DEV_APP),
    );
  }
}
