export const preparations = `
  powder: poeder; puree: puree, moes; pulp; syrup: siroop, stroop; concentrate: concentraat
  extract; infusion: aftreksel, infusie; distillate: destillaat; solution: oplossing
  isolate: isolaat; hydrolysate: hydrolysaat; mass: massa; solids: bestanddeel, droge stof
  mix: mix, mengsel, mengeling, melange; preparation: bereiding, preparaat
  product: product, produkt; derivative: derivaat; complex, cocktail; emulsion: emulsie
  drink: drank, drink; food: levensmiddel, voedingsmiddel

  pieces: stuk, stukjes, brokjes, deeltjes, brokken, brok, stukken
  flakes: vlok, vlokken, schilfer; granules: korrel, granulaat; slices: schijf, plak, sneetje
  cubes: blok, blokjes; strips: reepjes; shavings: rasp, schaafsel, snipper; halves: helft
  rings: ring; sticks: stokje, staafje, stick; pearls: parel; balls: bal, balletjes, bolletjes
  bar: reep; chips, chunks, nibs; layer: laag; wedges: partjes; curls: krul

  leaf: blad, bladeren, blaadjes; tuber: knol, knollen; stem: stengel, steel; sprout: scheut
  tip: top, toppen; floret: roosjes; blossom: bloesem, bloemen; petal: bloemblad, bloemblaadjes
  bark: schors, bast; peel: schil, schillen; husk: vlies, vliesjes, dop; cell: cel; grass: gras
  garlic clove: knoflookteen; reduction: reductie; component, segment, tablet; crystal: kristal
  drops: druppel
`;
