import { useEffect, useState } from 'react';
import { useServices } from '../../services/services';

const WEB_ADDRESS = /^https?:/;

/** A URI that an image can show now; null while it is being found, and if the photo is gone. */
export function usePhotoUri(photoUri: string | null): string | null {
  const { mediaStore } = useServices();
  const [resolved, setResolved] = useState<{
    from: string;
    to: string | null;
  }>();
  const isInStore =
    mediaStore !== null && photoUri !== null && !WEB_ADDRESS.test(photoUri);

  useEffect(() => {
    if (!isInStore) return;
    let isCurrent = true;
    void mediaStore
      .resolve(photoUri)
      .catch(() => null)
      .then((to) => isCurrent && setResolved({ from: photoUri, to }));
    return () => {
      isCurrent = false;
    };
  }, [isInStore, mediaStore, photoUri]);

  if (!isInStore) return photoUri;
  return resolved?.from === photoUri ? resolved.to : null;
}
