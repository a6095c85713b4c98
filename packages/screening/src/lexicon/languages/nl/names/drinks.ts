export const drinks = `
  alcohol: alcohol, ethanol, ethylalcohol; kombucha; tincture: tinctuur

  wine: wijn; vermouth: vermout, vermouth; madeira: madeira, madera; port: port, porto
  sherry, marsala, champagne, prosecco, cava, chardonnay, chablis, merlot, riesling, glühwein
  sangria, cider, mirin; hard cider: appelwijn; sake: sake, rijstwijn; mead: honingwijn

  beer: bier, pils, pilsener, trappist, geuze, lambiek, bokbier; witbier
  spirit: gedistilleerd, sterke drank; brandy: brandewijn, brandy, vieux
  raisin in brandy: boerenjongens; apricot in brandy: boerenmeisjes
  genever: jenever, genever, beerenburg; liqueur: likeur; vodka: wodka, vodka
  whisky: whisky, whiskey; cherry liqueur: marasquin
  advocaat, rum, gin, kirsch, cognac, armagnac, calvados, grappa, tequila, amaretto, cointreau
  grand marnier, limoncello, baileys, irish cream, bourbon, marc de champagne, punch
  lemonade: limonade; cola, tonic, smoothie, chai, grenadine; soft drink: frisdrank
  bitters: kruidenbitter, oranjebitter, maagbitter; plant milk: plantaardig drank/melk
  aperol, campari, sambuca, ouzo, mojito, ginger ale
`;
