import { describe, expect, test } from 'vitest';
import { glossOf, resultOf, testNames } from '../../../../test/label-tables';

const LIST = 'Ingrédients : eau, sucre';

testNames(LIST, {
  milk: {
    fails: `petit-lait; lactosérum; babeurre; caséinate de sodium; substances laitières modifiées; séré
      petit suisse; beurre noisette; MGLA; chèvre; brebis; Saint-Nectaire; fourme d'Ambert; gruyères
      bleu; cancoillotte; confiture de lait; glace; béchamel; fondue; spécialité alimentaire fondue; caillé`,
    maybe:
      'margarine; chocolat noir; arôme beurre; fourrage; pâte à tartiner; écrémé; brassé nature',
    ok: `beurre de cacao; beurre de karité; beurre d'arachide; lait de coco; lait de noix de coco
      lait d'amande; crème de tartre; crème de marrons; crème de riz; haricots beurre; laitue
      acide lactique; ferments lactiques; sucre glace; pavot bleu; bleu brillant FCF; sel de Franche-Comté`,
  },
  egg: {
    fails: `jaune d'œuf; OEUFS; blancs en neige; ovalbumine; lysozyme; lait de poule; meringue; aïoli
      pâtes d'Alsace; crème anglaise`,
    maybe: 'lécithine; dorure; pâtes fraîches',
    ok: 'bœuf; œufs de truite; lécithine de tournesol; aubergine',
  },
  fish: {
    fails: `colin; lieu noir; bar; loup de mer; goberge; saint-pierre; féra; roussette; laitance; poutargue
      nuoc-mâm; ichtyocolle; huile marine`,
    maybe: 'fruits de mer; sauce Worcestershire',
    ok: 'groseilles à maquereau; lentilles beluga; julienne de carottes; caviar de vanille',
  },
  shellfish: {
    fails:
      'gambas; tourteau; étrille; araignée de mer; écrevisses; sauce Nantua',
    ok: 'tourteau de soja; araignée de porc',
  },
  mollusc: {
    fails: `moules; noix de Saint-Jacques; noix de St. Jacques; pétoncles; amandes de mer; coques; couteaux; bulots
      encre de seiche; sauce d'huître`,
    ok: 'fromage moulé; pistaches en coque; porc haché au couteau; pleurotes en huître',
  },
  tree_nut: {
    fails: `fruits à coque; fruits à écale; fruits à coque dure; noix; avelines; pacanes; noix d'Amazonie
      pignons; pâte d'amande; massepain; praliné; frangipane; pain de Gênes`,
    maybe: 'fruits secs; châtaignes; nougat; pesto; croquant',
    ok: `noix de coco; noix de muscade; noix de Saint-Jacques; noix de veau; beurre noisette
      châtaignes d'eau; amandes de mer`,
  },
  peanut: {
    fails: "cacahuètes; beurre d'arachide; huile d'arachide non raffinée",
    maybe: "huile d'arachide; noix mélangées; sauce saté",
  },
  gluten: {
    fails: `froment; petit épeautre; farine; semoule; chapelure; pâte; pâtes de qualité supérieure; levain
      boulgour; seigle; extrait de malt; bière; pain d'épices; petits fours`,
    maybe:
      "avoine; amidon modifié; extrait de levure; sauce soja; pâte d'origine France",
    ok: `blé noir; farine de blé noir; blé d'Inde; farine de riz; semoule de maïs; sucre semoule; pâte de cacao
      pâte de dattes; fécule de pomme de terre; farine de graines de caroube; poivre en grains
      agent de traitement de la farine : E300`,
  },
  soy: {
    fails: 'lécithine de soja; protéines de soya; tonyu; miso',
    maybe: 'huile végétale; huile de soja',
    ok: 'huiles végétales (palme et colza)',
  },
  sesame: {
    fails: 'tahin; gomasio',
    maybe: 'houmous; graines',
    ok: 'graines de lin',
  },
  celery: {
    fails: 'céleri-rave; mirepoix',
    maybe: 'épices; aromates; bouillon; légumes déshydratés',
  },
  mustard: { fails: 'graines de moutarde; sénevé', maybe: 'mayonnaise; cari' },
  sulphite: {
    fails:
      'anhydride sulfureux; disulfite de potassium; sulfite acide de sodium',
    maybe: "vinaigre de vin; caramel au sulfite d'ammonium",
    ok: 'sulfate de calcium',
  },
  vegetarian: {
    fails: `pâté; couenne; suif; boyau naturel; bouillon de poule; magret; gésiers; viande des Grisons
      cochenille; présure de veau; comté; cuisses de grenouille`,
    maybe:
      "présure; mono- et diglycérides d'acides gras; farce; matière grasse",
    ok: `œufs de poules élevées en plein air; lait entier de chèvre; lait de brebis; tomates cœur de bœuf
      cœurs de palmier; figues de Turquie; E471 d'origine végétale; crème à 30% de matière grasse`,
  },
  vegan: {
    fails: "miel; gelée royale; cire d'abeille; gomme laque",
    maybe: 'vitamine D; vitamines A et D',
    ok: "vitamine C d'acérola; melon miel",
  },
  halal: {
    fails: `lard; lardons; saindoux; petit salé; andouille; cretons; boudin noir; cidre; poiré; rosé; xérès
      crème de cassis; eau-de-vie`,
    maybe: 'gélatine; extrait de vanille; jambon de dinde; lardons de volaille',
    ok: "vinaigre d'alcool; vinaigre de cidre; poire; rose; vanille Bourbon; cèpes de Bordeaux",
  },
  kosher: {
    fails: 'lotte; lapin',
    maybe: 'jus de raisin; moût de raisin',
    ok: 'raisins secs',
  },
});

