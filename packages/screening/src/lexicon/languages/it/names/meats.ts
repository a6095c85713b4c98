const animals = `
  meat: carne
  pork: suino, maiale, porco, carne di suino/maiale, carne suina, cinta senese, porcina, suinetto
  pork: scrofa, lonzino; piglet: maialino, porcellino, porceddu; boar: cinghiale; lard: strutto, sugna
  fatback: lardo, lardello, lardellato
  beef: manzo, bovino, bue, vitellone, scottona, chianina, fassona, bovino adulto, vitellina, sorana
  beef: carne di manzo/bovino, carne bovina; kid goat: carne caprina, capretto; veal: vitello
  cow meat: vacca, mucca; cow: vaccino; lamb: agnello, abbacchio; mutton: montone, castrato
  sheep: pecora, ovino; goat: capra; buffalo: bufalo, bufalino; bison: bisonte
  venison: cervo, capriolo, daino, camoscio; game: selvaggina, cacciagione
  poultry: pollame, avicolo, volatile; chicken: pollo, gallina, galletto, gallo, pollastra
  capon: cappone; turkey: tacchino; duck: anatra, anitra; goose: oca, oche; quail: quaglia
  pheasant: fagiano; partridge: pernice; pigeon: piccione; guinea fowl: faraona; rabbit: coniglio
  hare: lepre; horse: cavallo, equino, puledro; ostrich: struzzo; kangaroo: canguro
  donkey: asino, somaro; frog: rana; animal: animale; vegan meat: carne vegetale; reindeer: renna
  camel: cammello; woodcock: beccaccia
  angus
`;

const cuts = `
  breast: petto, fesa; thigh: coscia, sovracoscia, cosciotto; wing: ala, ali, aletta; leg: zampa
  neck: collo; shoulder: spalla; loin: lombo, lombata, carré; rib: costina, costola, costata
  chop: braciola, costoletta; cutlet: scaloppina; steak: bistecca, trancio, tagliata di
  fillet: filetto, filettino; shank: stinco; cheek: guancia; belly: ventresca, pancia
  liver: fegato, fegatino; kidney: rognone; tongue: lingua; tail: coda; heart: cuore; bone: osso, ossa
  bone marrow: midollo; cartilage: cartilagine; skin: pelle; head: testa; medallion: medaglione
  trimmings: rifilatura, trito di carne; pork rind: cotenna, cotica, musetto; jowl: gola
  trotter: zampetto, piedino; pork loin: arista; tripe: trippa, trippino, lampredotto
  offal: frattaglia, interiora, coratella; giblet: rigaglia, durello; sweetbread: animella
  brain: cervello; spleen: milza; lung: polmone; stomach: stomaco; tendon: tendine, nervetto
  connective tissue: tessuto connettivo; sirloin: controfiletto, roast beef, roastbeef
  rump: scamone, girello, magatello, punta d'anca, sottofesa, noce di bovino/vitello/manzo
  osso buco: ossobuco, osso buco; foie gras: foie gras, fegato grasso; caul: omento
  intestine: intestino, pajata; bladder: vescica; tenders: straccetti; brisket: punta di petto
`;

const charcuterie = `
  ham: prosciutto; parma ham: prosciutto crudo? di parma, crudo di parma
  prosciutto crudo: prosciutto crudo, prosciutto? di? san daniele; pork shoulder: spalla cotta
  coppa: coppa, capocollo, capicollo; crackling: cicciolo; brawn: coppa di testa, testa in cassetta
  salami: salame, salamino, salametto, salame tipo? milano/napoli/ungherese/felino, cacciatorino
  salami: ciauscolo, strolghino, spianata, salama, bondiola, mortandela, corallina, sbriciolona
  salami: pitina
  sausage: salsiccia, salamella, luganega, insaccato, salume, salumeria, salsiccetta, salsicciotto
  sausage: verzino, cervellata, bratwurst; frankfurter: würstel, wuerstel
  soppressata: soppressata, soppressa, sopressa
  black pudding: sanguinaccio, biroldo, buristo, mallegato; culatello: culatello, culatta, culaccia
  bresaola: bresaola, mocetta, slinzega; burger: hamburger, burger; meatball: polpetta, polpettina
  meatloaf: polpettone; terrine: terrina; kebab: kebab, arrosticino; casing: budello, involucro
  natural casing: budello/involucro naturale; cold cut: affettati misti, carne salada, coppiette
  galantine: galantina; mortadella: mortadella di? bologna; meat mixture: impasto di carne
  pancetta, guanciale, speck, lonza, porchetta, mortadella, nduja, finocchiona, ventricina, cotechino
  zampone, bacon, chorizo, pate, cervelat, pastrami, bologna
`;

const byProducts = `
  gelatin: gelatina; gelatin or isinglass: colla di pesce; collagen: collagene; blood: sangue
  hemoglobin: emoglobina; tallow: sego; bone meal: farina di/d ossa; keratin: cheratina
  rennet: caglio, presame; chymosin: chimosina; pepsin: pepsina
  animal rennet: caglio animale/naturale/bovino/ovino/caprino, caglio di vitello/agnello/capretto
  pancreatin: pancreatina; chondroitin: condroitina; hyaluronic acid: acido ialuronico
  capsule: capsula; lanolin: lanolina; insect: insetto; cricket: grillo; grasshopper: cavalletta
  mealworm: verme/tarma/camola della farina; honey: miele; honeydew honey: melata
  royal jelly: pappa/gelatina reale; propolis: propoli; pollen: polline; bee: ape, api
  beeswax: cera di/d api, cera bianca/gialla; comb honey: favo; shellac: gommalacca, gomma lacca
  plasma, aspic, nucleotide, larva
`;

export const meats = [animals, cuts, charcuterie, byProducts];
