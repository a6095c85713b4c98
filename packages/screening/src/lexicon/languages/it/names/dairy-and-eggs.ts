const dairy = `
  milk: latte; dairy: latticino, latteo, lattiero, caseario, latteria; cow's milk: latte bovino
  goat milk: latte di capra, latte caprino; sheep milk: latte di pecora, latte ovino
  buffalo milk: latte di bufala, latte bufalino; donkey milk: latte di/d asina
  milk protein: lattoproteina; lactose: lattosio, zucchero di/del latte; buttermilk: latticello
  whey: siero, siero di/del latte, lattosiero, sieroinnesto, siero innesto, scotta
  whey protein: sieroproteina; milk culture: lattoinnesto, latte/latto innesto; casein: caseina
  caseinate: caseinato; rennet casein: caseina presamica; permeate: permeato
  lactalbumin: lattoalbumina, lattalbumina; lactoglobulin: lattoglobulina; lactoferrin: lattoferrina
  colostrum: colostro; galactose: galattosio; lactulose: lattulosio
  galactooligosaccharide: galattooligosaccaride, galatto oligosaccaride; curd: cagliata
  cream: panna, crema di/del latte; creme: crema; sour cream: panna acida/acidula
  coconut cream: crema di cocco; creamy: cremoso, mantecato; butter: burro; buttered: imburrato
  butter oil: olio di burro, butteroil; milkfat: grasso butirrico/latteo, grasso anidro? di/del latte
  milkfat: materia grassa lattica/lattea/butirrica, materia grassa di/del latte
  yogurt: yogurt, yoghurt, jogurt, iogurt; milkshake: frappè; plant milk: latte vegetale
  cream substitute: panna vegetale; hazelnut drink: latte di nocciola
  infant formula: latte per lattanti; micellar: micellare; tagatose: tagatosio
  low fat yogurt: yogurt magro; skimmed milk: latte magro; buttery: burroso
  kefir, ghee, skyr, cappuccino, chantilly, tzatziki, dulce de leche, creme fraiche, lassi
`;

const cheeses = `
  cheese: formaggio, formaggino, formaggella, cacio, cacioricotta, tomino, tuma, italico, quartirolo
  cheese: raschera, murazzano, brigante, burrino, manteca, provolina, scamorzina, strachitunt
  cheese: pannerone, casu, formaggetta
  fresh cheese: squacquerone, casatella, primo sale, primosale, giuncata, raviggiolo, prescinseua
  fresh cheese: seirass, tosella, stracciata, stracciatella di burrata/bufala, ricottina
  hard cheese: bitto, castelmagno, ragusano, canestrato, casera, bagoss, vezzena, fiore sardo, spressa
  hard cheese: bra, puzzone, ubriaco, monte veronese, formai, maiorchino, piacentinu, lodigiano
  hard cheese: formaggio? a pasta dura/semidura/extradura; blue cheese: erborinato
  processed cheese: formaggio fuso, sottiletta; cottage cheese: fiocchi di latte
  pasta filata: formaggio? a? pasta filata; soft cheese: formaggio? a pasta molle
  cream cheese: formaggio fresco? spalmabile; goat cheese: formaggio di capra, formaggio? caprino
  sheep cheese: formaggio di pecora; mozzarella: mozzarella, mozzarellina, fiordilatte, fior di latte
  buffalo mozzarella: mozzarella di latte? di? bufala campana?
  parmigiano reggiano: parmigiano reggiano?, reggiano; grana padano: grana padano?, trentingrana
  pecorino: pecorino romano/sardo/toscano?; gruyere: gruyère, groviera, gruviera
  emmental: emmental, emmentaler, emmenthal; edam: edam, edamer; tilsit: tilsit, tilsiter
  provolone: provolone valpadana?; caciotta: caciotta, caciottina
  ricotta, mascarpone, burrata, stracchino, crescenza, robiola, scamorza, provola, taleggio
  caciocavallo, toma, gorgonzola, fontina, fontal, asiago, montasio, piave, bel paese, cheddar, gouda
  maasdam, brie, camembert, roquefort, feta, quark, raclette, sbrinz, appenzeller, halloumi, vacherin
  comte, manchego, leerdammer, parmesan, bocconcini
`;

const eggs = `
  egg: uovo, uova, ovoprodotto, uova/uovo fresche/intere? di/da gallina, misto d'uovo, ovo, ovetto
  egg yolk: tuorlo, tuorlo/rosso/giallo di/d uovo; egg white: albume, albume/bianco/chiara di/d uovo
  quail egg: uovo di quaglia; duck egg: uovo di/d anatra; eggshell: guscio di/d uovo
  albumen: albumina; ovalbumin: ovoalbumina, ovalbumina; lysozyme: lisozima; globulin: globulina
  hard boiled: sodo; scrambled: strapazzato; barn: galline allevate a terra
  free range: galline allevate all'aperto
`;

export const dairyAndEggs = [dairy, cheeses, eggs];
