import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../ui/choice-card';
import { FormTextField } from '../ui/form-text-field';
import { LabelTextField } from './label-text-field';
import type { LabelForm } from './use-label-form';

interface LabelFieldsProps {
  form: LabelForm;
  barcode: string | undefined;
  autoFocus: boolean;
}

export function LabelFields({ form, barcode, autoFocus }: LabelFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const confirmation = useController({ control, name: 'labelConfirmed' }).field;
  return (
    <>
      <LabelTextField form={form} autoFocus={autoFocus} />
      <ChoiceCard
        role="checkbox"
        title={t('capture.whole.title')}
        detail={t('capture.whole.detail')}
        isChosen={confirmation.value}
        onPress={() => confirmation.onChange(!confirmation.value)}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('capture.name.label')}
        hint={barcode && t('capture.forBarcode', { barcode })}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
