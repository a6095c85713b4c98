import type { Profile, Strictness } from '@meercart/shared';

/** A member as a form holds them. Saving adds the time. */
export type MemberDraft = Omit<Profile, 'updatedAt'>;

export const NEEDS = ['faith', 'diet', 'allergies', 'pollen'] as const;
export type Need = (typeof NEEDS)[number];

const UNANSWERED = {
  faith: { faith: [], certifiedOnly: false },
  diet: { diet: 'none' },
  allergies: { allergens: [], glutenCeliac: false, lactose: false },
  pollen: { oas: [] },
} satisfies Record<Need, Partial<MemberDraft>>;

export function blankMember(id: string, strictness: Strictness): MemberDraft {
  return {
    id,
    name: '',
    isActive: true,
    strictness,
    avoidList: [],
    ...UNANSWERED.faith,
    ...UNANSWERED.diet,
    ...UNANSWERED.allergies,
    ...UNANSWERED.pollen,
  };
}

export function answeredNeeds(member: MemberDraft): Need[] {
  const isAnswered = {
    faith: member.faith.length > 0,
    diet: member.diet !== 'none',
    allergies:
      member.allergens.length > 0 || member.glutenCeliac || member.lactose,
    pollen: member.oas.length > 0,
  };
  return NEEDS.filter((need) => isAnswered[need]);
}

/** Drops the answers to needs that were unpicked afterwards. */
export function withOnlyNeeds(
  member: MemberDraft,
  needs: readonly Need[],
): MemberDraft {
  return NEEDS.filter((need) => !needs.includes(need)).reduce<MemberDraft>(
    (draft, need) => ({ ...draft, ...UNANSWERED[need] }),
    member,
  );
}

/** Keeps the options' own order, so that undoing a choice leaves a form unchanged. */
export function toggled<Option>(
  options: readonly Option[],
  chosen: readonly Option[],
  option: Option,
): Option[] {
  return options.filter((one) => chosen.includes(one) !== (one === option));
}
