import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckedNeed, HouseholdCheck } from '../../lib/household-check';
import { formatList } from '../../locales/format-list';
import { AppText } from '../ui/app-text';
import { Rows } from '../ui/rows';
import { StatusIcon } from '../verdict/status-icon';
import { FactRow } from './fact-row';
import { distinct, needName } from './finding-words';
import { needOutcome } from './need-words';

/** A row for each requirement, by member and worst first; then whoever was not checked. */
export const MemberNeeds = memo(function MemberNeeds({
  check,
}: {
  check: HouseholdCheck;
}) {
  const { t } = useTranslation();
  const { needs, household } = check;
  const groups = [true, false].flatMap((isInVerdict) =>
    byMember(needs.filter((need) => need.isInVerdict === isInVerdict)),
  );
  const listed = new Set(needs.map(({ member }) => member.id));
  const covered = new Set(household.covered.map(({ id }) => id));
  const unchecked = household.members
    .filter(({ id }) => !listed.has(id) && !covered.has(id))
    .map(({ name }) => name);

  return (
    <View className="gap-4">
      {groups.map((group) => (
        <NeedGroup
          key={`${group.member.id} ${group.heading}`}
          {...group}
          labelText={check.reading.text}
        />
      ))}
      {unchecked.length > 0 && (
        <AppText variant="detail" tone="muted">
          {t('result.rows.notChecked', { names: formatList(t, unchecked) })}
        </AppText>
      )}
      {household.watched.some(({ id }) => covered.has(id)) && (
        <AppText variant="detail" tone="muted">
          {t('result.rows.avoidListsLeftOut')}
        </AppText>
      )}
    </View>
  );
});

function byMember(all: CheckedNeed[]) {
  return distinct(all.map((need) => need.member)).map((member) => {
    const needs = all.filter((need) => need.member === member);
    return { member, needs, heading: headingFor(needs) };
  });
}

function headingFor(needs: CheckedNeed[]) {
  if (needs.some((need) => need.isInVerdict)) return 'inVerdict' as const;
  return needs.every((need) => need.requirement === 'avoid')
    ? ('avoidOutsideVerdict' as const)
    : ('outsideVerdict' as const);
}

function NeedGroup({
  member,
  needs,
  heading,
  labelText,
}: ReturnType<typeof byMember>[number] & { labelText: string }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText role="heading" variant="label" tone="muted">
        {t(`result.rows.${heading}`, { name: member.name })}
      </AppText>
      <Rows>
        {needs.map((need) => (
          <FactRow
            key={need.requirement}
            icon={<StatusIcon status={need.status} />}
            name={needName(t, need.requirement)}
            value={needOutcome(t, need, labelText)}
          />
        ))}
      </Rows>
    </View>
  );
}
