import { useTranslation } from 'react-i18next';
import { MAX_ATTEMPTS } from '../../services/functions-client';
import { LiveText } from '../ui/live-text';

interface LookupStatusProps {
  attempt: number;
  /** What the first attempt says. */
  label: string;
}

export function LookupStatus({ attempt, label }: LookupStatusProps) {
  const { t } = useTranslation();
  return (
    <LiveText variant="label" tone="muted">
      {attempt === 1
        ? label
        : t('lookup.retrying', { attempt, most: MAX_ATTEMPTS })}
    </LiveText>
  );
}
