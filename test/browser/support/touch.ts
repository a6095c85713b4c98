import type { Page } from '@playwright/test';

const STEPS = 12;

/** Moves fingers over the screen. `at` places them for each share of the way, from 0 to 1. */
export async function dragFingers(
  page: Page,
  at: (share: number) => { x: number; y: number }[],
) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step += 1) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: at(step / STEPS).map((point, id) => ({ ...point, id })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
