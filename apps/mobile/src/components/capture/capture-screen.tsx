import type { Product } from '@meercart/shared';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CaptureTarget } from '../../lib/label-capture';
import {
  forgetInterruptedCapture,
  interruptedCapture,
} from '../../store/capture-draft';
import { AppScreen } from '../ui/app-screen';
import { ScreenHeader } from '../ui/screen-header';
import { useLeaveGuard } from '../ui/use-leave-guard';
import { CheckLabelButton } from './check-label-button';
import { LabelFields } from './label-fields';
import { PhotoGuide } from './photo-guide';
import { PhotoList } from './photo-list';
import { PhotoTextOffer } from './photo-text-offer';
import { useLabelForm } from './use-label-form';
import { useLabelPhotos } from './use-label-photos';
import { usePhotoPicker } from './use-photo-picker';

interface CaptureScreenProps {
  target: CaptureTarget;
  /** The product that is being corrected. */
  product?: Product;
}

export function CaptureScreen({ target, product }: CaptureScreenProps) {
  const { t } = useTranslation();
  const stored = {
    ingredientsText: product?.ingredientsText ?? '',
    name: product?.name ?? '',
  };
  const draft = useInterruptedDraft(target);
  const form = useLabelForm(draft ?? stored);
  const photos = useLabelPhotos(draft?.photos ?? [], form.changeText);
  const [step, setStep] = useState<'guide' | 'typing' | 'reviewing'>(
    draft || stored.ingredientsText ? 'reviewing' : 'guide',
  );
  const picker = usePhotoPicker(
    () => ({ ...form.getValues(), target, photos: photos.all }),
    (uri) => {
      photos.add(uri);
      setStep('reviewing');
    },
  );
  const isEdited = useWatch({
    control: form.control,
    compute: ({ ingredientsText, name }) =>
      ingredientsText !== stored.ingredientsText || name !== stored.name,
  });
  const { question, allowLeaving } = useLeaveGuard(
    isEdited || photos.all.length > 0,
  );

  if (step === 'guide') {
    return <PhotoGuide picker={picker} onType={() => setStep('typing')} />;
  }
  return (
    <AppScreen
      hasMultilineField
      header={
        <ScreenHeader
          title={t(product ? 'capture.correctTitle' : 'capture.title')}
        />
      }
      footer={
        <CheckLabelButton
          target={target}
          form={form}
          photos={photos}
          onKept={allowLeaving}
        />
      }
    >
      <PhotoList photos={photos} picker={picker} />
      {stored.ingredientsText !== '' && photos.readings.length > 0 && (
        <PhotoTextOffer
          form={form}
          recordText={stored.ingredientsText.trimEnd()}
          readings={photos.readings}
        />
      )}
      <LabelFields
        form={form}
        barcode={target.barcode}
        autoFocus={step === 'typing'}
      />
      {question}
    </AppScreen>
  );
}

/** A draft is taken up once, and only by the capture that it was made in. */
function useInterruptedDraft({ barcode, productId }: CaptureTarget) {
  const [draft] = useState(interruptedCapture);
  useEffect(forgetInterruptedCapture, []);
  const isOwn =
    draft?.target.barcode === barcode && draft?.target.productId === productId;
  return isOwn ? draft : undefined;
}
