import { useEffect, useEffectEvent, useState } from 'react';
import {
  newPhoto,
  readingsOf,
  readPhoto,
  type LabelPhoto,
} from '../../lib/label-capture';
import { addReading, removeReading } from '../../lib/label-text';
import { useServices } from '../../services/services';
import type { LabelForm } from './use-label-form';

export type LabelPhotos = ReturnType<typeof useLabelPhotos>;

/** Reads a capture's photos one after another, and keeps the form's text in step with them. */
export function useLabelPhotos(
  initial: LabelPhoto[],
  changeText: LabelForm['changeText'],
) {
  const { textReader } = useServices();
  const [all, setAll] = useState(initial);
  const readings = readingsOf(all);
  const nextUri = all.find(({ state }) => state === 'reading')?.uri;

  const settle = useEffectEvent((read: LabelPhoto) => {
    // It was removed while it was being read.
    if (read.uri !== nextUri) return;
    setAll((photos) =>
      photos.map((photo) => (photo.uri === read.uri ? read : photo)),
    );
    if (read.text) changeText((text) => addReading(text, readings, read.text));
  });

  useEffect(() => {
    if (nextUri === undefined) return;
    textReader.read(nextUri).then(
      (reading) => settle(readPhoto(nextUri, reading)),
      () => settle({ uri: nextUri, state: 'unreadable', text: '' }),
    );
  }, [nextUri, textReader]);

  return {
    all,
    readings,
    isReading: nextUri !== undefined,
    add: (uri: string) => setAll((photos) => [...photos, newPhoto(uri)]),
    remove: (removed: LabelPhoto) => {
      setAll((photos) => photos.filter(({ uri }) => uri !== removed.uri));
      if (removed.text) {
        changeText((text) => removeReading(text, readings, removed.text));
      }
    },
  };
}
