// "Pâte" is a dough and "pâtes" are pasta. Only the "pâte de" of a listed food is a plain paste.
const doughs = `
  batter: pâte à frire/beignet
  bread: pain, pain de mie/campagne, mie, mie de pain, miche, tartine, fougasse
  bread: produit de la? boulangerie, bâtard; breadcrumb: chapelure; breaded: pané; breading: panure
  breadstick: gressin, flûte, longuet
  choux: pâte à chou, chouquette, gougère, chou à la crème, chou pâtissier/fourré/garni
  corn crisp: galette de maïs; cracker: cracker, craquelin; crust: en croûte, croûte à tarte/pizza
  dough: pâte, pâte à pain, pâton; egg pasta: pâtes d'alsace; flatbread: galette, piadina
  glass noodle: vermicelle de haricot mungo?; matzo: pain? azyme; noodle: nouille
  pain au chocolat: chocolatine
  pasta: pâtes, pâtes/pâte alimentaire/fraîche/cuite, coquillette, torsade, cornette, crozet
  pasta: papillon, cheveux d'ange, serpentini; pasta of: pâtes de/d
  pastry: pâte feuilletée/brisée/sablée, pâte à tarte/foncer, feuilleté, feuilletage, fond de tarte
  pastry: pâtisserie, viennoiserie; phyllo: pâte? filo/phyllo, brick, feuille de brick
  pizza dough: pâte à/de? pizza, fond de pizza; pretzel: bretzel; ravioli: ravioli, raviole
  rice cake: galette de riz; rice paper: feuille/papier de riz; roll: petit pain; rusk: biscotte
  semolina: finot; sourdough: levain, levure naturelle
  spaetzle: spaetzle, spätzle, spätzli, knepfle, knöpfli; spread of: pâte pure? de/d
  vermicelli: vermicelle; wheat wafer: hostie

  bagel, baguette, bruschetta, bun, cannelloni, cappelletti, ciabatta, conchiglie, crouton, farfalle
  fettuccine, focaccia, fusilli, gnocchi, lasagne, linguine, macaroni, naan, orecchiette, orzo
  panini, panko, pappardelle, penne, penne rigate, pita, radiatori, ramen, rigatoni, soba, spaghetti
  taco, tagliatelle, tempura, toast, tortellini, tortelloni, tortilla, udon, wrap
`;

const pastes = `
  anchovy paste: pâte d'anchois; apple paste: pâte de pomme; apricot paste: pâte d'abricot
  cashew paste: pâte de noix? de? cajou; chestnut paste: pâte de marron/châtaigne
  chili paste: pâte de piment/chili; coconut paste: pâte de noix? de? coco
  coffee paste: pâte de café; date paste: pâte de datte; fig paste: pâte de figue
  garlic paste: pâte d'ail; ginger paste: pâte de gingembre; hazelnut paste: pâte pure? de noisette
  lemon paste: pâte de citron; olive paste: pâte d'olive; onion paste: pâte d'oignon
  orange paste: pâte d'orange; peanut paste: pâte de/d cacahuète/arachide
  pistachio paste: pâte pure? de pistache; prune paste: pâte de pruneau; quince paste: pâte de coing
  sesame paste: pâte de sésame; shrimp paste: pâte de crevette; soy bean paste: pâte de soja
  spread: en pâte; tamarind paste: pâte de tamarin; tomato paste: pâte de tomate
  vanilla paste: pâte de vanille; walnut paste: pâte de noix
`;

const cakes = `
  almond biscuit: florentin; almond sponge: pain de gênes; biscuit: biscuit, langue de chat
  brioche: briochette, gâche, cramique, cougnou, tresse au beurre, tropézienne, brioche
  butter cake: kouign amann, gâteau breton
  cake: gâteau, cake, quatre quarts, kouglof, far, bûche, canelé, cannelé, charlotte, petit four
  cake: moelleux/fondant/roulé au/aux, forêt noire, fraisier, opéra
  chestnut cream meringue: mont blanc; choux: saint/st honoré, religieuse, petit chou
  cone: cornet, cône; cornflake: cornflake, corn flake, pétale de maïs
  crisp: crispies, crispy, soufflette; crisp of: croustillant de/d/au/aux
  crisp rice: riz croustillant; croquant: croquant de/d/au/aux
  feuilletine: feuillantine, pailleté feuilletine, feuilletine
  frangipane: crème d'amande, amandine, frangipane; french toast: pain perdu
  fritter: beignet, bugne, accra, acra, merveille, oreillette
  gingerbread: pain d'épice, nonnette, leckerli; ham: jambon de la? forêt noire
  ladyfinger: boudoir, biscuit à? la? cuillère/cuiller; macaroon: congolais, rocher coco
  pie: tourte; praline choux: paris brest; shortbread: sablé, palet breton, petit beurre
  sponge: génoise; tart: tarte, tartelette, tatin; turnover: chausson
  wafer: gaufrette, bricelet, crêpe dentelle; waffle: gaufre

  amaretti, baba, baklava, blini, brownie, cannoli, churro, cookie, crepe, croissant, crumble
  cupcake, dacquoise, donut, eclair, financier, granola, macaron, madeleine, mille feuille, muesli
  muffin, pancake, panettone, profiterole, savarin, scone, snack, speculoos, stollen, streusel
  strudel, tuile, vol au vent
`;

const sweets = `
  blancmange: blanc manger; blonde chocolate: chocolat blond; buttercream: crème au beurre
  candied fruit: fruit confit; candy: bonbon, confiserie, friandise, sucette, berlingot
  chewing gum: chewing gum, gomme à mâcher; chocolate: chocolat, chocolaté
  chocolate chips: grain de chocolat; chocolate sprinkle: vermicelle au/de/en? chocolat
  cream dessert: liégeois, café/chocolat viennois; custard: crème aux œufs, crème dessert/renversée
  cocoa mix: boisson cacaotée, boisson au cacao
  dark chocolate: chocolat noir; eggnog: lait de poule; floating island: île flottante
  fondant: fondant pâtissier/blanc, sucre fondant; fruit jelly: pâte de fruit
  glace cherry: cerise/bigarreau confite; gum base: gomme de? base; ice cream: glace, crème glacée
  icing: glaçage; jam: confiture; jelly: gelée; marmalade: marmelade
  marshmallow: guimauve, marshmallow; marzipan: massepain, pâte d'amande
  milk chocolate: chocolat de? couverture? au? lait; pastry cream: crème pâtissière
  praline: praline, pralin; pudding: pudding, pouding, entremets; royal icing: glace royale
  spread: pâte? à tartiner, tartinade; sprinkle: vermicelle en/de sucre, nonpareille
  stracciatella cream: stracciatella; sugarpaste: pâte à/de sucre; sweets: bouchée; truffle: truffe
  turkish delight: loukoum; turron: touron, turron; white chocolate: chocolat de? couverture? blanc

  bavarois, calisson, caramel, cheesecake, clafoutis, compote, coulis, couverture, creme anglaise
  creme brulee, dessert, dragee, flan, fudge, ganache, gianduja, halva, lemon curd, meringue, mochi
  mousse, nougat, nougatine, nutella, orgeat, panna cotta, pastille, sabayon, sorbet, tiramisu
  toffee
`;

export const bakingAndSweets = [doughs, pastes, cakes, sweets];
