import type { RequirementStatus } from '@meercart/screening';
import type { OverallVerdict } from '@meercart/shared';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ColorName } from '../../theme/tokens';
import type { Icon } from '../ui/app-icon';
import type { Tone } from '../ui/app-text';

interface VerdictLook {
  icon: Icon;
  /** On the canvas. */
  tone: Tone;
  banner: { from: ColorName; to: ColorName; tone: Tone };
}

export const VERDICT_LOOKS: Record<OverallVerdict, VerdictLook> = {
  certified: {
    icon: BadgeCheck,
    tone: 'pass',
    banner: { from: 'certifiedFrom', to: 'certifiedTo', tone: 'white' },
  },
  likely_ok: {
    icon: CircleCheck,
    tone: 'pass',
    banner: { from: 'likelyFrom', to: 'likelyTo', tone: 'likelyInk' },
  },
  concerns: {
    icon: OctagonX,
    tone: 'conflict',
    banner: { from: 'concernsFrom', to: 'concernsTo', tone: 'white' },
  },
  insufficient: {
    icon: CircleQuestionMark,
    tone: 'doubt',
    banner: {
      from: 'insufficientFrom',
      to: 'insufficientTo',
      tone: 'insufficientInk',
    },
  },
};

export const STATUS_LOOKS: Record<RequirementStatus, VerdictLook> = {
  certified: VERDICT_LOOKS.certified,
  clear: VERDICT_LOOKS.likely_ok,
  conflict: VERDICT_LOOKS.concerns,
  doubt: VERDICT_LOOKS.insufficient,
};
