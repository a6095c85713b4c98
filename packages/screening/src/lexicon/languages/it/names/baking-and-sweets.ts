const breads = `
  bread: pane, pan, pagnotta, pancarré, pan carré, frisella; bun: panino; breadcrumbs: pangrattato, pane/pan grattugiato/grattato, mollica
  crumb: briciola; breaded: impanato, panato; breading: panatura, impanatura; batter: pastella; battered: pastellato
  rusk: fetta biscottata; crouton: crostino; breadstick: grissino; taralli: tarallo, tarallino; flatbread: piadina, piada, schiacciata, carasau
  dough: impasto, pasta lievitata, pasta per/di pizza/pane; pastry: sfoglia, sfogliatina, pasta sfoglia/fillo
  shortcrust: pasta? frolla/brisée, pastafrolla; cracker: cracker, crackers, galletta; rice cake: galletta di riso
  focaccia, ciabatta, bruschetta, baguette, toast, pita, panko, tempura, tortilla; pretzel: pretzel, brezel, salatino
`;

const pastas = `
  pasta: pasta, pasta alimentare, pastina, bigoli, pici, scialatielli, maltagliati, sedanini, mezze maniche, ditali, trenette, bavette
  pasta: malloreddus, busiate, troccoli, pizzoccheri, calamarata, reginette, mafaldine, eliche, pennette, spaghettoni, stelline
  egg pasta: pasta all'uovo, tajarin, taglierini, garganelli, passatelli, quadrucci; macaroni: maccherone, maccheroncino; noodle: noodle, noodles
  lasagna; cannelloni: cannellone; ravioli: raviolo, raviolino, tortello, pansotti, casoncelli, cappellacci, anolini, culurgiones
  tortellini: tortellino; gnocchi: gnocco, gnocchetto; spaetzle: spätzle, spätzli, knöpfli; dumpling: canederlo; fregola: fregola, fregula
  spaghetti, spaghettini, linguine, bucatini, fettuccine, tagliatelle, tagliolini, pappardelle, capellini, vermicelli, penne, rigatoni
  ziti, paccheri, tortiglioni, ditalini, fusilli, cavatelli, casarecce, trofie, strozzapreti, farfalle, conchiglie, conchiglioni
  orecchiette, risoni, tubetti, tortelloni, agnolotti, cappelletti, mezzelune, ramen, udon
`;

const cakes = `
  biscuit: biscotto, biscottino, frollino, canestrello, krumiro; cookie: cookie, cookies; wafer: wafer, cialda, ostia; cone: cono
  sponge cake: pan di spagna, pandispagna; ladyfinger: savoiardo; cake: torta, tortina, ciambella, plumcake, merendina, dolcetto
  tart: crostata, crostatina, tartelletta; doughnut: bombolone, krapfen, zeppola; fritter: frittella; crepe: crêpe, crespella
  croissant: croissant, cornetto; choux: bignè; cannoli: cannolo; panettone: panettone, colomba; amaretti: amaretto, ricciarello
  cantucci: cantuccio, cantuccino, tozzetto; almond cake: panforte, panpepato, sbrisolona, torta caprese; hazelnut biscuit: bacio di dama
  gingerbread: pan di zenzero; cornflakes: corn flakes, cornflakes; muesli: muesli, müsli
  pandoro, brioche, strudel, baba, brownie, muffin, crumble, waffle, pancake, macaron, speculoos, profiterole, frangipane, granola
`;

const sweets = `
  chocolate: cioccolato, cioccolata, cioccolatino; milk chocolate: cioccolato/cioccolata finissimo? al latte
  white chocolate: cioccolato bianco, copertura bianca; dark chocolate: cioccolato extra? fondente/amaro/nero, fondente, extrafondente
  couverture: copertura di/al cioccolato fondente?, cioccolato di copertura; white couverture: copertura di/al cioccolato bianco
  milk chocolate couverture: copertura di/al cioccolato al latte; cocoa spread: crema di/al cacao
  gianduja: gianduia, gianduja, gianduiotto, cremino; praline: pralina, pralinato; caramel: caramello; toffee: mou, toffee
  candy: caramella, dolciume; gummy: caramella gommosa, gelée; dragee: confetto, confettino, dragée; sprinkles: codette, zuccherini, momperiglia
  chewing gum: gomma da masticare, chewing gum; marzipan: marzapane, pasta reale; nougat: torrone, torroncino, nougat; brittle: croccante di/alle
  fondant: fondant, pasta di zucchero, zucchero fondente; royal icing: ghiaccia/glassa reale; meringue: meringa, meringhetta, spumiglia
  pastry cream: crema pasticcera/pasticciera/inglese/catalana; zabaglione: zabaione, zabaglione, zabajone; trifle: zuppa inglese
  ice cream: gelato; sorbet: sorbetto; pudding: budino; jam: confettura, marmellata; fruit jelly: gelatina di frutta; compote: composta di
  quince paste: cotognata; glace cherry: ciliegia candita; candied fruit: canditi
  marshmallow, ganache, stracciatella, semifreddo, mousse, dessert, panna cotta, tiramisu, cassata, cheesecake, creme caramel, granita
`;

export const bakingAndSweets = [breads, pastas, cakes, sweets];
