const breads = `
  bread: pane, pan, pagnotta, pancarré, pan carré, frisella, michetta, filoncino, panfocaccia, tigella
  bread: crescia, focaccina, pan bauletto; bun: panino
  cocoa mix: bevanda al/di cacao
  breadcrumbs: pangrattato, pane/pan grattugiato/grattato, mollica, pane raffermo grattugiato
  crumb: briciola; breaded: impanato, panato; breading: panatura, impanatura; batter: pastella
  battered: pastellato; rusk: fetta biscottata; crouton: crostino; breadstick: grissino
  taralli: tarallo, tarallino; flatbread: piadina, piada, schiacciata, carasau
  dough: impasto, pasta lievitata, pasta per/di pizza/pane
  pastry: sfoglia, sfogliatina, pasta sfoglia/fillo, sfogliatella, pasticceria mignon, pasticciotto
  pastry: pastiera; shortcrust: pasta? frolla/brisée, pastafrolla
  cracker: cracker, crackers, galletta; rice cake: galletta di riso
  pretzel: pretzel, brezel, salatino; crispbread: pane croccante, guttiau, schiacciatina
  matzo: pane azzimo; pizza base: base per/di? pizza; nacho: nachos; tortilla: tortillas
  hamburger bun: pane/panino per hamburger
  focaccia, ciabatta, bruschetta, baguette, toast, pita, panko, tempura, tortilla, wrap, bagel
`;

const pastas = `
  pasta: pasta, pasta alimentare, pastina, bigoli, pici, scialatielli, maltagliati, sedanini
  pasta: mezze maniche, ditali, trenette, bavette, anelletti, conchigliette, farfalline, gramigna
  pasta: lumaconi, pipe rigate, sedani rigati, strangozzi, tonnarelli, fileja, lorighittas, testaroli
  pasta: corzetti, capelli d'angelo, malloreddus, busiate, troccoli, pizzoccheri, calamarata
  pasta: reginette, mafaldine, eliche, pennette, spaghettoni, stelline
  egg pasta: pasta all'uovo, tajarin, taglierini, garganelli, passatelli, quadrucci
  macaroni: maccherone, maccheroncino; noodle: noodle, noodles; cannelloni: cannellone
  ravioli: raviolo, raviolino, tortello, pansotti, casoncelli, cappellacci, anolini, culurgiones
  ravioli: fagottini, plin; tortellini: tortellino; gnocchi: gnocco, gnocchetto
  spaetzle: spätzle, spätzli, knöpfli; dumpling: canederlo; fregola: fregola, fregula
  spring roll: involtino primavera
  lasagna, spaghetti, spaghettini, linguine, bucatini, fettuccine, tagliatelle, tagliolini
  pappardelle, capellini, vermicelli, penne, rigatoni, ziti, paccheri, tortiglioni, ditalini, fusilli
  cavatelli, casarecce, trofie, strozzapreti, farfalle, conchiglie, conchiglioni, orecchiette, risoni
  tubetti, tortelloni, agnolotti, cappelletti, mezzelune, ramen, udon, gyoza, soba
`;

const cakes = `
  biscuit: biscotto, biscottino, frollino, krumiro, pasticcino, lingua di gatto, pavesino, ciambellina
  biscuit: mostacciolo; cookie: cookie, cookies; wafer: wafer, cialda, ostia, cialdina; cone: cono
  sponge cake: pan di spagna, pandispagna; ladyfinger: savoiardo
  cake: torta, tortina, ciambella, plumcake, merendina, dolcetto
  tart: crostata, crostatina, tartelletta; doughnut: bombolone, krapfen, zeppola
  fritter: frittella, chiacchiere, frappe di carnevale, castagnola, struffoli; crepe: crêpe, crespella
  croissant: croissant, cornetto; choux: bignè; cannoli: cannolo; panettone: panettone, colomba
  amaretti: amaretto, ricciarello, amarettino; cantucci: cantuccio, cantuccino, tozzetto
  almond cake: panforte, panpepato, sbrisolona, torta caprese; hazelnut biscuit: bacio di dama
  gingerbread: pan di zenzero; cornflakes: corn flakes, cornflakes; muesli: muesli, müsli
  mille feuille: millefoglie; brioche: maritozzo, veneziana, pandolce; tartlet: barchetta
  pandoro, brioche, strudel, baba, brownie, muffin, crumble, waffle, pancake, macaron, speculoos
  profiterole, frangipane, granola, digestive, eclair, streusel, cupcake
`;

const sweets = `
  chocolate: cioccolato, cioccolata, cioccolatino
  milk chocolate: cioccolato/cioccolata finissimo? al latte
  white chocolate: cioccolato bianco, copertura bianca
  dark chocolate: cioccolato extra? fondente/amaro/nero, fondente, extrafondente
  couverture: copertura di/al cioccolato fondente?, cioccolato di copertura
  white couverture: copertura di/al cioccolato bianco
  milk chocolate couverture: copertura di/al cioccolato al latte; cocoa spread: crema di/al cacao
  gianduja: gianduia, gianduja, gianduiotto, cremino; praline: pralina, pralinato; caramel: caramello
  toffee: mou, toffee; candy: caramella, dolciume; gummy: caramella gommosa, gelée
  dragee: confetto, confettino, dragée; sprinkles: codette, zuccherini, momperiglia
  chewing gum: gomma da masticare, chewing gum; marzipan: marzapane, pasta reale
  nougat: torrone, torroncino, nougat; brittle: croccante di/alle, croccantino
  fondant: fondant, pasta di zucchero, zucchero fondente; royal icing: ghiaccia/glassa reale
  meringue: meringa, meringhetta, spumiglia, meringato
  pastry cream: crema pasticcera/pasticciera/inglese/catalana
  zabaglione: zabaione, zabaglione, zabajone; trifle: zuppa inglese; ice cream: gelato
  sorbet: sorbetto; pudding: budino; jam: confettura, marmellata; fruit jelly: gelatina di frutta
  compote: composta di; quince paste: cotognata; glace cherry: ciliegia candita
  candied fruit: canditi; icing: ghiaccia; bavarois: bavarese; lollipop: lecca lecca
  pastille: pastiglia; chestnut paste: pasta di marroni/castagne; sesame brittle: cubbaita
  marshmallow: marshmallow, marshmallows
  ganache, stracciatella, semifreddo, mousse, dessert, panna cotta, tiramisu, cassata, cheesecake
  creme caramel, granita, fudge, coulis, nutella, confit
`;

export const bakingAndSweets = [breads, pastas, cakes, sweets];
