import type { Family } from '../../family';

export const sweeteners: Family = [
  {
    type: 'additive',
    is: [],
    entries: `
      sugar alcohol, polyol; sorbitol, e420; mannitol, e421; isomalt, isomaltitol, e953
      polyglycitol, hydrogenated starch hydrolysate, e964; maltitol, e965; xylitol, e967
      erythritol, e968; acesulfame potassium, acesulfame k?, ace k, e950; aspartame, e951
      cyclamate, cyclamic acid, e952; saccharin, saccharine, saccharinate, e954
      sucralose, splenda, e955; alitame, e956; thaumatin, e957
      glycyrrhizin, glycyrrhizinate, e958
      neohesperidin, neohesperidin/neohesperidine dc/dihydrochalcone, e959
      steviol glycoside, steviol, stevioside, e960 < stevia
      rebaudioside, rebaudioside/reb a/m/d, reb, rebiana < stevia; neotame, e961
      aspartame acesulfame salt, e962; advantame, e969; mogroside < monk fruit`,
  },
  { type: 'additive', is: ['milk_derived'], entries: 'lactitol, e966' },
];
