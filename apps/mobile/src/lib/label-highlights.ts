import type { Span } from '@meercart/screening';
import type { HouseholdCheck } from './household-check';

/** Weakest first: where two overlap, the later one shows. */
const HIGHLIGHTS = [null, 'doubt', 'unread', 'conflict'] as const;
export type Highlight = NonNullable<(typeof HIGHLIGHTS)[number]>;

export interface LabelPiece {
  start: number;
  text: string;
  highlight: Highlight | null;
}

/** Cuts the whole text into pieces, each either plain or marked for what it caused. */
export function highlightLabel({
  reading,
  needs,
}: Pick<HouseholdCheck, 'reading' | 'needs'>): LabelPiece[] {
  const { text } = reading;
  const ranks = new Uint8Array(text.length);
  const paint = ({ start, end }: Span, highlight: Highlight) =>
    ranks.fill(HIGHLIGHTS.indexOf(highlight), start, end);

  const findings = needs.flatMap((need) => need.findings);
  for (const { span, effect, cause } of findings) {
    if (span && effect === 'unknown' && cause !== 'unread')
      paint(span, 'doubt');
  }
  for (const span of reading.unread) paint(span, 'unread');
  for (const { span, effect } of findings) {
    if (span && effect === 'concern') paint(span, 'conflict');
  }

  const pieces: LabelPiece[] = [];
  let start = 0;
  ranks.forEach((rank, at) => {
    if (rank === ranks[at + 1]) return;
    const highlight = HIGHLIGHTS[rank] ?? null;
    pieces.push({ start, text: text.slice(start, at + 1), highlight });
    start = at + 1;
  });
  return pieces;
}
