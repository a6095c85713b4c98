import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { remedyFor } from '../../lib/alert-remedy';
import type { HouseholdCheck } from '../../lib/household-check';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';

interface LanguageNoticeProps {
  check: HouseholdCheck;
  onPhotograph: () => void;
}

/** The way on from a label in a language that can't be read, whatever the verdict. */
export function LanguageNotice({ check, onPhotograph }: LanguageNoticeProps) {
  const { t } = useTranslation();
  if (check.reading.problem !== 'unsupported_language') return null;
  return (
    <Notice
      icon={Languages}
      title={t('result.language.title')}
      body={t('result.language.body')}
    >
      {/* An allergen warning has this button already. */}
      {remedyFor(check.alerts, false) === 'photograph' ? null : (
        <AppButton
          size="small"
          variant="raised"
          label={t('result.photographLabel')}
          onPress={onPhotograph}
        />
      )}
    </Notice>
  );
}
