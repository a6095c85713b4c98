import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { findProgram } from '../../../dev/stack/programs';
import { barcodeVideo } from './barcode-video';

export { expect };

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
const METRO_SOCKETS = /\/(hot|message)(\?|$)/;

interface Fixtures {
  /**
   * Holds a barcode before the camera, or takes it away with `null`. The camera sees the
   * change when it next opens, so call this before going to the Scanner.
   */
  showBarcode: (code: string | null) => Promise<void>;
  /** Another phone, with storage of its own. */
  secondPhone: Page;
}

/** Keeps a phone off the internet for the length of a test, and fails it on an uncaught error. */
async function supervise(context: BrowserContext, run: () => Promise<void>) {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  await context.route(
    ({ hostname }) => !LOOPBACK_HOSTS.includes(hostname),
    (route) => route.abort(),
  );
  // Left unanswered, so that saving a file does not reload the page in the middle of a test.
  await context.routeWebSocket(METRO_SOCKETS, () => {});
  await run();
  expect(errors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend<Fixtures, { cameraFile: string }>({
  // Each worker has its own browser, and so its own camera.
  cameraFile: [
    async ({ browserName }, use) => {
      const folder = await mkdtemp(join(tmpdir(), `meercart-${browserName}-`));
      await use(join(folder, 'camera.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, cameraFile }, use) =>
      use({
        ...launchOptions,
        executablePath: findProgram('chromium'),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ],
      }),
    { scope: 'worker' },
  ],

  showBarcode: [
    async ({ cameraFile }, use) => {
      // An open camera has the file mapped into memory, so it is replaced and never rewritten.
      const show = async (code: string | null) => {
        await writeFile(`${cameraFile}.next`, barcodeVideo(code));
        await rename(`${cameraFile}.next`, cameraFile);
      };
      await show(null);
      await use(show);
    },
    { auto: true },
  ],

  context: ({ context }, use) => supervise(context, () => use(context)),

  secondPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    await supervise(context, async () => use(await context.newPage()));
    await context.close();
  },
});
