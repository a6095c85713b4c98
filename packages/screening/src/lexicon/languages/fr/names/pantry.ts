const staples = `
  water: eau; seawater: eau de mer; spring water: eau de source; ice: glaçon; brine: saumure; air
  salt: sel, sel de cuisine/table, chlorure de sodium; sea salt: sel marin, sel de mer, fleur de sel; rock salt: sel gemme
  smoke of: fumée de; liquid smoke: fumée liquide; smoke flavor: arôme de? fumée; ash: cendre; charcoal: charbon; clay: argile
  vinegar: vinaigre; spirit vinegar: vinaigre d'alcool; cider vinegar: vinaigre de cidre
  balsamic vinegar: vinaigre? balsamique, aceto? balsamico, aceto balsamico di modena
  balsamic glaze: crème de? vinaigre? balsamique; juice: jus, suc

  sugar: sucre, saccharose, sucrose; caster sugar: sucre semoule; icing sugar: sucre glace/impalpable, sucre à glacer
  brown sugar: cassonade, vergeoise, sucre roux; rock sugar: sucre? candi; cane: canne, canne à sucre; molasses: mélasse
  maple: érable; maple syrup: beurre/tire d'érable; caramelized sugar: caramel aromatique/pâtissier, sucre caramel
  glucose fructose syrup: sirop de glucose fructose, sirop de fructose glucose; carbohydrate: glucide; inulin: inuline
  glucose, dextrose, fructose, maltose, isoglucose, trehalose, isomaltulose, xylose, agave, nectar, muscovado, rapadura
  oligofructose, oligosaccharide, fructo oligosaccharide, fructooligosaccharide, polysaccharide; agave: agave bleu
  isomalto oligosaccharide: isomalto oligosaccharide?, isomaltooligosaccharide; beta glucan: bêta? glucane

  oil: huile; fat: graisse, gras, matière grasse, corps gras; lipid: lipide; olein: oléine; stearin: stéarine
  essential oil: huile essentielle; oleoresin: oléorésine; mct: tcm, triglycéride à chaîne moyenne
  margarine: margarine, minarine; shortening, triglyceride, sterol, phytosterol, stanol; phospholipid: phospholipide
  protein: protéine, protéique, protéiné
`;

// Baking powder is "chemical yeast".
const cultures = `
  yeast: levure; baker's yeast: levure boulangère, levure de boulanger/boulangerie; brewer's yeast: levure de bière
  yeast extract: extrait/autolysat de levure, levure autolysée/hydrolysée; malted yeast: levure maltée
  baking powder: levure chimique, poudre à pâte; culture: ferment, culture, flore; bacteria: bactérie
  lactic culture: ferment/bactérie/culture/levain lactique; cheese culture: ferment d'affinage, ferment fromager
  yogurt culture: ferment du/de yaourt/yogourt; kefir culture: ferment/grain de kéfir; water kefir: kéfir de/d fruit/eau
  probiotic: probiotique; mold: moisissure; microorganism: micro organisme, microorganisme
  lactobacillus: lactobacille; bifidobacterium: bifidobactérie, bifidus actiregularis
`;

const alcohol = `
  alcohol: alcool, éthanol, alcool éthylique, alcoolisé, alcoolique; spirit: spiritueux, gnôle
  wine: vin, crémant, mousseux, clairette, monbazillac, jurançon, banyuls, rivesaltes, maury, sancerre, sylvaner
  wine: gewurztraminer, aligoté, gamay, chasselas, fendant, médoc, madiran, cahors, bergerac, vouvray, saint émilion
  wine: côtes du rhône, coteaux du layon, loupiac, pineau, floc, macvin, lie de vin, kir, noilly prat?
  burgundy: bourgogne; sherry: xérès, sherry, jerez; port: porto; madeira: madère
  champagne, bordeaux, beaujolais, chablis, sauternes, muscadet, muscat, riesling, chardonnay, sauvignon, cabernet
  merlot, pinot, syrah, marsala, vermouth, prosecco, sangria, cognac, armagnac, brandy, grappa, marc, grand marnier
  cognac: fine champagne; rum: rhum; whisky: whisky, whiskey; eau de vie; calvados: calvados, calva
  liqueur: liqueur, génépi, guignolet, marasquin, pommeau, williamine, crème de mûre/framboise/pêche/cerise/myrtille
  creme de cassis, creme de menthe, creme de cacao, bourbon, vodka, gin, tequila, cachaca, kirsch, schnapps, absinthe
  pastis, anisette, ouzo, cointreau, triple sec, curacao, limoncello, chartreuse, benedictine, ratafia, amaretto
  sake, mirin, punch, mojito, pina colada, kombucha; rice wine: vin/alcool de riz; irish cream: crème de whisky, crème irlandaise
  advocaat: liqueur aux/d œuf; beer: bière, gueuze, kriek; wheat beer: bière blanche; hard cider: cidre; perry: poiré; mead: hydromel
`;

const softDrinks = `
  lemonade: limonade, citronnade; root beer: racinette; ginger ale: soda au gingembre; mocha: moka
  cola, soda, tonic, orangeade, grenadine, tisane, smoothie, chai, ovomaltine
`;

export const pantry = [staples, cultures, alcohol, softDrinks];
