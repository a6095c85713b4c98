import { describe, expect, test } from 'vitest';
import { screen } from '../../../test/builders';
import { namesOf } from '../notation';

const RESULTS = { concerns: 'fails', insufficient: 'maybe', likely_ok: 'ok' };

/** An unread name is a doubt too, so it is told apart from one that the lexicon doubts. */
function resultOf(name, need) {
  const { verdict, ingredients } = screen(`Water, ${name}, salt`, [need], {
    labelConfirmed: true,
  });
  return ingredients.every(({ recognised }) => recognised)
    ? RESULTS[verdict.overall]
    : 'unread';
}

/** For each requirement: its hidden names, what may hold it, and its look-alikes. */
const TABLE = {
  milk: {
    fails: `sodium caseinate, lactalbumin, ghee, butter oil, half & half, crème fraîche, khoa, paneer,
      labneh, skyr, dulce de leche, colostrum, Recaldent, goat's milk, Red Leicester, halloumi,
      white chocolate, malted milk, skim powder, garlic butter, hazelnut cream, butterscotch, Milo,
      M&M's, Galaxy, Kit Kat, Lurpak, Metamyosyn, Proto Whey, impastata, thandai, cheddar bunnies,
      Cherry Ripe`,
    maybe: `margarine, nougat, caramel, chocolate, butter flavor, galacto-oligosaccharides,
      vanilla chips, filling, sweetened condensed, coconut yogurt, Hershey's chocolate, Earth Balance,
      Flamin' Hot seasoning, street corn, gems, Kellogg's`,
    ok: `cocoa butter, shea butter, sunflower seed butter, cashew nut butter, oatmilk, coconut cream,
      creamed coconut, cream of tartar, butter beans, butter lettuce, bean curd, milk thistle,
      custard apple, calcium lactate, caramel color, chocolate liquor, Kashi rice flour,
      cane mill molasses`,
  },
  lactose: {
    fails: 'whey, buttermilk, ricotta, mascarpone, ice cream, milk sugar',
    maybe: 'cheddar, parmesan, ghee, casein, whey protein isolate',
    ok: 'lactitol, lactic acid, lactase, sodium stearoyl lactylate',
  },
  egg: {
    fails: `albumen, ovomucoid, livetin, E1105, dried whites, quail eggs, meringue, royal icing, aioli,
      hollandaise, salad cream, lemon curd, advocaat, dijonnaise, eggroll`,
    maybe: 'lecithin, surimi, fresh pasta, glaze, liquid whole',
    ok: 'eggplant, egg plant, lactalbumin, sunflower lecithin, vegan mayonnaise',
  },
  fish: {
    fails: `anchovies, katsuobushi, nam pla, garum, isinglass, roe, surimi, imitation crab, Bombay duck,
      marine oil, marine collagen, yellow tail, amber jack, Gadus morhua, taramasalata`,
    maybe: 'Worcestershire sauce, Caesar dressing, dashi, kimchi, seafood, DHA',
    ok: 'crayfish, cuttlefish, jelly fish, seaweed, sea salt, algal DHA, beluga lentils',
  },
  shellfish: {
    fails:
      'scampi, krill oil, crawfish, belacan, claw meat, Penaeus vannamei, lump meat',
    maybe:
      'oysters, surimi, chitosan, glucosamine, XO sauce, curry paste, sambal',
    ok: 'crab apple, lobster mushrooms, cocoa shell',
  },
  mollusc: {
    fails:
      'calamari, squid ink, escargot, abalone, conpoy, oyster sauce, top shell, Mytilus edulis',
    maybe: 'seafood, shellfish',
    ok: 'oyster mushrooms, oyster plant, scallions, shrimp',
  },
  tree_nut: {
    fails: `filberts, cobnuts, pine kernels, pignoli, Queensland nuts, Brazils, kaju, badam, marzipan,
      frangipane, gianduja, praline, romesco, Prunus dulcis, Ferrero Rocher, Toblerone, Daim`,
    maybe: `nuts, nougat, pesto, chestnuts, apricot kernels, pink peppercorns, dry fruits,
      mortadella, Castanea sativa`,
    ok: `nutmeg, water chestnuts, butternut squash, tiger nuts, coconut, shea nut, kola nut, fox nuts,
      chestnut mushrooms, nutritional yeast, pine bark`,
  },
  peanut: {
    fails: `groundnuts, ground nuts, monkey nuts, beer nuts, goobers, mandelonas, Arachis hypogaea,
      Skippy, Jif peanut butter`,
    maybe: 'mixed nuts, nut butter, satay sauce, peanut oil, Bombay mix, M&Ms',
    ok: 'peas, chickpeas, ground nutmeg, macadamia nut butter',
  },
  wheat: {
    fails: `spelt, Kamut, farro, freekeh, bulgur, couscous, atta, maida, sooji, seitan, graham flour,
      vital gluten, panko, matzo meal, rusk, orzo, udon, digestives, roux, Grape-Nuts, Ritz,
      tiger roll,
      wrapper, shortbread fingers, Chinkiang vinegar, Ultragrain, made with smiles and flour`,
    maybe: `soy sauce, modified starch, bran, whole grain, whole grains, gluten-free flour,
      cereal extract, asafoetida, ten grain blend`,
    ok: `buckwheat, gram flour, corn meal, rice noodles, corn tortilla, whole grain rice, wholemeal rye flour,
      spaghetti squash, corn gluten meal, invert syrup, rice flour blend, cerelose,
      urad mogar flour, Chun Mee`,
  },
  gluten: {
    fails:
      'pearl barley, rye, triticale, malt vinegar, malt flavoring, malted milk, stout, Marmite',
    maybe:
      "oatmeal, brewer's yeast, autolyzed yeast, corn flakes, crisped rice, barley grass, Coco Pops",
    ok: `glutinous rice, maltose, maltitol, maltodextrin, malted sorghum, baker's yeast, grain vinegar,
      ginger ale, teff`,
  },
  soy: {
    fails: `edamame, tempeh, natto, okara, kinako, yuba, bean curd, miso, shoyu, TVP,
      black bean sauce, ClifPro, Kikkoman soy sauce`,
    maybe: `lecithin, vegetable oil, soya bean oil, HVP, vegan chicken, meat-free mince, chick'n`,
    ok: 'tamarind, black beans, red bean paste, vanilla bean paste, sunflower lecithin',
  },
  sesame: {
    fails:
      'tahina, benne, gingelly oil, til, sim sim, gomasio, sesamol, Sesamum indicum',
    maybe: "halva, houmous, za'atar, furikake, mixed seeds",
    ok: 'lentils, tilapia, poppy seeds, nigella seeds',
  },
  celery: {
    fails: 'celeriac, celery salt, mirepoix, ajmod',
    maybe: 'spices, vegetable stock, vegetable powder, ketchup',
    ok: 'cellulose, parsley',
  },
  mustard: {
    fails: 'Dijon, piccalilli, rai, sarson, Sinapis alba, Brassica juncea',
    maybe: 'curry powder, mayonnaise, pickles, panch phoron',
    ok: 'custard, allspice, Brassica napus',
  },
  lupin: {
    fails: 'lupine flour, lupini beans, tarwi, Lupinus albus',
    maybe: 'legumes',
    ok: 'lupulin',
  },
  sulphite: {
    fails:
      'sulphur dioxide, sodium hydrogen sulphite, sulfiting agents, sulphured apricots, E228',
    maybe:
      'wine, balsamic vinegar, grape must, E150d, sulphite ammonia caramel',
    ok: 'calcium sulphate, unsulphured molasses, sulfuric acid, E150a',
  },
  vegan: {
    fails:
      "propolis, royal jelly, bee pollen, wool fat, white wax, confectioner's glaze, lactitol",
    maybe: `vitamin D3, vitamins A and D, amino acids, gum base, natural red colour, wax,
      confectioner's polish`,
    ok: `honeydew, honeybush, vitamin D2, carnauba wax, cochineal red A, indigo carmine, hearts of palm,
      artichoke hearts, kidney beans, beefsteak tomatoes, pigeon peas, horse gram, locust bean gum,
      hen of the woods, vanilla bean specks, blood oranges`,
  },
  vegetarian: {
    fails: `suet, dripping, schmaltz, sweet bread, dark meat, head cheese, top round, aspic, pepsin,
      Grana Padano, E542, natural red 4, sea cucumber, cricket flour, natural casing`,
    maybe: `rennet, lipase, DATEM, E631, L-cysteine, shellac, mincemeat, jelly, fried onions,
      fatty acid esters, Dimodan, proteolytic enzymes, gummy bears, chick'n`,
    ok: `goat milk, duck eggs, eggs from free-range hens, meat-free sausage, paneer,
      vegetable suet, microbial rennet, papain, potato skins, amylolytic enzymes, Judas ears`,
  },
  pescatarian: {
    fails: 'prairie oysters, frogs legs, chicken liver',
    maybe: 'gelatin, collagen',
    ok: 'Bombay duck, tuna steak, cod liver oil, crab meat, lobster tails, sea urchin',
  },
  halal: {
    fails: `gammon, guanciale, lardons, speck, nduja, crackling, black pudding, plasma, marsala, mirin,
      kirsch, bourbon, hard cider, fermented grape juice, alligator, haram, Jim Beam, pork back ribs,
      sow stall free belly`,
    maybe: `turkey bacon, beef tallow, rabbit, prawns, carmine, bourbon vanilla extract,
      wine vinegar, cider, serrano, mulled apple juice`,
    ok: `root beer, ginger ale, sugar alcohol, cocoa liquor, bourbon vanilla, spirit vinegar,
      cider vinegar, serrano peppers, serrano powder, sel gris, calcium propanoate`,
  },
  kosher: {
    fails:
      'rabbit, horse meat, ostrich, rock salmon, basa, monkfish, swordfish, Pangasius, cochineal',
    maybe:
      'grape juice, grape skin extract, cognac, cheddar, fish, caviar, camel milk',
    ok: 'raisins, grapes, grapefruit juice, grapeseed oil, salmon, horseradish, horse mackerel',
  },
};

