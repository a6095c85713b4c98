const TREATED =
  'cru/entier/frais/pasteurisé/thermisé/écrémé/fermenté/bio/biologique';

const dairy = `
  buffalo milk: bufflonne, bufflesse, lait de bufflonne/bufflesse/buffle; butter: beurre
  butter oil: huile de beurre; buttermilk: babeurre, lait ribot/battu, lait de beurre
  camel milk: lait de chamelle; casein: caséine; caseinate: caséinate
  coffee whitener: colorant à café, blanchisseur de? café, pour blanchir le? café
  condensed milk: lait concentré/condensé; cow's milk: lait de vache; cream: crème, crème fleurette
  creamy: crémeux; creme fraiche: crème fraîche; curd: caillé, caillebotte
  dairy: laitier, laitage, produit laitier, substance laitière; donkey milk: lait d'ânesse
  dulce de leche: confiture de lait, dulce de leche; ghee: ghee, ghi; goat butter: beurre de chèvre
  goat milk: lait ${TREATED}? ${TREATED}? de chèvre, lait demi écrémé de chèvre
  goat whey: lactosérum de chèvre; goat yogurt: yaourt/yogourt de chèvre
  hazelnut drink: lait de noisette
  infant formula: lait infantile/maternisé, lait de suite/croissance, préparation pour nourrisson
  lactalbumin: lactalbumine, albumine de/du lait; lactoferrin: lactoferrine
  lactoglobulin: lactoglobuline; lactoperoxidase: lactoperoxydase
  lactose: lactose, sucre de/du lait; mare milk: lait de jument; milk: lait, lacté
  milk protein: lactoprotéine, protéine laitière/lactique
  milkfat: matière grasse laitière/butyrique/lactique, matière grasse de/du lait, gras de/du lait
  milkfat: graisse butyrique, matière grasse anhydre, mgla; permeate: perméat; plant milk: lait végétal
  rennet casein: caséine présure; retentate: rétentat; sheep milk: brebis, lait de brebis
  sour cream: crème aigre/sure; vegan yogurt: yaourt/yogourt végétal
  whey: lactosérum, petit lait, sérum, sérum de lait; whipping cream: crème à fouetter
  yogurt: yaourt, yogourt, yoghourt, yogurt, yoghurt

  ayran, beurre noisette, cappuccino, chantilly, colostrum, galacto, galactooligosaccharide
  galactose, kefir, labneh, lactulose, lassi, latte, leben, macchiato, milkshake, skyr, smen
  tagatose, tzatziki
`;

const cheeses = `
  appenzeller: appenzell, appenzeller
  blue cheese: bleu, fromage bleu, fourme, fourme d'ambert, fourme de montbrison, pâte persillée
  blue cheese: saint/st agur, bleu de gex, persillé de
  buffalo mozzarella: mozzarella di bufala campana?
  cheese: fromage, fromager, spécialité fromagère, saint/st nectaire, fromage? à? pâte filée, oka
  cheese: passendale, maredsous, gaperon, bethmale, fromage à pâte, fromage à pâte cuite
  cheese: croûte fleurie/lavée, croûte non? comestible/consommable, beemster, kiri, babybel
  cheese: vache qui rit, saint/st môret/albray, chaumes, rollot, brique de brebis, tomino
  comte: comté; cottage cheese: cottage cheese?
  cream cheese: fromage à la crème, cream cheese, carré frais
  emmental: emmental, emmenthal, emmentaler
  fresh cheese: faisselle, petit suisse, brousse, brocciu, sérac, maquée
  goat cheese: chèvre, fromage/bûche/bûchette de chèvre, chabichou, picodon, pélardon, cabécou
  goat cheese: rocamadour, chavignol, banon, chevrotin, sainte maure, selles sur cher, pouligny
  goat cheese: rigotte; grana padano: grana padano?, padano; gruyere: gruyère
  hard cheese: fromage? à? pâte pressée/dure/ferme, fromage? à? pâte mi dure, abondance, salers
  hard cheese: laguiole, etivaz; mozzarella: mozzarella, mozarella, mozzarelle
  parmesan cheese: fromage parmesan; parmigiano reggiano: parmesan, parmigiano reggiano?, reggiano
  pecorino: pecorino romano/sardo/toscano?; processed cheese: fromage fondu, cancoillotte
  processed cheese: spécialité/préparation alimentaire/fromagère? fondue, metton; quark: quark, séré
  sheep cheese: fromage de brebis, pérail
  soft cheese: fromage? à? pâte molle, coulommiers, langres, pont l'évêque
  soft cheese: saint/st marcellin/félicien, mont d'or, brillat savarin, herve, soumaintrain
  soft cheese: boulette d'avesnes, vieux lille; swiss cheese: fromage suisse; tomme: tomme, tome

  asiago, beaufort, bergkase, bocconcini, boursin, brie, burrata, caciocavallo, camembert, cantal
  chaource, cheddar, colby, crottin, edam, epoisses, feta, fontal, fontina, fromage blanc
  fromage frais, gorgonzola, gouda, graviera, halloumi, havarti, jarlsberg, kefalotyri, leerdammer
  livarot, maasdam, manchego, maroilles, mascarpone, mimolette, mizithra, montasio, monterey jack
  morbier, munster, neufchatel, ossau iraty, paneer, port salut, provolone, queso, raclette
  reblochon, ricotta, romano, roquefort, saint paulin, sbrinz, scamorza, stilton, stracchino
  taleggio, tete de moine, tilsit, vacherin, valencay
`;

const eggs = `
  albumen: albumen, albumine; conalbumin: conalbumine, ovotransferrine; duck egg: œuf de cane
  egg: œuf, œuf frais/entier? de poule, ovoproduit
  egg white: blanc d'œuf, blanc monté/battu? en neige; egg yolk: jaune d'œuf
  eggshell: coquille d'œuf; globulin: globuline; goose egg: œuf d'oie; hard boiled egg: œuf dur
  lysozyme: lysozyme, lysosyme; ovalbumin: ovalbumine; ovomucoid: ovomucoïde
  quail egg: œuf de caille; scrambled egg: brouillade; soft boiled egg: œuf mollet
  vitellin: vitelline

  ovo
`;

export const dairyAndEggs = [dairy, cheeses, eggs];
