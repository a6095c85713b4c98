/** "Schalen" alone can be what is left of "Schalenfrüchte", the tree nuts. */
export const preparations = `
  powder: pulver, puder; paste: paste; puree: püree, mus, brei, mark; pulp: pulpe; syrup: sirup
  concentrate: konzentrat; extract: extrakt, auszug; infusion: aufguss; distillate: destillat
  solution: lösung; isolate: isolat; hydrolysate: hydrolysat; mass: masse
  solids: trockenmasse, feststoff, trockensubstanz; mix: mischung, mix, gemisch, melange
  preparation: zubereitung; product: erzeugnis, produkt; component: bestandteil, komponente
  complex: komplex; drink: getränk, drink; cocktail, emulsion; food: lebensmittel, nahrungsmittel

  pieces: stück, stückchen, stückli, bruch, brocken, happen, ecke
  flakes: flocke, flakes, blättchen, plättchen, schmelzflocke; granules: granulat
  crystal: kristall; slices: scheibe, scheibchen, taler, platte; cubes: würfel; strips: streifen
  shavings: raspel, späne, schnipsel; slivers: splitter, splits, stift; halves: hälfte
  rings: ring; sticks: stäbchen, stick; drops: tropfen, drops; pearls: perle
  balls: bällchen, kugel; bar: riegel; chips: chip; chunks: chunk; nibs; layer: schicht; block
  wedges: spalte, schnitz; curls: röllchen, locke

  leaf: blatt, blätter; root: wurzel; tuber: knolle; stem: stiel, stängel, halm
  sprout: sprosse, keimling, spross; tip: spitze; floret: röschen
  blossom: blüte, blume, blüten, wildblüte; bud: knospe; bark: rinde, rinden; pod: schote, hülse
  peel: schale; peel or nut: schalen; zest: abrieb, zeste; pomace: trester; cell: zelle
  grass: gras; garlic clove: knoblauchzehe; sprig: zweig; segment; needle: nadel
  fraction: fraktion; tablet: tablette
`;
