import { expect, test } from 'vitest';
import { glossOf, resultOf, testNames } from '../../../../test/label-tables';

const LIST = 'Ingrediënten: suiker, zout';

testNames(LIST, {
  milk: {
    fails: `weipoeder; wei-eiwitconcentraat; roomboter; slagroom; karnemelk; kwark; natriumcaseïnaat
      melkbestanddelen; mageremelkpoeder; Goudse kaas; kokos- en melkpoeder; lactosevrije melk`,
    maybe: 'margarine; pure chocolade; cacaofantasie; boteraroma; rijst melk',
    ok: `cacaoboter; sheaboter; pindakaas; kokosmelk; melkzuur; melkzuurbacteriën; boterbonen
      ijsbergsla; ijzerfumaraat; kleurstof: karamel`,
  },
  egg: {
    fails: `scharrelei; heeleipoeder; eigeel; eiwit; kippeneiwit; kippenei-eiwit; eiwit (kip)
      vrije-uitloopei; ei van vrije uitloop; scharrelElgeel; advocaat; amandelen eiwit`,
    maybe: 'lecithinen; rijst eiwit',
    ok: 'melkeiwit; soja-eiwit; erwteneiwit; prei; aardbei; cichoreivezel',
  },
  gluten: {
    fails: `bloem; tarwebloem; volkorenspeltmeel; griesmeel; gerstemoutextract; gort; paneermeel
      roggezuurdesem; pasta; glutenbevattende granen`,
    maybe: 'havermout; gemodificeerd zetmeel; gistextract',
    ok: `boekweitmeel; rijstebloem; maïszetmeel; guarpitmeel; johannesbroodpitmeel; bloemkool
      zonnebloemolie; eekhoorntjesbrood; tomatenpasta; glutenvrije haver`,
  },
  tree_nut: {
    fails:
      'schaalvruchten; dopvruchten; hazelnootpasta; okkernoten; amandelspijs; pijnboompitten',
    maybe: 'noten; kastanjes; noga',
    ok: 'nootmuskaat; kokosnoot; kastanjechampignons; zonnebloempitten',
  },
  peanut: {
    fails: "pinda's; aardnoten; pindakaas; satésaus",
    maybe: 'arachideolie',
  },
  fish: {
    fails: 'ansjovis; koolvis; zalmsnippers; tong; visolie',
    ok: 'inktvis; zeewier',
  },
  shellfish: { fails: 'garnalen; trassi; kroepoek; schaal- en schelpdieren' },
  mollusc: {
    fails: 'weekdieren; mosselen; pijlinktvis; schaal- en schelpdieren',
    maybe: 'zeevruchten',
    ok: 'oesterzwammen',
  },
  soy: { fails: 'sojalecithine; ketjap; tahoe', ok: 'zonnebloemlecithine' },
  sesame: { fails: 'sesamzaadjes; tahin', maybe: 'zaden' },
  celery: { fails: 'knolselderij; selder; soepgroenten', maybe: 'specerijen' },
  mustard: { fails: 'mosterdzaad; piccalilly' },
  lupin: { fails: 'lupinemeel' },
  sulphite: {
    fails: 'natriummetabisulfiet; zwaveldioxide',
    ok: 'calciumsulfaat',
  },
  vegetarian: {
    fails:
      'rundergelatine; dierlijk stremsel; karmijn; gehakt; kippenvet; schapendarm',
    maybe: 'stremsel; mono- en diglyceriden van vetzuren',
    ok: `vegetarisch stremsel; E471 (niet dierlijk); vruchtvlees; vleestomaten; bloedsinaasappel
      gehakte tomaten; kikkererwten; wilde rijst; geiten- en schapenmelk`,
  },
  halal: {
    fails:
      'varkensgelatine; spekjes; reuzel; hesp; witte wijn; boerenjongens; kruidenbitter',
    maybe: 'kalkoenham; wijnazijn; vanille-extract',
    ok: 'brandewijnazijn; wijnsteenzuur; jeneverbes; Bourbon vanille',
  },
  'avoid:palm oil': {
    fails: 'palmolie; palmvet; plantaardige oliën (raapzaad, palm)',
    ok: 'raapzaadolie',
  },
  'avoid:onion': { fails: 'uienpoeder; ajuin', ok: 'prei' },
});

test.each([
  ["Kan sporen bevatten van melk en pinda's.", 'peanut', 'maybe'],
  ["Kan sporen bevatten van melk en pinda's.", 'vegan', 'ok'],
  ['Kan bevatten: ei.', 'peanut', 'ok'],
  [
    'Gemaakt in een bedrijf waar ook noten worden verwerkt.',
    'tree_nut',
    'maybe',
  ],
  ['Gemaakt in een bedrijf waar ook noten worden verwerkt.', 'milk', 'ok'],
  [
    "Gemaakt door Jansen BV waar ook pinda's worden verwerkt.",
    'peanut',
    'maybe',
  ],
  ['Niet geschikt voor vegetariërs.', 'vegetarian', 'fails'],
  ['Allergenen: soja.', 'soy', 'fails'],
  ['Bevat geen melk of ei.', 'egg', 'ok'],
  ['E = door de EU goedgekeurde hulpstof.', 'vegan', 'ok'],
  [
    'Koel en droog bewaren. Ten minste houdbaar tot: zie deksel.',
    'vegan',
    'ok',
  ],
  ['Koel en droog bewaren. Kan sesam bevatten.', 'sesame', 'maybe'],
])('after a list, "%s" for %s is %s', (statement, need, expected) => {
  expect(resultOf(`${LIST}. ${statement}`, need)).toBe(expected);
});

test.each([
  ['44% lijnzaad, 22% gierst, 22% maanzaad, 12% sesamzaad.', 'sesame', 'fails'],
  [
    `${LIST}, rijstmeel. Ingrédients : sucre, sel, farine de riz.`,
    'vegan',
    'ok',
  ],
  [`${LIST}, room. Ingrédients : sucre, sel, farine de riz.`, 'vegan', 'fails'],
  [`${LIST}, rijstmeel. Ingrédients : sucre, sel, beurre.`, 'vegan', 'fails'],
  ['Sugar, salt, rice flour, kool.', 'vegan', 'unread'],
])('the language of "%s" is worked out', (text, need, expected) => {
  expect(resultOf(text, need)).toBe(expected);
});

test.each([
  ['magere melkpoeder', 'milk', 'skimmed milk powder'],
  ['volkorentarwemeel', 'wheat', 'whole grain wheat flour'],
  ['wei-eiwitconcentraat', 'milk', 'whey protein concentrate'],
  ['varkensgelatine', 'halal', 'pork gelatin'],
])('%s is put into English', (name, need, english) => {
  expect(glossOf(`${LIST}, ${name}.`, need)).toBe(english);
});
