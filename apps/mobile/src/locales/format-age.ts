import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import type { TFunction } from 'i18next';

/** "2 min ago", "Yesterday". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(t: TFunction, iso: string, now = Date.now()): string {
  const minutes = differenceInMinutes(now, iso);
  if (minutes < 1) return t('products.age.now');
  if (minutes < 60) return t('products.age.minutes', { count: minutes });

  const days = differenceInCalendarDays(now, iso);
  if (days < 1) {
    return t('products.age.hours', { count: Math.floor(minutes / 60) });
  }
  if (days === 1) return t('products.age.yesterday');

  const months = differenceInMonths(now, iso);
  if (months < 1) return t('products.age.days', { count: days });
  if (months < 12) return t('products.age.months', { count: months });
  return t('products.age.years', { count: Math.floor(months / 12) });
}
