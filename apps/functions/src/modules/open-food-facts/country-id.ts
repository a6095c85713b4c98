import { kebabCase, deburr } from 'es-toolkit';

const regions = new Intl.DisplayNames('en', { type: 'region' });

/** "US", "United States" and "en:united-states" are the same country. */
export function countryId(input: string): string {
  const text = input.trim().replace(/^en:/i, '');
  const name = /^[a-z]{2}$/i.test(text) ? regions.of(text.toUpperCase()) : text;
  return `en:${kebabCase(deburr(name ?? text))}`;
}
