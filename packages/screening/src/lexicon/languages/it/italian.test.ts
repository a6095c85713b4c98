import { expect, test } from 'vitest';
import { glossOf, resultOf, testNames } from '../../../../test/label-tables';

const LIST = 'Ingredienti: acqua, zucchero';

testNames(LIST, {
  milk: {
    fails: `burro; burro anidro; siero in polvere; sieroproteine; latticello; caseinati; panna; fiordilatte
      squacquerone; grana; caprino; besciamella; crema; cioccolato al latte; riso al latte; latte delattosato`,
    maybe:
      'margarina; cioccolato fondente; torrone; aroma di burro; panna vegetale; farcitura',
    ok: 'burro di cacao; burro d’arachidi; latte di cocco; latte di mandorla; acido lattico; lattuga; cremor tartaro',
  },
  egg: {
    fails:
      "uova; tuorli; albume d'uovo; misto d'uovo; lisozima; maionese; meringhe; zabaione; savoiardi; pasta all'uovo",
    maybe: 'lecitine; tagliatelle',
    ok: 'uva; uve; lecitina di girasole',
  },
  fish: {
    fails:
      'pesce; pesci; alici; acciughe; colatura; bottarga; baccalà; stoccafisso; salsa tonnata; colla di pesce; spada',
    maybe: 'frutti di mare; salsa Worcester',
    ok: 'pesca; pesche; purea di pesca; pomodori essiccati al sole',
  },
  shellfish: {
    fails:
      'gamberetti; mazzancolle; scampi; astice; polpa di granchio; canocchie',
  },
  mollusc: {
    fails:
      'cozze; vongole; totani; nero di seppia; polpo; polpi; moscardini; capesante; ostriche; lupini di mare',
    ok: 'polpa di pomodoro; polpe di frutta; funghi ostrica',
  },
  tree_nut: {
    fails: `frutta a guscio; frutta secca con guscio; frutta guscio; noci; nocciole; granella di nocciole; anacardi
      noci di acagiù; pistacchi; pinoli; gianduia; marzapane; amaretti`,
    maybe: 'frutta secca; granella; armelline; marroni; pesto; torrone',
    ok: 'noce moscata; noce di cocco; pesche noci; olive denocciolate; olive senza nocciolo; granella di zucchero',
  },
  peanut: {
    fails: 'arachidi; noccioline americane; spagnolette',
    maybe: 'olio di semi di arachide',
  },
  gluten: {
    fails: `farina tipo "00"; semola rimacinata; grano tenero; farro; orzo; malto d'orzo; segale; pangrattato
      lievito madre; pasta sfoglia; pan di Spagna; pizzoccheri; amido di frumento`,
    maybe: "fiocchi d'avena; amido modificato; crusca; estratto di lievito",
    ok: `grano saraceno; grano turco; farina di riso; fecola di patate; farina di semi di carrube; pepe in grani
      pasta di cacao; zucchero semolato; avena senza glutine`,
  },
  soy: {
    fails: 'lecitina di soia; salsa di soia',
    maybe: 'olio di semi vari; olio di semi di soia',
    ok: 'olio di semi di girasole',
  },
  sesame: { fails: 'semi di sesamo; tahina', maybe: 'semi misti' },
  celery: {
    fails: 'sedano rapa; soffritto',
    maybe: 'spezie; brodo vegetale; dado',
    ok: 'carote a dadi',
  },
  mustard: { fails: 'senape; mostarda' },
  lupin: { fails: 'farina di lupini', ok: 'luppolo' },
  sulphite: {
    fails: 'solfiti; anidride solforosa; metabisolfito di potassio',
    maybe: 'aceto balsamico di Modena IGP; caramello solfito ammoniacale',
    ok: 'solfato di calcio',
  },
  vegetarian: {
    fails:
      'gelatina alimentare; caglio di vitello; cocciniglia; Parmigiano Reggiano DOP; bresaola; ragù; capretto',
    maybe: 'caglio; mono- e digliceridi degli acidi grassi',
    ok: `caglio microbico; funghi porcini; cuori di carciofo; pomodori cuore di bue; peperoni; cavolo
      latte intero di bufala; latte vaccino e ovino; uova da galline allevate a terra`,
  },
  halal: {
    fails:
      'strutto; sugna; lardo; guanciale; cotenna; speck; würstel; nduja; carne porcina; marsala; alchermes; bagna',
    maybe:
      'prosciutto di tacchino; aceto di vino; estratto di vaniglia; alcool etilico',
    ok: 'aceto di alcol; aceto di acquavite; riso cotto; vaniglia Bourbon',
    unread: 'cotto; crudo stagionato; amaro',
  },
  kosher: {
    fails: 'carne di cavallo; coniglio; pesce spada; coda di rospo',
    maybe: "mosto d'uva",
  },
  'avoid:palm oil': {
    fails: 'olio di palma; oli vegetali (palma, colza)',
    ok: "olio d'oliva",
  },
  'avoid:E250': { fails: 'nitrito di sodio' },
  'avoid:garlic': {
    fails: "aglio in polvere; spicchi d'aglio",
    ok: 'riso agli spinaci',
  },
});

