import type { Family } from '../../family';

export const mineralSalts: Family = [
  {
    type: 'additive',
    is: [],
    entries: `
      diphosphate, pyrophosphate, sodium acid pyrophosphate, sapp, e450
      triphosphate, tripolyphosphate, stpp, e451
      polyphosphate, hexametaphosphate, metaphosphate, e452
      potassium polyaspartate, e456; sodium carbonate, soda ash, e500
      baking soda, sodium bicarbonate, sodium hydrogen carbonate, bicarbonate of soda, bicarb
      soda; baking powder; potassium carbonate, potash, e501; kansui; papad khar, saji, sajji, saaji
      ammonium carbonate, ammonium bicarbonate, ammonium hydrogen carbonate, e503
      magnesium carbonate, e504; ferrous carbonate, e505; calcium carbonate, chalk, limestone, e170
      hydrochloric acid, e507; potassium chloride, e508; calcium chloride, e509
      ammonium chloride, salmiak, e510; magnesium chloride, nigari, e511; stannous chloride, e512
      sulfuric acid, e513; sodium sulfate, e514; potassium sulfate, e515
      calcium sulfate, gypsum, e516; ammonium sulfate, e517; magnesium sulfate, epsom salt, e518
      copper sulfate, cupric sulfate, e519; aluminum sulfate, e520; sodium aluminum sulfate, e521
      alum, potassium aluminum sulfate, e522; e523
      sodium hydroxide, lye, caustic soda, e524; potassium hydroxide, e525
      calcium hydroxide, slaked/hydrated/pickling lime, trace of lime, e526
      ammonium hydroxide, e527; magnesium hydroxide, e528; calcium oxide, e529
      magnesium oxide, e530; iron tartrate, e534
      sodium ferrocyanide, yellow? prussiate of soda, e535; potassium ferrocyanide, e536
      calcium ferrocyanide, e538; sodium thiosulfate, e539; e540; sodium aluminum phosphate, e541
      e543; e544; e545; sodium silicate, e550; silicon dioxide, silicone dioxide, silica, e551
      calcium silicate, e552; magnesium silicate, e553; talc, talcum, e553b
      sodium aluminosilicate, sodium silicoaluminate, sodium silico aluminate, e554
      potassium aluminum silicate, e555; calcium aluminum silicate, e556; zinc silicate, e557
      bentonite, e558; kaolin, aluminum silicate, e559; potassium silicate, e560
      diatomaceous earth; dolomite; alkali, alkalai`,
  },
];
