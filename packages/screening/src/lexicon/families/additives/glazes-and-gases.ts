import type { Family } from '../../family';

export const glazesAndGases: Family = [
  {
    type: 'additive',
    is: [],
    entries: `
      dimethylpolysiloxane, polydimethylsiloxane, dimethyl? polysiloxane, dimethicone, \
        simethicone, silicone, dmps, e900
      candelilla wax, candelilla, e902; carnauba wax, carnauba, carnuba wax?, e903
      paraffin, paraffin/microcrystalline/petroleum wax, e905; mineral oil, paraffin oil, e905a
      petrolatum, petroleum jelly, e905b; benzoin, e906; hydrogenated poly 1 decene, e907
      rice bran wax, e908; montan wax, e912; polyethylene wax, e914; rosin, colophony, e915`,
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_not_vegan'],
    from: '@origin, @seed, @fruit, soy, rice, cane',
    entries: 'wax',
  },
  {
    type: 'additive',
    is: [],
    may: ['shellac'],
    entries: 'resin; waxed; polishing',
  },
  {
    type: 'compound',
    is: [],
    may: ['maybe_animal', 'soy'],
    entries: 'gum base, gumbase, chewing gum base',
  },
  {
    type: 'additive',
    is: [],
    entries: `
      carbon dioxide, co2, carbonic acid, e290; argon, e938; helium, e939; nitrogen, e941
      nitrous oxide, e942; butane, e943; isobutane, e943b; propane, e944; oxygen, e948
      hydrogen, e949; ozone; carbon monoxide; carbonation
      calcium iodate, e916; potassium iodate, e917; potassium persulfate, e922
      ammonium persulfate, e923; potassium bromate, e924; chlorine, e925; chlorine dioxide, e926
      azodicarbonamide, ada, e927, e927a; carbamide, urea, e927b; benzoyl peroxide, e928
      calcium peroxide, e930; triethyl citrate, e1505; e1503 < castor; benzyl alcohol, e1519
      isopropyl alcohol, isopropanol; propylene glycol, monopropylene glycol, propanediol, e1520
      polyethylene glycol, macrogol, peg, e1521`,
  },
];
