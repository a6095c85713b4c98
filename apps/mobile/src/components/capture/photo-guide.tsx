import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CAN_CROP } from '../../services/photo-picker';
import { Mascot } from '../mascot/mascot';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { AppText } from '../ui/app-text';
import { PageTitle } from '../ui/page-title';
import { ScreenHeader } from '../ui/screen-header';
import { ToggleRow } from '../ui/toggle';
import { LabelDrawing } from './label-drawing';
import { PickerNotice } from './picker-notice';
import type { PhotoPicker } from './use-photo-picker';

interface PhotoGuideProps {
  picker: PhotoPicker;
  onType: () => void;
}

/** The first step of a new capture: what to photograph, and the three ways in. */
export function PhotoGuide({ picker, onType }: PhotoGuideProps) {
  const { t } = useTranslation();
  return (
    <AppScreen
      header={<ScreenHeader />}
      footer={
        <>
          <AppText variant="caption" tone="muted" className="text-center">
            {t('capture.guide.privacy')}
          </AppText>
          <AppButton
            icon={Camera}
            label={t('capture.photos.take')}
            onPress={() => picker.pick('camera')}
          />
        </>
      }
      failure={<PickerNotice picker={picker} />}
    >
      <PageTitle
        title={t('capture.guide.title')}
        detail={t('capture.guide.body')}
      />
      <View
        aria-hidden
        className="grow flex-row items-center justify-center gap-2 rounded-banner bg-soft py-4"
      >
        <LabelDrawing />
        <Mascot pose="lookout" height={130} />
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <AppButton
            variant="secondary"
            icon={ImageIcon}
            label={t('capture.photos.choose')}
            onPress={() => picker.pick('library')}
            className="grow"
          />
          <AppButton
            variant="secondary"
            icon={Keyboard}
            label={t('capture.guide.type')}
            onPress={onType}
            className="grow"
          />
        </View>
        {CAN_CROP && (
          <ToggleRow
            icon={Crop}
            title={t('capture.photos.crop')}
            detail={Platform.select(
              t('capture.photos.cropDetail', { returnObjects: true }),
            )}
            isOn={picker.crop}
            onChange={picker.setCrop}
          />
        )}
      </View>
    </AppScreen>
  );
}
