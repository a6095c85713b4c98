export const bakedGoods = `
  bread: brot; bread roll: brötchen, brötli, semmel, weggli, wecken, schrippe
  flatbread: fladenbrot, fladen; crispbread: knäckebrot, knäcke
  breadcrumbs: paniermehl, semmelbrösel, brösel, semmelmehl, weckmehl, mutschelmehl
  breading: panade, panierung, panier; breaded: paniert
  pretzel: brezel, breze, bretzel, salzstange, laugengebäck
  toast, baguette, ciabatta, focaccia, bagel, bun, pita, naan, wrap, tortilla, taco, pumpernickel
  zwieback, croûton, grissini, cracker, panko, tempura, croissant, brioche; matzo: matze

  dough: teig, teigling; batter: backteig; sourdough: sauerteig, anstellgut, vorteig
  pastry: gebäck, blätterteig, plunder, backware, gipfeli, kipferl
  shortcrust: mürbeteig, mürbteig, mürbegebäck; choux: brandteig, brandmasse
  phyllo: filoteig, yufka; baking mix: backmischung; pizza base: pizzaboden, pizzateig
  base: boden

  biscuit: keks, biscuit, plätzchen, guetzli
  cookie, brownie, muffin, donut, torte, strudel, streusel, stollen, panettone, crêpe, éclair
  baklava, amaretti, cantuccini, tiramisu; amaretti: amarettini; wafer: waffel, oblate
  cone: hörnchen, waffeltüte; gingerbread: lebkuchen, pfefferkuchen, printe, pfeffernuss
  speculoos: spekulatius; cake: kuchen, törtchen; cheesecake: käsekuchen, cheesecake
  sponge: biskuit, bisquit, baumkuchen; ladyfinger: löffelbiskuit, biskotte
  profiterole: windbeutel; doughnut: krapfen, berliner
  pancake: pfannkuchen, palatschinke, flädle, frittate, schmarrn, kaiserschmarrn
  macaroon: makrone; meringue: baiser, meringue

  rice cake: reiswaffel; puffed corn: maiswaffel; muesli: müsli, müesli; granola, bircher
  cornflakes: cornflakes, corn flakes; crisp rice: reiscrispies, reiscrisp, knusperreis
  crisp: crisp, crispies, crispie; extrudate: extrudat; crunch: crunch, crunchy
  puffs: flips, pops; snack
`;
