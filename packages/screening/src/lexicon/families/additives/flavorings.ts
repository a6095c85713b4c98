import type { Family } from '../../family';

export const flavorings: Family = [
  {
    type: 'additive',
    is: ['natural_flavor'],
    imitates: true,
    entries: `
      flavor, flavoring, favor, favour, favoring, favouring, \
        flavor/flavoring substance/agent/preparation/component/compound/base, aroma, flavorant`,
  },
  {
    type: 'additive',
    is: [],
    imitates: true,
    entries: 'artificial flavor, artificial flavor/flavoring substance/agent?',
  },
  {
    type: 'additive',
    is: ['natural_flavor'],
    entries: `
      natural and artificial flavor, natural and/or? artificial flavor/flavoring substance?; essence
      wonf; fragrance, perfume, parfum; grill flavor, grill flavoring; masking agent, masker`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      vanillin, vanilline; ethyl vanillin, ethylvanillin; maltol, e636; ethyl maltol, e637; menthol
      eucalyptol; thymol; anethole; eugenol; limonene, d limonene; citral; linalool; geraniol
      benzaldehyde; cinnamaldehyde, cinnamic aldehyde; terpene; gingerol; diacetyl; acetoin
      acetaldehyde; methyl salicylate; capsaicin; piperine, bioperine
      caffeine; theobromine; quinine; naringin
      menthone; carvone; cineol, cineole; cuminaldehyde; dihydrocoumarin`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      glutamic acid, e620; monosodium glutamate, mono? sodium glutamate, msg, ajinomoto, e621
      monopotassium glutamate, e622; calcium diglutamate, e623; monoammonium glutamate, e624
      magnesium diglutamate, e625; glutamate; zinc acetate, e650`,
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_animal'],
    from: '@origin, @microbe, tapioca, corn',
    entries: `
      guanylic acid, e626; disodium guanylate, sodium? guanylate, e627; dipotassium guanylate, e628
      calcium guanylate, e629; inosinic acid, e630; disodium inosinate, sodium? inosinate, e631
      dipotassium inosinate, e632; calcium inosinate, e633; calcium ribonucleotide, e634
      disodium ribonucleotide, ribonucleotide, ribotide, e635`,
  },
  {
    type: 'qualifier',
    is: [],
    imitates: true,
    entries:
      'flavored; style; type; substitute, replacer, replacement, alternative, analog, analogue',
  },
];
