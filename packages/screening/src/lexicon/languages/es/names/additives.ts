const OF_FATTY_ACIDS = 'de los? ácidos grasos';
const GLYCERIDES = 'mono/monoglicérido y? diglicérido';

const classes = `
  additive: aditivo; agent: agente; emulsifier: emulgente, emulsionante, emulsificante, emulsificador, emulsivo; emulsion
  thickener: espesante, espesador; binder: aglutinante, ligante; gelling agent: gelificante; humectant: humectante
  stabilizer: estabilizante, estabilizador; glazing agent: agente de recubrimiento/glaseado/brillo, abrillantador, glaseante
  flavor enhancer: potenciador/acentuador/resaltador/realzador/realzante/exaltador/intensificador de/del? sabor, potenciador
  anticaking agent: antiaglomerante, antiapelmazante, antiaglutinante, antihumectante, anticompactante
  flour treatment agent: agente de? tratamiento de la? harina, mejorador/mejorante de la? harina/masa; improver: mejorante, mejorador
  dough conditioner: acondicionador de la? masa, acondicionador; antifoaming agent: antiespumante; foaming agent: espumante
  clouding agent: enturbiante; carrier: soporte, vehículo, portador; excipient: excipiente; texturizer: texturizante
  processing aid: coadyuvante; release agent: desmoldeante, desmoldante; solvent: disolvente, solvente; fining agent: clarificante
  preservative: conservador, conservante, preservante, preservador, preservativo; antioxidant: antioxidante; coagulant: coagulante
  acid: ácido; acidifier: acidulante, acidificante; acidity regulator: regulador/corrector de/del? la? acidez/ph, regulador, corrector
  color: colorante, color, pigmento; color retention agent: estabilizador/fijador/retenedor de/del color
  sweetener: edulcorante, endulzante; raising agent: gasificante, leudante, impulsor, agente leudante/elevador/gasificante
  firming agent: endurecedor, agente de firmeza, afirmante, reafirmante; bulking agent: agente de carga/volumen, incrementador de volumen
  sequestrant: secuestrante, quelante; emulsifying salt: sal fundente/emulsionante/emulsificante, sal de fundido
  mineral salt: sal mineral; propellant: propelente, propulsor; packaging gas: gas de envasado; gas, mineral
  nutrient: nutriente, micronutriente; electrolyte: electrolito; prebiotic: prebiótico; mold inhibitor: antimoho; ins
`;

const flavorsAndColors = `
  flavor: aroma, aroma a, sabor, sabor a, saborizante, aromatizante, saboreador, sustancia aromatizante/saborizante
  artificial flavor: aroma/sabor/saborizante/aromatizante artificial; flavored: aromatizado, saborizado; essence: esencia
  type: tipo; style: estilo; substitute: sucedáneo, sustituto, análogo, imitación
  vanillin: vainillina, vanilina, vanillina, vainilina; ethyl vanillin: etilvainillina, etil vainillina; menthol: mentol; maltol
  caffeine: cafeína, teína; quinine: quinina; capsaicin: capsaicina; limonene: limoneno; diacetyl: diacetilo
  monosodium glutamate: glutamato monosódico/sódico, glutamato de sodio, glutamato mono sódico, gms; glutamate: glutamato
  guanylate: guanilato; inosinate: inosinato; ribonucleotide: ribonucleótido
  carmine: carmín, cochinilla, ácido carmínico, grana cochinilla, rojo natural 4; ponceau: ponceau 4r?, rojo cochinilla a, punzó 4r?
  caramel color: color/colorante de? caramelo; plain caramel: caramelo natural, color/colorante? caramelo clase? i
  ammonia caramel: caramelo amónico, color/colorante? caramelo clase? iii
  sulfite ammonia caramel: color/colorante? caramelo de? sulfito amónico, color/colorante? caramelo clase? iv, caramelo amónico de sulfito
  caustic sulfite caramel: caramelo de? sulfito cáustico, color/colorante? caramelo clase? ii
  curcumin: curcumina; chlorophyll: clorofila; chlorophyllin: clorofilina; carotene: caroteno; beta carotene: betacaroteno, beta caroteno
  carotenoid: carotenoide; annatto: annatto, annato, anato, achiote, bija, onoto, urucú, bixina, norbixina; capsanthin: capsantina, capsorrubina
  lycopene: licopeno; lutein: luteína; zeaxanthin: zeaxantina; astaxanthin: astaxantina; canthaxanthin: cantaxantina; apocarotenal
  beetroot red: rojo de? remolacha, betanina; anthocyanin: antocianina, antociano; vegetable carbon: carbón vegetal
  tartrazine: tartrazina, tartracina, amarillo no? 5; sunset yellow: amarillo ocaso/crepúsculo/anaranjado, amarillo no? 6
  quinoline yellow: amarillo de? quinoleína; allura red: rojo allura ac?, rojo no? 40; erythrosine: eritrosina, rojo no? 3
  carmoisine: azorrubina, carmoisina; brilliant blue: azul brillante, azul no? 1; patent blue: azul patente/patentado
  indigo carmine: indigotina, carmín de índigo, índigo carmín, azul no? 2; titanium dioxide: dióxido/bióxido de titanio
  aluminum lake: laca de? aluminio/alumínica; fcf
`;

