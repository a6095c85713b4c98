const OF_FATTY_ACIDS = 'de los? ácidos grasos';
const GLYCERIDES = 'mono/monoglicérido y? diglicérido';

const classes = `
  additive: aditivo; agent: agente
  emulsifier: emulgente, emulsionante, emulsificante, emulsificador, emulsivo, emu
  thickener: espesante, espesador, esp; binder: aglutinante, ligante; gelling agent: gelificante
  humectant: humectante, hum; stabilizer: estabilizante, estabilizador, est
  glazing agent: agente de recubrimiento/glaseado/brillo, abrillantador, glaseante
  flavor enhancer: potenciador/acentuador/resaltador/realzador/realzante/exaltador/intensificador de/del? sabor
  flavor enhancer: potenciador, potenciador de/del aroma y sabor, exa
  anticaking agent: antiaglomerante, antiapelmazante, antiaglutinante, antihumectante, anticompactante
  flour treatment agent: agente de? tratamiento de la? harina, mejorador/mejorante de la? harina/masa
  improver: mejorante, mejorador; dough conditioner: acondicionador de la? masa, acondicionador
  antifoaming agent: antiespumante; foaming agent: espumante; clouding agent: enturbiante
  carrier: soporte, vehículo, portador; excipient: excipiente; texturizer: texturizante
  processing aid: coadyuvante; release agent: desmoldeante, desmoldante; solvent: disolvente, solvente
  fining agent: clarificante
  preservative: conservador, conservante, preservante, preservador, preservativo, cons
  antioxidant: antioxidante, ant; coagulant: coagulante; acid: ácido
  acidifier: acidulante, acidificante, aci
  acidity regulator: regulador/corrector de/del? la? acidez/ph, regulador, corrector, alcalinizante
  acidity regulator: acreg; color: colorante, color, pigmento
  color retention agent: estabilizador/fijador/retenedor de/del color
  sweetener: edulcorante, endulzante, edu
  raising agent: gasificante, leudante, impulsor, agente leudante/elevador/gasificante, rai
  firming agent: endurecedor, agente de firmeza, afirmante, reafirmante
  bulking agent: agente de carga/volumen, incrementador de volumen
  sequestrant: secuestrante, quelante, sec
  emulsifying salt: sal fundente/emulsionante/emulsificante, sal de fundido; mineral salt: sal mineral
  propellant: propelente, propulsor; packaging gas: gas de envasado
  nutrient: nutriente, micronutriente; electrolyte: electrolito; prebiotic: prebiótico
  mold inhibitor: antimoho; buffer: tampón, amortiguador; neutralizer: neutralizante
  softener: ablandador, suavizante, emoliente; bleaching agent: blanqueador, oxidante
  antimicrobial: antimicrobiano, antifúngico; dispersing agent: dispersante
  yeast nutrient: alimento/nutriente de/para levadura; multivitamin: multivitamínico
  emulsion, gas, mineral, ins
`;

const flavorsAndColors = `
  flavor: aroma, aroma a, sabor, sabor a, saborizante, aromatizante, saboreador
  flavor: sustancia aromatizante/saborizante
  artificial flavor: aroma/sabor/saborizante/aromatizante artificial
  flavored: aromatizado, saborizado; essence: esencia; type: tipo; style: estilo
  substitute: sucedáneo, sustituto, análogo, imitación
  vanillin: vainillina, vanilina, vanillina, vainilina
  ethyl vanillin: etilvainillina, etil vainillina; menthol: mentol; caffeine: cafeína, teína
  quinine: quinina; capsaicin: capsaicina; limonene: limoneno; diacetyl: diacetilo
  monosodium glutamate: glutamato monosódico/sódico, glutamato de sodio, glutamato mono sódico, gms
  glutamate: glutamato; guanylate: guanilato; inosinate: inosinato; ribonucleotide: ribonucleótido
  carmine: carmín, cochinilla, ácido carmínico, grana cochinilla, rojo natural 4
  ponceau: ponceau 4r?, rojo cochinilla a, punzó 4r?; caramel color: color/colorante de? caramelo
  plain caramel: caramelo natural, color/colorante? caramelo clase? i
  ammonia caramel: caramelo amónico, color/colorante? caramelo clase? iii
  sulfite ammonia caramel: color/colorante? caramelo de? sulfito amónico
  sulfite ammonia caramel: color/colorante? caramelo clase? iv, caramelo amónico de sulfito
  caustic sulfite caramel: caramelo de? sulfito cáustico, color/colorante? caramelo clase? ii
  curcumin: curcumina; chlorophyll: clorofila; chlorophyllin: clorofilina; carotene: caroteno
  beta carotene: betacaroteno, beta caroteno; carotenoid: carotenoide
  annatto: annatto, annato, anato, achiote, bija, onoto, urucú, bixina, norbixina
  capsanthin: capsantina, capsorrubina; lycopene: licopeno; lutein: luteína; zeaxanthin: zeaxantina
  astaxanthin: astaxantina; canthaxanthin: cantaxantina; beetroot red: rojo de? remolacha, betanina
  anthocyanin: antocianina, antociano; vegetable carbon: carbón vegetal
  tartrazine: tartrazina, tartracina, laca? amarillo no? 5 laca?
  sunset yellow: amarillo ocaso/crepúsculo/anaranjado, laca? amarillo no? 6 laca?
  quinoline yellow: amarillo de? quinoleína; allura red: rojo allura ac?, laca? rojo no? 40 laca?
  erythrosine: eritrosina, laca? rojo no? 3 laca?; carmoisine: azorrubina, carmoisina
  brilliant blue: azul brillante, laca? azul no? 1 laca?; patent blue: azul patente/patentado
  indigo carmine: indigotina, carmín de índigo, índigo carmín, laca? azul no? 2 laca?
  titanium dioxide: dióxido/bióxido de titanio; aluminum lake: laca de? aluminio/alumínica
  natural red color: color/colorante rojo natural, color/colorante natural rojo
  iron oxide: óxido de hierro; copper chlorophyllin: complejo cúprico de clorofila/clorofilina
  phycocyanin: ficocianina; ethyl maltol: etilmaltol, etil maltol; eucalyptol: eucaliptol
  tannin: tanino; gold: oro; silver: plata; colored: coloreado; fast green: verde rápido, verde no? 3
  maltol, apocarotenal, fcf
`;

