import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CAN_CROP } from '../../services/photo-picker';
import { AppButton } from '../ui/app-button';
import { ChoiceChip } from '../ui/chip';
import { LiveText } from '../ui/live-text';
import { PhotoRow } from './photo-row';
import { PickerNotice } from './picker-notice';
import type { LabelPhotos } from './use-label-photos';
import type { PhotoPicker } from './use-photo-picker';

interface PhotoListProps {
  photos: LabelPhotos;
  picker: PhotoPicker;
}

export function PhotoList({ photos, picker }: PhotoListProps) {
  const { t } = useTranslation();
  const hint = hintFor(photos, picker);
  return (
    <View className="gap-3">
      {photos.all.map((photo, at) => (
        <PhotoRow
          key={photo.uri}
          photo={photo}
          number={at + 1}
          onRemove={() => photos.remove(photo)}
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <AppButton
          variant="secondary"
          size="small"
          icon={Camera}
          label={t('capture.photos.take')}
          onPress={() => picker.pick('camera')}
          className="grow"
        />
        <AppButton
          variant="secondary"
          size="small"
          icon={ImageIcon}
          label={t('capture.photos.choose')}
          onPress={() => picker.pick('library')}
          className="grow"
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-3">
        <LiveText
          className="shrink grow basis-3/5"
          variant="detail"
          tone={hint === 'patchy' ? 'doubt' : 'muted'}
        >
          {t(`capture.photos.hints.${hint}`)}
        </LiveText>
        {CAN_CROP && (
          <ChoiceChip
            role="checkbox"
            label={t('capture.photos.cropShort')}
            isChosen={picker.crop}
            onPress={() => picker.setCrop(!picker.crop)}
          />
        )}
      </View>
      <PickerNotice picker={picker} />
    </View>
  );
}

function hintFor({ all }: LabelPhotos, { crop }: PhotoPicker) {
  if (crop) return 'willCrop';
  return all.some(({ state }) => state === 'patchy') ? 'patchy' : 'more';
}
