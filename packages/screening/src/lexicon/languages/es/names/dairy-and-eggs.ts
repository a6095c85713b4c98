const dairy = `
  milk: leche; dairy: lácteo, producto/derivado lácteo, lacteado; milk solids: sólidos lácteos, sólidos de la? leche
  milk protein: proteína láctea, lactoproteína; lactose: lactosa, azúcar de la? leche
  goat milk: leche de cabra; sheep milk: leche de oveja; buffalo milk: leche de búfala
  donkey milk: leche de burra; camel milk: leche de camella; condensed milk: lechera
  buttermilk: mazada, suero de mantequilla/manteca; whey: suero, suero de la? leche, suero lácteo, lactosuero
  casein: caseína; caseinate: caseinato; rennet casein: caseína al/de cuajo; permeate: permeado, permeato
  lactalbumin: lactoalbúmina, lactalbúmina; lactoglobulin: lactoglobulina; lactoferrin: lactoferrina
  colostrum: calostro; galactose: galactosa; lactulose: lactulosa; tagatose: tagatosa
  galactooligosaccharide: galactooligosacárido, galacto oligosacárido; curd: cuajada, leche cuajada
  cream: nata, crema, crema de leche; creme: crema de/al; sour cream: crema/nata agria/ácida, jocoque
  coconut cream: crema de coco; nata de coco; creamy: cremoso; creamer: cremora, sustituto de crema
  butter: mantequilla, manteca de vaca/leche; either butter or lard: manteca; butter oil: aceite de mantequilla, butter oil
  milkfat: grasa láctea/butírica, grasa anhidra? de la? leche, materia grasa láctea/butírica, materia grasa de la? leche
  yogurt: yogur, yogurt, yoghurt, yogourt, yoghourt; dulce de leche: dulce de leche, cajeta, arequipe, manjar blanco?
  milkshake: batido de, malteada de; infant formula: fórmula infantil/láctea; cappuccino: capuchino, cappuccino
  chantilly: chantilly, chantillí; kefir, kumis, ghee, skyr, labneh, lassi, latte, tzatziki
`;

const cheeses = `
  cheese: queso, quesito, tetilla, arzúa, afuega l pitu, torta del casar, chanco, cuartirolo, turrialba, guayanés
  cream cheese: queso crema; fresh cheese: queso de burgos, mató, queso panela; blue cheese: queso azul, valdeón, gamonéu
  goat cheese: queso/rulo de cabra; sheep cheese: queso de oveja; buffalo mozzarella: mozzarella de búfala
  hard cheese: roncal, zamorano, majorero, reggianito, pategrás, sardo; cottage cheese: cottage
  parmesan: parmesano; parmigiano reggiano: parmigiano reggiano?; grana padano; pecorino: pecorino romano?
  mozzarella: mozzarella, mozarella, mozarela, muzzarella, muzarela; ricotta: ricotta, ricota, requesón
  emmental: emmental, emmenthal, emental; gruyere: gruyere, gruyer; provolone: provolone, provoleta
  monterey jack: monterey/monterrey jack; chihuahua cheese: queso chihuahua/menonita; oaxaca: queso oaxaca
  manchego, mahon, idiazabal, cabrales, cotija, asadero, quesillo, cheddar, gouda, edam, maasdam, havarti, danbo
  brie, camembert, roquefort, gorgonzola, mascarpone, burrata, feta, quark, raclette, fontina, asiago, comte
  mimolette, tilsit, colby, port salut, halloumi, paneer, scamorza, taleggio, stilton, munster
`;

const eggs = `
  egg: huevo, huevo fresco/entero/líquido? de gallina, ovoproducto, blanquillo, ovo
  egg yolk: yema, yema de huevo; egg white: clara, clara de huevo; quail egg: huevo de codorniz
  duck egg: huevo de pato; eggshell: cáscara de huevo; albumen: albúmina, albumen; ovalbumin: ovoalbúmina
  lysozyme: lisozima; globulin: globulina; ovomucoid: ovomucoide; vitellin: vitelina
  free range: campero, gallina campera; hens raised: gallinas criadas
`;

export const dairyAndEggs = [dairy, cheeses, eggs];
