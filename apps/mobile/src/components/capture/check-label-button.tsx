import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { photoToKeep, type CaptureTarget } from '../../lib/label-capture';
import { useServices } from '../../services/services';
import { submitLabel } from '../../store/captured-labels';
import { StorageFailure } from '../shell/storage-failure';
import { AppButton } from '../ui/app-button';
import { Dialog } from '../ui/dialog';
import type { LabelForm, LabelValues } from './use-label-form';
import type { LabelPhotos } from './use-label-photos';

interface CheckLabelButtonProps {
  target: CaptureTarget;
  form: LabelForm;
  photos: LabelPhotos;
  onKept: () => void;
}

export function CheckLabelButton({
  target,
  form,
  photos,
  onKept,
}: CheckLabelButtonProps) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [kept, setKept] = useState<{ route: Href; isPhotoLost: boolean }>();

  function showResult(route: Href) {
    setKept({ route, isPhotoLost: false });
    if (target.productId === undefined) router.replace(route);
    else router.dismissTo(route);
  }

  async function check(values: LabelValues) {
    const label = { ...values, photoUri: photoToKeep(photos.all) };
    const outcome = await submitLabel(target, label, mediaStore).catch(
      () => null,
    );
    setHasFailed(!outcome);
    if (!outcome) return;
    onKept();
    if (outcome.isPhotoLost) setKept(outcome);
    else showResult(outcome.route);
  }

  return (
    <>
      {hasFailed && <StorageFailure />}
      <AppButton
        label={t(
          photos.isReading ? 'capture.photos.states.reading' : 'capture.check',
        )}
        // The photo still being read may hold the allergen warning.
        disabled={photos.isReading || kept !== undefined}
        isBusy={photos.isReading}
        onPress={() => form.handleSubmit(check)()}
      />
      {kept?.isPhotoLost && (
        <Dialog
          title={t('capture.photoLost.title')}
          body={t('capture.photoLost.body')}
          onCancel={() => showResult(kept.route)}
        >
          <AppButton
            label={t('common.continue')}
            onPress={() => showResult(kept.route)}
          />
        </Dialog>
      )}
    </>
  );
}
