import { expect, test } from 'vitest';
import { glossOf, resultOf, testNames } from '../../../../test/label-tables';

const LIST = 'Zutaten: Wasser, Zucker';

testNames(LIST, {
  milk: {
    fails: `Süßmolkenpulver; Butterreinfett; Natriumkaseinat; Schlagobers; Magertopfen; Schmand; Ziger
      Milchzucker; Kräuterbutter; Kokos-Sahne; Kakao-Butterkeks; Mandel-Milchschokolade
      Hafer-Milchbrei; Frischkaese; Magermilchpuiver; laktosefreie Milch`,
    maybe:
      'Margarine; Zartbitterschokolade; Butteraroma; Vanillecreme; Eis; Reis Milch',
    ok: `Kakaobutter; Kakao-Butter; Sheabutter; Kokosmilchpulver; Milchsäure; Milchsäurebakterien
      Calciumlactat; Butterpilze; Eisensulfat; Eisbergsalat`,
  },
  egg: {
    fails: `Hühnervolleipulver; Eiklar; Dotter; Eiweiß; Trockeneiweiß; Hühnereiweiß; Hühner Eiweiss
      Hühnertrockeneiweiß; Eiweiß (Huhn); Kokos-Eiweiß; Freilandeier; Lysozym; Baiser; Eierlikör
      Mandeln Eiweiß; Gemüse Eiweiß`,
    maybe: 'Lecithine; Reis Eiweiß; Bandnudeln',
    ok: 'Milcheiweiß; Erbseneiweiß; Hanfeiweiß; Eiertomaten; Leindotteröl; Salbei; Reisbrei',
  },
  gluten: {
    fails: `Mehl; Hartweizengrieß; Dinkelvollkornmehl; Grünkern; Gerstenmalzextrakt; Graupen
      Paniermehl; Backerbsen; Laugenringe; Mehl Type 405; glutenhaltiges Getreide`,
    maybe: 'Haferflocken; modifizierte Stärke; Hefeextrakt; Knusperkugeln',
    ok: `Buchweizenmehl; Reisvollkornmehl; Maisquellmehl; Guarkernmehl; Johannisbrotkernmehl
      Senfmehl; Pfefferkörner; Malzzucker; glutenfreie Haferflocken`,
  },
  wheat: { fails: 'glutenfreie Weizenstärke', ok: 'Gerstenmalzmehl' },
  tree_nut: {
    fails: `Schalenfrüchte; Schalen Früchte; Schalefrüchte; Haselnusskerne; Baumnüsse; Nougat
      Marzipanrohmasse; Krokant; Pinienkerne; Hasel- und Walnüsse`,
    maybe: 'Nüsse; Maronen; Aprikosenkerne',
    ok: 'Muskatnuss; Kokosnuss; Erdmandeln; Butternusskürbis; Orangenschalen; Kürbiskerne',
  },
  peanut: {
    fails: 'Erdnusspaste; Aschanti; Erd- und Haselnüsse',
    maybe: 'Erdnussöl',
  },
  fish: {
    fails:
      'Sardellenfilets; Alaska-Seelachs; Matjes; Thon; Schillerlocken; Hausenblase',
    ok: 'Tintenfisch; Schweinelachs; Seetang',
  },
  shellfish: { fails: 'Krebstiere; Crevetten; Nordseekrabben; Schalentiere' },
  mollusc: {
    fails: 'Miesmuschelfleisch; Tintenfischringe; Weich- und Krebstiere',
    maybe: 'Meeresfrüchte',
    ok: 'Austernpilze; Muschelnudeln',
  },
  soy: {
    fails: 'Sojalezithin; Räuchertofu; Sojasoße',
    ok: 'Sonnenblumenlecithin',
  },
  sesame: { fails: 'Sesamsaat; Tahin', maybe: 'Ölsaaten' },
  celery: { fails: 'Knollensellerie; Suppengrün', maybe: 'Gewürze' },
  mustard: { fails: 'Senfsaaten; Mostrich; Gelbsenfmehl' },
  lupin: { fails: 'Süßlupinenmehl' },
  sulphite: {
    fails: 'Kaliummetabisulfit; Schwefeldioxid; geschwefelte Aprikosen',
    ok: 'Calciumsulfat; ungeschwefelte Aprikosen',
  },
  vegetarian: {
    fails:
      'Speisegelatine; Kälberlab; Echtes Karmin; Faschiertes; Saitling; Schwarzwild',
    unread: 'Mark',
    maybe: 'Lab; Mono- und Diglyceride von Speisefettsäuren',
    ok: `mikrobielles Lab; Mono- und Diglyceride von Speisefettsäuren (pflanzlich); Fruchtfleisch
      Fleischtomaten; Blutorangensaft; Hirschhornsalz; Rindenextrakt; Wildreis; Wildblütenhonig
      Schwarztee; Peperoni; Schaf- und Ziegenmilch; Sonnenblu-menöl`,
  },
  halal: {
    fails:
      'Schweineschmalz; Speck; Grammeln; Kochschinken; Weinbrand; Kirsch; Kirschwasser',
    maybe: 'Putenschinken; Weißweinessig; Bourbon-Vanilleextrakt',
    ok: 'Branntweinessig; Weinsäure; Weinbeeren; Kirschsaftkonzentrat; Bourbon-Vanille',
  },
  'avoid:palm oil': {
    fails: 'Palmöl; Palmfett; pflanzliche Öle (Raps, Palm)',
    ok: 'Rapsöl',
  },
  'avoid:garlic': { fails: 'Knoblauchgranulat', ok: 'Lauch' },
});

