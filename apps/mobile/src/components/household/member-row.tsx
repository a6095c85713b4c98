import type { Profile } from '@meercart/shared';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MemberStatus } from '../../lib/member-status';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Tappable } from '../ui/tappable';
import { Toggle } from '../ui/toggle';
import { useIsCramped } from '../ui/use-is-cramped';
import { describeNeeds } from './describe-needs';
import { switchMember } from './switch-member';

interface MemberRowProps {
  member: Profile;
  status: MemberStatus;
}

export const MemberRow = memo(function MemberRow({
  member,
  status,
}: MemberRowProps) {
  const { t } = useTranslation();
  const { id, name } = member;
  const isCovered = status === 'covered';
  const needs = describeNeeds(t, member);
  const statusName = t(`household.status.${status}`);
  const standing =
    member.isActive && !isCovered
      ? t('household.waitsForPremium', { status: statusName })
      : statusName;

  return (
    <View className="flex-row items-center gap-3">
      <Tappable
        label={t('household.edit', { name })}
        accessibilityHint={`${needs}. ${standing}`}
        onPress={() =>
          router.navigate({ pathname: '/household/[id]', params: { id } })
        }
        className="flex-1 flex-row items-center gap-3 py-3.5"
      >
        <Initial name={name} isCovered={isCovered} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1">
            <AppText variant="strong" numberOfLines={2} className="shrink">
              {name}
            </AppText>
            <AppIcon icon={ChevronRight} tone="muted" size={16} />
          </View>
          <AppText variant="detail">{needs}</AppText>
          <AppText variant="caption" tone="muted">
            {standing}
          </AppText>
        </View>
      </Tappable>
      <Toggle
        label={t('household.checkFor', { name })}
        isOn={isCovered}
        onChange={(isOn) => switchMember(t, member, isOn)}
      />
    </View>
  );
});

function Initial({ name, isCovered }: { name: string; isCovered: boolean }) {
  const [initial] = name.toUpperCase();
  if (useIsCramped()) return null;
  return (
    <View
      className={`h-12 w-12 items-center justify-center rounded-full ${isCovered ? 'bg-ink' : 'bg-soft'}`}
    >
      <AppText variant="lead" tone={isCovered ? 'canvas' : 'ink'}>
        {initial}
      </AppText>
    </View>
  );
}
