const CHOCOLATIER = 'cadbury/hershey/nestle/ghirardelli/lindt/callebaut';

/** Closed compounds, abbreviations and turns of phrase, each with the plain wording that it stands for. */
export const names = `
  almond milk: almondmilk; cashew milk: cashewmilk; coconut milk: coconutmilk; flax milk: flaxmilk
  hemp milk: hempmilk; oat milk: oatmilk; rice milk: ricemilk; soy milk: soymilk, soyamilk
  whole milk: wholemilk; skimmed milk: skimmilk; peanut butter: peanutbutter
  cream cheese: creamcheese; sour cream: sourcream; mixed cheese: four cheese

  corn starch: cornstarch, cornflour; wheat flour: wheatflour; wheat germ: wheatgerm
  wheat bran: wheatbran; oat bran: oatbran; rice bran: ricebran
  whole grain rye: wholemeal rye; whole grain oat: wholemeal oat; whole grain barley: wholemeal barley
  whole grain rice: wholemeal rice; whole grain corn: wholemeal corn/maize
  sprouted rice: malted brown? rice; sprouted sorghum: malted sorghum/jowar
  sprouted millet: malted millet/ragi; sprouted corn: malted corn/maize
  sprouted buckwheat: malted buckwheat

  legume powder: legume/pulse flour; cauliflower powder: cauliflower flour
  pumpkin powder: pumpkin flour; coffee powder: coffee flour; citrus powder: citrus flour

  baby corn: babycorn; red beet: redbeet; black pepper: blackpepper; soybean oil: soy/soya bean oil
  candy: candy floss, candyfloss, cotton candy, fairy floss; syrup: pancake/waffle syrup
  alcohol: drink responsibly, drinkaware; animal: non vegetable/plant
  halal: muslim; not vegan: not for vegan; not vegetarian: not for vegetarian, non veg
  hydrolyzed vegetable protein: hvp; protein: protien; extra virgin olive oil: evoo

  non dairy: nondairy; non hydrogenated: nonhydrogenated; vegetarian: meat free
  gluten free: gf, glutenfree; sugar free: sugarfree, sugarless; egg free: eggless
  with seeds: seeded, multiseed; with lecithin: lecithinated, relecithinated; with yeast: yeasted

  with: made with smiles and?; humectant: humidifier; amino acid chelate: aac; rendered: fried out
  pork: sow stall free; chicken leg: chicken maryland; cane: cane mill; fruit: fruit on the? bottom
  shortbread: shortbread finger; sponge: sponge finger; wafer: wafer finger; roll: knot roll
  glazing agent resin: confectioner polish; vitamin b1: vitaminb1; no trans fat: zero trans fat
  extra virgin: extravirgin; high oleic: hioleic; part skim: partskim; monk fruit: luo han
  meat substitute: chickenless, beefless; blend: energy/power blend; vegan mayonnaise: vegenaise
  maltodextrin: fibersol; unsulfured: sulfurless; cheddar: davidstow; sugar: lump sugar
  crab: lump crab/crabmeat/meat, jumbo lump; cheese: veined cheese; cheddar cracker: cheddar bunny
  graham: bunny graham; cracker: entertainer cracker; multigrain: eight/nine/ten/twelve/power grain
  corn: ip corn/maize; hawthorn: haw berry/fruit/flake; lime seasoning: limon seasoning

  chocolate: ${CHOCOLATIER} dark? chocolate, hershey/nestle/ghirardelli semi sweet chocolate
  milk chocolate: ${CHOCOLATIER} milk chocolate, cadbury dairy milk; cocoa: ${CHOCOLATIER} cocoa
  ketchup: heinz tomato? ketchup; mayonnaise: hellmann mayonnaise; soy sauce: kikkoman soy sauce
  peanut butter: jif peanut butter; butter: amul butter; cheese: amul/kraft cheese
`;
