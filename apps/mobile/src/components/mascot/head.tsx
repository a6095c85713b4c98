import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { COAT, STROKED } from './coat';
import type { Pose } from './poses';

export function Head({ pose }: { pose: Pose }) {
  return (
    <G transform={`rotate(${pose.headTilt} 80 80)`}>
      <G fill={COAT.marking}>
        <Ellipse cx={44} cy={50} rx={8} ry={10} />
        <Ellipse cx={116} cy={50} rx={8} ry={10} />
      </G>
      <Path
        d="M80 19 Q113 19 115 50 Q115 68 96 80 Q80 90 64 80 Q45 68 45 50 Q47 19 80 19Z"
        fill={COAT.fur}
      />
      <Path
        d="M80 50 Q86 60 100 66 Q96 85 80 85 Q64 85 60 66 Q74 60 80 50Z"
        fill={COAT.belly}
      />
      <G fill={COAT.marking}>
        <Ellipse
          cx={64}
          cy={51}
          rx={11.5}
          ry={9.5}
          transform="rotate(-28 64 51)"
        />
        <Ellipse
          cx={96}
          cy={51}
          rx={11.5}
          ry={9.5}
          transform="rotate(28 96 51)"
        />
      </G>
      <Eye x={65} eyes={pose.eyes} />
      <Eye x={95} eyes={pose.eyes} />
      <Path
        d="M74.5 61.5 Q80 59 85.5 61.5 Q85 67 80 68 Q75 67 74.5 61.5Z"
        fill={COAT.pupil}
      />
      {pose.lines !== undefined && (
        <Path
          d={pose.lines}
          {...STROKED}
          stroke={COAT.marking}
          strokeWidth={2.2}
        />
      )}
      {pose.openMouth === 'gasp' && (
        <Ellipse cx={80} cy={75} rx={4} ry={4.4} fill={COAT.marking} />
      )}
      {pose.openMouth === 'grin' && <Grin />}
    </G>
  );
}

function Eye({ x, eyes }: { x: number; eyes: Pose['eyes'] }) {
  if (eyes === 'smiling') {
    const arc = `M${x - 5} 52 Q${x} 45 ${x + 5} 52`;
    return <Path d={arc} {...STROKED} stroke={COAT.shine} strokeWidth={2.8} />;
  }
  const pupil = { cx: x + eyes.glance.x, cy: 50 + eyes.glance.y };
  return (
    <>
      <Circle cx={x} cy={50} r={eyes.radius} fill={COAT.shine} />
      <Circle {...pupil} r={eyes.pupilRadius} fill={COAT.pupil} />
      <Circle
        cx={pupil.cx + 1.2}
        cy={pupil.cy - 1.3}
        r={1.1}
        fill={COAT.shine}
      />
    </>
  );
}

function Grin() {
  return (
    <>
      <Path
        d="M72 70 Q80 72 88 70 Q87 80 80 80 Q73 80 72 70Z"
        fill={COAT.marking}
      />
      <Path d="M76 78 Q80 74 84 78 Q80 81 76 78Z" fill={COAT.tongue} />
    </>
  );
}
