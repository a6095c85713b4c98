import { z } from 'zod';
import {
  ALLERGENS,
  DIETS,
  FAITHS,
  POLLENS,
  STRICTNESS_LEVELS,
  type AlertCode,
  type Requirement,
} from './requirements';

export const MAX_MEMBERS = 50;
export const MAX_MEMBER_NAME_LENGTH = 60;
export const MAX_AVOID_TERMS = 500;
export const MAX_AVOID_TERM_LENGTH = 80;

export const profileSchema = z.object({
  id: z.string().min(1).max(64),
  name: z.string().trim().min(1).max(MAX_MEMBER_NAME_LENGTH),
  isActive: z.boolean(),
  faith: z.array(z.enum(FAITHS)).max(FAITHS.length),
  /** With this on, a product without the faith's mark is a doubt. */
  certifiedOnly: z.boolean().default(false),
  diet: z.enum(['none', ...DIETS]),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
  glutenCeliac: z.boolean(),
  lactose: z.boolean(),
  oas: z.array(z.enum(POLLENS)).max(POLLENS.length),
  strictness: z.enum(STRICTNESS_LEVELS),
  avoidList: z
    .array(z.string().max(MAX_AVOID_TERM_LENGTH))
    .max(MAX_AVOID_TERMS),
  updatedAt: z.iso.datetime({ offset: true }),
});
export type Profile = z.infer<typeof profileSchema>;

/** Stands for any household, to learn all that a record could conflict with. */
export const EVERY_NEED: Profile = {
  id: 'anyone',
  name: 'Anyone',
  isActive: true,
  faith: [...FAITHS],
  certifiedOnly: false,
  diet: 'vegan',
  allergens: [...ALLERGENS],
  glutenCeliac: true,
  lactose: false,
  oas: [],
  strictness: 'moderate',
  avoidList: [],
  updatedAt: new Date(0).toISOString(),
};

export function alertCodesOf(profile: Profile): AlertCode[] {
  return profile.glutenCeliac
    ? [...profile.allergens, 'gluten']
    : profile.allergens;
}

/** Everything a verdict answers for this member, allergens first. */
export function requirementsOf(profile: Profile): Requirement[] {
  const requirements: Requirement[] = [...alertCodesOf(profile)];
  if (profile.lactose) requirements.push('lactose');
  requirements.push(...profile.faith);
  if (profile.diet !== 'none') requirements.push(profile.diet);
  if (profile.avoidList.some((term) => term.trim() !== '')) {
    requirements.push('avoid');
  }
  return requirements;
}
