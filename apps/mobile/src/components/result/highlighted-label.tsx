import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HouseholdCheck } from '../../lib/household-check';
import { highlightLabel, type Highlight } from '../../lib/label-highlights';
import { AppText } from '../ui/app-text';
import { distinct } from './finding-words';

/** Each differs in more than colour. */
const LOOKS = {
  conflict: { tone: 'conflict', className: 'bg-conflictSoft underline' },
  doubt: { tone: 'doubt', className: 'bg-doubtSoft' },
  unread: { tone: 'canvas', className: 'bg-muted' },
} as const satisfies Record<Highlight, object>;

export function HighlightedLabel({ check }: { check: HouseholdCheck }) {
  const { t } = useTranslation();
  const pieces = highlightLabel(check);
  const used = distinct(pieces.flatMap(({ highlight }) => highlight ?? []));
  return (
    <View className="gap-3">
      <AppText selectable>
        {pieces.map(({ start, text, highlight }) =>
          highlight ? (
            <AppText key={start} variant="strong" {...LOOKS[highlight]}>
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
      {used.length > 0 && (
        <View aria-hidden className="flex-row flex-wrap gap-3">
          {used.map((highlight) => (
            <AppText key={highlight} variant="caption" {...LOOKS[highlight]}>
              {` ${t(`why.highlights.${highlight}`)} `}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}
