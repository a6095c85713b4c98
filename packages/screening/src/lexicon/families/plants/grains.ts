import type { Family } from '../../family';
import { MILLED } from '../forms';

export const grains: Family = [
  {
    type: 'grain',
    is: ['wheat'],
    entries: `
      wheat, wheaten, wholewheat, gehun; wheatberry, wheat berry < wheat; wheatmeal < wheat
      spelt, spelled, dinkel < wheat; durum, duram < wheat; einkorn < wheat; emmer < wheat
      farro < wheat; khorasan, kamut < wheat; triticale < wheat; tritordeum < wheat; kernza < wheat
      red fife < wheat; hard red winter, hard red spring < wheat; grunkern < wheat; gliadin < wheat
      glutenin < wheat; manitoba flour < wheat
      bulgur, bulgar, bulghur, burghul < wheat; freekeh, frikeh, farik < wheat; trahana < wheat
      couscous, cous cous < wheat; maftoul, moghrabieh < wheat; ptitim < wheat; farina < wheat
      cream of wheat < wheat; graham flour < wheat; middlings, pollard < wheat; semola < wheat
      atta, resultant atta < wheat; maida < wheat; sooji, suji, rava, rawa < wheat
      dalia, daliya < wheat; seitan < wheat; vital gluten < wheat; gluten flour < wheat
      mock duck < wheat; enriched flour, fortified flour < wheat; bleached flour < wheat
      unbleached flour < wheat; bread flour, strong flour, baker flour < wheat
      cake flour, pastry/biscuit flour < wheat
      pizza flour, pasta flour < wheat; chapati flour < wheat; patent flour < wheat
      ultragrain < wheat; semolato < wheat`,
  },
  {
    type: 'grain',
    is: ['barley_or_rye'],
    entries: `
      barley, jau; barleycorn < barley; bere < barley; tsampa < barley; mugi, mugicha < barley
      rye; ryemeal < rye; ryecorn < rye; granary; malt flavor, malt flavoring < barley
      spent grain, brewer spent? grain < barley; wort < barley; diastatic
      pot barley; hordein < barley; secalin < rye`,
  },
  {
    type: 'grain',
    is: ['oats'],
    entries: `oat, scotch/pinhead oat; oatmeal, scotch/pinhead oatmeal < oat; oaty < oat
      porridge < oat; avenin < oat`,
  },
  {
    type: 'grain',
    is: [],
    entries: `
      rice, paddy, chawal; basmati < rice; arborio < rice; carnaroli < rice; calrose < rice
      sushi rice; japonica < rice; riceberry < rice; risotto rice; paella rice; pudding rice
      brewer rice; cream of rice; wild rice; poha, aval < rice; murmura, kurmura < rice
      sona masoori < rice; idli rava, rice rava/sooji/suji < rice
      corn, maize, makai; sweetcorn < corn; popcorn, butterfly popcorn < corn; cornmeal < corn
      corn gluten meal < corn; polenta < corn
      hominy < corn; masa, masa harina < corn; nixtamal < corn; samp < corn; mealie, mielie < corn
      millet; finger millet, ragi, nachni < millet; pearl millet, bajra < millet; foxtail < millet
      kodo < millet; proso < millet; barnyard < millet; little millet, samai, saamai
      browntop < millet
      sorghum, jowar, jawar, milo flour/starch; buckwheat, buck wheat, kuttu; kasha < buckwheat
      quinoa; kaniwa, canihua; amaranth, rajgira, kiwicha; teff, tef; fonio
      job tear, adlay, coix, hatomugi`,
  },
  {
    type: 'vegetable',
    is: [],
    may: ['wheat'],
    entries: 'wheatgrass, wheat grass',
  },
  {
    type: 'vegetable',
    is: [],
    may: ['barley_or_rye'],
    entries: 'barley grass, barleygrass',
  },
  {
    type: 'form',
    is: [],
    usually: ['barley_or_rye'],
    from: 'barley, rye, wheat',
    entries: 'malted, malty',
  },
  {
    type: 'form',
    is: [],
    usually: ['wheat'],
    from: '@grain',
    entries: 'wholemeal, whole meal',
  },
  {
    type: 'part',
    is: [],
    usually: ['unnamed_cereal'],
    from: `${MILLED}, mustard, cocoa`,
    entries: 'bran; germ; meal; grit; groat; grist; grain',
  },
  {
    type: 'compound',
    is: [],
    usually: ['unnamed_cereal'],
    from: '@grain',
    entries:
      'multigrain, multi grain; whole grains, wholegrains; ancient grain; supergrain; koji',
  },
  {
    type: 'compound',
    is: [],
    usually: ['unnamed_cereal'],
    may: ['barley_or_rye'],
    from: '@grain',
    entries: 'cereal',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    from: MILLED,
    entries: 'flour blend, flour mix/base',
  },
  // It can hold wheat that has been freed of its gluten, as a wheat sugar has.
  {
    type: 'compound',
    is: [],
    may: ['wheat_sugar', 'soy', 'lupin', 'tree_nut'],
    entries:
      'gluten free flour, gluten free flour blend/mix, glutenfree flour blend/mix?',
  },
];
