export const US_ALLERGENS = [
  'milk',
  'egg',
  'fish',
  'shellfish',
  'tree_nut',
  'peanut',
  'wheat',
  'soy',
  'sesame',
] as const;
export const EU_EXTRA_ALLERGENS = [
  'celery',
  'mustard',
  'lupin',
  'mollusc',
  'sulphite',
] as const;
export const ALLERGENS = [...US_ALLERGENS, ...EU_EXTRA_ALLERGENS] as const;
export type AllergenCode = (typeof ALLERGENS)[number];

/** What fails safe and is never behind the paywall: gluten has an allergen's standing. */
export const ALERT_CODES = [...ALLERGENS, 'gluten'] as const;
export type AlertCode = (typeof ALERT_CODES)[number];

export const FAITHS = ['halal', 'kosher'] as const;
export type Faith = (typeof FAITHS)[number];

export const DIETS = ['vegetarian', 'vegan', 'pescatarian'] as const;
export type Diet = (typeof DIETS)[number];

export const POLLENS = ['birch', 'ragweed', 'grass'] as const;
export type Pollen = (typeof POLLENS)[number];

export const STRICTNESS_LEVELS = ['moderate', 'strict'] as const;
export type Strictness = (typeof STRICTNESS_LEVELS)[number];

export type Requirement = AlertCode | Faith | Diet | 'lactose' | 'avoid';

const alertCodes: ReadonlySet<string> = new Set(ALERT_CODES);

export function isAlertCode(value: string): value is AlertCode {
  return alertCodes.has(value);
}

export function isFaith(value: string): value is Faith {
  return FAITHS.some((faith) => faith === value);
}
