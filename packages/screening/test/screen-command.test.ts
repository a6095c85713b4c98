import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { member, product } from './builders';

test('the screen command answers each line in order, and goes on after a bad one', () => {
  const request = JSON.stringify({
    product: product('Sugar, zorblat, Milk'),
    profiles: [member(['vegan'])],
  });
  const command = fileURLToPath(
    new URL('../commands/screen.ts', import.meta.url),
  );
  const output = execFileSync(process.execPath, ['--import', 'tsx', command], {
    input: `\ufeff${request}\r\nnot json\n{"profiles":[]}\n${request}`,
    encoding: 'utf8',
  });

  const [first, notJson, incomplete, last] = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(first.verdict.overall).toBe('concerns');
  expect(first.ingredients).toEqual([
    { text: 'Sugar', recognised: true },
    { text: 'zorblat', recognised: false },
    { text: 'Milk', recognised: true },
  ]);
  expect(notJson.error).toMatch(/^Not JSON/);
  expect(incomplete.error).toContain('product');
  expect(last).toEqual(first);
});
