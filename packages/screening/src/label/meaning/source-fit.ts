import { isAmong } from '../../lexicon/names';
import type { Term } from '../words/term';

export function accepts(form: Term, term: Term): boolean {
  return (
    !term.denied &&
    term.entry !== form.entry &&
    isAmong(term.entry, form.entry.traits.from)
  );
}

/** "Oils and fats" share what is said of either. */
export function isTwin(form: Term, term: Term | undefined): boolean {
  return (
    form.entry.traits.turns !== undefined &&
    term?.entry.traits === form.entry.traits
  );
}
