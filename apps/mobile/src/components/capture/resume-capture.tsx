import { router } from 'expo-router';
import { useEffect } from 'react';
import { checkParams } from '../../lib/check-scope';
import {
  interruptedCapture,
  loadInterruptedCapture,
} from '../../store/capture-draft';

/** Returns to the capture that was open when the system closed the app. */
export function ResumeCapture() {
  useEffect(() => {
    // Start-up reports a storage that does not answer.
    loadInterruptedCapture().then(reopenCapture, () => undefined);
  }, []);
  return null;
}

function reopenCapture(): void {
  const draft = interruptedCapture();
  if (!draft) return;
  const { allergensOnly, ...subject } = draft.target;
  router.navigate({
    pathname: '/capture',
    params: { ...subject, ...checkParams({ allergensOnly }) },
  });
}
