import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { HouseholdCheck } from '../../lib/household-check';
import { useSettingsStore } from '../../store/settings-store';
import { withPremium } from '../paywall/gates';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { membersWithNothingChosen } from './verdict-words';

/** Below this width, two regular buttons don't fit side by side. */
const NARROW_SCREEN = 350;

interface ResultFooterProps {
  productId: string;
  check: HouseholdCheck;
  allergensOnly: boolean;
  onWhy: () => void;
}

export function ResultFooter(props: ResultFooterProps) {
  const { t } = useTranslation();
  const onboarded = useSettingsStore((settings) => settings.onboarded);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {actionsFor(props, onboarded).map(({ label, onPress }, at) => (
          <AppButton
            key={label}
            variant={at === 0 ? 'primary' : 'secondary'}
            size={isNarrow ? 'small' : 'regular'}
            className={at === 0 ? 'grow-[4]' : 'grow'}
            label={t(label)}
            onPress={onPress}
          />
        ))}
      </View>
      <AppText variant="caption" tone="muted" className="text-center">
        {t('result.footer')}
      </AppText>
    </>
  );
}

/** The main action first. */
function actionsFor(
  { productId, check, allergensOnly, onWhy }: ResultFooterProps,
  onboarded: boolean,
) {
  if (allergensOnly)
    return [{ label: 'result.seeLabel', onPress: onWhy }] as const;
  const why = { label: 'result.why', onPress: onWhy } as const;
  if (!onboarded) {
    const onPress = () => router.navigate('/onboarding/household');
    return [{ label: 'common.continue', onPress }, why] as const;
  }
  if (check.nothingToCheck) {
    return [
      { label: 'result.chooseNeeds', onPress: () => chooseNeeds(check) },
    ] as const;
  }
  const onPress = () => openAlternatives(productId);
  return [why, { label: 'result.alternatives', onPress }] as const;
}

function chooseNeeds(check: HouseholdCheck): void {
  const [member] = membersWithNothingChosen(check);
  const id = check.household.members.length === 0 ? 'new' : member?.id;
  router.navigate(
    id ? { pathname: '/household/[id]', params: { id } } : '/household',
  );
}

function openAlternatives(id: string): void {
  withPremium('alternatives', () =>
    router.navigate({ pathname: '/alternatives/[id]', params: { id } }),
  );
}
