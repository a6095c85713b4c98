import { useState } from 'react';
import type { CaptureDraft } from '../../lib/label-capture';
import {
  pickPhoto,
  type PhotoPick,
  type PhotoSource,
} from '../../services/photo-picker';
import { keepDraftDuring } from '../../store/capture-draft';

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

export function usePhotoPicker(
  currentDraft: () => CaptureDraft,
  onPhoto: (uri: string) => void,
) {
  const [crop, setCrop] = useState(false);
  const [lastOutcome, setLastOutcome] = useState<PhotoPick['outcome']>();

  async function pick(source: PhotoSource) {
    const picked = await keepDraftDuring(currentDraft(), () =>
      pickPhoto(source, { crop }),
    );
    setLastOutcome(picked.outcome);
    if (picked.outcome === 'picked') onPhoto(picked.uri);
  }

  return { crop, setCrop, lastOutcome, pick };
}
