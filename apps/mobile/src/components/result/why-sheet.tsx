import type { Finding, RequirementStatus } from '@meercart/screening';
import type { TFunction } from 'i18next';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HouseholdCheck } from '../../lib/household-check';
import { groupByMeaning, wordingOf } from '../../lib/label-wording';
import { gatherReasons, type VerdictReason } from '../../lib/verdict-reasons';
import { formatList } from '../../locales/format-list';
import { AppText } from '../ui/app-text';
import { RowText } from '../ui/row-text';
import { Rows } from '../ui/rows';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { useIsCramped } from '../ui/use-is-cramped';
import { StatusIcon } from '../verdict/status-icon';
import { distinct, explained, MOST_NAMED, needName } from './finding-words';
import { HighlightedLabel } from './highlighted-label';

/** A full sheet of them. Any others are drawn just after it opens. */
const REASONS_IN_VIEW = 12;

interface WhySheetProps {
  title: string;
  check: HouseholdCheck;
  onClose: () => void;
}

export function WhySheet({ title, check, onClose }: WhySheetProps) {
  const { t } = useTranslation();
  const reasons = gatherReasons(check.needs);
  const drawn = useDeferredValue(Infinity, REASONS_IN_VIEW);
  const { text, ingredients } = check.reading;
  return (
    <Sheet title={title} onClose={onClose}>
      {reasons.length === 0 && (
        <AppText>
          {t(check.needs.length > 0 ? 'why.noReasons' : 'why.noNeeds')}
        </AppText>
      )}
      <Rows>
        {reasons.slice(0, drawn).map((reason) => (
          <ReasonRow key={reason.key} reason={reason} labelText={text} />
        ))}
      </Rows>
      {text.trim() !== '' && (
        <Section
          title={t('why.label', {
            recognised: ingredients.filter((one) => one.recognised).length,
            total: ingredients.length,
          })}
        >
          <HighlightedLabel check={check} />
        </Section>
      )}
      <AppText variant="caption" tone="muted">
        {t('common.disclaimer')}
      </AppText>
    </Sheet>
  );
}

const STATUSES: Record<Finding['effect'], RequirementStatus> = {
  concern: 'conflict',
  unknown: 'doubt',
  cert: 'certified',
};

interface ReasonRowProps {
  reason: VerdictReason;
  labelText: string;
}

function ReasonRow({ reason: { findings, needs }, labelText }: ReasonRowProps) {
  const { t } = useTranslation();
  const [{ effect, explanation, confidence }] = findings;
  const names = distinct(needs.map(({ member }) => member.name));
  const requirements = distinct(
    needs.map((need) => needName(t, need.requirement)),
  );
  const width = useIsCramped() ? 'w-full' : 'flex-1';
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-end gap-3 py-3"
    >
      <View className={`flex-row items-center gap-3 ${width}`}>
        <StatusIcon status={STATUSES[effect]} />
        <RowText
          title={t('why.reason', {
            subject: subjectOf(t, findings, labelText),
            needs: formatList(t, requirements, MOST_NAMED).toLowerCase(),
          })}
          detail={`${formatList(t, names)} · ${t(`explanations.${explanation}`)}`}
        />
      </View>
      <View
        role="img"
        aria-label={t(`result.confidence.${confidence}`)}
        className="rounded-full bg-soft px-2.5 py-1.5"
      >
        <AppText variant="caption">{t(`why.confidence.${confidence}`)}</AppText>
      </View>
    </View>
  );
}

function subjectOf(
  t: TFunction,
  findings: VerdictReason['findings'],
  labelText: string,
): string {
  const [{ cause, ingredient }] = findings;
  if (cause === 'mark' || cause === 'no_mark') return t('why.subjects.mark');
  if (cause === 'no_allergen_data' || cause === 'partial_record') {
    return t('why.subjects.allergenData');
  }
  if (ingredient === '') return t('why.subjects.list');
  const things = groupByMeaning(findings).map((same) =>
    explained(t, wordingOf(same, labelText)),
  );
  return formatList(t, things, MOST_NAMED);
}