test.each([
  [
    'Può contenere tracce di latte e di altra frutta a guscio.',
    'tree_nut',
    'maybe',
  ],
  ["PUO' CONTENERE TRACCE DI LATTE.", 'milk', 'maybe'],
  ['Può contenere tracce di latte.', 'vegan', 'ok'],
  [
    'Prodotto in uno stabilimento che utilizza anche uova e sesamo.',
    'sesame',
    'maybe',
  ],
  [
    'Prodotto in uno stabilimento che utilizza anche uova e sesamo.',
    'milk',
    'ok',
  ],
  ['Non si esclude la presenza di arachidi.', 'peanut', 'maybe'],
  ['Non adatto ai celiaci.', 'gluten', 'maybe'],
  ['Non adatto ai vegetariani.', 'vegetarian', 'fails'],
  ['Senza derivati del latte.', 'milk', 'ok'],
  ['Prodotto da Rossi S.p.A. nello stabilimento di Fidenza.', 'milk', 'ok'],
  [
    'Per gli allergeni, compresi i cereali contenenti glutine, vedere gli ingredienti in grassetto.',
    'gluten',
    'ok',
  ],
  ['Contiene solfiti.', 'sulphite', 'fails'],
  ['Prodotto da latte pastorizzato.', 'milk', 'maybe'],
  ['Non contiene latte, uova e soia.', 'egg', 'ok'],
  ['Senza glutine né lattosio. Adatto ai celiaci.', 'gluten', 'ok'],
  ['Senza olio di palma.', 'avoid:palm oil', 'ok'],
  [
    'Conservare in luogo fresco e asciutto. Da consumarsi preferibilmente entro: vedi tappo.',
    'vegan',
    'ok',
  ],
  ['Conservare in luogo fresco. Può contenere sesamo.', 'sesame', 'maybe'],
  ['Valori nutrizionali per 100 g: grassi 0 g, proteine 0,5 g', 'vegan', 'ok'],
])('after a list, "%s" for %s is %s', (statement, need, expected) => {
  expect(resultOf(`${LIST}. ${statement}`, need)).toBe(expected);
});

test.each([
  [
    'Ingredienti: pomodori, sale. Ingredients: tomatoes, sugar, salt.',
    'vegan',
    'ok',
  ],
  [
    'Ingredienti: farina di riso, burro, sale. Ingredientes: harina de arroz, azúcar, sal.',
    'milk',
    'fails',
  ],
  [
    'Ingredienti: zucchero, acqua, sale. Ingredientes: azúcar, maní, agua.',
    'peanut',
    'fails',
  ],
  [
    'Ingredienti: pomodori, acqua, sale. Ingredients: sole, sugar, salt.',
    'fish',
    'fails',
  ],
  ['Sugar, salt, rice flour, burro.', 'milk', 'unread'],
])('the languages of "%s" are worked out', (text, need, expected) => {
  expect(resultOf(text, need)).toBe(expected);
});

test.each([
  ['latte scremato in polvere', 'milk', 'skimmed milk powder'],
  ['semola di grano duro', 'wheat', 'durum wheat semolina'],
  ["tuorlo d'uovo fresco", 'egg', 'fresh egg yolk'],
  ['filetti di acciughe', 'fish', 'anchovy fillet'],
  ['siero di latte in polvere', 'milk', 'whey powder'],
])('%s is put into English', (name, need, english) => {
  expect(glossOf(`${LIST}, ${name}.`, need)).toBe(english);
});
