import { useTranslation } from 'react-i18next';
import { MAX_ATTEMPTS } from '../../services/functions-client';
import { AppText } from '../ui/app-text';

interface LookupStatusProps {
  attempt: number;
  /** What the first attempt says. */
  label: string;
}

export function LookupStatus({ attempt, label }: LookupStatusProps) {
  const { t } = useTranslation();
  return (
    <AppText aria-live="polite" variant="label" tone="muted">
      {attempt === 1
        ? label
        : t('lookup.retrying', { attempt, most: MAX_ATTEMPTS })}
    </AppText>
  );
}
