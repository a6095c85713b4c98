import { requirementsOf, type Profile } from '@meercart/shared';
import { coveredMembers } from './plan';

export interface Household {
  members: readonly Profile[];
  /** What the verdict answers for. */
  covered: Profile[];
  /** What is left out of the verdict but still raises alerts: allergens, gluten and avoid lists. */
  watched: Profile[];
  /** A stored member could not be opened, so nobody knows what they need. */
  hasUnreadableMember: boolean;
}

export function arrangeHousehold(
  members: readonly Profile[],
  isPremium: boolean,
  hasUnreadableMember: boolean,
): Household {
  const covered = coveredMembers(members, isPremium);
  const watched = watchedBeside(covered, members);
  return { members, covered, watched, hasUnreadableMember };
}

/** The same household with nobody in the verdict, so that every allergen raises an alert. */
export function forAlertsOnly(household: Household): Household {
  const watched = watchedBeside([], household.members);
  return { ...household, covered: [], watched };
}

function watchedBeside(covered: Profile[], members: readonly Profile[]) {
  const coveredById = new Map(covered.map((member) => [member.id, member]));
  return members
    .map((member) => leftOutOf(coveredById.get(member.id), member))
    .filter((member) => requirementsOf(member).length > 0);
}

function leftOutOf(covered: Profile | undefined, member: Profile): Profile {
  return {
    ...member,
    isActive: true,
    faith: [],
    diet: 'none',
    lactose: false,
    oas: [],
    allergens: covered ? [] : member.allergens,
    glutenCeliac: !covered && member.glutenCeliac,
    avoidList: covered?.avoidList.length ? [] : member.avoidList,
  };
}
