const staples = `
  water: agua; seawater: agua de mar; spring water: agua de manantial; ice: hielo; steam: vapor
  brine: salmuera; salt: sal, cloruro de? sodio/sódico; sea salt: sal marina, sal de mar, flor de sal
  rock salt: sal de roca, sal gema; smoke: humo; ash: ceniza; charcoal: carbón
  slaked lime: cal, traza de cal, agua de cal; vinegar: vinagre
  cider vinegar: vinagre de sidra/manzana; balsamic: balsámico, aceto balsámico?; oil: aceite
  fat: grasa, materia grasa, graso; vegetable shortening: manteca vegetal
  shea butter: manteca de karité; palm fat: manteca de palma; coconut fat: manteca de coco
  animal fat: manteca animal; vegetable oil: aceite de semillas; essential oil: aceite esencial
  oleoresin: oleorresina, oleoresina; olein: oleína; stearin: estearina; palmolein: palmoleína
  lipid: lípido; triglyceride: triglicérido; margarine: margarina, oleomargarina
  mct: mct, tcm, triglicéridos de cadena media, aceite mct; sterol: esterol, fitoesterol, fitosterol
  stanol: estanol; sugar: azúcar, sacarosa; cane: caña
  brown sugar: azúcar moreno/rubio, azúcar prieta/trigueña
  icing sugar: azúcar glas/glass/glacé/lustre/impalpable/flor
  muscovado: mascabado, moscabado, mascabo; panela: panela, piloncillo, chancaca, papelón
  molasses: melaza, miel de caña, melado; corn syrup: miel de maíz; agave syrup: miel de agave/maguey
  maple syrup: miel de maple/arce; maple: arce, maple; agave: agave, maguey; glucose: glucosa
  dextrose: dextrosa; fructose: fructosa, fructuosa, levulosa
  high fructose corn syrup: jarabe de maíz de/con? alta fructosa/fructuosa
  high fructose corn syrup: jarabe de maíz alto/rico en fructosa, jmaf; maltodextrin: maltodextrina
  maltose: maltosa; isoglucose: isoglucosa; trehalose: trehalosa; isomaltulose: isomaltulosa
  allulose: alulosa; xylose: xilosa; carbohydrate: carbohidrato, hidrato de carbono
  polysaccharide: polisacárido; inulin: inulina
  oligofructose: oligofructosa, fructooligosacárido, fructo oligosacárido, fos
  oligosaccharide: oligosacárido; beta glucan: betaglucano, beta glucano
  caramelized sugar: azúcar caramelizado/quemado; palm kernel fat: manteca de palmiste
  balsamic vinegar: vinagre de módena; golden syrup: sirope/jarabe dorado
  isomaltooligosaccharide: isomaltooligosacárido, isomalto oligosacárido; ribose: ribosa; air: aire
  demerara, nectar, turbinado
`;

const cultures = `
  yeast: levadura; yeast extract: extracto/autolisado de levadura, levadura autolizada/hidrolizada
  brewer's yeast: levadura de cerveza; sourdough: masa madre/agria/fermentada, levadura madre/natural
  baking powder: levadura química, polvo de/para hornear, polvo leudante, polvo de horneo
  culture: fermento, cultivos, cultivo iniciador/vivo/activo/bacteriano/microbiano/probiótico
  lactic culture: fermento/cultivo/bacteria láctico, bacteria ácido láctica
  dairy culture: fermento/cultivo lácteo; yogurt culture: fermento/cultivo de/del yogur/yogurt
  probiotic: probiótico; mold: moho; microorganism: microorganismo; lactobacillus: lactobacilo
  cheese culture: cultivo de queso; bifidobacteria: bífidobacteria
  kefir culture: nódulo/fermento de kéfir; strain: cepa
  bacteria, torula
`;

const drinks = `
  wine: vino, vínico, málaga virgen, montilla, ribeiro, lambrusco, carménère, syrah, pinot, envinado
  wine: albariño, verdejo, garnacha, txakoli, chacolí; red wine: vino? tinto
  sherry: jerez, vino fino/manzanilla; port: oporto; vermouth: vermut, vermú, vermouth
  champagne: champán, champaña, champagne; muscatel: moscatel, mistela; brandy: brandy, brandi
  cognac: coñac, cognac; armagnac: armañac, armagnac
  grappa: grapa, grappa, orujo, aguardiente/licor de orujo; olive pomace: orujo de oliva/aceituna
  liqueur: licor, pacharán, anisado, anís seco/dulce, licor 43, curaçao, limoncello, kahlúa, ratafía
  liqueur: borracho, emborrachado
  spirit: aguardiente, bebida espirituosa/alcohólica, cazalla, destilado de, cachaza, cachaça, sotol
  spirit: singani, caña quemada; rum: ron; whisky: whisky, whiskey, güisqui; gin: ginebra, gin
  anisette: anisete; irish cream: crema irlandesa, crema de whisky/orujo, baileys
  beer: cerveza, cerveza clara/rubia; hard cider: sidra; mead: hidromiel
  alcohol: alcohol, alcohol etílico, etanol, alcohólico; tincture: tintura; punch: ponche
  lemonade: limonada; tonic: tónica; grenadine: granadina; absinthe: absenta
  alcoholic corn drink: chicha; mocha: moca, moka, mocha
  cava, sangria, marsala, madeira, prosecco, pedro ximenez, oloroso, amontillado, rioja, tempranillo
  cabernet, sauvignon, merlot, malbec, chardonnay, pisco, vodka, tequila, mezcal, pulque, kirsch
  cointreau, grand marnier, triple sec, amaretto, calvados, sake, mirin, rompope, bourbon, mojito
  pina colada, kombucha, horchata, cola, smoothie, margarita, daiquiri
`;

export const pantry = [staples, cultures, drinks];
