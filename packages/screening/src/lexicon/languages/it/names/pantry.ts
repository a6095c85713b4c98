const staples = `
  water: acqua, aqua; seawater: acqua di mare; spring water: acqua di sorgente; ice: ghiaccio
  steam: vapore; brine: salamoia; salt: sale, cloruro di sodio, sale da cucina/tavola
  sea salt: sale marino, sale di mare, fior/fiore di sale; rock salt: salgemma
  smoke: fumo, affumicatura; ash: cenere; charcoal: carbone; vinegar: aceto
  cider vinegar: aceto di mele/sidro; balsamic vinegar: aceto balsamico, aceto di modena
  balsamic: balsamico; oil: olio, oli, olii; fat: grasso, materia/sostanza grassa
  vegetable oil: olio di semi vari?; essential oil: olio/oli essenziale; oleoresin: oleoresina
  olein: oleina; stearin: stearina; lipid: lipide; triglyceride: trigliceride
  margarine: margarina, burro vegetale
  mct: mct, trigliceridi a catena media, trigliceridi a media catena; sterol: sterolo, fitosterolo
  stanol: stanolo; sugar: zucchero, saccarosio; cane: canna; icing sugar: zucchero a/al? velo
  muscovado: muscovado, mascobado; molasses: melassa; maple: acero; nectar: nettare; glucose: glucosio
  dextrose: destrosio; fructose: fruttosio; maltodextrin: maltodestrina; maltose: maltosio
  isoglucose: isoglucosio; trehalose: trealosio; isomaltulose: isomaltulosio; xylose: xilosio
  carbohydrate: carboidrato; polysaccharide: polisaccaride; inulin: inulina
  oligosaccharide: oligosaccaride
  oligofructose: oligofruttosio, fruttooligosaccaride, frutto oligosaccaride, fos
  beta glucan: betaglucano, beta glucano
  caramelized sugar: zucchero caramellato/caramellizzato/bruciato; spirit vinegar: aceto di spirito
  palmolein: palmoleina; isomaltooligosaccharide: isomalto oligosaccaride, isomaltooligosaccaride
  allulose: allulosio; ribose: ribosio; air: aria; slaked lime: calce
  demerara, panela, agave
`;

const cultures = `
  yeast: lievito; yeast extract: estratto/autolisato di lievito, lievito autolisato/idrolizzato
  brewer's yeast: lievito di birra
  sourdough: lievito madre/naturale, pasta madre/acida, madre acida, impasto acido
  sourdough: lievito di pasta madre, licoli
  baking powder: lievito chimico/istantaneo, polvere lievitante, lievito per dolci
  nutritional yeast: lievito alimentare; culture: fermento, coltura, coltura starter
  lactic culture: fermento/coltura/batterio lattico; yogurt culture: fermento/coltura di/dello yogurt
  probiotic: probiotico; bacteria: batterio; mold: muffa; microorganism: microrganismo
  lactobacillus: lattobacillo; bifidobacteria: bifidobatterio; kefir culture: grani/fermenti di kefir
  strain: ceppo; starter: starter, innesto
  biga
`;

const drinks = `
  wine: vino, passito, malvasia, zibibbo, barbera, nebbiolo, primitivo, nero d'avola, montepulciano
  wine: vermentino, trebbiano, brunello, vin brulé, nero di troia, negroamaro, aglianico, cannonau
  wine: verdicchio, vernaccia, franciacorta, brachetto, recioto; vin santo: vin santo, vinsanto
  port: porto; vermouth: vermut, vermouth; madeira: madera
  liqueur: liquore, liquoroso, rosolio, maraschino, strega, bagna, centerbe, liquore di/al mirto
  liqueur: ratafià, fernet, curaçao; carmine liqueur: alchermes, alkermes
  spirit: acquavite, distillato di; rum: rum, rhum; whisky: whisky, whiskey; anisette: anisetta
  limoncello: limoncello, limoncino; amaretto: liquore all? amaretto, disaronno; beer: birra
  hard cider: sidro; mead: idromele
  alcohol: alcol/alcool/alcole etilico?, etanolo, alcolico, idroalcolico; tincture: tintura
  smoothie: smoothie, frullato; lemonade: limonata; orangeade: aranciata; tonic: tonica
  grenadine: granatina; orgeat: orzata; egg liqueur: vov; mocha: moka
  marsala, prosecco, spumante, champagne, lambrusco, moscato, chianti, barolo, amarone, sangiovese
  merlot, cabernet, chardonnay, pinot, sherry, brandy, cognac, armagnac, grappa, vodka, gin, tequila
  kirsch, sambuca, nocino, cointreau, grand marnier, calvados, sake, mirin, bourbon, kombucha, cola
  valpolicella, sauvignon, riesling, aperol, campari, mojito, punch
`;

export const pantry = [staples, cultures, drinks];
