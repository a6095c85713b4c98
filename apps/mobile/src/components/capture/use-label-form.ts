import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LABEL_LENGTH } from '@meercart/screening';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 300;

function labelFormSchema(t: TFunction) {
  return z.object({
    ingredientsText: z
      .string()
      .regex(/\S/, t('capture.text.missing'))
      .superRefine(({ length }, context) => {
        const most = MAX_LABEL_LENGTH;
        if (length <= most) return;
        context.addIssue(t('capture.text.tooLong', { length, most }));
      }),
    name: z
      .string()
      .trim()
      .max(
        MAX_NAME_LENGTH,
        t('capture.name.tooLong', { most: MAX_NAME_LENGTH }),
      ),
    labelConfirmed: z.boolean(),
  });
}

export type LabelValues = z.infer<ReturnType<typeof labelFormSchema>>;
export type LabelForm = ReturnType<typeof useLabelForm>;

export function useLabelForm({
  ingredientsText,
  name,
}: Omit<LabelValues, 'labelConfirmed'>) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { ingredientsText, name, labelConfirmed: false },
    resolver: zodResolver(labelFormSchema(t)),
  });

  function changeText(change: (text: string) => string) {
    const before = form.getValues('ingredientsText');
    const text = change(before);
    if (text === before) return;
    form.setValue('ingredientsText', text, {
      shouldValidate:
        text.length > MAX_LABEL_LENGTH ||
        form.getFieldState('ingredientsText').invalid,
    });
    // The shopper vouched for the text as it was.
    form.setValue('labelConfirmed', false);
  }

  return { ...form, changeText };
}
