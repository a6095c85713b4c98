import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSettings, useSettingsStore } from '../../store/settings-store';
import { AddMemberButton } from '../household/add-member-button';
import { MemberList } from '../household/member-list';
import { AppButton } from '../ui/app-button';
import { restartAt } from '../ui/restart-at';
import { StepScreen } from './step-screen';

export function HouseholdStep() {
  const { t } = useTranslation();
  const isOnboarded = useSettingsStore((settings) => settings.onboarded);

  useFocusEffect(
    useCallback(() => {
      if (isOnboarded) restartAt('/');
    }, [isOnboarded]),
  );

  return (
    <StepScreen
      step="household"
      footer={
        <>
          <AddMemberButton variant="secondary" />
          <AppButton
            label={t('onboarding.finish')}
            onPress={() => changeSettings({ onboarded: true })}
          />
        </>
      }
    >
      <MemberList />
    </StepScreen>
  );
}
