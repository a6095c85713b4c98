const breads = `
  bread: pan, panecillo, mollete, hogaza, marraqueta, hallulla, pan de molde; bun: bollo, bollito; toast: biscote, tostadas de pan
  breadcrumbs: pan rallado/molido, miga de pan; crumb: miga; breaded: empanado, empanizado, apanado
  breading: empanizador, rebozador; batter: rebozado, capeado, gabardina; crouton: picatoste, crutón, crotón, tostón
  breadstick: colín de pan, pico de pan, grisín, regañá; dough: masa; pastry: hojaldre, hojaldrado, pasta brisa/quebrada/filo, bollería
  ciabatta: chapata; cracker: cracker, galleta salada; baguette, focaccia, pita, panko, tempura, pretzel, bagel, wrap
  either tortilla or omelette: tortilla; corn tortilla: tortilla de maíz; wheat tortilla: tortilla de trigo/harina; totopo, arepa, pupusa
  pasta: pasta, pasta alimenticia; noodle: fideo, tallarín, noodle; spaghetti: espagueti, spaghetti; macaroni: macarrón, codito
  lasagna: lasaña; cannelloni: canelón; ravioli: ravioli, raviol, sorrentino; gnocchi: ñoqui, gnocchi
  tortellini, tagliatelle, fettuccine, penne, fusilli, ramen, udon, gyoza; spring roll: rollito de? primavera
`;

const cakes = `
  cookie: galleta, galletita, cookie, pasta de té; wafer: barquillo, oblea, wafer, neula; cone: cono, cucurucho
  sponge cake: bizcocho, bizcochuelo, sobao, pionono, brazo de gitano; ladyfinger: soletilla, soleta; madeleine: magdalena
  cake: pastel, pastelito, tarta, torta, queque, panqué, ponqué, keke; tartlet: tartaleta; pie: pay; waffle: gofre, waffle
  doughnut: rosquilla, dona, donut, berlina, rosco; fritter: buñuelo, pestiño, sopaipilla; pancake: tortita, panqueque
  rice cake: tortita de arroz; crepe: crepe, crepa, filloa; croissant: cruasán, croissant, medialuna; brioche: brioche, roscón
  lard cookie: mantecado, perrunilla; almond lard cookie: polvorón; lard pastry: ensaimada, hojaldrina
  almond cake: tarta de santiago; french toast: torrija; panettone: panettone, panetón; cheesecake: tarta/pastel/pay de queso, quesada
  churro, alfajor, brownie, muffin, crumble, macaron, speculoos, oreo, tiramisu, granola, muesli; cornflakes: corn flakes
`;

const sweets = `
  chocolate; milk chocolate: chocolate con/de leche; white chocolate: chocolate blanco, cobertura blanca
  dark chocolate: chocolate negro/amargo/oscuro/fondant; chocolatey: chocolateado, achocolatado
  chocolate chips: pepita/chispa de chocolate; milk chocolate chips: pepita/chispa de chocolate con leche
  white chocolate chips: pepita/chispa de chocolate blanco; cocoa spread: crema de/al cacao
  couverture: cobertura de chocolate, chocolate de? cobertura; white couverture: cobertura de chocolate blanco
  milk chocolate couverture: cobertura de chocolate con/de leche
  caramel: caramelo; toffee: toffee, tofe; candy: golosina, confite, chuchería, dulces surtidos; bonbon: bombón; gummy: gominola, gomita
  marshmallow: malvavisco, nube, masmelo, marshmallow; sprinkles: granillo, fideo de azúcar/colores, chispitas, grageas de colores
  chocolate sprinkles: fideo de chocolate; dragee: gragea; sugared almond: peladilla; chewing gum: chicle, goma de mascar
  marzipan: mazapán; almond nougat: turrón de jijona/alicante; nougat: turrón, nougat, pasta de turrón; brittle: guirlache, crocanti, palanqueta
  praline, gianduja, fondant, ganache, fudge, stracciatella, halva; icing: glasa, betún; royal icing: glasa real
  meringue: merengue, suspiro; custard: natilla; pastry cream: crema pastelera/catalana; egg dessert: tocino/tocinillo de cielo
  ice cream: helado; iced tea: té helado; sorbet: sorbete; granita: granizado; pudding: pudin, budín, pudding; dessert: postre; flan, mousse
  jam: mermelada, confitura; jelly: jalea; compote: compota; quince paste: carne/dulce/ate de membrillo; pumpkin jam: cabello de ángel
  glace cherry: cereza/guinda confitada; maraschino: marrasquino; coulis, tutti frutti
`;

export const bakingAndSweets = [breads, cakes, sweets];
