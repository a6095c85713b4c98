const OF_FATTY_ACIDS = 'di/degli/d acidi grassi';
const GLYCERIDES = 'mono/monogliceride e? digliceride';

const classes = `
  additive: additivo; agent: agente; emulsifier: emulsionante, emulgatore; emulsion: emulsione
  thickener: addensante, ispessente; binder: legante; gelling agent: gelificante, gelatinizzante
  stabilizer: stabilizzante, stabilizzatore; humectant: umettante, umidificante
  glazing agent: agente di rivestimento, agente lucidante, lucidante
  flavor enhancer: esaltatore di/della/del sapidità/gusto/sapore, esaltatore
  anticaking agent: antiagglomerante, antimpaccante
  flour treatment agent: agente di trattamento della/delle farina; improver: miglioratore, ammendante
  antifoaming agent: antischiuma, antischiumogeno; foaming agent: schiumogeno, agente montante
  carrier: supporto; excipient: eccipiente; processing aid: coadiuvante tecnologico?
  release agent: distaccante, staccante; solvent: solvente; fining agent: chiarificante
  preservative: conservante, conservativo; antioxidant: antiossidante; coagulant: coagulante
  acid: acido; acidifier: acidificante, acidulante
  acidity regulator: correttore/regolatore di/d/dell? acidità, correttore, regolatore
  color: colorante, colore, pigmento
  color retention agent: stabilizzante/stabilizzatore del/di colore
  sweetener: edulcorante, dolcificante
  raising agent: agente/sostanza? lievitante, agente di lievitazione
  firming agent: agente di resistenza, rassodante; bulking agent: agente di carica
  sequestrant: sequestrante; emulsifying salt: sale di fusione; mineral salt: sale minerale
  mineral: minerale; propellant: propellente; packaging gas: gas di/d imballaggio; nutrient: nutriente
  prebiotic: prebiotico; clouding agent: intorbidante; texturizer: strutturante
  multivitamin: multivitaminico; electrolyte: elettrolita
  gas
`;

const flavorsAndColors = `
  flavor: aroma, aromi, aromatizzante, gusto, sapore; artificial flavor: aroma/aromi artificiale
  flavored: aromatizzato; essence: essenza; type: tipo; style: stile
  substitute: surrogato, succedaneo, sostituto, imitazione, alternativa
  vanillin: vanillina, vaniglina; ethyl vanillin: etilvanillina; menthol: mentolo
  eucalyptol: eucaliptolo; maltol: maltolo; caffeine: caffeina, teina; quinine: chinino, chinina
  monosodium glutamate: glutammato monosodico, glutammato di sodio; glutamate: glutammato
  guanylate: guanilato; inosinate: inosinato; carmine: carminio, cocciniglia, acido carminico
  ponceau: ponceau 4r?, rosso cocciniglia a; caramel color: colorante caramello
  plain caramel: colorante? caramello semplice; ammonia caramel: colorante? caramello ammoniacale
  sulfite ammonia caramel: colorante? caramello solfito ammoniacale
  caustic sulfite caramel: colorante? caramello solfito caustico; curcumin: curcumina
  chlorophyll: clorofilla; chlorophyllin: clorofillina; beta carotene: betacarotene, beta carotene
  carotenoid: carotenoide; annatto: annatto, bissina, norbissina; capsanthin: capsantina, capsorubina
  lycopene: licopene; lutein: luteina; beetroot red: rosso di? barbabietola, betanina
  anthocyanin: antociano, antocianina; vegetable carbon: carbone vegetale; tartrazine: tartrazina
  sunset yellow: giallo tramonto; quinoline yellow: giallo di? chinolina; allura red: rosso allura ac?
  erythrosine: eritrosina; carmoisine: azorubina, carmoisina; brilliant blue: blu brillante
  patent blue: blu patentato; indigo carmine: indigotina, carminio d'indaco
  titanium dioxide: biossido/diossido di titanio
  natural red color: colorante rosso naturale, colorante naturale rosso; iron oxide: ossido di ferro
  phycocyanin: ficocianina; tannin: tannino; gold: oro; silver: argento; colored: colorato
  zeaxanthin: zeaxantina; astaxanthin: astaxantina; capsaicin: capsaicina
  ribonucleotide, carotene, fcf, limonene
`;

