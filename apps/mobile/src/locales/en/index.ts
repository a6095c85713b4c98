import { common } from './common';
import { paywall } from './paywall';
import { products } from './products';
import { pollens, requirements } from './requirements';
import { result, why } from './result';
import { shell } from './shell';
import { verdicts } from './verdicts';

export const en = {
  common,
  paywall,
  pollens,
  products,
  requirements,
  result,
  shell,
  verdicts,
  why,
};
