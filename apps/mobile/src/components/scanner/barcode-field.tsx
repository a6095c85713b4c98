import { zodResolver } from '@hookform/resolvers/zod';
import { parseBarcode, type Barcode } from '@meercart/shared';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../ui/form-text-field';

function barcodeFormSchema(t: TFunction) {
  return z.object({
    barcode: z.string().transform((text, context): Barcode => {
      const parsed = parseBarcode(text);
      if (parsed.valid) return parsed;
      context.addIssue(t(`scanner.field.problems.${parsed.problem}`));
      return z.NEVER;
    }),
  });
}

/** Give the form to a `BarcodeField`, and its `submit` to the screen's button. */
export function useBarcodeForm(onBarcode: (barcode: Barcode) => unknown) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { barcode: '' },
    resolver: zodResolver(barcodeFormSchema(t)),
  });
  const submit = handleSubmit(({ barcode }) => onBarcode(barcode));
  return {
    control,
    submit: () => submit(),
    /** For a valid barcode that this screen cannot take. */
    refuse: (message: string) => setError('barcode', { message }),
  };
}

interface BarcodeFieldProps {
  form: ReturnType<typeof useBarcodeForm>;
  autoFocus?: boolean;
}

export function BarcodeField({ form, autoFocus }: BarcodeFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="barcode"
      label={t('scanner.field.label')}
      hint={t('scanner.field.hint')}
      autoFocus={autoFocus}
      autoComplete="off"
      inputMode="numeric"
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={() => void form.submit()}
    />
  );
}
