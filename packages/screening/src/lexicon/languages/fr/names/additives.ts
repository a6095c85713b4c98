const classes = `
  acid: acide
  acidity regulator: correcteur/régulateur d/de l? acidité/ph, correcteur acidité, correcteur
  acidity regulator: régulateur; acidulant: agent? acidifiant, acidulant; additive: additif
  anticaking agent: agent? antiagglomérant, agent? anti agglomérant, antimottant
  antifoaming agent: agent? antimoussant, antimousse
  antioxidant: agent? antioxydant, antioxygène, anti oxydant/oxygène; binder: agent? liant
  bleaching agent: agent de blanchiment; bulking agent: agent de charge; carrier: support, excipient
  color: colorant, couleur, colorant de la? croûte
  coloring food: denrée alimentaire? colorante, aliment colorant
  dough conditioner: conditionneur de pâte; emulsifier: émulsifiant, agent émulsifiant, émulsif
  emulsifying salt: sel de fonte, sel émulsifiant; emulsion: émulsion
  firming agent: agent? affermissant/raffermissant
  flavor enhancer: exhausteur, exhausteur/rehausseur/renforçateur de/d goût/saveur/arôme
  flour treatment agent: agent de? traitement de/des la? farine, agent de traitement
  foaming agent: agent moussant; gas: gaz; gelling: gélifié; gelling agent: agent? gélifiant
  glazing agent: agent d/de enrobage/glaçage/brillance/lustrage/satinage, agent de polissage
  humectant: agent? humectant; improver: améliorant; mineral: minéral, sel minéral
  nutrient: nutriment; packaging gas: gaz d/de emballage/conditionnement; prebiotic: prébiotique
  preservative: agent? conservateur, agent de conservation, conservateur de la? croûte
  processing aid: auxiliaire technologique; propellant: gaz? propulseur
  raising agent: poudre à? lever, poudre/agent levant, agent de levage/levée/levuration
  raising agent: substance à lever; release agent: agent de démoulage, agent de graissage/séparation
  sequestrant: séquestrant; solvent: solvant; stabilizer: agent? stabilisant, stabilisateur
  sweetener: édulcorant, agent sucrant; texturizer: texturant, agent de texture
  thickener: agent? épaississant, épaissisant, épaissant; trace element: oligo élément
  vitamin: vitamine

  agent
`;

const flavors = `
  anethole: anéthol; artificial flavor: arôme/saveur artificiel; caffeine: caféine
  ethyl vanillin: éthylvanilline
  flavor: arôme, aromatisant, aromatisation, substance/préparation aromatisante, saveur, parfum
  flavored: aromatisé, goût, parfumé; glutamic acid: acide glutamique
  guanylic acid: acide guanylique; inosinic acid: acide inosinique
  monosodium glutamate: glutamate monosodique, glutamate/monoglutamate de sodium
  natural flavor: arôme naturel; natural flavor of: arôme naturel de/d; style: façon, style
  substitute: substitut, succédané, simili, imitation; vanillin: vanilline

  diacetyl, essence, glutamate, guanylate, inosinate, maltol, menthol, quinine, ribonucleotide, type
`;

const colors = `
  allura red: rouge? allura ac?, rouge no 40; ammonia caramel: caramel ammoniacal
  annatto: rocou, roucou, annatto, bixine, norbixine; anthocyanin: anthocyane, anthocyanine
  apocarotenal: apocaroténal, apo 8? caroténal; astaxanthin: astaxanthine
  beetroot red: rouge de betterave, bétanine
  beta carotene: bêta carotène, bêtacarotène, provitamine a
  brilliant blue: bleu brillant, bleu no 1; canthaxanthin: canthaxanthine
  capsanthin: capsanthine, capsorubine; caramel color: colorant caramel, caramel colorant
  carmine: carmin, cochenille, acide carminique; carotene: carotène; carotenoid: caroténoïde
  caustic sulfite caramel: caramel de/au sulfite caustique; chlorophyll: chlorophylle
  chlorophyllin: chlorophylline; curcumin: curcumine; gold: or
  indigo carmine: indigotine, carmin d'indigo; lake: laque; lutein: lutéine
  natural red: rouge naturel; patent blue: bleu patenté v?; plain caramel: caramel ordinaire
  ponceau: ponceau 4r?, rouge cochenille a; quinoline yellow: jaune de quinoléine; silver: argent
  sulfite ammonia caramel: caramel au/de sulfite d'ammonium
  sunset yellow: jaune orangé s, jaune soleil, jaune no 6; tannin: tanin, tannin
  tartrazine: jaune no 5, tartrazine; vegetable carbon: charbon végétal médicinal?
  zeaxanthin: zéaxanthine

  azorubine, carmoisine, erythrosine, fcf, lycopene
`;

