import { Circle, G, Path, Rect } from 'react-native-svg';
import { COAT, STROKED } from './coat';
import type { Arm } from './poses';

export function TailAndBody() {
  return (
    <>
      <G {...STROKED} strokeWidth={9}>
        <Path d="M100 182 Q136 190 140 150" stroke={COAT.limb} />
        <Path d="M139 158 Q140 154 140 148" stroke={COAT.marking} />
      </G>
      <Path
        d="M64 76 Q54 110 50 150 Q47 190 80 190 Q113 190 110 150 Q106 110 96 76Z"
        fill={COAT.fur}
      />
      <Path
        d="M80 94 Q66 98 63 150 Q62 182 80 182 Q98 182 97 150 Q94 98 80 94Z"
        fill={COAT.belly}
      />
      <G fill={COAT.marking}>
        <Rect x={48} y={183} width={26} height={11} rx={5.5} />
        <Rect x={86} y={183} width={26} height={11} rx={5.5} />
      </G>
    </>
  );
}

export function Limb({ arm }: { arm: Arm }) {
  return (
    <>
      <Path d={arm.path} {...STROKED} stroke={COAT.limb} strokeWidth={10} />
      <Circle {...arm.paw} r={5.6} fill={COAT.marking} />
    </>
  );
}
