import ListPlus from 'lucide-react-native/icons/list-plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { textOfReadings } from '../../lib/label-text';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';
import type { LabelForm } from './use-label-form';

interface PhotoTextOfferProps {
  form: LabelForm;
  /** What the product said before this correction. */
  recordText: string;
  readings: string[];
}

/** A new photo may show only part of the pack, so it replaces a record's text only when asked to. */
export function PhotoTextOffer({
  form,
  recordText,
  readings,
}: PhotoTextOfferProps) {
  const { t } = useTranslation();
  const holdsBoth = useWatch({
    control: form.control,
    name: 'ingredientsText',
    compute: (text) =>
      text.startsWith(recordText) && text.includes('\n\n', recordText.length),
  });
  if (!holdsBoth) return null;
  return (
    <Notice isNews icon={ListPlus} body={t('capture.photos.added')}>
      <AppButton
        size="small"
        variant="raised"
        label={t('capture.photos.useAlone')}
        onPress={() => form.changeText(() => textOfReadings(readings))}
      />
    </Notice>
  );
}
