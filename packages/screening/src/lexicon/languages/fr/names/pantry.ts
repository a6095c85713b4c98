const staples = `
  agave: agave bleu, agave; ash: cendre; balsamic glaze: crème de? vinaigre? balsamique
  balsamic vinegar: vinaigre? balsamique, aceto? balsamico, aceto balsamico di modena
  beta glucan: bêta? glucane; brine: saumure; brown sugar: cassonade, vergeoise, sucre roux
  burnt sugar: sucre brûlé; cane: canne, cane, canne à sucre
  caramelized sugar: caramel aromatique/pâtissier, sucre caramel; carbohydrate: glucide
  caster sugar: sucre semoule; charcoal: charbon; cider vinegar: vinaigre de cidre; clay: argile
  essential oil: huile essentielle; fat: graisse, gras, matière grasse, corps gras
  frying oil: huile de/pour friture
  glucose fructose syrup: sirop de glucose fructose, sirop de fructose glucose; ice: glaçon
  icing sugar: sucre glace/impalpable, sucre à glacer; inulin: inuline
  isomalto oligosaccharide: isomalto oligosaccharide?, isomaltooligosaccharide; juice: jus, suc
  lipid: lipide; liquid smoke: fumée liquide; maple: érable; maple syrup: beurre/tire d'érable
  margarine: margarine, minarine; mct: tcm, triglycéride à chaîne moyenne
  molasses: mélasse de/qualité? fantaisie, mélasse; oil: huile; olein: oléine; oleoresin: oléorésine
  phospholipid: phospholipide; protein: protéine, protéique, protéiné; rock salt: sel gemme
  rock sugar: sucre? candi; salt: sel, sel de cuisine/table, chlorure de sodium
  salt and sodium nitrite: sel nitrité; sea salt: sel marin, sel de mer, fleur de sel
  seawater: eau de mer; smoke flavor: arôme de? fumée; smoke of: fumée de
  spirit vinegar: vinaigre d'alcool; spring water: eau de source; stearin: stéarine
  sugar: sucre, saccharose, sucrose; vinegar: vinaigre; water: eau

  air, dextrose, fructo oligosaccharide, fructooligosaccharide, fructose, glucose, isoglucose
  isomaltulose, maltose, muscovado, nectar, oligofructose, oligosaccharide, phytosterol
  polysaccharide, rapadura, shortening, stanol, sterol, trehalose, triglyceride, xylose
`;

// Baking powder is "chemical yeast".
const cultures = `
  bacteria: bactérie; baker's yeast: levure boulangère, levure de boulanger/boulangerie
  baking powder: levure chimique, poudre à pâte
  bifidobacterium: bifidobactérie, bifidus actiregularis; brewer's yeast: levure de bière
  cheese culture: ferment d'affinage, ferment fromager; culture: ferment, culture, flore
  kefir culture: ferment/grain de kéfir; lactic culture: ferment/bactérie/culture/levain lactique
  lactobacillus: lactobacille; malted yeast: levure maltée
  microorganism: micro organisme, microorganisme; mold: moisissure; probiotic: probiotique
  water kefir: kéfir de/d fruit/eau; yeast: levure
  yeast extract: extrait/autolysat de levure, levure autolysée/hydrolysée
  yogurt culture: ferment/culture du/de yaourt/yogourt

  torula
`;

const alcohol = `
  advocaat: liqueur aux/d œuf; alcohol: alcool, éthanol, alcool éthylique, alcoolisé, alcoolique
  alcohol: l'abus d'alcool est? dangereux? pour? la? santé?
  beer: bière, gueuze, kriek; burgundy: bourgogne; calvados: calvados, calva
  cognac: fine champagne, cognac; cooked in spirit: flambé; either juniper or genever: genièvre
  hard cider: cidre; irish cream: crème de whisky, crème irlandaise
  liqueur: liqueur, génépi, guignolet, marasquin, pommeau, williamine
  liqueur: crème de mûre/framboise/pêche/cerise/myrtille, izarra, suze, picon, ricard, pernod
  liqueur: mandarine napoléon; madeira: madère; mead: hydromel; perry: poiré; port: porto
  rice wine: vin/alcool de riz; rose wine: rosé, rosés, vin rosé; rum: rhum
  sherry: xérès, sherry, jerez; spirit: spiritueux, gnôle; wheat beer: bière blanche
  whisky: whisky, whiskey; white wine: blanc de blancs
  wine: vin, crémant, mousseux, clairette, monbazillac, jurançon, banyuls, rivesaltes, maury
  wine: sancerre, sylvaner, gewurztraminer, aligoté, gamay, chasselas, fendant, médoc, madiran
  wine: cahors, bergerac, vouvray, saint émilion, côtes du rhône, coteaux du layon, loupiac, pineau
  wine: floc, macvin, lie de vin, kir, noilly prat?, gaillac, mâcon, montlouis, chinon, saumur
  wine: pouilly, meursault, pomerol, corbières, minervois, frontignan, arbois, savagnin, poulsard
  wine: viognier

  absinthe, ale, amaretto, anisette, armagnac, baileys, beaujolais, benedictine, bordeaux, bourbon
  brandy, cabernet, cachaca, campari, chablis, champagne, chardonnay, chartreuse, cointreau
  creme de cacao, creme de cassis, creme de menthe, curacao, eau de vie, gin, grand marnier, grappa
  grog, kirsch, kombucha, lambic, limoncello, marc, marsala, martini, merlot, mirin, mojito
  muscadet, muscat, ouzo, pastis, pina colada, pinot, prosecco, punch, ratafia, riesling, sake
  sangria, sauternes, sauvignon, schnapps, stout, syrah, tequila, triple sec, vermouth, vodka
`;

const softDrinks = `
  ginger ale: soda au gingembre; lemonade: limonade, citronnade; mocha: moka; root beer: racinette

  chai, cola, grenadine, orangeade, ovomaltine, smoothie, soda, tisane, tonic
`;

export const pantry = [staples, cultures, alcohol, softDrinks];
