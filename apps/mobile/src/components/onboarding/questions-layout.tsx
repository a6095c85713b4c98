import { Redirect } from 'expo-router';
import { useMemo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { answeredNeeds } from '../../lib/member-draft';
import type { OnboardingAnswers } from '../../lib/onboarding-steps';
import { draftNewMember } from '../../store/member-drafts';
import { useMemberStore } from '../../store/member-store';
import { useSettingsStore } from '../../store/settings-store';
import { AppStack } from '../shell/app-stack';

/** Holds the answers above the steps, so that Back keeps them. */
export function QuestionsLayout() {
  const { t } = useTranslation();
  const isOnboarded = useSettingsStore((settings) => settings.onboarded);
  const members = useMemberStore((store) => store.members);
  const [hadMembers] = useState(members.length > 0);
  const [draft] = useState(() => ({
    ...draftNewMember(),
    name: t('onboarding.ownName'),
  }));

  // Once saved, the answers follow the member, who can be edited from the later steps.
  const member = members.find(({ id }) => id === draft.id) ?? draft;
  const form = useForm<OnboardingAnswers>({
    values: useMemo(
      () => ({ ...member, needs: answeredNeeds(member) }),
      [member],
    ),
  });

  if (isOnboarded) return <Redirect href="/" />;
  // Setup was cut short, or the settings were lost: asking again would add the same person twice.
  if (hadMembers) return <Redirect href="/onboarding/household" />;
  return (
    <FormProvider {...form}>
      <AppStack />
    </FormProvider>
  );
}
