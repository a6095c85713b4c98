export const drinks = `
  alcohol: alkohol, ethanol, ethylalkohol, äthylalkohol, weingeist, agraralkohol, trinkalkohol
  with alcohol: alkoholhaltig, alkoholisch; kombucha; tincture: tinktur

  wine: wein, eiswein; sparkling wine: sekt, schaumwein, perlwein; champagne: champagner
  port: portwein; vermouth: wermut; burgundy: burgunder; muscat: muskateller
  white wine: weißwein, silvaner, veltliner; red wine: rotwein, dornfelder, zweigelt, trollinger
  sherry, madeira, marsala, prosecco, riesling, chardonnay, merlot, chianti, barolo, bordeaux
  glühwein, sangria; hard cider: apfelwein, cidre, obstwein; cider: most, cider
  sake: sake, reiswein; mirin; mead: met, honigwein
  beer: bier, pils, pilsner, pilsener, radler, starkbier, bockbier, schankbier, exportbier
  beer: lagerbier, kellerbier, kölsch; weissbier: weißbier, weizenbier, hefeweizen

  spirit: branntwein, spirituose, brand, geist, doppelkorn, obstler; schnapps: schnaps
  brandy: weinbrand, brandy, weindestillat; marc: tresterbrand, marc de champagne
  kirsch: kirsch, kirschwasser
  fruit schnapps: zwetschgenwasser, obstwasser, mirabellenwasser, sliwowitz, pflaumenwasser
  fruit schnapps: birnenwasser, weichselwasser, williamsbrand, pflümli; liqueur: likör, liqueur
  advocaat: eierlikör; vodka: wodka, vodka; whisky: whisky, whiskey, jim beam, jack daniel, scotch
  arrack: arrak; cherry liqueur: maraschino
  rum, gin, cognac, armagnac, calvados, grappa, ouzo, tequila, aquavit, amaretto, cointreau
  grand marnier, curaçao, limoncello, baileys, irish cream, bourbon; punch: punsch, bowle
  lemonade: limonade; cola, tonic, smoothie, chai, grenadine; soft drink: erfrischungsgetränk

  bitters: kräuterbitter, magenbitter, angostura; young wine: federweißer, sauser
  rose wine: rosé wein, weißherbst; plant milk: pflanzendrink, pflanzenmilch
  ovomaltine, aperol, campari, sambuca, pastis, mojito, piña colada, ginger ale; absinthe: absinth
  aquavit: köm; instant coffee: löskaffee
  coffee substitute: kaffeeersatz, malzkaffee, getreidekaffee
`;
