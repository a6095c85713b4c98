// "Pâte" is a dough, "pâtes" are pasta, and "pâte de" makes a paste of what follows.
const doughs = `
  dough: pâte, pâte à pain, pâton; paste of: pâte pure? de/d; pizza dough: pâte à/de? pizza, fond de pizza
  pastry: pâte feuilletée/brisée/sablée, pâte à tarte/foncer, feuilleté, feuilletage, fond de tarte, pâtisserie, viennoiserie
  phyllo: pâte? filo/phyllo, brick, feuille de brick; batter: pâte à frire/beignet; choux: pâte à chou, chouquette, gougère
  choux: chou à la crème, chou pâtissier/fourré/garni; crust: croûte; stuffing: farce; sourdough: levain
  bread: pain, pain de mie/campagne, mie, mie de pain, miche, tartine, fougasse; roll: petit pain; matzo: pain? azyme
  breadcrumb: chapelure; breading: panure; breaded: pané; rusk: biscotte; breadstick: gressin, flûte, longuet
  pretzel: bretzel; cracker: cracker, craquelin; flatbread: galette; rice cake: galette de riz
  baguette, toast, bun, bagel, ciabatta, focaccia, panini, pita, naan, wrap, tortilla, taco, panko, crouton, tempura, bruschetta

  pasta: pâtes, pâtes/pâte alimentaire/fraîche/cuite, coquillette, torsade, cornette, crozet, papillon, cheveux d'ange
  noodle: nouille; vermicelli: vermicelle; ravioli: ravioli, raviole; spaetzle: spaetzle, spätzle, spätzli, knepfle
  spaghetti, macaroni, tagliatelle, linguine, fettuccine, pappardelle, penne, penne rigate, rigatoni, fusilli, farfalle
  conchiglie, orecchiette, orzo, gnocchi, lasagne, cannelloni, tortellini, tortelloni, cappelletti, ramen, udon, soba
  rice paper: feuille/papier de riz
`;

const cakes = `
  cake: gâteau, cake, quatre quarts, kouglof, far, bûche, canelé, cannelé, charlotte; sponge: génoise
  shortbread: sablé, palet breton, petit beurre; gingerbread: pain d'épice, nonnette, leckerli; waffle: gaufre
  wafer: gaufrette, bricelet, crêpe dentelle; ladyfinger: boudoir, biscuit à? la? cuillère/cuiller; biscuit: biscuit, langue de chat
  cone: cornet, cône; tart: tarte, tartelette; pie: tourte; turnover: chausson; fritter: beignet, bugne, accra, acra
  cookie, speculoos, brownie, muffin, scone, donut, churro, crumble, streusel, strudel, crepe, pancake, blini, baba, savarin
  madeleine, croissant, brioche, panettone, eclair, profiterole, mille feuille, financier, baklava, frangipane, macaron
  amaretti, dacquoise, feuilletine, tuile, vol au vent; frangipane: crème d'amande, amandine; macaroon: congolais, rocher coco
  granola, muesli; cornflake: cornflake, corn flake, pétale de maïs; crisp rice: riz croustillant; crisp: crispies, crispy, soufflette
`;

const sweets = `
  chocolate: chocolat, chocolaté; dark chocolate: chocolat noir; white chocolate: chocolat de? couverture? blanc
  milk chocolate: chocolat de? couverture? au? lait; blonde chocolate: chocolat blond; couverture, stracciatella
  praline: praline, pralin; marzipan: massepain, pâte d'amande; truffle: truffe; turron: touron, turron; marshmallow: guimauve, marshmallow
  candy: bonbon, confiserie, friandise, sucette, berlingot; fruit jelly: pâte de fruit; turkish delight: loukoum
  sugarpaste: pâte à/de sucre; sprinkle: vermicelle en/de sucre, nonpareille; chocolate sprinkle: vermicelle au/de/en? chocolat
  chewing gum: chewing gum, gomme à mâcher; gum base: gomme de? base; icing: glaçage; royal icing: glace royale
  caramel, toffee, fudge, ganache, gianduja, nougat, nougatine, calisson, orgeat, dragee, halva, pastille, nutella
  glace cherry: cerise/bigarreau confite; candied fruit: fruit confit; fondant: fondant pâtissier/blanc

  ice cream: glace, crème glacée; custard: crème aux œufs, crème dessert/renversée; eggnog: lait de poule
  pastry cream: crème pâtissière; buttercream: crème au beurre; floating island: île flottante; pudding: pudding, pouding, entremets
  creme anglaise, creme brulee, flan, clafoutis, meringue, mousse, bavarois, panna cotta, cheesecake, tiramisu
  sabayon, lemon curd, dessert, sorbet, compote, coulis, mochi
  jelly: gelée; jam: confiture; marmalade: marmelade; spread: pâte à tartiner, tartinade
`;

export const bakingAndSweets = [doughs, cakes, sweets];
