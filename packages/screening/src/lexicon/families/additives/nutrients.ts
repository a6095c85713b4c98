import type { Family } from '../../family';

export const nutrients: Family = [
  {
    type: 'additive',
    is: [],
    entries: `
      vitamin a, vit a, retinol, retinyl; palmitate; vitamin b, b vitamin
      thiamin, thiamine, vitamin b1; riboflavin, riboflavine, lactoflavin, vitamin b2, e101; e106
      niacin, niacine, nicotinic acid, vitamin b3/pp, e375; niacinamide, nicotinamide
      pantothenic acid, pantothenate, d calcium? pantothenate, vitamin b5; panthenol, d panthenol
      pyridoxine, pyridoxin, pyridoxal, vitamin b6; biotin, d biotin, vitamin b7/h
      folic acid, folate, folacin, vitamin b9; methylfolate, methyltetrahydrofolate
      pteroylmonoglutamic acid
      cobalamin, cyanocobalamin, methylcobalamin, mecobalamin, hydroxocobalamin, vitamin b12
      ascorbic acid, absorbic/asorbic acid, vitamin/vit c, e300
      ergocalciferol, vitamin/vit d2, vitamin d 2
      vitamin e, vit e, tocopheryl, d/dl alpha tocopheryl; tocotrienol
      vitamin k, vit k, phylloquinone, phytonadione, phytomenadione, vitamin k1
      menaquinone, vitamin k2; choline, e1001; inositol, myo inositol; paba; betaine; citicoline
      menadione`,
  },
  {
    type: 'additive',
    is: [],
    international: true,
    entries: 'b1; b2; b3; b5; b6; b7; b8; b9; b12; d2; k1; k2',
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_not_vegan'],
    from: '@origin, lichen, algae, mushroom, ergocalciferol, d2',
    entries:
      'vitamin d, vit d, calciferol; cholecalciferol, colecalciferol, vitamin/vit d3',
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_not_vegan'],
    from: '@origin, lichen, algae',
    international: true,
    entries: 'd; d3',
  },
  {
    type: 'additive',
    is: [],
    entries: `
      iron; calcium; sodium; potassium; magnesium; zinc; copper; manganese; selenium; chromium
      molybdenum; iodine; phosphorus, phosphorous; boron; vanadium; silicon; titanium; nickel
      lithium; carbon; trace mineral, trace element, marine/sea/ocean mineral`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      lysine, e642; methionine; selenomethionine; threonine; tryptophan; phenylalanine; histidine
      arginine; glutamine; alanine; aspartic acid, aspartate; asparagine; citrulline; ornithine
      theanine; taurine; carnitine; creatine; gaba; glutathione
      glucuronolactone, d glucuronolactone; coenzyme q10, coq10, ubiquinone; lipoic acid; melatonin
      msm, methylsulfonylmethane; polyphenol; flavonoid, bioflavonoid; flavanol; catechin, egcg
      quercetin; rutin; hesperidin; resveratrol; betalain`,
  },
  // These can be extracted from feathers, hair or hides.
  {
    type: 'additive',
    is: [],
    usually: ['maybe_animal'],
    from: '@origin, @microbe, corn',
    entries: `
      cysteine, l cysteine, l? cysteine hydrochloride/hcl/monohydrochloride, e920, e910
      cystine, l cystine, e921; glycine, e640; leucine, l leucine, e641; isoleucine, l isoleucine
      valine, l valine; tyrosine, l tyrosine; proline, l proline; hydroxyproline; serine, l serine
      bcaa, branched chain amino acid`,
  },
  {
    type: 'form',
    is: [],
    usually: ['maybe_animal', 'maybe_soy'],
    from: '@origin, @grain, @pulse, @dairy, @meat, @seafood, milk, coconut, collagen',
    entries: 'amino acid, amino; peptide, dipeptide, tripeptide; peptone',
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_soy'],
    from: 'soy, clover',
    entries: 'isoflavone; nattokinase',
  },
  {
    type: 'additive',
    is: [],
    may: ['crustacean'],
    from: '@origin',
    entries: 'chitosan; chitin; glucosamine',
  },
];
