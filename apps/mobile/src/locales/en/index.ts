import { common } from './common';
import { pollens, requirements } from './requirements';
import { shell } from './shell';
import { verdicts } from './verdicts';

export const en = {
  common,
  pollens,
  requirements,
  shell,
  verdicts,
};
