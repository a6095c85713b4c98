import { alertCodesOf, profileSchema } from './profile';
import { isProfile, type MemberRecord } from './sync';

const LAST_ISO_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');
const CONTENT_FIELDS = Object.keys(profileSchema.shape).filter(
  (field) => field !== 'updatedAt',
);

/**
 * Orders two versions of a member, the same way everywhere: positive when `a` wins, and zero only
 * when they are the same. At the same instant the one with more allergies wins.
 */
export function compareRecords(a: MemberRecord, b: MemberRecord): number {
  return (
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
    cautionOf(a) - cautionOf(b) ||
    compareContent(a, b)
  );
}

/** The time for a record that replaces another: later than it, whatever the clock says. */
export function stampAfter(
  replaced: MemberRecord | undefined,
  now: number,
): string {
  const earliest = replaced ? Date.parse(replaced.updatedAt) + 1 : 0;
  const instant = Math.min(Math.max(now, earliest), LAST_ISO_INSTANT);
  return new Date(instant).toISOString();
}

function cautionOf(record: MemberRecord): number {
  return isProfile(record) ? alertCodesOf(record).length : -1;
}

function compareContent(a: MemberRecord, b: MemberRecord): number {
  const first = JSON.stringify(a, CONTENT_FIELDS);
  const second = JSON.stringify(b, CONTENT_FIELDS);
  if (first === second) return 0;
  return first > second ? 1 : -1;
}
