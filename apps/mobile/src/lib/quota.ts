import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

/** One day's free checks. */
export const quotaSchema = z.object({
  /** In local time. */
  date: z.iso.date(),
  count: z.int().nonnegative(),
  productIds: z.array(z.string()).default([]),
  /** The day's last millisecond where it began, which a change of time zone does not move. */
  endsAt: z.number().default(0),
  /** Dates that share this count, because the clock was set back from them. */
  sharedDates: z.array(z.iso.date()).default([]),
});
export type Quota = z.infer<typeof quotaSchema>;

/**
 * The quota that holds now, given the last one used. A clock that goes back takes its count along,
 * so it refills nothing, and a date that was wrongly far ahead is forgotten by the next midnight.
 */
export function quotaAt(now: Date, last: Quota | undefined): Quota {
  const date = formatISO(now, { representation: 'date' });
  const endsAt = endOfDay(now).getTime();
  const unused = { date, endsAt, count: 0, productIds: [], sharedDates: [] };
  if (!last) return unused;
  if (date === last.date) return last;
  if (date < last.date || last.sharedDates.includes(date)) {
    const sharedDates = [...new Set([...last.sharedDates, last.date])];
    return { ...last, date, endsAt, sharedDates };
  }
  return now.getTime() > last.endsAt ? unused : last;
}

export function countCheck(quota: Quota, productId: string): Quota {
  return {
    ...quota,
    count: quota.count + 1,
    productIds: [...quota.productIds, productId],
  };
}
