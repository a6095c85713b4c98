const breads = `
  bread: pan, panecillo, mollete, hogaza, marraqueta, hallulla, pan de molde, bolillo, telera
  bread: pan de cristal, coca de, barra de pan, panificado, pancito; bun: bollo, bollito
  toast: biscote, tostadas de pan; breadcrumbs: pan rallado/molido, miga de pan; crumb: miga
  breaded: empanado, empanizado, apanado; breading: empanizador, rebozador
  batter: rebozado, capeado, gabardina; crouton: picatoste, crutón, crotón, tostón
  breadstick: colín de pan, pico de pan, grisín, regañá, picos, colines, rosquilleta, palitroque
  dough: masa, masa para empanar/empanadas
  pastry: hojaldre, hojaldrado, pasta brisa/quebrada/filo, bollería; ciabatta: chapata
  cracker: cracker, galleta salada; either tortilla or omelette: tortilla
  corn tortilla: tortilla de maíz; wheat tortilla: tortilla de trigo/harina
  pasta: pasta, pasta alimenticia, espirales, plumas, pajaritas, lacitos, tirabuzón, mostachol
  noodle: fideo, tallarín, noodle; spaghetti: espagueti, spaghetti; macaroni: macarrón, codito
  lasagna: lasaña; cannelloni: canelón; ravioli: ravioli, raviol, sorrentino; gnocchi: ñoqui, gnocchi
  spring roll: rollito de? primavera; pizza base: base/masa de pizza; battered: a la romana
  tostada: tostada de maíz; taco: taco de maíz; vermicelli: vermicelli, fideo cabello de ángel
  cappelletti: capeletti, cappelletti; wonton: wantán, wonton; matzo: pan ácimo; unleavened: ácimo
  hamburger bun: pan de/para hamburguesa; hot dog bun: pan de/para perrito/pancho
  baguette, focaccia, pita, panko, tempura, pretzel, bagel, wrap, totopo, arepa, pupusa, tortellini
  tagliatelle, fettuccine, penne, fusilli, ramen, udon, gyoza, tortelloni, linguine, farfalle
  rigatoni
`;

const cakes = `
  cookie: galleta, galletita, cookie, pasta de té, galleta maría
  wafer: barquillo, oblea, wafer, neula; cone: cono, cucurucho
  sponge cake: bizcocho, bizcochuelo, sobao, pionono, brazo de gitano; ladyfinger: soletilla, soleta
  madeleine: magdalena
  cake: pastel, pastelito, tarta, torta, queque, panqué, ponqué, keke, bizcochito, mantecada, cupcake
  cake: budín inglés; tartlet: tartaleta; pie: pay; waffle: gofre, waffle
  doughnut: rosquilla, dona, donut, berlina, rosco; fritter: buñuelo, pestiño, sopaipilla
  pancake: tortita, panqueque; rice cake: tortita de arroz; crepe: crepe, crepa, filloa
  croissant: cruasán, croissant, medialuna; brioche: brioche, roscón
  lard cookie: mantecado, perrunilla; almond lard cookie: polvorón; lard pastry: ensaimada, hojaldrina
  almond cake: tarta de santiago; french toast: torrija; panettone: panettone, panetón
  cheesecake: tarta/pastel/pay de queso, quesada; cornflakes: corn flakes; palmier: palmerita, palmera
  mille feuille: milhojas; profiterole: profiterol; almond cookie: carquiñol, panellet, amarguillo
  gingerbread: pan de jengibre/especias; crisp rice: arroz crujiente/crocante/crispado
  tres leches, churro, alfajor, brownie, muffin, crumble, macaron, speculoos, oreo, tiramisu, granola
  muesli, digestive, strudel, streusel, amaretti
`;

const sweets = `
  milk chocolate: chocolate con/de leche; white chocolate: chocolate blanco, cobertura blanca
  dark chocolate: chocolate negro/amargo/oscuro/fondant, chocolate bitter
  chocolatey: chocolateado, achocolatado; chocolate chips: pepita/chispa de chocolate
  milk chocolate chips: pepita/chispa de chocolate con leche
  white chocolate chips: pepita/chispa de chocolate blanco; cocoa spread: crema de/al cacao
  cocoa mix: bebida de/al cacao
  couverture: cobertura de chocolate, chocolate de? cobertura
  white couverture: cobertura de chocolate blanco
  milk chocolate couverture: cobertura de chocolate con/de leche; caramel: caramelo
  toffee: toffee, tofe; candy: golosina, confite, chuchería, dulces surtidos; bonbon: bombón
  gummy: gominola, gomita; marshmallow: malvavisco, nube, masmelo, marshmallow
  sprinkles: granillo, fideo de azúcar/colores, chispitas, grageas de colores
  chocolate sprinkles: fideo de chocolate; dragee: gragea; sugared almond: peladilla
  chewing gum: chicle, goma de mascar; marzipan: mazapán, masa/pasta de mazapán
  almond nougat: turrón de jijona/alicante; nougat: turrón, nougat, pasta de turrón
  brittle: guirlache, crocanti, palanqueta; icing: glasa, betún; royal icing: glasa real
  meringue: merengue, suspiro, merengado; custard: natilla; pastry cream: crema pastelera/catalana
  egg dessert: tocino/tocinillo de cielo; ice cream: helado; iced tea: té helado; sorbet: sorbete
  granita: granizado; pudding: pudin, budín, pudding, mazamorra, atole; dessert: postre
  jam: mermelada, confitura; jelly: jalea; compote: compota
  quince paste: carne/dulce/ate de membrillo; angel hair: cabello de ángel
  glace cherry: cereza/guinda confitada; maraschino: marrasquino
  caramel sugar syrup: jarabe de azúcar caramelizado; jelly beans: gomas de azúcar
  lollipop: piruleta, chupetín
  chocolate, praline, gianduja, fondant, ganache, fudge, stracciatella, halva, flan, mousse, coulis
  tutti frutti, panna cotta, nutella
`;

export const bakingAndSweets = [breads, cakes, sweets];
