import { useWindowDimensions } from 'react-native';
import { CONTENT_WIDTH } from '../../theme/tokens';
import { useTextScale } from '../../theme/use-text-scale';

const ROOMY_WIDTH = 300;

/** Text is so large for this screen that things side by side should stack. */
export function useIsCramped(roomyWidth = ROOMY_WIDTH): boolean {
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH);
  return width / useTextScale() < roomyWidth;
}
