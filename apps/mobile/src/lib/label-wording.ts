import type { Finding } from '@meercart/screening';

export function englishName({ ingredient, inEnglish }: Finding): string {
  return inEnglish ?? ingredient;
}

/** The same for a bilingual label's "skim milk" and "lait écrémé", or "peanuts" and "arachides". */
export function meaningOf(finding: Finding): string {
  return englishName(finding).replace(/(?:m?ed|s)\b/g, '');
}

export function groupByMeaning(findings: Finding[]): [Finding, ...Finding[]][] {
  const groups = new Map<string, [Finding, ...Finding[]]>();
  for (const finding of findings) {
    const meaning = meaningOf(finding);
    const group = groups.get(meaning);
    if (group) group.push(finding);
    else groups.set(meaning, [finding]);
  }
  return [...groups.values()];
}

export interface Wording {
  english: string;
  /** The words to look for on the pack, unless it has the English too. */
  foreign: string | null;
}

/** How to name findings that share a meaning. */
export function wordingOf(
  findings: [Finding, ...Finding[]],
  labelText: string,
): Wording {
  const quoted = findings.filter(({ span }) => span !== null);
  const finding = quoted.find(isEnglish) ?? quoted[0] ?? findings[0];
  return {
    english: englishName(finding),
    foreign: isEnglish(finding) ? null : asPrinted(finding, labelText),
  };
}

function isEnglish(finding: Finding): boolean {
  return englishName(finding) === finding.ingredient;
}

/** A finding is in lower case, and German nouns need their capitals. */
function asPrinted({ ingredient, span }: Finding, labelText: string): string {
  if (!span) return ingredient;
  const printed = labelText
    .slice(span.start, span.end)
    .replace(/[_*]/g, '')
    .replace(/\s+/g, ' ');
  return printed.toLowerCase() === ingredient ? printed : ingredient;
}
