import { expect, test } from 'vitest';
import { countryId } from './country-id';

test.each(['us', 'US', ' United States', 'united-states', 'en:united-states'])(
  '"%s" is the United States',
  (input) => {
    expect(countryId(input)).toBe('en:united-states');
  },
);
