import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Limb, TailAndBody } from './body-parts';
import { Head } from './head';
import { POSES, type PoseName } from './poses';
import { useReaction } from './use-reaction';

const NECK = { transformOrigin: '50% 40%' };
const SHOULDER = { transformOrigin: '62% 51%' };

export const Mascot = memo(function Mascot({
  pose,
  height,
}: {
  pose: PoseName;
  height: number;
}) {
  const { t } = useTranslation();
  const reactionOf = useReaction(pose);
  const [leftArm, rightArm] = POSES[pose].arms;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t(`verdicts.mascot.${pose}`)}
      style={[{ height, width: height * 0.8 }, reactionOf('figure')]}
    >
      <Layer>
        <TailAndBody />
      </Layer>
      <Layer style={[NECK, reactionOf('head')]}>
        <Head pose={POSES[pose]} />
      </Layer>
      <Layer>
        <Limb arm={leftArm} />
      </Layer>
      <Layer style={[SHOULDER, reactionOf('arm')]}>
        <Limb arm={rightArm} />
      </Layer>
    </Animated.View>
  );
});

interface LayerProps {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** Each moving part is a view of its own, so that it moves with no redrawing. */
function Layer({ style, children }: LayerProps) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg viewBox="0 0 160 200" width="100%" height="100%">
        {children}
      </Svg>
    </Animated.View>
  );
}
