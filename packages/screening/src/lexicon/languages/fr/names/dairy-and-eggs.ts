const TREATED =
  'cru/entier/frais/pasteurisé/thermisé/écrémé/fermenté/bio/biologique';

const dairy = `
  milk: lait, lacté; dairy: laitier, laitage, produit laitier, substance laitière
  cow's milk: lait de vache; goat milk: lait ${TREATED}? ${TREATED}? de chèvre, lait demi écrémé de chèvre
  sheep milk: brebis, lait de brebis; buffalo milk: bufflonne, bufflesse, lait de bufflonne/bufflesse/buffle
  camel milk: lait de chamelle; donkey milk: lait d'ânesse; mare milk: lait de jument
  condensed milk: lait concentré/condensé; buttermilk: babeurre, lait ribot/battu, lait de beurre
  milk protein: lactoprotéine, protéine laitière/lactique; lactose: lactose, sucre de/du lait
  whey: lactosérum, petit lait, sérum, sérum de lait; goat whey: lactosérum de chèvre
  casein: caséine; caseinate: caséinate; rennet casein: caséine présure; permeate: perméat
  retentate: rétentat; lactalbumin: lactalbumine, albumine de/du lait; lactoglobulin: lactoglobuline
  lactoferrin: lactoferrine; lactoperoxidase: lactoperoxydase; curd: caillé, caillebotte
  colostrum, galactose, lactulose, tagatose, galacto, galactooligosaccharide

  cream: crème, crème fleurette; creme fraiche: crème fraîche; sour cream: crème aigre/sure
  whipping cream: crème à fouetter; creamy: crémeux; coffee whitener: colorant à café
  butter: beurre; beurre noisette; ghee: ghee, ghi; butter oil: huile de beurre
  milkfat: matière grasse laitière/butyrique/lactique, matière grasse de/du lait, gras de/du lait, graisse butyrique, mgla
  goat butter: beurre de chèvre; goat yogurt: yaourt/yogourt de chèvre
  yogurt: yaourt, yogourt, yoghourt, yogurt, yoghurt; dulce de leche: confiture de lait, dulce de leche
  infant formula: lait infantile/maternisé, préparation pour nourrisson
  chantilly, kefir, skyr, labneh, lassi, ayran, leben, smen, milkshake, cappuccino, latte, macchiato, tzatziki
`;

const cheeses = `
  cheese: fromage, fromager, spécialité fromagère; processed cheese: fromage fondu, cancoillotte
  fromage frais, fromage blanc; fresh cheese: faisselle, petit suisse, brousse, brocciu, sérac, maquée
  quark: quark, séré; cream cheese: fromage à la crème, cream cheese; cottage cheese: cottage cheese?
  goat cheese: chèvre, fromage/bûche/bûchette de chèvre, chabichou, picodon, pélardon, cabécou
  goat cheese: rocamadour, chavignol, banon, chevrotin, sainte maure, selles sur cher, pouligny, rigotte
  sheep cheese: fromage de brebis, pérail; buffalo mozzarella: mozzarella di bufala campana?
  blue cheese: bleu, fromage bleu, fourme, fourme d'ambert, fourme de montbrison, pâte persillée
  soft cheese: fromage? à? pâte molle, coulommiers, langres, pont l'évêque, saint/st marcellin/félicien
  soft cheese: mont d'or, brillat savarin, herve, soumaintrain, boulette d'avesnes, vieux lille
  cheese: saint/st nectaire, fromage? à? pâte filée, oka, passendale, maredsous, gaperon, bethmale
  hard cheese: fromage? à? pâte pressée/dure/ferme, fromage? à? pâte mi dure, abondance, salers, laguiole, etivaz
  tomme: tomme, tome; emmental: emmental, emmenthal, emmentaler; appenzeller: appenzell, appenzeller
  mozzarella: mozzarella, mozarella, mozzarelle; tete de moine; parmesan cheese: fromage parmesan
  parmigiano reggiano: parmesan, parmigiano reggiano?, reggiano; grana padano: grana padano?, padano
  pecorino: pecorino romano/sardo/toscano?; comte: comté; gruyere: gruyère
  brie, camembert, neufchatel, reblochon, epoisses, chaource, vacherin, munster, livarot, maroilles
  valencay, crottin, saint paulin, port salut, boursin, raclette, mimolette, cantal, morbier, beaufort
  roquefort, ossau iraty, sbrinz, tilsit, gouda, edam, maasdam, leerdammer, cheddar, stilton, colby
  monterey jack, havarti, ricotta, mascarpone, burrata, scamorza, taleggio, gorgonzola, provolone
  fontina, fontal, asiago, bocconcini, romano, feta, halloumi, manchego, paneer
`;

const eggs = `
  egg: œuf, œuf frais/entier? de poule, ovoproduit; egg yolk: jaune d'œuf
  egg white: blanc d'œuf, blanc monté/battu? en neige; hard boiled egg: œuf dur; soft boiled egg: œuf mollet
  duck egg: œuf de cane; quail egg: œuf de caille; goose egg: œuf d'oie; eggshell: coquille d'œuf
  albumen: albumen, albumine; ovalbumin: ovalbumine; ovomucoid: ovomucoïde; vitellin: vitelline
  conalbumin: conalbumine, ovotransferrine; globulin: globuline; lysozyme: lysozyme, lysosyme; ovo
`;

export const dairyAndEggs = [dairy, cheeses, eggs];
