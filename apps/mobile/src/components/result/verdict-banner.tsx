import type { Confidence, Product } from '@meercart/shared';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HouseholdCheck } from '../../lib/household-check';
import { RADII } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { Mascot } from '../mascot/mascot';
import { AppIcon } from '../ui/app-icon';
import { AppText, type Tone } from '../ui/app-text';
import { useIsCramped } from '../ui/use-is-cramped';
import { VERDICT_LOOKS } from '../verdict/verdict-looks';
import { verdictSummary, verdictTitle } from './verdict-words';

/** What "Insufficient" needs to stay in one piece beside the full-size meerkat. */
const FULL_SIZE_WIDTH = 350;

interface VerdictBannerProps {
  check: HouseholdCheck;
  product: Product;
}

export function VerdictBanner({ check, product }: VerdictBannerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCramped = useIsCramped();
  const isNarrow = useIsCramped(FULL_SIZE_WIDTH);
  const mascotHeight = isCramped ? 64 : isNarrow ? 96 : 124;
  const { icon, banner } = VERDICT_LOOKS[check.overall];
  const mark = <AppIcon icon={icon} tone={banner.tone} size={28} />;
  const mascot = <Mascot pose={check.overall} height={mascotHeight} />;

  return (
    <LinearGradient
      colors={[palette[banner.from], palette[banner.to]]}
      start={[0, 0]}
      end={[1, 1]}
      style={{ borderRadius: RADII.banner }}
    >
      <View role="status" className="flex-row items-center py-4 pl-5 pr-3">
        <View className="flex-1 gap-1.5">
          {isCramped && (
            <View className="flex-row items-end justify-between">
              {mark}
              {mascot}
            </View>
          )}
          <View className="flex-row items-center gap-2">
            {!isCramped && mark}
            <AppText
              role="heading"
              variant={isNarrow ? 'heading' : 'verdict'}
              tone={banner.tone}
              className="flex-1"
            >
              {verdictTitle(t, check)}
            </AppText>
          </View>
          <AppText tone={banner.tone}>
            {verdictSummary(t, check, product)}
          </AppText>
          <ConfidenceLabel confidence={check.confidence} tone={banner.tone} />
        </View>
        {!isCramped && mascot}
      </View>
    </LinearGradient>
  );
}

const BAR_HEIGHTS = [7, 10, 13];
const FILLED_BARS: Record<Confidence, number> = { low: 1, medium: 2, high: 3 };

function ConfidenceLabel({
  confidence,
  tone,
}: {
  confidence: Confidence;
  tone: Tone;
}) {
  const { t } = useTranslation();
  const backgroundColor = usePalette()[tone];
  return (
    <View className="mt-1 flex-row items-center gap-2">
      <View className="flex-row items-end gap-0.5">
        {BAR_HEIGHTS.map((height, at) => (
          <View
            key={height}
            className={`w-1 rounded-full ${at < FILLED_BARS[confidence] ? '' : 'opacity-30'}`}
            style={{ height, backgroundColor }}
          />
        ))}
      </View>
      <AppText variant="label" tone={tone} className="flex-1">
        {t(`result.confidence.${confidence}`)}
      </AppText>
    </View>
  );
}
