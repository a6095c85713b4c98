import { STRICTNESS_LEVELS, type Strictness } from '@meercart/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/app-text';
import { Choices } from '../ui/choices';

interface StrictnessChoicesProps {
  value: Strictness;
  onChange: (level: Strictness) => void;
}

export function StrictnessChoices({ value, onChange }: StrictnessChoicesProps) {
  const { t } = useTranslation();
  return (
    <>
      <Choices
        role="radio"
        label={t('strictness.name')}
        choices={STRICTNESS_LEVELS.map((level) => ({
          label: t(`strictness.${level}.name`),
          detail: t(`strictness.${level}.effect`),
          isChosen: level === value,
          onPress: () => onChange(level),
        }))}
      />
      <AppText variant="detail" tone="muted">
        {t(`strictness.${value}.effect`)}
      </AppText>
    </>
  );
}
