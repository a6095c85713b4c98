const staples = `
  water: agua; seawater: agua de mar; spring water: agua de manantial; ice: hielo; steam: vapor; brine: salmuera
  salt: sal, cloruro de? sodio/sódico; sea salt: sal marina, sal de mar, flor de sal; rock salt: sal de roca, sal gema
  smoke: humo; ash: ceniza; charcoal: carbón; slaked lime: cal, traza de cal; vinegar: vinagre
  cider vinegar: vinagre de sidra/manzana; balsamic: balsámico, aceto balsámico?
  oil: aceite; fat: grasa, materia grasa, graso; vegetable shortening: manteca vegetal; shea butter: manteca de karité
  palm fat: manteca de palma; coconut fat: manteca de coco; animal fat: manteca animal
  vegetable oil: aceite de semillas; essential oil: aceite esencial; oleoresin: oleorresina, oleoresina
  olein: oleína; stearin: estearina; palmolein: palmoleína; lipid: lípido; triglyceride: triglicérido; margarine: margarina
  mct: mct, tcm, triglicéridos de cadena media; sterol: esterol, fitoesterol, fitosterol; stanol: estanol
  sugar: azúcar, sacarosa; cane: caña; brown sugar: azúcar moreno/rubio; icing sugar: azúcar glas/glass/glacé/lustre/impalpable/flor
  muscovado: mascabado, moscabado, mascabo; panela: panela, piloncillo, chancaca, papelón; demerara
  molasses: melaza, miel de caña, melado; corn syrup: miel de maíz; agave syrup: miel de agave/maguey; maple syrup: miel de maple/arce
  maple: arce, maple; agave: agave, maguey; nectar; glucose: glucosa; dextrose: dextrosa; fructose: fructosa, fructuosa, levulosa
  high fructose corn syrup: jarabe de maíz de/con? alta fructosa/fructuosa, jarabe de maíz alto/rico en fructosa, jmaf
  maltodextrin: maltodextrina; maltose: maltosa; isoglucose: isoglucosa; trehalose: trehalosa; isomaltulose: isomaltulosa
  allulose: alulosa; xylose: xilosa; carbohydrate: carbohidrato, hidrato de carbono; polysaccharide: polisacárido
  inulin: inulina; oligofructose: oligofructosa, fructooligosacárido, fructo oligosacárido, fos; oligosaccharide: oligosacárido
  beta glucan: betaglucano, beta glucano; caramelized sugar: azúcar caramelizado/quemado
`;

const cultures = `
  yeast: levadura; yeast extract: extracto/autolisado de levadura, levadura autolizada/hidrolizada
  brewer's yeast: levadura de cerveza; sourdough: masa madre/agria/fermentada, levadura madre/natural
  baking powder: levadura química, polvo de/para hornear, polvo leudante, polvo de horneo
  culture: fermento, cultivos, cultivo iniciador/vivo/activo/bacteriano/microbiano/probiótico
  lactic culture: fermento/cultivo/bacteria láctico, bacteria ácido láctica; dairy culture: fermento/cultivo lácteo
  yogurt culture: fermento/cultivo de/del yogur/yogurt; probiotic: probiótico; bacteria; mold: moho
  microorganism: microorganismo; lactobacillus: lactobacilo
`;

const drinks = `
  wine: vino, vínico; red wine: vino tinto; sherry: jerez, vino fino/manzanilla; port: oporto; vermouth: vermut, vermú, vermouth
  champagne: champán, champaña, champagne; muscatel: moscatel, mistela; cava, sangria, marsala, madeira, prosecco
  pedro ximenez, oloroso, amontillado, rioja, tempranillo, cabernet, sauvignon, merlot, malbec, chardonnay
  wine: albariño, verdejo, garnacha, txakoli, chacolí; brandy: brandy, brandi; cognac: coñac, cognac; armagnac: armañac, armagnac
  grappa: grapa, grappa, orujo, aguardiente/licor de orujo; olive pomace: orujo de oliva/aceituna; pisco
  liqueur: licor, pacharán, anisado, anís seco/dulce; spirit: aguardiente, bebida espirituosa/alcohólica, cazalla, destilado de
  rum: ron; whisky: whisky, whiskey, güisqui; gin: ginebra, gin; anisette: anisete; irish cream: crema irlandesa, crema de whisky/orujo
  vodka, tequila, mezcal, pulque, kirsch, cointreau, grand marnier, triple sec, amaretto, calvados, sake, mirin, rompope, bourbon
  beer: cerveza; hard cider: sidra; mead: hidromiel; alcohol: alcohol, alcohol etílico, etanol, alcohólico; tincture: tintura
  mojito, pina colada, kombucha, horchata, cola, smoothie; punch: ponche; lemonade: limonada; tonic: tónica; grenadine: granadina
`;

export const pantry = [staples, cultures, drinks];
