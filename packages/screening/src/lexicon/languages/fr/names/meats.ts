const animals = `
  meat: viande, carné; pork: porc, porcin, cochon; piglet: porcelet, cochon de lait; sow: truie, coche
  boar: sanglier, marcassin; beef: bœuf, bovin, viande bovine, viande de bœuf/vache, génisse, taureau
  beef: charolais, angus, wagyu; veal: veau, veau de lait; lamb: agneau, agneau de lait
  sheep: mouton, ovin; mutton: viande de mouton/brebis; goat: chevreau, cabri, caprin, viande de chèvre
  buffalo: buffle; bison; venison: cerf, biche, chevreuil, daim, venaison; moose: orignal, élan
  elk: wapiti; reindeer: renne, caribou; game: gibier; rabbit: lapin, lapereau, garenne; hare: lièvre
  horse: cheval, chevalin, poulain, équin; camel: chameau, dromadaire; kangaroo: kangourou; donkey: âne
  poultry: volaille; chicken: poulet, poule, poularde, coquelet, chicken; cockerel: coq; capon: chapon
  turkey: dinde, dindon, dindonneau; duck: canard, cane, canette, caneton; goose: oie; quail: caille
  guinea fowl: pintade, pintadeau; pheasant: faisan; partridge: perdrix, perdreau; ostrich: autruche
  pigeon: pigeon, pigeonneau, palombe; woodcock: bécasse; wildfowl: grive; mallard: colvert; poussin
  frog: grenouille; turtle: tortue; crocodile; seal meat: phoque, loup marin; whale: baleine; animal
`;

const cuts = `
  fillet: filet, dos; breast: poitrine, aiguillette, suprême; pork belly: poitrine de porc, poitrine fumée/salée
  chicken breast: blanc de poulet; turkey breast: blanc de dinde; duck breast: magret, magret de canard
  thigh: cuisse, haut de cuisse, cuissot, cuisseau; wing: aile, aileron, manchon; drumstick: pilon
  leg: gigot, patte, gigue, jambonnette; shank: jarret, gîte; shoulder: épaule, palette, paleron, macreuse
  loin: longe, échine; tenderloin: filet? mignon; rib: côte, côtelette, plat de côte; spare rib: travers
  neck: cou, collier, gorge; cheek: joue; foot: pied; head: tête; tail: queue; tongue: langue; saddle: râble
  steak: steak, pavé, darne; beefsteak: bifteck, bavette, onglet, faux filet; rump: rumsteck, romsteck
  roast beef: rosbif; cutlet: escalope; medallion: médaillon; mince: hachis; trimming: parure
  carcass: carcasse; liver: foie; kidney: rognon; heart: cœur; gizzard: gésier; offal: abat, abattis, fressure
  tripe: tripe, gras double, tripoux, panse; sweetbread: ris; caul: crépine; brain: cervelle; lung: poumon
  stomach: estomac; intestine: intestin, chaudin; veal intestine: fraise de veau; snout: museau, groin
  connective tissue: tissu conjonctif; bone: os; marrow: moelle; flesh: chair; skin: peau
  veal: noix de veau; pork: noix de porc; beef: noix de bœuf; shoulder: noix d'épaule; cheek: noix de joue
  foie gras, entrecote, tournedos, chateaubriand, cartilage, tendon, muscle
`;

const byProducts = `
  lard: saindoux, panne; pork fat: lard, lard de porc, barde, barde de porc, bardière
  pork rind: couenne, couenne de porc; tallow: suif, blanc de bœuf; beef fat: graisse/gras de vache
  blood: sang; plasma: plasma sanguin?; hemoglobin: hémoglobine; gelatin: gélatine
  collagen: collagène, collagénique; casing: boyau, enveloppe; natural casing: boyau naturel
  animal rennet: présure animale/naturelle/traditionnelle, présure de/d veau/agneau/chevreau, présure d'origine animale
  abomasum: caillette; pepsin: pepsine; pancreatin: pancréatine; keratin: kératine; elastin: élastine
  chondroitin: chondroïtine; capsule: capsule, gélule; hyaluronic acid: acide hyaluronique; aspic, castoreum
  insect: insecte; cricket: grillon; locusts: criquet; grasshopper: sauterelle; larva: larve; ants: fourmi
  mealworm: ver de farine, ténébrion meunier?; silkworm: ver à soie
  honey: miel; honeydew honey: miellat; royal jelly: gelée royale; bee: abeille; propolis, pollen
  beeswax: cire d'abeille, cire blanche/jaune; shellac: shellac, gomme laque; lanolin: lanoline
`;

const charcuterie = `
  ham: jambon, noix de jambon; ham hock: jambonneau; bacon; diced bacon: lardon
  diced salmon: lardon de saumon; serrano ham: jambon? serrano; parma ham: jambon de parme
  sausage: saucisse, saucissette, knack, francfort, wienerli, schublig; sausagemeat: chair à saucisse
  pork sausage: morteau, montbéliard, diot, crépinette, gendarme, boutefas, longeole, figatellu, figatelli
  dry sausage: saucisson sec, saucisse sèche; salami: rosette, jésus, salametti; cervelat: cervelas
  chitterling sausage: andouille, andouillette; black pudding: boudin, boudin noir; white pudding: boudin blanc
  mortadella: mortadelle; pancetta: pancetta, ventrèche; tuna belly: ventrèche de thon; lonza: lonzo, lonzu, lomo
  sobrasada: soubressade; brawn: fromage/pâté de tête, tête pressée/fromagée, hure; rillette: rillette, rillon, creton
  duck spread: rillette de canard; goose spread: rillette d'oie; tuna spread: rillette de thon
  salmon spread: rillette de saumon; sardine spread: rillette de sardine; mackerel spread: rillette de maquereau
  crackling: gratton, friton, grillon charentais; pate: pâté, pâtés, paté, patés
  pork pate: pâté/pâte de campagne; liver pate: pâté/pâte de foie; meat pie: pâté/pâte en? croûte, tourtière
  dried beef: viande séchée? des grisons; meatball: boulette; meatloaf: pain de viande
  stuffed meat: paupiette, ballottine; burger: burger, hamburger, fricadelle, fricandelle; kofta: kefta
  saucisson, salami, chorizo, pepperoni, coppa, speck, prosciutto, guanciale, bresaola, pastrami, fuet
  chipolata, merguez, hot dog, kebab, terrine, galantine, charcuterie
`;

export const meats = [animals, cuts, byProducts, charcuterie];
