import { account } from './account';
import { attach, capture } from './capture';
import { common } from './common';
import { explanations } from './explanations';
import { home } from './home';
import { editor, household, needs, strictness } from './household';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { alternatives, history, saved, search } from './lists';
import { products } from './products';
import { pollens, requirements } from './requirements';
import { result, why } from './result';
import { lookup, scanner } from './scanner';
import { roadmap } from './roadmap';
import { about, settings } from './settings';
import { shell } from './shell';
import { verdicts } from './verdicts';

export const en = {
  about,
  account,
  alternatives,
  attach,
  capture,
  common,
  explanations,
  history,
  editor,
  home,
  household,
  needs,
  onboarding,
  paywall,
  lookup,
  pollens,
  products,
  requirements,
  result,
  saved,
  scanner,
  search,
  roadmap,
  settings,
  shell,
  strictness,
  verdicts,
  why,
};
