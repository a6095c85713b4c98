export const pantry = `
  water: wasser; drinking water: trinkwasser, tafelwasser, brauwasser; spring water: quellwasser
  ice water: eiswasser, eiswürfel, trinkwassereis; steam: dampf
  salt: salz, speisesalz, kochsalz, tafelsalz, siedesalz, quellsalz
  sea salt: meersalz, fleur de sel; rock salt: steinsalz; seawater: meerwasser
  iodized salt: jodsalz; curing salt: pökelsalz; brine: lake, salzlake, sole; smoke: rauch
  charcoal: kohle, aktivkohle

  sugar: zucker, saccharose, sucrose, raffinade, feinzucker; cane sugar: rohrzucker
  raw cane sugar: rohrohrzucker, vollrohrzucker, rohrrohzucker; cane: zuckerrohr
  icing sugar: puderzucker, staubzucker; pearl sugar: hagelzucker; rock sugar: kandis
  muscovado: muscovado, mascobado; brown sugar: farinzucker
  caramel sugar: karamellzucker, karamelzucker; dextrose: dextrose, traubenzucker
  fructose: fructose, fruchtzucker; maltose: maltose, malzzucker
  glucose, isoglucose, isomaltulose, trehalose, xylose, inulin, oligofructose, polydextrose, agave
  oligosaccharide: oligosaccharid, fructooligosaccharid, isomaltooligosaccharid; molasses: melasse
  maple: ahorn; nectar: nektar; carbohydrate: kohlenhydrat
  fiber: faser, ballaststoff, nahrungsfaser

  oil: öl, öle, ölen; fat: fett, trennfett; essential oil: ätherisch öl
  margarine, olein, stearin, oleoresin, protein, mct; triglyceride: triglycerid
  sterol: sterin, sterol, phytosterin; juice: saft; concentrated juice: dicksaft; vinegar: essig
  spirit vinegar: branntweinessig, weingeistessig, tafelessig, branntwein essig
  cider vinegar: apfelessig, apfelweinessig, mostessig
  balsamic: balsamico, balsamessig, aceto balsamico, aceto balsamico di modena
  balsamic reduction: balsamicocreme

  yeast: hefe, backhefe, germ, nährhefe
  yeast extract: hefeextrakt, hefe extrakt/autolysat, würzhefe; brewer's yeast: bierhefe
  culture: kultur, ferment, fermentat
  starter culture: starterkultur, säurewecker, säuerungskultur, starter kultur
  ripening culture: reifekultur, reifungskultur; cheese culture: käsereikultur, käsekultur
  yogurt culture: joghurtkultur, joghurtbakterien; kefir culture: kefirkultur; bacteria: bakterie
  mold: schimmel, schimmelpilz; microorganism: mikroorganismen; koji
  vegetable fat: pflanzenschmalz; sugar with pectin: gelierzucker; probiotic: probiotisch
  fruit syrup: fruchtsüße, apfelkraut; beet syrup: rübenkraut, zuckerrübenkraut
`;
