export const bakedGoods = `
  bread: brot, laib, zopf, hefezopf
  bread roll: brötchen, brötli, semmel, weggli, wecken, schrippe, laugenstange, laugenecke
  bread roll: weckerl, bürli; flatbread: fladenbrot, fladen; crispbread: knäckebrot, knäcke
  breadcrumbs: paniermehl, semmelbrösel, brösel, semmelmehl, weckmehl, mutschelmehl
  breading: panade, panierung, panier; breaded: paniert
  pretzel: brezel, breze, bretzel, salzstange, laugengebäck, laugen, salzstick
  toast, baguette, ciabatta, focaccia, bagel, bun, pita, naan, wrap, tortilla, taco, pumpernickel
  zwieback, croûton, grissini, cracker, panko, tempura, croissant, brioche; matzo: matze

  dough: teig, teigling, brühstück; batter: backteig; sourdough: sauerteig, anstellgut, vorteig
  pastry: gebäck, blätterteig, plunder, backware, gipfeli, teilchen, zimtschnecke, kleingebäck
  shortcrust: mürbeteig, mürbteig, mürbegebäck, mürbekeks; choux: brandteig, brandmasse
  phyllo: filoteig, yufka; baking mix: backmischung, backmasse, vormischung
  pizza base: pizzaboden, pizzateig; base: boden

  biscuit: keks, biscuit, plätzchen, guetzli, spritzgebäck, shortbread, kipferl
  cookie, brownie, muffin, donut, torte, strudel, streusel, stollen, panettone, crêpe, éclair
  baklava, cantuccini, tiramisu; amaretti: amarettini, amaretti; wafer: waffel, oblate
  cone: hörnchen, waffeltüte
  gingerbread: lebkuchen, pfefferkuchen, printe, pfeffernuss, honigkuchen, läckerli
  speculoos: spekulatius
  cake: kuchen, törtchen, gugelhupf, napfkuchen, rührteig, sandkuchen, tortenboden
  cheesecake: käsekuchen, cheesecake; sponge: biskuit, bisquit, baumkuchen
  ladyfinger: löffelbiskuit, biskotte; profiterole: windbeutel; doughnut: krapfen, berliner
  pancake: pfannkuchen, palatschinke, flädle, frittate, schmarrn, kaiserschmarrn
  macaroon: makrone; meringue: baiser, meringue

  rice cake: reiswaffel; puffed corn: maiswaffel, maispops; muesli: müsli, müesli
  granola, bircher; cornflakes: cornflakes, corn flakes
  crisp rice: reiscrispies, reiscrisp, knusperreis; crisp: crisp, crispies, crispie, knusper
  extrudate: extrudat; crunch: crunch, crunchy; puffs: flips, pops; snack
  batter pearls: backerbse; kataifi: kadayif, engelshaar; pizza: flammkuchen
  florentine: florentiner; crumble, macaron, madeleine, pancake; tart: tarte, tartelette, wähe
  crust: kruste; crumb: krümel
`;
