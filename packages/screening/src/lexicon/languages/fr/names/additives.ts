const classes = `
  additive: additif; agent; emulsifier: émulsifiant, agent émulsifiant, émulsif; emulsion: émulsion; solvent: solvant
  thickener: agent? épaississant; binder: agent? liant; gelling agent: agent? gélifiant; stabilizer: agent? stabilisant, stabilisateur
  glazing agent: agent d/de enrobage/glaçage/brillance/lustrage/satinage; humectant: agent? humectant; texturizer: texturant, agent de texture
  carrier: support, excipient; processing aid: auxiliaire technologique; release agent: agent de démoulage
  flavor enhancer: exhausteur, exhausteur/rehausseur/renforçateur de/d goût/saveur/arôme
  anticaking agent: agent? antiagglomérant, agent? anti agglomérant, antimottant
  flour treatment agent: agent de traitement de/des la? farine, agent de traitement; improver: améliorant
  dough conditioner: conditionneur de pâte; antifoaming agent: agent? antimoussant, antimousse; foaming agent: agent moussant
  preservative: agent? conservateur, agent de conservation; antioxidant: agent? antioxydant, antioxygène, anti oxydant/oxygène
  acid: acide; acidulant: agent? acidifiant, acidulant; acidity regulator: correcteur/régulateur d/de l? acidité/ph, correcteur acidité
  color: colorant, couleur; coloring food: denrée alimentaire? colorante, aliment colorant; sweetener: édulcorant, agent sucrant
  raising agent: poudre à lever, poudre/agent levant, agent de levage/levée/levuration, substance à lever
  firming agent: agent? affermissant/raffermissant; bulking agent: agent de charge; sequestrant: séquestrant
  emulsifying salt: sel de fonte, sel émulsifiant; propellant: gaz? propulseur; gas: gaz; packaging gas: gaz d/de emballage/conditionnement
  bleaching agent: agent de blanchiment; vitamin: vitamine; mineral: minéral, sel minéral; nutrient: nutriment
  trace element: oligo élément; prebiotic: prébiotique
`;

const flavors = `
  flavor: arôme, aromatisant, aromatisation, substance/préparation aromatisante, saveur naturelle, parfum; essence
  artificial flavor: arôme/saveur artificiel; flavored: aromatisé, goût, saveur, parfumé; style: façon, style; type
  substitute: substitut, succédané; vanillin: vanilline; ethyl vanillin: éthylvanilline; caffeine: caféine
  menthol, maltol, quinine, diacetyl; monosodium glutamate: glutamate monosodique, glutamate/monoglutamate de sodium
  glutamic acid: acide glutamique; guanylic acid: acide guanylique; inosinic acid: acide inosinique
  glutamate, guanylate, inosinate, ribonucleotide
`;

const colors = `
  carmine: carmin, cochenille, acide carminique; ponceau: ponceau 4r?, rouge cochenille a; indigo carmine: indigotine, carmin d'indigo
  plain caramel: caramel ordinaire; caramel color: colorant caramel, caramel colorant; ammonia caramel: caramel ammoniacal
  sulfite ammonia caramel: caramel au/de sulfite d'ammonium; caustic sulfite caramel: caramel de/au sulfite caustique
  curcumin: curcumine; chlorophyll: chlorophylle; chlorophyllin: chlorophylline; vegetable carbon: charbon végétal médicinal?
  carotenoid: caroténoïde; carotene: carotène; beta carotene: bêta carotène, bêtacarotène, provitamine a
  annatto: rocou, roucou, annatto, bixine, norbixine; capsanthin: capsanthine, capsorubine; lutein: lutéine
  apocarotenal: apocaroténal, apo 8? caroténal; canthaxanthin: canthaxanthine; zeaxanthin: zéaxanthine; astaxanthin: astaxanthine
  beetroot red: rouge de betterave, bétanine; anthocyanin: anthocyane, anthocyanine; tannin: tanin, tannin
  quinoline yellow: jaune de quinoléine; sunset yellow: jaune orangé s, jaune soleil; allura red: rouge? allura ac?
  patent blue: bleu patenté v?; brilliant blue: bleu brillant; silver: argent; gold: or; lake: laque
  lycopene, tartrazine, azorubine, carmoisine, erythrosine, fcf
`;

const fromFat = `
  lecithin: lécithine; glycerin: glycérine; glycerol: glycérol; glyceryl: glycéryle; fatty acid: acide gras
  mono and diglycerides: mono/monoglycéride et? diglycéride, mono et? di glycéride
  mono and diglycerides of fatty acids: mono/monoglycéride et? diglycéride d/des acide gras, mono et? di glycéride d/des acide gras
  sucrose ester: sucroester, sucroester d'acide gras; polyglycerol ester: ester polyglycérique; pgpr: pgpr, polyricinoléate
  sodium stearoyl lactylate: stéaroyl/stéaryl 2? lactylate de sodium; stearic acid: acide stéarique
  palmitic acid: acide palmitique; oleic acid: acide oléique; ascorbyl palmitate: palmitate d/de l? ascorbyle
  ammonium phosphatide: phosphatide d'ammonium; ester gum: gomme ester, ester glycérique de résine de bois; triacetin: triacétine
  glyceride, monoglyceride, diglyceride, sucroglyceride, polyglycerol, ester, stearoyl, lactylate, polysorbate
  stearate, monostearate, tristearate, oleate; sorbitan: sorbitan
`;

const enzymes = `
  rennet: présure, emprésuré; chymosin: chymosine; coagulant; papain: papaïne; bromelain: bromélaïne, broméline
  enzyme, lipase, protease, transglutaminase, amylase, lactase, invertase, xylanase, cellulase, hemicellulase
  pectinase, asparaginase; glucose oxidase: glucose? oxydase
`;

const thickeners = `
  gum: gomme; xanthan gum: xanthane, gomme de? xanthane/xanthan; guar gum: gomme/farine de? guar, farine de graine de guar
  locust bean gum: gomme de? caroube, gomme/farine de graine de caroube; gum arabic: gomme arabique, gomme d? acacia; acacia
  gellan gum: gellane, gomme de? gellane; tara gum: gomme de? tara; tragacanth: gomme? adragante; karaya
  agar: agar agar?, gélose; carrageenan: carraghénane, carraghénine, carragénine, carraghénate, carragénane
  processed eucheuma seaweed: algue? euchema/eucheuma transformée?; pectin: pectine; glucomannan: glucomannane
  cellulose gum: gomme cellulosique, gomme de cellulose; cyclodextrin: cyclodextrine
  alginate, cellulose, methylcellulose, carboxymethylcellulose, hydroxypropylmethylcellulose, hydroxypropylcellulose
  polydextrose, pullulan; wax: cire; carnauba wax: carnauba, cire de? carnauba; candelilla wax: cire de candelilla
  paraffin: paraffine, cire microcristalline; resin: résine; rosin: colophane; mineral oil: huile minérale; dimethylpolysiloxane
`;

const sweeteners = `
  acesulfame potassium: acésulfame k/potassium?, acésulfame de potassium; steviol glycoside: stéviol, glycoside/glucoside de stéviol
  saccharin: saccharine, saccharinate; thaumatin: thaumatine; neohesperidin: néohespéridine dc?; rebaudioside: rébaudioside a?
  polyol, sorbitol, mannitol, isomalt, maltitol, xylitol, erythritol, lactitol, aspartame, cyclamate, sucralose, neotame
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
