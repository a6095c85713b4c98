const dairy = `
  milk: leche, lechada; dairy: lácteo, producto/derivado lácteo, lacteado
  milk solids: sólidos lácteos, sólidos de la? leche; milk protein: proteína láctea, lactoproteína
  lactose: lactosa, azúcar de la? leche; goat milk: leche de cabra; sheep milk: leche de oveja
  buffalo milk: leche de búfala; donkey milk: leche de burra; camel milk: leche de camella
  condensed milk: lechera; buttermilk: mazada, suero de mantequilla/manteca
  whey: suero, suero de la? leche, suero lácteo, lactosuero; casein: caseína; caseinate: caseinato
  rennet casein: caseína al/de cuajo; permeate: permeado, permeato
  lactalbumin: lactoalbúmina, lactalbúmina; lactoglobulin: lactoglobulina; lactoferrin: lactoferrina
  colostrum: calostro; galactose: galactosa; lactulose: lactulosa; tagatose: tagatosa
  galactooligosaccharide: galactooligosacárido, galacto oligosacárido
  curd: cuajada, leche cuajada, cuajado; cream: nata, crema, crema de leche, crema de nata
  creme: crema de/al; sour cream: crema/nata agria/ácida, jocoque; coconut cream: crema de coco
  creamy: cremoso; creamer: cremora, sustituto de crema; butter: mantequilla, manteca de vaca/leche
  either butter or lard: manteca; butter oil: aceite de mantequilla, butter oil
  milkfat: grasa láctea/butírica, grasa anhidra? de la? leche, materia grasa láctea/butírica
  milkfat: materia grasa de la? leche; yogurt: yogur, yogurt, yoghurt, yogourt, yoghourt
  dulce de leche: dulce de leche, cajeta, arequipe, manjar blanco?; milkshake: batido de, malteada de
  infant formula: fórmula infantil/láctea; cappuccino: capuchino, cappuccino
  chantilly: chantilly, chantillí; plant milk: leche vegetal; cream substitute: nata/crema vegetal
  soy cream: crema de soja/soya; oat cream: crema de avena; hazelnut drink: leche de avellana
  micellar: micelar; cow's milk: leche de vaca
  pasteurized cow's milk: leche pasteurizada/pasterizada de vaca; raw cow's milk: leche cruda de vaca
  whole cow's milk: leche entera de vaca; buttery: amantequillado; milky: lechoso
  nata de coco, kefir, kumis, ghee, skyr, labneh, lassi, latte, tzatziki, creme fraiche
`;

const cheeses = `
  cheese: queso, quesito, tetilla, arzúa, afuega l pitu, torta del casar, chanco, cuartirolo
  cheese: turrialba, guayanés, mantecoso, paipa, san simón, ibores, garrotxa, cebreiro
  cream cheese: queso crema; fresh cheese: queso de burgos, mató, queso panela
  blue cheese: queso azul, valdeón, gamonéu; goat cheese: queso/rulo de cabra
  sheep cheese: queso de oveja; buffalo mozzarella: mozzarella de búfala
  hard cheese: roncal, zamorano, majorero, reggianito, pategrás, sardo, queso romano
  hard cheese: queso? de? pasta dura/semidura/prensada; cottage cheese: cottage; parmesan: parmesano
  parmigiano reggiano: parmigiano reggiano?; grana padano: grana padano?; pecorino: pecorino romano?
  mozzarella: mozzarella, mozarella, mozarela, muzzarella, muzarela
  ricotta: ricotta, ricota, requesón; emmental: emmental, emmenthal, emental; gruyere: gruyere, gruyer
  provolone: provolone, provoleta; monterey jack: monterey/monterrey jack
  chihuahua cheese: queso chihuahua/menonita; oaxaca: queso oaxaca; samso: samsoe
  swiss cheese: queso suizo; vegan cheese: queso vegano/vegetal
  processed cheese: queso fundido/americano/amarillo; fromage frais: petit suisse
  pasta filata: queso? de? pasta hilada; soft cheese: queso? de? pasta blanda
  manchego, mahon, idiazabal, cabrales, cotija, asadero, quesillo, cheddar, gouda, edam, maasdam
  havarti, danbo, brie, camembert, roquefort, gorgonzola, mascarpone, burrata, feta, quark, raclette
  fontina, asiago, comte, mimolette, tilsit, colby, port salut, halloumi, paneer, scamorza, taleggio
  stilton, munster
`;

const eggs = `
  egg: huevo, huevo fresco/entero/líquido? pasteurizado? de gallina, ovoproducto, blanquillo
  egg yolk: yema, yema de huevo; egg white: clara, clara de huevo; quail egg: huevo de codorniz
  duck egg: huevo de pato; eggshell: cáscara de huevo; albumen: albúmina, albumen
  ovalbumin: ovoalbúmina; lysozyme: lisozima; globulin: globulina; ovomucoid: ovomucoide
  vitellin: vitelina; barn: gallinas criadas en el? suelo
  free range: campero, gallinas camperas, gallinas criadas en libertad; liquid egg: masa de huevo
  egg yolk sweet: huevo hilado; cage free: libre de jaula, gallinas libres de jaula
`;

export const dairyAndEggs = [dairy, cheeses, eggs];
