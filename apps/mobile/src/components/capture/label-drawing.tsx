import Svg, { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/use-palette';

/** A label that fills the camera's frame, its warning line included. */
export function LabelDrawing() {
  const { canvas, ink, outline } = usePalette();
  return (
    <Svg aria-hidden viewBox="0 0 150 150" width={140} height={140}>
      <Rect x={16} y={16} width={118} height={118} rx={12} fill={canvas} />
      <G fill="none" strokeLinecap="round" strokeWidth={5}>
        <Path
          stroke={ink}
          d="M3 34V25A22 22 0 0 1 25 3H34M116 3H125A22 22 0 0 1 147 25V34M147 116V125A22 22 0 0 1 125 147H116M34 147H25A22 22 0 0 1 3 125V116"
        />
        <Path stroke={ink} d="M32 38H80M32 112H62M72 112H102" />
        <Path
          stroke={outline}
          strokeOpacity={0.5}
          d="M32 55H58M68 55H118M32 68H84M94 68H114M32 81H50M60 81H90M100 81H118M32 94H74"
        />
      </G>
    </Svg>
  );
}
