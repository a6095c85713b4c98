import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { OpenSettingsButton } from '../scanner/open-settings-button';
import { Notice } from '../ui/notice';
import type { PhotoPicker } from './use-photo-picker';

/** Says why the last try brought no photo. */
export function PickerNotice({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  const { lastOutcome } = picker;
  const isDenied = lastOutcome === 'cameraDenied';
  if (!isDenied && lastOutcome !== 'pickFailed') return null;
  return (
    <Notice
      isError
      icon={isDenied ? CameraOff : ImageOff}
      title={t(`capture.setbacks.${lastOutcome}.title`)}
      body={t(`capture.setbacks.${lastOutcome}.body`)}
    >
      {isDenied && <OpenSettingsButton size="small" variant="raised" />}
    </Notice>
  );
}
