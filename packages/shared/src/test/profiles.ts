import type { Profile } from '../profile';

export const START = Date.parse('2026-01-01T00:00:00.000Z');

/** The ISO time that many minutes after `START`. */
export function minute(count: number): string {
  return new Date(START + count * 60_000).toISOString();
}

export function profile(fields: Partial<Profile> = {}): Profile {
  return {
    id: 'maya',
    name: 'Maya',
    isActive: true,
    faith: [],
    certifiedOnly: false,
    diet: 'none',
    allergens: [],
    glutenCeliac: false,
    lactose: false,
    oas: [],
    strictness: 'moderate',
    avoidList: [],
    updatedAt: minute(0),
    ...fields,
  };
}

export function removal(id: string, updatedAt: string) {
  return { id, removed: true as const, updatedAt };
}

export function household(
  size: number,
  fields: Partial<Profile> = {},
): Profile[] {
  return Array.from({ length: size }, (_, at) =>
    profile({ id: `member-${at}`, name: `Member ${at}`, ...fields }),
  );
}
