import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { changeSettings, useSettingsStore } from '../../store/settings-store';
import { AppScreen } from '../ui/app-screen';
import { Notice } from '../ui/notice';
import { ScreenHeader } from '../ui/screen-header';
import { ToggleRow } from '../ui/toggle';

export function ExperimentalScreen() {
  const { t } = useTranslation();
  const isAnimated = useSettingsStore((settings) => settings.animations);
  const isReduced = useReducedMotion();
  return (
    <AppScreen
      header={<ScreenHeader title={t('settings.experimental.title')} />}
    >
      <ToggleRow
        title={t('settings.experimental.animations')}
        detail={t('settings.experimental.animationsDetail')}
        isOn={isAnimated}
        onChange={(animations) => void changeSettings({ animations })}
      />
      {isReduced && (
        <Notice icon={Info} body={t('settings.experimental.reducedMotion')} />
      )}
    </AppScreen>
  );
}