const emulsifiers = `
  lecithin: lecitina; phospholipid: fosfolípido; ammonium phosphatide: fosfátido de amonio; fatty acid: ácido graso
  mono and diglycerides: ${GLYCERIDES}, ${GLYCERIDES} ${OF_FATTY_ACIDS}, mono y di glicérido
  monoglyceride: monoglicérido, monoglicérido ${OF_FATTY_ACIDS}; diglyceride: diglicérido; glyceride: glicérido
  glycerin: glicerina, glicerol; glyceryl: glicerilo; ester: éster; datem; sucrose ester: sucroéster; sucroglyceride: sucroglicérido
  polyglycerol: poliglicerol, poliglicérido, poliglicérico; pgpr: pgpr, polirricinoleato, polirricinoleato de poliglicerol
  stearoyl lactylate: estearoil/estearil 2? lactilato, estearoil, lactilato, estearoilactilato; ssl
  sorbitan: sorbitán, sorbitano; polysorbate: polisorbato; stearate: estearato; monostearate: monoestearato; tristearate: triestearato
  magnesium stearate: estearato de? magnesio/magnésico; stearic acid: ácido esteárico; oleate: oleato, monooleato
  salt of fatty acid: sal magnésica/cálcica/sódica/potásica? ${OF_FATTY_ACIDS}; oleic acid: ácido oleico; palmitic acid: ácido palmítico
  ascorbyl palmitate: palmitato de l? ascorbilo; triacetin: triacetina; ester gum: goma éster, éster glicérido de colofonia de madera
`;

const thickenersAndSweeteners = `
  gum: goma; xanthan gum: goma de? xantana/xantano/xantán/xanthan/xántica, xantana, xantano; guar gum: goma de? guar
  locust bean gum: goma/harina de? garrofín, goma de algarrobo/algarroba, garrofín; tara gum: goma de? tara
  gum arabic: goma arábiga, goma de? acacia, arábiga; acacia; gellan gum: goma? gellan/gelana/gelán; tragacanth: tragacanto
  carrageenan: carragenano, carragenina, carragenato, carragenan; agar: agar agar?; pectin: pectina; alginate: alginato; karaya
  cellulose: celulosa; cellulose gum: carboximetilcelulosa, carboximetil celulosa, goma de? celulosa, cmc; glucomannan: glucomanano
  methylcellulose: metilcelulosa; hypromellose: hidroxipropilmetilcelulosa, hipromelosa; polydextrose: polidextrosa
  distarch: dialmidón; gum base: goma base, base de goma; wax: cera; carnauba, candelilla; paraffin: parafina; resin: resina; rosin: colofonia
  mineral oil: aceite mineral; dimethylpolysiloxane: dimetilpolisiloxano, polidimetilsiloxano
  polyol: polialcohol, poliol, alcohol de azúcar; mannitol: manitol; xylitol: xilitol; erythritol: eritritol; isomalt: isomalt, isomalta, isomaltitol
  sorbitol, maltitol, lactitol; aspartame: aspartamo, aspartame; acesulfame k: acesulfamo/acesulfame/acesulfam k?
  sucralose: sucralosa; saccharin: sacarina; cyclamate: ciclamato; neotame: neotamo, neotame; thaumatin: taumatina
  steviol glycoside: glucósido/glicósido de esteviol/steviol, esteviósido, esteviol; rebaudioside: rebaudiósido a?
  neohesperidin: neohesperidina dc?
  enzyme: enzima; amylase: amilasa; lactase: lactasa; lipase: lipasa; protease: proteasa; invertase: invertasa; xylanase: xilanasa
  pectinase: pectinasa; hemicellulase: hemicelulasa; transglutaminase: transglutaminasa; papain: papaína; bromelain: bromelina
`;

export const additives = [
  classes,
  flavorsAndColors,
  emulsifiers,
  thickenersAndSweeteners,
];
