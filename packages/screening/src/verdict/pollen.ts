import { alertCodesOf, type Profile } from '@meercart/shared';
import type { LabelReading } from '../label/read-label';
import { EFFECTS, setOf } from '../lexicon/effects';
import { isAmong, lineageOf } from '../lexicon/names';
import { POLLEN_FOODS } from '../lexicon/pollen-foods';
import type { PollenNote } from '../screening';

/** A food that the member is allergic to gets an alert, so a mild note about it would mislead. */
export function pollenNotesFor(
  { clauses }: LabelReading,
  profile: Profile,
): PollenNote[] {
  if (profile.oas.length === 0) return [];
  const allergies = setOf(alertCodesOf(profile));
  const notes = profile.oas.map((pollen): PollenNote => ({
    pollen,
    foods: [],
  }));
  for (const { zone, terms } of clauses) {
    if (zone !== 'list' && zone !== 'statement') continue;
    for (const { entry, denied } of terms) {
      if (!entry.isFood || entry.role === 'additive' || denied) continue;
      for (const { pollen, foods } of notes) {
        const food = lineageOf(entry).find((candidate) =>
          isAmong(candidate, POLLEN_FOODS[pollen]),
        );
        if (!food || foods.includes(food.id)) continue;
        if (!food.traits.is.some((kind) => EFFECTS[kind].fails & allergies))
          foods.push(food.id);
      }
    }
  }
  return notes.filter(({ foods }) => foods.length > 0);
}
