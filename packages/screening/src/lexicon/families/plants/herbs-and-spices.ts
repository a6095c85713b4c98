import type { Family } from '../../family';

export const herbsAndSpices: Family = [
  {
    type: 'herb',
    is: ['mustard'],
    entries: `
      mustard, mustardseed, rai, sarson; mustard flour < mustard; grain mustard < mustard
      karashi < mustard; gai choy < mustard; takana < mustard; zha cai < mustard`,
  },
  {
    type: 'herb',
    is: [],
    entries: `
      herb, herbal; basil; tulsi, holy basil < basil; parsley; coriander, cilantro, dhania, dhaniya
      culantro; dill, dillweed, dill weed; fennel, saunf; chervil; tarragon; oregano; marjoram
      thyme; rosemary; sage; bay, bayleaf, laurel, tejpatta, tej patta; lovage; mint, pudina
      peppermint < mint; spearmint < mint; cornmint < mint; lemongrass, lemon grass
      lemon balm, melissa; lemon myrtle, myrtle
      verbena, lemon verbena, vervain; hyssop; borage; angelica; epazote; shiso, perilla; pandan
      curry leaf, curry leaves, kadi patta; kaffir, makrut; fenugreek, methi, kasuri/kasoori methi
      herbes de provence, herb de provence; fines herbes; wintergreen; saltbush; bee balm
      fennel pollen`,
  },
  {
    type: 'herb',
    is: [],
    entries: `
      pepper; peppercorn, pepper corn < pepper; kali mirch < pepper; peppered < pepper
      pippali, pipal; cubeb; sansho; grain of paradise, alligator pepper; pepperberry
      paprika, paprica, pimenton; cayenne < chili; gochugaru < chili
      espelette < chili; aleppo < chili; cumin, cummin, comino, jeera, zeera; caraway
      anise, aniseed; star anise, badian; ajwain, ajowan, carom, carrom, bishop seed/weed
      nigella, kalonji, black seed; cardamom, cardamon, elaichi, elachi; clove, laung
      cinnamon, dalchini; cassia, taj; nutmeg, jaiphal; mace, javitri; allspice, all spice; juniper
      ginger, adrak, sonth; galangal, galanga; fingerroot, krachai; zedoary; kencur
      turmeric, tumeric, haldi, curcuma; saffron, kesar; sumac, sumach; horseradish, horse radish
      stone flower, dagad phool; nagkesar
      vanilla, vanila, vanilla bean/pod, bourbon vanilla, vanilla bourbon; tonka
      vanilla speck, vanilla bean speck, vanilla bean? caviar < vanilla
      licorice root, liquorice root, mulethi; licorice extract, liquorice extract
      licorice powder, liquorice powder`,
  },
  // Usually sold cut with something cheaper.
  {
    type: 'compound',
    is: [],
    may: ['wheat'],
    entries: 'asafoetida, asafetida, hing',
  },
  { type: 'compound', is: [], may: ['mustard'], entries: 'wasabi' },
  {
    type: 'herb',
    is: ['minor_nut'],
    entries: 'mahlab, mahleb; pink peppercorn, pink pepper',
  },
  {
    type: 'pantry',
    is: ['carrier_alcohol'],
    entries: `
      vanilla extract, bourbon? vanilla bean/pod? extract/essence/extractive, \
        vanilla bourbon/natural/pure extract, extract/essence/extractive of vanilla < vanilla
      vanilla paste, vanilla bean paste < vanilla; tincture`,
  },
];
