import {
  alertCodesOf,
  POLLENS,
  type Pollen,
  type Profile,
} from '@meercart/shared';
import type { LabelReading } from '../label/read-label';
import { EFFECTS, setOf } from '../lexicon/effects';
import type { Entry } from '../lexicon/entry';
import { isAmong, lineageOf } from '../lexicon/names';
import { POLLEN_FOODS } from '../lexicon/pollen-foods';
import { remembered } from '../remembered';
import type { PollenNote } from '../screening';

interface PollenFood {
  pollen: Pollen;
  food: Entry;
}

const crossReactionsOf = remembered((entry: Entry) =>
  POLLENS.flatMap((pollen): PollenFood[] => {
    const food = lineageOf(entry).find((one) =>
      isAmong(one, POLLEN_FOODS[pollen]),
    );
    return food ? [{ pollen, food }] : [];
  }),
);

/** The label's foods that can cross-react. A refined oil or starch no longer does. */
export function pollenFoodsOf({ clauses }: LabelReading): PollenFood[] {
  const found: PollenFood[] = [];
  for (const { zone, terms } of clauses) {
    if (zone !== 'list') continue;
    for (const { entry, denied, form } of terms) {
      const { isFood, role } = entry;
      if (
        !isFood ||
        role === 'additive' ||
        role === 'form' ||
        role === 'class' ||
        denied
      )
        continue;
      const reactions = crossReactionsOf(entry);
      if (reactions.length === 0) continue;
      if (!form || !isAmong(form.entry, 'oil, fat, lecithin, starch'))
        found.push(...reactions);
    }
  }
  return found;
}

/** A food that the member is allergic to gets an alert, so a mild note about it would mislead. */
export function pollenNotesFor(
  found: readonly PollenFood[],
  profile: Profile,
): PollenNote[] {
  const notes: PollenNote[] = [];
  for (const pollen of profile.oas) {
    const foods: string[] = [];
    for (const reaction of found) {
      if (reaction.pollen !== pollen || foods.includes(reaction.food.id))
        continue;
      if (!isAllergicTo(reaction.food, profile)) foods.push(reaction.food.id);
    }
    if (foods.length > 0) notes.push({ pollen, foods });
  }
  return notes;
}

function isAllergicTo({ traits }: Entry, profile: Profile): boolean {
  return traits.is.some(
    (kind) => EFFECTS[kind].fails & setOf(alertCodesOf(profile)),
  );
}
