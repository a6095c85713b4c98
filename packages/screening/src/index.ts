export { extractLabelText } from './label/extract-label-text';
export {
  MAX_LABEL_LENGTH,
  readLabel,
  type LabelReading,
} from './label/read-label';
export type * from './screening';
export { judgeReading, screenProduct } from './verdict/judge-reading';