const emulsifiers = `
  lecithin: lecitina; phospholipid: fosfolipide; ammonium phosphatide: fosfatide di/d ammonio
  fatty acid: acido grasso
  mono and diglycerides: ${GLYCERIDES}, ${GLYCERIDES} ${OF_FATTY_ACIDS}, mono e di gliceride
  mono and diglycerides: monodigliceride
  monoglyceride: monogliceride, monogliceride ${OF_FATTY_ACIDS}; diglyceride: digliceride
  glyceride: gliceride; glycerin: glicerina, glicerolo; ester: estere, esteri
  sucrose ester: sucrestere, estere di saccarosio; polyglycerol: poliglicerolo, poliglicerico
  pgpr: pgpr, poliricinoleato, poliricinoleato di poliglicerolo
  stearoyl lactylate: stearoil 2? lattilato, stearoil, lattilato; sorbitan: sorbitano
  polysorbate: polisorbato; stearate: stearato; monostearate: monostearato; tristearate: tristearato
  magnesium stearate: stearato di magnesio, magnesio stearato; stearic acid: acido stearico
  oleic acid: acido oleico
  salt of fatty acid: sale di magnesio/calcio/sodio/potassio ${OF_FATTY_ACIDS}; triacetin: triacetina
  ascorbyl palmitate: palmitato di/d ascorbile, ascorbil palmitato
  ester gum: estere glicerico/glicerolo di/della resina del legno; linoleic acid: acido linoleico
  linolenic acid: acido alfa? linolenico; dha: acido docosaesaenoico; epa: acido eicosapentaenoico
  palmitic acid: acido palmitico; oleate: oleato, monooleato; monoacetyltartaric: monoacetiltartarico
  sucroglyceride: sucrogliceride; glyceryl: glicerile
  sucrose acetate isobutyrate: acetato isobutirrico/isobutirrato di saccarosio
`;

const thickenersAndSweeteners = `
  gum: gomma; xanthan gum: gomma? di? xantano/xanthan/xantana
  guar gum: gomma di? guar, farina di semi? di? guar
  locust bean gum: farina/gomma di semi di carruba/carrubo, gomma di carruba
  tara gum: gomma di? tara, farina di semi di tara; gum arabic: gomma arabica, gomma di/d acacia
  gellan gum: gomma di? gellano, gellano; tragacanth: gomma? adragante
  carrageenan: carragenina, carragenano; agar: agar agar?; pectin: pectina; alginate: alginato
  glucomannan: glucomannano; cellulose: cellulosa
  cellulose gum: carbossimetilcellulosa, gomma di cellulosa; methylcellulose: metilcellulosa
  hypromellose: idrossipropilmetilcellulosa; polydextrose: polidestrosio; distarch: diamido
  gum base: gomma base; wax: cera; paraffin: paraffina; resin: resina
  dimethylpolysiloxane: dimetilpolisilossano; polyol: poliolo, polialcol; sorbitol: sorbitolo
  maltitol: maltitolo; mannitol: mannitolo; xylitol: xilitolo; erythritol: eritritolo
  lactitol: lattitolo; isomalt: isomalto; acesulfame k: acesulfame k?; sucralose: sucralosio
  saccharin: saccarina, saccarinato; cyclamate: ciclamato, ciclammato; thaumatin: taumatina
  neohesperidin: neoesperidina dc?
  steviol glycoside: glicoside steviolico, glicoside di/dello steviolo; enzyme: enzima, enzimi
  amylase: amilasi; lactase: lattasi; lipase: lipasi; protease: proteasi; invertase: invertasi
  xylanase: xilanasi; transglutaminase: transglutaminasi; papain: papaina; bromelain: bromelina
  hemicellulase: emicellulasi; pectinase: pectinasi; cellulase: cellulasi; talc: talco
  povidone: polivinilpirrolidone; rebaudioside: rebaudioside a?; rosin: colofonia
  mineral oil: olio minerale; carnauba wax: cera di? carnauba; candelilla wax: cera di? candelilla
  acacia, karaya, carnauba, candelilla, aspartame, neotame
`;

export const additives = [
  classes,
  flavorsAndColors,
  emulsifiers,
  thickenersAndSweeteners,
];
