export const cheeses = `
  cheese: käse, kaas, käserinde, hirtenkäse; hard cheese: hartkäse, extrahartkäse
  semi hard cheese: schnittkäse, halbhartkäse; soft cheese: weichkäse; cream cheese: frischkäse
  processed cheese: schmelzkäse, kochkäse, scheiblette; grated cheese: reibkäse, reibekäse
  cottage cheese: hüttenkäse, cottage cheese
  blue cheese: blauschimmelkäse, edelpilzkäse, bavaria blu, blauschimmel, edelpilz
  soured milk cheese: sauermilchkäse, harzer, handkäse, graukäse, quargel

  goat cheese: ziegenkäse, chèvre, ziegen käse/frischkäse/weichkäse/hartkäse/schnittkäse/gouda
  sheep cheese: schafkäse, schafskäse, schaf käse/frischkäse/weichkäse/hartkäse
  buffalo mozzarella: büffelmozzarella, büffel mozzarella, mozzarella di bufala campana?
  whey cheese: molkenkäse, molkeneiweißkäse, ziger; sapsago: schabziger
  cheese spread: obatzda, obazda, obatzter, liptauer; cheese curd: käsebruch

  quark: quark, topfen; mountain hard cheese: bergkäse, alpkäse, almkäse; butterkase: butterkäse
  emmental: emmentaler, emmental; edam: edamer, edam; tilsit: tilsiter
  maasdam: maasdamer, maasdam; gruyere: gruyère, greyerzer; munster: münsterkäse, munster
  limburger: limburger, romadur; cheddar: cheddar, chester; halloumi: halloumi, hellim
  kashkaval: kaschkawal, kashkaval; bryndza: brimsen

  gouda, leerdammer, appenzeller, raclette, sbrinz, vacherin, tête de moine, tomme, camembert
  brie, reblochon, morbier, comté, beaufort, roquefort, cambozola, mozzarella, burrata, ricotta
  mascarpone, scamorza, provolone, provola, taleggio, fontina, fontal, asiago, montasio, crescenza
  stracchino, gorgonzola, parmesan, parmigiano, parmigiano reggiano, grana, grana padano, pecorino
  pecorino romano, feta, manouri, kefalotyri, graviera, manchego, havarti, esrom, danbo, stilton
  paneer, fondue; vegan cheese: vegan käse
`;
