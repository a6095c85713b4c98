import type { RoadmapItem } from '@meercart/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services';
import { useRoadmapStore, vote } from '../../store/roadmap-store';
import { useSettingsStore } from '../../store/settings-store';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Bone } from '../ui/skeleton';
import { Tappable } from '../ui/tappable';

export function RoadmapRow({ item }: { item: RoadmapItem }) {
  const { t } = useTranslation();
  const { functions } = useServices();
  const { tally, hasFailed } = useRoadmapStore();
  const isCast = useSettingsStore(({ votedRoadmapIds }) =>
    votedRoadmapIds.includes(item),
  );
  const isCounted = tally?.countedIds.includes(item) ?? false;
  const hasVoted = isCast || isCounted;
  const count = tally?.counts[item];
  const title = t(`roadmap.items.${item}.title`);
  const tone = hasVoted ? 'canvas' : 'ink';

  function standing(): string | undefined {
    if (isCast && !isCounted)
      return t(hasFailed ? 'roadmap.waiting' : 'roadmap.sending');
    return count === undefined ? undefined : t('roadmap.votes', { count });
  }
  const note = standing();

  return (
    <View
      role="group"
      aria-label={title}
      className="flex-row flex-wrap items-center gap-3 py-4"
    >
      <View className="shrink grow basis-40 gap-0.5">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" tone="muted">
          {t(`roadmap.items.${item}.detail`)}
        </AppText>
        {note !== undefined ? (
          <AppText variant="caption" className="mt-1">
            {note}
          </AppText>
        ) : (
          !tally &&
          !hasFailed && <Bone className="mt-1 h-4 w-16 rounded-full" />
        )}
      </View>
      <Tappable
        label={t(hasVoted ? 'roadmap.votedFor' : 'roadmap.voteFor', { title })}
        disabled={hasVoted}
        onPress={() => void vote(functions, item)}
        className={`flex-row items-center justify-center gap-1.5 rounded-full px-4 py-2 ${hasVoted ? 'bg-ink' : 'bg-soft'}`}
      >
        <AppIcon icon={hasVoted ? Check : ArrowUp} tone={tone} size={16} />
        <AppText variant="label" tone={tone}>
          {t(hasVoted ? 'roadmap.voted' : 'roadmap.vote')}
        </AppText>
      </Tappable>
    </View>
  );
}
