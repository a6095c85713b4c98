const animals = `
  beef: bœuf, bovin, viande bovine, viande de bœuf/vache, génisse, taureau, charolais, angus, wagyu
  boar: sanglier, marcassin; buffalo: buffle; camel: chameau, dromadaire; capon: chapon
  chicken: poulet, poule, poularde, coquelet, chicken; cockerel: coq; donkey: âne
  duck: canard, filet/cuisse/viande de cane, canette, caneton; elk: wapiti; frog: grenouille
  game: gibier; goat: chevreau, cabri, caprin, viande de chèvre; goose: oie
  guinea fowl: pintade, pintadeau; hare: lièvre; horse: cheval, chevalin, poulain, équin
  kangaroo: kangourou; lamb: agneau, agneau de lait; mallard: colvert; meat: viande, carné
  moose: orignal, élan; mutton: viande de mouton/brebis; ostrich: autruche
  partridge: perdrix, perdreau; pheasant: faisan; pigeon: pigeon, pigeonneau, palombe
  piglet: porcelet, cochon de lait; pork: porc, porcin, cochon; poultry: volaille; quail: caille
  rabbit: lapin, lapereau, garenne; reindeer: renne, caribou; seal meat: phoque, loup marin
  sheep: mouton, ovin; sow: truie, coche; turkey: dinde, dindon, dindonneau; turtle: tortue
  veal: veau, veau de lait; venison: cerf, biche, chevreuil, daim, venaison; whale: baleine
  wildfowl: grive; woodcock: bécasse

  animal, bison, crocodile, poussin
`;

const cuts = `
  beef: noix de bœuf, hampe, basse côte; beefsteak: bifteck, bavette, onglet, faux filet; bone: os
  brain: cervelle; breast: poitrine, aiguillette, suprême; carcass: carcasse; caul: crépine
  cheek: joue, noix de joue; chicken breast: blanc de poulet; connective tissue: tissu conjonctif
  cutlet: escalope; drumstick: pilon; duck breast: magret, magret de canard; fillet: filet, dos
  flesh: chair; foot: pied; gizzard: gésier; grilled meat: grillade; head: tête; heart: cœur
  intestine: intestin, chaudin; kebab: brochette; kidney: rognon; lamb shank: souris d'agneau
  leg: gigot, patte, gigue, jambonnette; liver: foie; loin: longe, échine; lung: poumon
  marrow: moelle; mechanically separated meat: vsm; medallion: médaillon; mince: hachis
  neck: cou, collier, gorge; offal: abat, abattis, fressure
  pork: noix de porc, araignée de porc, rouelle, jambon à rôtir, oreille de porc/cochon
  pork belly: poitrine de porc, poitrine fumée/salée; pork intestine: menu de porc
  poultry: sot l'y laisse, croupion; rib: côte, côtelette, plat de côte; roast beef: rosbif
  rump: rumsteck, romsteck; saddle: râble; shank: jarret, gîte
  shoulder: épaule, palette, paleron, macreuse, noix d'épaule; skin: peau; snout: museau, groin
  spare rib: travers, côte levée; steak: steak, pavé, darne; stomach: estomac; sweetbread of: ris de/d
  tail: queue; tenderloin: filet? mignon; thigh: cuisse, haut de cuisse, cuissot, cuisseau
  tongue: langue; trimming: parure; tripe: tripe, gras double, tripoux, panse, tripous, pied paquet
  turkey breast: blanc de dinde; veal: noix de veau, quasi de veau, tendron, grenadin
  veal intestine: fraise de veau; wing: aile, aileron, manchon

  cartilage, chateaubriand, entrecote, foie gras, muscle, tendon, tournedos
`;

const byProducts = `
  abomasum: caillette
  animal rennet: présure animale/naturelle/traditionnelle, présure de/d veau/agneau/chevreau
  animal rennet: présure d'origine animale; ants: fourmi; bee: abeille
  beef fat: graisse/gras de vache; beeswax: cire d'abeille, cire blanche/jaune; blood: sang
  capsule: capsule, gélule; casing: boyau, enveloppe; chondroitin: chondroïtine
  collagen: collagène, collagénique; cricket: grillon; elastin: élastine; gelatin: gélatine
  grasshopper: sauterelle; hemoglobin: hémoglobine; honey: miel; honeydew honey: miellat
  hyaluronic acid: acide hyaluronique; insect: insecte; keratin: kératine; lanolin: lanoline
  lard: saindoux, panne; larva: larve; locusts: criquet; mealworm: ver de farine, ténébrion meunier?
  natural casing: boyau naturel; pancreatin: pancréatine; pepsin: pepsine; plasma: plasma sanguin?
  pork fat: lard, lard de porc, barde, barde de porc, bardière; pork rind: couenne, couenne de porc
  royal jelly: gelée royale; shellac: shellac, gomme laque; silkworm: ver à soie
  tallow: suif, blanc de bœuf

  aspic, castoreum, pollen, propolis, squalene
`;

const charcuterie = `
  black pudding: boudin, boudin noir; brawn: fromage/pâté de tête, tête pressée/fromagée, hure
  burger: burger, hamburger, fricadelle, fricandelle; cervelat: cervelas
  charcuterie: produit de salaison, cochonnaille, charcuterie
  chitterling sausage: andouille, andouillette
  crackling: gratton, friton, grillon charentais, graton; diced bacon: lardon
  diced salmon: lardon de saumon; dried beef: viande séchée? des grisons
  dry sausage: saucisson sec, saucisse sèche; duck spread: rillette de canard
  goose spread: rillette d'oie; ham: jambon, noix de jambon; ham hock: jambonneau
  iberico: porc ibérique; kofta: kefta; liver pate: pâté/pâte de foie; lonza: lonzo, lonzu, lomo
  mackerel spread: rillette de maquereau; meat pie: pâté/pâte en? croûte, tourtière
  meatball: boulette; meatloaf: pain de viande; mince of: haché de/d/pur; mortadella: mortadelle
  pancetta: pancetta, ventrèche; parma ham: jambon de parme; pate: pâté, pâtés, paté, patés
  pork pate: pâté/pâte de campagne, fricandeau
  pork sausage: morteau, montbéliard, diot, crépinette, gendarme, boutefas, longeole, figatellu
  pork sausage: figatelli, saucisse de toulouse/morteau/montbéliard, sabodet
  pork terrine: potjevleesch, jambon persillé; raw steak: carpaccio
  rillette: rillette, rillon, creton, rillaud; roasted lamb: méchoui
  salami: rosette, jésus, salametti, salami; salmon spread: rillette de saumon
  salted pork: petit salé; sardine spread: rillette de sardine
  sauerkraut with sausage: choucroute garnie
  sausage: saucisse, saucissette, knack, francfort, wienerli, schublig
  sausagemeat: chair à saucisse; serrano ham: jambon? serrano; sobrasada: soubressade
  stuffed meat: paupiette, ballottine; tuna belly: ventrèche de thon; tuna spread: rillette de thon
  vegetarian mince: haché végétal; white pudding: boudin blanc

  bacon, bresaola, cecina, chipolata, chorizo, coppa, culatello, fuet, galantine, guanciale, hot dog
  kassler, kebab, merguez, nduja, pastrami, pepperoni, porchetta, prosciutto, saucisson, speck
  terrine
`;

export const meats = [animals, cuts, byProducts, charcuterie];
