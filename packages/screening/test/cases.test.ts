import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { screenProduct } from '../src';
import { member, product } from './builders';

describe.each(['verdicts', 'reading'])('%s cases', (file) => {
  const cases = readFileSync(
    new URL(`../cases/${file}.jsonl`, import.meta.url),
    'utf8',
  )
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  test.each([...new Set(cases.map(({ kind }) => kind))])('%s', (kind) => {
    for (const {
      text,
      needs,
      strictness = 'moderate',
      ...item
    } of cases.filter((one) => one.kind === kind)) {
      const { verdict } = screenProduct(product(text, item), [
        member(needs, { strictness }),
      ]);
      expect
        .soft(item.expect, `${item.id}: ${item.why}`)
        .toContain(verdict.overall);
    }
  });
});
