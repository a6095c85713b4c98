import type { Family } from '../../family';

export const eggs: Family = [
  {
    type: 'egg',
    is: ['egg'],
    entries: `
      egg, hen/chicken egg; duck egg; quail egg; goose egg; turkey egg; anda < egg; tamago < egg
      yolk, eggyolk < egg; egg white, eggwhite, whites < egg; albumen, albumin < egg
      eggshell, egg shell < egg; ovalbumin, ovoalbumin; conalbumin, ovotransferrin; ovomucoid
      ovomucin; ovoglobulin; ovo; vitellin, ovovitellin; apovitellin, apovitellenin; livetin
      phosvitin; avidin; albuminate; lysozyme, e1105; eggy`,
  },
  {
    type: 'egg',
    is: ['egg'],
    may: ['unkosher_meat'],
    entries: 'ostrich egg; emu egg',
  },
  { type: 'egg', is: ['egg', 'forbidden_meat'], entries: 'balut' },
  {
    type: 'additive',
    is: [],
    may: ['egg', 'milk', 'blood'],
    entries: 'globulin; immunoglobulin',
  },
];
