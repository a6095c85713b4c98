import type { Family } from '../../family';

/** The pieces that chemical names are built from. None says anything of an animal or an allergen. */
export const chemicalWords: Family = [
  {
    type: 'additive',
    is: [],
    entries: `
      acetate; diacetate; adipate; aluminate; aluminosilicate, silicoaluminate; ascorbate; benzoate
      bicarbonate, bi carbonate; bisulfate; bitartrate; borate; bromate; butyrate; carbonate
      chelate; chloride; citrate; dioxide; erythorbate; ferrocyanide; fluoride; formate; fumarate
      gallate; gluconate; glycerophosphate; glycinate, bisglycinate; glycol; glycoside
      hydrochloride, hcl; monohydrochloride; hydroxide; iodate; iodide; lactate; lactone; malate
      molybdate; mononitrate; monophosphate; nitrate; nitrite; orthophosphate; oxide; peroxide
      phosphate; picolinate; polynicotinate, nicotinate; propionate, propanoate; selenate; selenite
      sesquicarbonate; silicate; sorbate; succinate; sulfate; tartrate; ammonia; hemicellulose
      polyvinyl acetate; isobutyrate; caprylic acid; capric acid; lauric acid; butyric acid
      linoleic acid; linolenic acid; ricinoleic acid
      triacetate; dichloride; edetate; saccharate; hexameta; tripoly; pteroyl; zeolite`,
  },
  // An acid's name is often shared with its neighbour's: "citric and malic acids".
  {
    type: 'additive',
    is: [],
    entries: `
      acetic; adipic; ascorbic; benzoic; citric; folic; fumaric; lactic; malic; pantothenic
      phosphoric; propionic, propanoic; sorbic; succinic; tartaric; diacetyltartaric
      monoacetyltartaric
      caprylic; capric; butyric`,
  },
  {
    type: 'qualifier',
    is: [],
    entries: `
      mono; di; tri; tetra; poly; alpha; beta; gamma; delta; dl; ortho; meta; hydro; hydroxy
      monosodium; disodium; trisodium; tetrasodium; pentasodium; monopotassium; dipotassium
      tripotassium; tetrapotassium; pentapotassium; monocalcium; dicalcium; tricalcium
      dimagnesium; trimagnesium; ammonium; monoammonium; diammonium; dihydrogen
      ferrous; ferric; cupric; chromic; manganous; stannous; elemental; electrolytic; chelated
      monobasic; dibasic; tribasic; anhydrous; hydrate; monohydrate; dihydrate; trihydrate
      heptahydrate; tetrahydrate; pentahydrate; hexahydrate; decahydrate; benzyl; diol; fructo
      gluco; oligo; short chain; methyl; dimethyl; ethyl; propyl; isopropyl; butyl; acetyl
      monoacetyl; ascorbyl; octenyl; propylene
      carboxy; carboxymethyl; hydroxypropyl; polyoxyethylene; microcrystalline; colloidal; amorphous
      acetylated; amidated; ammoniated; brominated; butylated; esterified; ethoxylated; hydroxylated
      oxidized; phosphated; glacial; acidic; alkaline; ionic; buffered; crosslinked, cross linked
      ph; usp; potassic; sodic; calcic; ethylic; cuprous; hydroxyethyl; glucosyl; aqueous; tert`,
  },
  {
    type: 'qualifier',
    is: [],
    international: true,
    entries: 'b; c; e; k; l; s; vit',
  },
];
