const animals = `
  meat: carne, cárnico, magro de
  pork: cerdo, puerco, porcino, chancho, cochino, marrano, gorrino, carne de cerdo
  pork: cerdo de bellota/cebo, porco, verraco, lagarto/pluma/presa/secreto ibérico, chuleta de sajonia
  iberico pork: ibérico, cerdo ibérico, bellota/cebo ibérico, ibérico de bellota/cebo
  piglet: cochinillo, lechón; boar: jabalí
  lard: manteca de cerdo/puerco/chancho, manteca ibérica, unto, saín, lardo, pella, empella
  beef: vacuno, res, bovino, buey, toro, novillo, añojo, carne de vacuno/res/vaca, cebón, vaquillona
  veal: ternera, ternero, becerro; cow meat: vaca; lamb: cordero, lechazo, ternasco, borrego, lechal
  mutton: carnero; sheep: oveja, ovino; goat: cabra, caprino; kid goat: cabrito, chivo
  buffalo: búfalo; bison: bisonte; venison: ciervo, venado, corzo, gamo; reindeer: reno; game: caza
  poultry: ave, ave de corral; chicken: pollo, gallina, pularda, picantón, pollito, gallo de corral
  turkey: pavo, guajolote, pavita; duck: pato, ánade; goose: oca, ganso; quail: codorniz
  partridge: perdiz; pheasant: faisán; pigeon: pichón, paloma; guinea fowl: pintada; rabbit: conejo
  hare: liebre; horse: caballo, potro, equino, yegua; ostrich: avestruz, ñandú
  guinea pig: cuy, cobaya; kangaroo: canguro; camel: camello; donkey: asno, carne de burro
  frog: rana, anca de rana; turtle: tortuga; crocodile: cocodrilo, caimán, yacaré
  vegan meat: carne vegetal/vegana; moose: alce; whale: ballena; chicken paste: pasta de pollo
  turkey paste: pasta de pavo
  duroc, angus, wagyu, capon, llama, alpaca, iguana, animal
`;

const cuts = `
  breast: pechuga, pechuguita; thigh: muslo, contramuslo, muslito, jamoncito; wing: ala, alita
  leg: pierna, pata; neck: cuello; shoulder: paletilla, espaldilla; loin: lomo, lomito
  tenderloin: solomillo; rib: costilla, costillar, costillita; chop: chuleta, chuletilla
  cutlet: escalope; steak: bistec, bife, chuletón, churrasco; fillet: filete, filetillo
  shank: jarrete, morcillo; cheek: carrillera, carrillada, cococha, kokotxa; belly: ventresca
  liver: hígado, higadito; kidney: riñón; tongue: lengua; tail: rabo, cola de; heart: corazón
  bone: hueso; bone marrow: tuétano; cartilage: cartílago, ternilla; skin: piel, pellejo
  rind: corteza; hide: cuero; head: cabeza; carcass: carcasa, espinazo, canal; medallion: medallón
  trimmings: recortes; lean: magro; jowl: papada; hock: codillo; trotter: manitas
  snout: morro, careta; pork offal: oreja de cerdo; gizzard: molleja
  tripe: callos, mondongo, pancita, guatita; brain: sesos
  offal: víscera, despojo, casquería, menudencia, menudillo, asadura, menudo, criadilla, bofe, zarajo
  intestine: intestino, chinchulín; stomach: estómago; lung: pulmón; spleen: bazo
  connective tissue: tejido conectivo/conjuntivo; skirt steak: arrachera, entraña
  flank: falda, matambre; entrecote: entrecot; foie gras: foie gras?, fuagrás
  rump: cadera, babilla, nalga, cuadril; brisket: pecho; foot: pezuña; caul: redaño; muscle: músculo
  flesh: molla
  tendon
`;

const charcuterie = `
  ham: jamón, jamón de? york, york; serrano ham: jamón serrano/ibérico/curado; gammon: lacón, pernil
  pork shoulder: paleta ibérica/curada/cocida/serrana, paleta de cerdo
  bacon: bacon, beicon, tocino, tocineta; pancetta: panceta, pancetta
  crackling: chicharrón, torrezno, cuerito, corteza de cerdo
  cured pork loin: lomo embuchado/adobado/curado, caña/cinta de lomo; coppa: coppa, bondiola, cabecero
  chorizo: chorizo, choricito, chistorra, txistorra, morcón; salami: salami, salame, salamín
  pepperoni: pepperoni, peperoni
  sausage: salchicha, embutido, butifarra, botillo, androlla, farinato, llonganissa, chacinado
  sausage: cecinas, chacina, salchichita, bratwurst, chipolata, cervela
  frankfurter: frankfurt, vienesa, pancho, perrito caliente, hot dog
  mortadella: mortadela, mortadella; luncheon meat: fiambre, chopped, chóped, jamonada, jamonilla
  brawn: cabeza de jabalí, queso de puerco/cerdo/cabeza
  black pudding: morcilla, moronga, prieta, butifarra negra, morcilla de arroz, sangrecilla
  black pudding: sangrecita; jerky: tasajo, charqui, charque, machaca; burger: hamburguesa, burger
  meatball: albóndiga, albondiguilla; terrine: terrina; casing: tripa, envoltura
  natural casing: tripa natural; galantine: galantina; saucisson: espetec, secallona
  pork pate: paté de campaña/campagne, morteruelo
  pate, kebab, pastrami, salchichon, fuet, longaniza, sobrasada, cecina, carnitas, birria, prosciutto
  speck, guanciale, merguez
`;

const byProducts = `
  gelatin: gelatina, grenetina; collagen: colágeno, colagénico; blood: sangre; hemoglobin: hemoglobina
  tallow: sebo, primer jugo bovino; bone meal: harina de hueso; bone phosphate: fosfato de hueso
  keratin: queratina; rennet: cuajo, renina
  animal rennet: cuajo animal/natural, cuajo de ternera/cordero/cabrito; pepsin: pepsina
  chymosin: quimosina; pancreatin: pancreatina; trypsin: tripsina; bile: bilis
  chondroitin: condroitina; hyaluronic acid: ácido hialurónico; capsule: cápsula; lanolin: lanolina
  nucleotide: nucleótido; insect: insecto; cricket: grillo; grasshopper: chapulín, saltamontes
  mealworm: gusano de la harina; larva: larva, gusano, chinicuil; ants: hormiga, chicatana
  locusts: langosta migratoria; honey: miel, miel de abeja, mielada; royal jelly: jalea real
  propolis: propóleo, própolis; pollen: polen; bee: abeja
  beeswax: cera de abeja, cera blanca/amarilla; comb honey: panal; shellac: goma laca, shellac
  plasma, aspic, escamoles
`;

export const meats = [animals, cuts, charcuterie, byProducts];
