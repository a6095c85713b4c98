import type { Family } from '../../family';

export const preservatives: Family = [
  {
    type: 'additive',
    is: ['sulphite'],
    entries: `
      sulfite, sulfiting agent?, sulfited
      sulfur dioxide, sulfer dioxide, sulfurous acid/anhydride, so2, e220 < sulfite
      sulfured, sulfurized < sulfite; bisulfite, hydrogen sulfite < sulfite
      hydrosulfite, dithionite < sulfite
      metabisulfite, meta bisulfite, disulfite, pyrosulfite, campden < sulfite
      sodium sulfite, e221 < sulfite; sodium bisulfite, sodium hydrogen sulfite, e222 < sulfite
      sodium metabisulfite, e223 < sulfite; potassium metabisulfite, e224 < sulfite
      potassium sulfite, e225 < sulfite; calcium sulfite, e226 < sulfite
      calcium bisulfite, calcium hydrogen sulfite, e227 < sulfite
      potassium bisulfite, potassium hydrogen sulfite, e228 < sulfite`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      sorbic acid, e200; sodium sorbate, e201; potassium sorbate, e202; calcium sorbate, e203
      benzoic acid, e210; sodium benzoate, benzoate of soda, e211; potassium benzoate, e212
      calcium benzoate, e213; paraben, hydroxybenzoate, parahydroxybenzoate; heptylparaben, e209
      ethylparaben, e214; e215; propylparaben, e216; e217; methylparaben, e218; e219; biphenyl, e230
      orthophenyl phenol, e231; e232; thiabendazole, e233; imazalil; pyrimethanil; nisin, e234
      natamycin, pimaricin, e235; formic acid, e236
      sodium formate, e237; calcium formate, e238; hexamine, hexamethylene tetramine, e239
      dimethyl dicarbonate, e242; ethyl lauroyl arginate, lauric arginate, e243; glycolipid, e246
      potassium nitrite, e249; sodium nitrite, e250; sodium nitrate, e251
      potassium nitrate, saltpeter, saltpetre, e252; propionic acid, e280; sodium propionate, e281
      calcium propionate, e282; potassium propionate, e283; boric acid, e284
      borax, sodium tetraborate, e285; polylysine`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      sodium ascorbate, e301; calcium ascorbate, e302; potassium ascorbate, e303
      tocopherol, e306; alpha tocopherol, d/dl alpha tocopherol, e307; gamma tocopherol, e308
      delta tocopherol, e309; propyl gallate, e310; octyl gallate, e311; dodecyl gallate, e312
      guaiac resin, e314; erythorbic acid, isoascorbic acid, e315
      sodium erythorbate, sodium isoascorbate, e316
      tbhq, tert/tertiary? butylhydroquinone, tert/tertiary butyl hydroquinone, e319
      bha, butylated hydroxyanisole, butylated hydroxy anisole, e320
      bht, butylated hydroxytoluene, butylated hydroxy toluene, e321; ethoxyquin, e324
      isopropyl citrate, e384; edta, ethylenediaminetetraacetate, ethylene diamine tetra acetate
      calcium disodium edta, e385; disodium edta, e386; thiodipropionic acid, e388; e392 < rosemary
      hexylresorcinol, e586`,
  },
  { type: 'additive', is: ['sulphited'], entries: 'sulfur' },
];
