import type { OverallVerdict } from '@meercart/shared';

export type PoseName = OverallVerdict | 'lookout';

export interface Arm {
  path: string;
  paw: { cx: number; cy: number };
}

interface OpenEyes {
  radius: number;
  pupilRadius: number;
  glance: { x: number; y: number };
}

export interface Pose {
  headTilt: number;
  eyes: OpenEyes | 'smiling';
  /** Brows and a closed mouth, as one stroked path. */
  lines?: string;
  openMouth?: 'grin' | 'gasp';
  arms: [Arm, Arm];
}

const CALM_EYES = { radius: 5.2, pupilRadius: 3.6, glance: { x: 0, y: 0 } };
const RESTING_ARM = {
  path: 'M60 100 Q54 120 73 126',
  paw: { cx: 73, cy: 127 },
};

export const POSES: Record<PoseName, Pose> = {
  lookout: {
    headTilt: 0,
    eyes: { ...CALM_EYES, glance: { x: 1.2, y: 0 } },
    lines: 'M73 71 Q80 76 87 71',
    arms: [
      RESTING_ARM,
      { path: 'M100 100 Q106 120 87 126', paw: { cx: 87, cy: 127 } },
    ],
  },
  certified: {
    headTilt: -4,
    eyes: 'smiling',
    openMouth: 'grin',
    arms: [
      { path: 'M61 102 Q38 98 29 74', paw: { cx: 28, cy: 72 } },
      { path: 'M99 102 Q122 98 131 74', paw: { cx: 132, cy: 72 } },
    ],
  },
  likely_ok: {
    headTilt: 4,
    eyes: CALM_EYES,
    lines: 'M72 70 Q80 78 88 70',
    arms: [
      RESTING_ARM,
      { path: 'M99 102 Q123 108 128 84', paw: { cx: 128, cy: 82 } },
    ],
  },
  concerns: {
    headTilt: 0,
    eyes: { ...CALM_EYES, radius: 6.2, pupilRadius: 2.6 },
    lines: 'M57 35 L71 30 M103 35 L89 30',
    openMouth: 'gasp',
    arms: [
      { path: 'M59 102 Q50 134 92 102', paw: { cx: 94, cy: 100 } },
      { path: 'M101 102 Q110 134 68 102', paw: { cx: 66, cy: 100 } },
    ],
  },
  insufficient: {
    headTilt: -12,
    eyes: { ...CALM_EYES, glance: { x: 1.4, y: -1.6 } },
    lines: 'M58 35 L70 35 M89 31 Q96 26 102 32 M75 74 L86 72',
    arms: [
      RESTING_ARM,
      { path: 'M100 102 Q114 122 92 91', paw: { cx: 91, cy: 89 } },
    ],
  },
};