describe.each(Object.entries(TABLE))('%s', (need, results) => {
  test.each(
    Object.entries(results).flatMap(([result, names]) =>
      namesOf(names).map((name) => [name, result]),
    ),
  )('%s: %s', (name, result) => {
    expect(resultOf(name, need)).toBe(result);
  });
});

test.each(['Bacon', 'Ham', 'Pastrami'])(
  '%s is meat even when its bracket lists only the cure',
  (meat) => {
    expect(resultOf(`${meat} (water, dextrose, salt)`, 'vegetarian')).toBe(
      'fails',
    );
  },
);

test.each(['Gianduja', 'Marzipan', 'Praline'])(
  '%s holds nuts whatever its bracket lists',
  (sweet) => {
    expect(resultOf(`${sweet} (sugar, palm oil)`, 'tree_nut')).toBe('fails');
  },
);

test.each([
  'Water, Tesco, salt',
  'Water, Cadbury Fruit, salt',
  'Water, Quaker pieces, salt',
  'Water, mix (sugar, Kashi)',
])('a maker that could stand for a recipe is no pass: %s', (text) => {
  const { verdict } = screen(text, ['peanut'], { labelConfirmed: true });
  expect(verdict.overall).toBe('insufficient');
});

describe.each([
  'The % Daily Value (DV) tells you how much a nutrient in a serving of food contributes to a daily diet',
  '2,000 calories a day is used for general nutrition advice',
  'Average nutritional values per 100 g',
  'Scan here for more food information',
  'Not labeled for retail sale',
  'The allergens in this product have changed',
  'Contributes to the production of certified sustainable palm oil',
  'Conditioned under protective atmosphere',
  'Store unopened in a cool, dry place',
  'Not completely satisfied',
  'Mondelez International',
])('the print "%s"', (print) => {
  const resultWith = (rest) =>
    RESULTS[
      screen(`Rice, salt. ${print}. ${rest}`, ['milk'], {
        labelConfirmed: true,
      }).verdict.overall
    ];

  test('is set aside', () => {
    expect(resultWith('')).toBe('ok');
  });

  test('hides nothing after it', () => {
    expect(resultWith('Sugar, whey, cocoa')).toBe('fails');
    expect(resultWith('Sugar, zorblat, cocoa')).toBe('maybe');
    expect(resultWith('May contain milk')).toBe('maybe');
  });
});

test.each([
  "What's inside: whey, rice",
  'Ingredients (that we are proud of): whey, rice',
  'Ingredients in bold: whey, rice',
  'Rice in a cool ranch sauce, salt',
  'Rice, 5 g per serving whey, salt',
  'Rice, salt. Advice for allergic persons: milk',
  'Rice, salt. Contains milk as indicated in bold type',
  'Sugar, the equivalent of 400 ml of fresh liquid milk in every 200 g',
])('the milk of "%s" is found', (text) => {
  const { verdict, ingredients } = screen(text, ['milk']);
  expect(verdict.overall).toBe('concerns');
  expect(ingredients.filter(({ recognised }) => !recognised)).toEqual([]);
});

test("a maker's address is no ingredient", () => {
  const { verdict } = screen(
    'Water, oats, salt.\nChobani, LLC,\nNew Berlin, NY 13411',
    ['milk'],
    { labelConfirmed: true },
  );
  expect(verdict.overall).toBe('likely_ok');
});