describe.each(
  Object.entries({
    statements: [
      ['Riz, sel. Contient : lait.', 'milk', 'fails'],
      ["Riz, sel. Peut contenir des traces d'arachides.", 'peanut', 'maybe'],
      ["Riz, sel. Peut contenir des traces d'arachides.", 'milk', 'ok'],
      ['Riz, sel. Traces éventuelles de lait et de soja.', 'vegan', 'ok'],
      [
        'Riz, sel. Fabriqué dans un atelier qui utilise du sésame.',
        'sesame',
        'maybe',
      ],
      [
        'Riz, sel. Fabriqué en France dans un atelier utilisant des œufs.',
        'egg',
        'maybe',
      ],
      [
        'Riz, sel. À conserver au sec. Présence possible de lupin.',
        'lupin',
        'maybe',
      ],
      ['Riz, sel. Présence de porc.', 'halal', 'maybe'],
      [
        'Riz, sel. Ne convient pas aux personnes allergiques au lait.',
        'milk',
        'maybe',
      ],
      ['Riz, sel. Ne convient pas aux végétariens.', 'vegetarian', 'fails'],
      ['Riz, sel. Sans gluten ni lait.', 'milk', 'ok'],
      ["Riz, sel. Ne contient pas d'arachides.", 'peanut', 'ok'],
      ["Riz, sel. Ne contient pas d'arachides mais du lait.", 'milk', 'fails'],
      ['Riz, sel. Non garanti sans gluten.', 'gluten', 'maybe'],
      ['Lait sans lactose, sucre.', 'milk', 'fails'],
      ['Lait sans lactose, sucre.', 'lactose', 'ok'],
      ['Riz, sel. À conserver dans un lieu frais et sec.', 'fish', 'ok'],
      [
        'Riz, acide citrique pour conserver la couleur, zorblat.',
        'milk',
        'unread',
      ],
      ['Riz, sucre, huile de', 'milk', 'maybe'],
    ],
    'two languages': [
      [
        'Ingredients: rice, sugar, salt. Ingrédients : riz, sucre, sel.',
        'vegan',
        'ok',
      ],
      [
        'Ingredients: rice, sugar, salt. Ingrédients : riz, sucre, beurre, sel.',
        'milk',
        'fails',
      ],
      [
        'Ingredients: sugar (cane), raisins, salt. Ingrédients : sucre (canne), raisins secs, sel.',
        'vegan',
        'ok',
      ],
      [
        'Ingredients: rice, salt. May contain soy. Ingrédients : riz, sel. Peut contenir soya et noix.',
        'tree_nut',
        'maybe',
      ],
      ['Pâte de cacao', 'vegan', 'ok'],
      ['Sugar, salt, poire', 'vegan', 'unread'],
    ],
    'avoid lists': [
      ['Sucre, huile de palme, sel.', 'avoid:palm oil', 'fails'],
      [
        'Sucre, huiles végétales (colza, palme), sel.',
        'avoid:palm oil',
        'fails',
      ],
      ['Sugar, palm oil, salt.', 'avoid:huile de palme', 'fails'],
      ['Eau, jus de raisin, sucre.', 'avoid:grape', 'fails'],
      ['Eau, pommes de terre, sel.', 'avoid:apple', 'ok'],
    ],
    'damaged text': [
      ['EAU, CREME FRAICHE, PATE DE CAMPAGNE, SEL.', 'halal', 'fails'],
      ['Eau, cr?me, sel.', 'milk', 'fails'],
      ['Eau, lactos\ufffdrum, sel.', 'milk', 'fails'],
      ["Eau, jaune d'ceuf, sel.", 'egg', 'fails'],
      ['Eau, tait, sel.', 'milk', 'fails'],
      ['Eau, ait, sel.', 'milk', 'unread'],
      ['Eau, fait, sel.', 'milk', 'unread'],
      ['Eau, filets dlanchois, sel.', 'fish', 'fails'],
      [
        'grédients : eau, pomme de tere, huilede pa!me, musade, sel.',
        'vegan',
        'ok',
      ],
      ['Eau, blé nois, sel.', 'gluten', 'unread'],
    ],
  }),
)('%s', (_, cases) => {
  test.each(cases)('%s for %s: %s', (text, need, expected) => {
    expect(resultOf(text, need)).toBe(expected);
  });
});

test.each([
  ['lait écrémé en poudre', 'milk', 'skimmed milk powder'],
  ['lait de vache pasteurisé', 'milk', "pasteurized cow's milk"],
  ["extrait de malt d'orge", 'gluten', 'barley malt extract'],
  ['arôme naturel de poulet', 'vegan', 'natural chicken flavor'],
  ['lactose et protéines de lait', 'milk', 'lactose and milk protein'],
  ['huile de soja non hydrogénée', 'soy', 'non-hydrogenated soy oil'],
  ['concentré de céleri', 'celery', 'celery concentrate'],
  ['noisettes hachées', 'tree_nut', 'chopped hazelnut'],
  ['sauce goût bacon', 'vegan', 'bacon flavored sauce'],
])('%s is put into English', (name, need, english) => {
  expect(glossOf(`${LIST}, ${name}.`, need)).toBe(english);
});