test.each([
  ['Kann Spuren von Milch und Erdnüssen enthalten.', 'peanut', 'maybe'],
  ['Kann Spuren von Milch und Erdnüssen enthalten.', 'vegan', 'ok'],
  ['Das Produkt kann Spuren von Ei enthalten.', 'peanut', 'ok'],
  [
    'Hergestellt in einem Betrieb, der auch Sesam verarbeitet.',
    'sesame',
    'maybe',
  ],
  ['Nicht für Nussallergiker geeignet.', 'tree_nut', 'maybe'],
  ['Nicht zu 100% erdnussfrei.', 'peanut', 'fails'],
  ['Kann Spuren von Milch, Schalen', 'tree_nut', 'maybe'],
  ['Nicht für Vegetarier geeignet.', 'vegetarian', 'fails'],
  ['Für Veganer nicht geeignet.', 'vegan', 'fails'],
  ['Enthält Soja.', 'soy', 'fails'],
  ['Frei von Milch, Ei und Soja.', 'egg', 'ok'],
  ['Von Natur aus gluten- und laktosefrei.', 'gluten', 'ok'],
  [
    'Kühl und trocken lagern. Mindestens haltbar bis: siehe Deckel.',
    'vegan',
    'ok',
  ],
  ['Kühl und trocken lagern. Kann Sesam enthalten.', 'sesame', 'maybe'],
  ['Nährwerte je 100 g: Fett 0 g, Eiweiß 0,5 g', 'egg', 'ok'],
])('after a list, "%s" for %s is %s', (statement, need, expected) => {
  expect(resultOf(`${LIST}. ${statement}`, need)).toBe(expected);
});

test.each([
  [
    '50% Datteln, 30% Cashewkerne, 19% Maulbeeren, 1% Zimt.',
    'tree_nut',
    'fails',
  ],
  ['Vollkornreis (91%), Hirse (5%), Mais (4%).', 'gluten', 'ok'],
  [
    'Zutaten: Zucker, Reismehl. Ingredients: sugar, rice flour, salt.',
    'vegan',
    'ok',
  ],
  [
    'Zutaten: Zucker, Molke. Ingredients: sugar, rice flour, salt.',
    'vegan',
    'fails',
  ],
  [
    'Zutaten: Zucker, Reismehl. Ingredients: sugar, salt, whey.',
    'vegan',
    'fails',
  ],
  ['Sugar, salt, rice flour, kohl.', 'vegan', 'unread'],
])('the language of "%s" is worked out', (text, need, expected) => {
  expect(resultOf(text, need)).toBe(expected);
});

test.each([
  ['Magermilchpulver', 'milk', 'skimmed milk powder'],
  ['Weizenvollkornmehl', 'wheat', 'whole grain wheat flour'],
  ['Mandeln geröstet', 'tree_nut', 'roasted almond'],
  ['Eier aus Freilandhaltung', 'egg', 'free range egg'],
  ['Lysozym aus Hühnerei', 'egg', "lysozyme from hen's egg"],
  ['Fischeiweiß', 'fish', 'fish protein'],
])('%s is put into English', (name, need, english) => {
  expect(glossOf(`${LIST}, ${name}.`, need)).toBe(english);
});
