export const preparations = `
  powder: pulver, puder; paste: paste; puree: püree, mus, brei; pulp: mark, pulpe; syrup: sirup
  concentrate: konzentrat; extract: extrakt, auszug; infusion: aufguss; distillate: destillat
  solution: lösung; isolate: isolat; hydrolysate: hydrolysat; mass: masse
  solids: trockenmasse, feststoff; mix: mischung, mix, gemisch; preparation: zubereitung
  product: erzeugnis, produkt; component: bestandteil, komponente; complex: komplex
  drink: getränk, drink; cocktail, emulsion; food: lebensmittel, nahrungsmittel

  pieces: stück, stückchen, stückli, bruch; flakes: flocke, flakes, blättchen; granules: granulat
  crystal: kristall; slices: scheibe; cubes: würfel; strips: streifen; shavings: raspel, späne
  slivers: splitter, splits, stift; halves: hälfte; rings: ring; sticks: stäbchen, stange, stick
  drops: tropfen, drops; pearls: perle; balls: bällchen, kugel; bar: riegel; chips: chip
  chunks: chunk; nibs; layer: schicht; block; wedges: spalte, schnitz; curls: röllchen, locke

  leaf: blatt, blätter; root: wurzel; tuber: knolle; stem: stiel, stängel
  sprout: sprosse, keimling; tip: spitze; floret: röschen; blossom: blüte, blume; bud: knospe
  bark: rinde, rinden; pod: schote; peel: schale, schalen; zest: abrieb, zeste; pomace: trester
  cell: zelle; grass: gras; garlic clove: knoblauchzehe
`;
