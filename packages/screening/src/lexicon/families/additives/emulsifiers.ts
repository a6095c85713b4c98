import type { Family } from '../../family';
import { FAT_SOURCES } from '../forms';

const OF_GLYCERIDES = 'ester of mono and? diglyceride';

/** Additives made from fat, which can be an animal's. */
export const emulsifiers: Family = [
  {
    type: 'additive',
    is: [],
    usually: ['unsourced_fat'],
    from: FAT_SOURCES,
    entries: `
      glycerin, glycerine, glycerol, e422; glyceryl; glyceride; fatty acid, e570
      mono and diglycerides, mono/monoglyceride and/or? diglyceride, mono and? di glyceride, \
        mono and? diglyceride of fatty acid, mono and? di glyceride of fatty acid, \
        monodiglyceride, e471
      monoglyceride, mono glyceride, dimodan, monoglyceride of fatty acid
      diglyceride, diglyceride of fatty acid
      glyceryl monostearate, glycerol/glycerin monostearate, gms; e472
      acetylated monoglyceride, acetem, acetic acid ${OF_GLYCERIDES}, e472a
      lactem, lactic acid ${OF_GLYCERIDES}, e472b; citrem, citric acid ${OF_GLYCERIDES}, e472c
      e472d
      datem, panodan, diacetyl tartaric acid ${OF_GLYCERIDES}, \
        diacetyltartaric acid ${OF_GLYCERIDES}, e472e
      e472f; succinylated monoglyceride, e472g; sucrose ester, sucrose ester of fatty acid, e473
      sucroglyceride, e474; polyglycerol ester, polyglycerol, polyglycerol ester of fatty acid, e475
      pgpr, polyglycerol? polyricinoleate, polyglycerol polyricinoleic acid, e476
      propylene glycol ester, propylene glycol monoester/monostearate, \
        propylene glycol mono and? diester, pgme, e477
      lactylic ester, lactylic, lactylated, lacto ester, lactoester, e478
      lactylate, stearoyl lactylate, stearoyl
      sodium stearoyl lactylate, sodium stearoyl 2 lactylate, \
        sodium stearyl/steroyl/steoroyl lactylate, ssl, e481
      calcium stearoyl lactylate, calcium stearoyl 2 lactylate, csl, e482; stearyl tartrate, e483
      stearyl citrate, e484; sodium stearoyl fumarate, e485; e486; e488; e489; e497; e498
      stearyl, stearyl alcohol; sorbitan; sorbitan monostearate, e491; sorbitan tristearate, e492
      sorbitan monolaurate, e493; sorbitan monooleate, e494; sorbitan monopalmitate, e495
      sorbitan trioleate, e496; polyoxyethylene stearate, e430, e431; polysorbate
      polysorbate 20, e432; polysorbate 80, e433
      polysorbate 40, e434; polysorbate 60, e435; polysorbate 65, e436
      ammonium phosphatide, e442
      ester gum, glyceryl abietate, glycerol/glyceryl ester of wood/gum? rosin/resin, e445
      salt of fatty acid, e470; stearic acid, stearic; stearate; monostearate; distearate
      tristearate; calcium stearate; sodium stearate; ammonium stearate, e571
      magnesium stearate, e470b, e572; aluminum stearate, e573; palmitic acid; oleic acid
      oleate, monooleate; myristic acid, myristate
      ascorbyl palmitate, e304; ascorbyl stearate, e305; oxystearin, e387; ester; monoester; diester
      monoacetin, e1516; diacetin, glyceryl diacetate, e1517
      triacetin, glyceryl/glycerol triacetate, e1518
      myristic; palmitic; laurate; ricinoleate; sesquioleate
      cetyl alcohol; cetearyl alcohol; diacylglycerol; esterified propoxylated glycerol, epg`,
  },
  {
    type: 'additive',
    is: ['soy_oil', 'unsourced_fat'],
    entries: 'e479, e479b',
  },
  {
    type: 'additive',
    is: ['maybe_soy'],
    entries: 'brominated vegetable oil, bvo, e443',
  },
  {
    type: 'additive',
    is: [],
    entries: `
      sucrose acetate isobutyrate, saib, e444; dioctyl sodium sulfosuccinate, e480
      sodium lauryl sulfate, e487`,
  },
];