const fromFat = `
  ammonium phosphatide: phosphatide d'ammonium; ascorbyl palmitate: palmitate d/de l? ascorbyle
  ester gum: gomme ester, ester glycérique de résine de bois; fatty acid: acide gras
  glycerin: glycérine; glycerol: glycérol; glyceryl: glycéryle; lecithin: lécithine
  mono and diglycerides: mono/monoglycéride et? diglycéride, mono et? di glycéride
  mono and diglycerides of fatty acids: mono/monoglycéride et? diglycéride d/des acide gras
  mono and diglycerides of fatty acids: mono et? di glycéride d/des acide gras
  oleic acid: acide oléique; palmitic acid: acide palmitique
  pgpr: pgpr, polyricinoléate, polyricinoléate de polyglycérol
  polyglycerol ester: ester polyglycérique; salt of fatty acid: sel d'acide gras
  sodium stearoyl lactylate: stéaroyl/stéaryl 2? lactylate de sodium
  sorbitan monolaurate: monolaurate de sorbitane; stearic acid: acide stéarique
  sucrose ester: sucroester, sucroester d'acide gras; triacetin: triacétine

  datem, diglyceride, distearate, ester, glyceride, lactylate, monoglyceride, monooleate
  monostearate, oleate, polyglycerol, polysorbate, sorbitan, stearate, stearoyl, sucroglyceride
  tristearate
`;

const enzymes = `
  bromelain: bromélaïne, broméline; chymosin: chymosine; glucose oxidase: glucose? oxydase
  papain: papaïne; rennet: présure, emprésuré, enzyme coagulante

  amylase, asparaginase, cellulase, coagulant, enzyme, hemicellulase, invertase, lactase, lipase
  pectinase, protease, transglutaminase, xylanase
`;

const thickeners = `
  agar: agar agar?, gélose; candelilla wax: cire de candelilla
  carnauba wax: carnauba, cire de? carnauba
  carrageenan: carraghénane, carraghénine, carragénine, carraghénate, carragénane
  cellulose gum: gomme cellulosique, gomme de cellulose; cyclodextrin: cyclodextrine
  gellan gum: gellane, gomme de? gellane; glucomannan: glucomannane
  guar gum: gomme/farine de? guar, farine de graine de guar; gum: gomme
  gum arabic: gomme arabique, gomme d? acacia
  locust bean gum: gomme de? caroube, gomme/farine de graine de caroube; mineral oil: huile minérale
  paraffin: paraffine, cire microcristalline; pectin: pectine nh?
  processed eucheuma seaweed: algue? euchema/eucheuma transformée?; resin: résine; rosin: colophane
  tara gum: gomme de? tara; tragacanth: gomme? adragante; wax: cire
  xanthan gum: xanthane, gomme de? xanthane/xanthan

  acacia, alginate, carboxymethylcellulose, cellulose, dimethylpolysiloxane, hydroxypropylcellulose
  hydroxypropylmethylcellulose, karaya, methylcellulose, polydextrose, pullulan
`;

const sweeteners = `
  acesulfame potassium: acésulfame k/potassium?, acésulfame de potassium
  cyclamate: acide cyclamique, cyclamate; glycyrrhizin: glycyrrhizine
  neohesperidin: néohespéridine dc?; rebaudioside: rébaudioside a?
  saccharin: saccharine, saccharinate; steviol glycoside: stéviol, glycoside/glucoside de stéviol
  sugar alcohol: polyalcool, alcool de sucre; thaumatin: thaumatine

  advantame, aspartame, erythritol, isomalt, lactitol, maltitol, mannitol, neotame, polyol, sorbitol
  sucralose, xylitol
`;

export const additives = [
  classes,
  flavors,
  colors,
  fromFat,
  enzymes,
  thickeners,
  sweeteners,
];