const emulsifiers = `
  lecithin: lecitina; phospholipid: fosfolípido; ammonium phosphatide: fosfátido de amonio
  fatty acid: ácido graso
  mono and diglycerides: ${GLYCERIDES}, ${GLYCERIDES} ${OF_FATTY_ACIDS}, mono y di glicérido
  monoglyceride: monoglicérido, monoglicérido ${OF_FATTY_ACIDS}; diglyceride: diglicérido
  glyceride: glicérido; glycerin: glicerina, glicerol; glyceryl: glicerilo; ester: éster
  sucrose ester: sucroéster; sucroglyceride: sucroglicérido
  polyglycerol: poliglicerol, poliglicérido, poliglicérico
  pgpr: pgpr, polirricinoleato, polirricinoleato de poliglicerol
  stearoyl lactylate: estearoil/estearil 2? lactilato, estearoil, lactilato, estearoilactilato
  sorbitan: sorbitán, sorbitano; polysorbate: polisorbato; stearate: estearato
  monostearate: monoestearato; tristearate: triestearato
  magnesium stearate: estearato de? magnesio/magnésico; stearic acid: ácido esteárico
  oleate: oleato, monooleato
  salt of fatty acid: sal magnésica/cálcica/sódica/potásica? ${OF_FATTY_ACIDS}
  oleic acid: ácido oleico; palmitic acid: ácido palmítico
  ascorbyl palmitate: palmitato de l? ascorbilo; triacetin: triacetina
  ester gum: goma éster, éster glicérido de colofonia de madera
  sucrose acetate isobutyrate: acetato isobutirato de sacarosa; monoester: monoéster; diester: diéster
  ethoxylated: etoxilado; linoleic acid: ácido linoleico; linolenic acid: ácido alfa? linolénico
  dha: ácido docosahexaenoico; epa: ácido eicosapentaenoico
  datem, ssl
`;

const thickenersAndSweeteners = `
  gum: goma; xanthan gum: goma de? xantana/xantano/xantán/xanthan/xántica, xantana, xantano
  guar gum: goma de? guar
  locust bean gum: goma/harina de? garrofín, goma de algarrobo/algarroba, garrofín
  tara gum: goma de? tara; gum arabic: goma arábiga, goma de? acacia, arábiga
  gellan gum: goma? gellan/gelana/gelán; tragacanth: tragacanto
  carrageenan: carragenano, carragenina, carragenato, carragenan; agar: agar agar?; pectin: pectina
  alginate: alginato; cellulose: celulosa
  cellulose gum: carboximetilcelulosa, carboximetil celulosa, goma de? celulosa, cmc
  glucomannan: glucomanano; methylcellulose: metilcelulosa
  hypromellose: hidroxipropilmetilcelulosa, hipromelosa; polydextrose: polidextrosa
  distarch: dialmidón; gum base: goma base, base de goma; wax: cera; paraffin: parafina; resin: resina
  rosin: colofonia; mineral oil: aceite mineral
  dimethylpolysiloxane: dimetilpolisiloxano, polidimetilsiloxano
  polyol: polialcohol, poliol, alcohol de azúcar; mannitol: manitol; xylitol: xilitol
  erythritol: eritritol; isomalt: isomalt, isomalta, isomaltitol; aspartame: aspartamo, aspartame
  acesulfame k: acesulfamo/acesulfame/acesulfam k?; sucralose: sucralosa; saccharin: sacarina
  cyclamate: ciclamato; neotame: neotamo, neotame; thaumatin: taumatina
  steviol glycoside: glucósido/glicósido de esteviol/steviol, esteviósido, esteviol
  rebaudioside: rebaudiósido a?; neohesperidin: neohesperidina dc?; enzyme: enzima; amylase: amilasa
  lactase: lactasa; lipase: lipasa; protease: proteasa; invertase: invertasa; xylanase: xilanasa
  pectinase: pectinasa; hemicellulase: hemicelulasa; transglutaminase: transglutaminasa
  papain: papaína; bromelain: bromelina; glucose oxidase: glucosa oxidasa; cellulase: celulasa
  konjac gum: goma konjac; cassia gum: goma de? cassia; talc: talco
  povidone: polivinilpirrolidona, povidona; croscarmellose: croscarmelosa; cyclodextrin: ciclodextrina
  advantame: advantamo; carnauba wax: cera de? carnauba; candelilla wax: cera de? candelilla
  polyvinyl acetate: acetato de polivinilo
  acacia, karaya, carnauba, candelilla, sorbitol, maltitol, lactitol
`;

export const additives = [
  classes,
  flavorsAndColors,
  emulsifiers,
  thickenersAndSweeteners,
];
