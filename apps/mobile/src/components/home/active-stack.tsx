import type { Profile } from '@meercart/shared';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Household } from '../../lib/household';
import { statusOf } from '../../lib/member-status';
import { formatNames } from '../../locales/format-list';
import { useDeferredHousehold } from '../../store/household-store';
import { needLabels } from '../household/need-labels';
import { AppButton } from '../ui/app-button';
import { Chip, ChipGroup } from '../ui/chip';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';

/** What the next verdict will cover, and whose allergens only raise alerts. */
export function ActiveStack() {
  return <Coverage household={useDeferredHousehold()} />;
}

const Coverage = memo(function Coverage({
  household,
}: {
  household: Household;
}) {
  const { t } = useTranslation();
  const outside = household.watched.filter(
    (member) => statusOf(member, household) === 'watched',
  );
  return (
    <>
      {needLabels(t, household.covered).length > 0 ? (
        <NeedChips heading="home.checkingFor" members={household.covered} />
      ) : (
        <Notice
          icon={Users}
          title={t('home.nothingToCheck.title')}
          body={t('home.nothingToCheck.body')}
        >
          <AppButton
            size="small"
            variant="raised"
            label={t('home.nothingToCheck.action')}
            onPress={() => router.navigate('/household')}
          />
        </Notice>
      )}
      {outside.length > 0 && (
        <NeedChips heading="home.alertsOnlyFor" members={outside} />
      )}
    </>
  );
});

interface NeedChipsProps {
  heading: 'home.checkingFor' | 'home.alertsOnlyFor';
  members: Profile[];
}

function NeedChips({ heading, members }: NeedChipsProps) {
  const { t } = useTranslation();
  const names = members.map(({ name }) => name);
  return (
    <Section title={t(heading, { names: formatNames(t, names) })}>
      <ChipGroup>
        {needLabels(t, members).map((need) => (
          <Chip key={need.label} {...need} />
        ))}
      </ChipGroup>
    </Section>
  );
}
