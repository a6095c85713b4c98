export const cheeses = `
  cheese: kaas; hard cheese: hard kaas; cream cheese: roomkaas, zuivelspread, monchou
  processed cheese: smeltkaas, smeerkaas; blue cheese: schimmelkaas, blauwaderkaas
  cottage cheese: hüttenkäse, cottage cheese; goat cheese: geitenkaas, geit kaas, chèvre
  sheep cheese: schapenkaas; buffalo mozzarella: buffelmozzarella
  quark: kwark, plattekaas, plat kaas; curd: wrongel

  gouda: gouda, goudse; edam: edam, edammer; maasdam: maasdam, maasdammer
  emmental: emmental, emmentaler, emmenthaler, emmenthal
  parmesan: parmezaan, parmezaanse, parmezaanse kaas; limburger: hervekaas
  leerdammer, cheddar, gruyère, raclette, comté, camembert, brie, roquefort, reblochon, mozzarella
  burrata, ricotta, mascarpone, provolone, taleggio, fontina, fontal, gorgonzola, parmigiano
  parmigiano reggiano, grana padano, pecorino, pecorino romano, feta, halloumi, manchego, stilton
  danish blue, paneer, fondue; vegan cheese: vegan/veganistisch kaas
`;
