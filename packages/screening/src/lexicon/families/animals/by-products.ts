import type { Family } from '../../family';

/** Insects, and what is taken from animals other than flesh, milk and eggs. */
export const byProducts: Family = [
  {
    type: 'meat',
    is: ['animal_part'],
    entries: `
      animal; mammal, mammalian; cowhide; rawhide; ossein; keratin; elastin; placenta; feather
      antler, velvet antler; hoof, hooves; bone char, bone/ivory black; bone meal, bonemeal
      bird nest, swallow nest`,
  },
  {
    type: 'additive',
    is: ['animal_part'],
    entries: `
      bone phosphate, edible bone phosphate, e542; bile, ox bile; cholic acid, e1000
      pancreatin, pancreas, pancreatic; trypsin; chymotrypsin; castoreum; civet; musk; ambergris
      spermaceti, e909; tallowate`,
  },
  {
    type: 'additive',
    is: ['animal_rennet'],
    entries: `
      animal rennet, calf/calves/veal/bovine/beef/cow/lamb/kid/goat/sheep rennet
      traditional rennet, natural rennet; pepsin; abomasum`,
  },
  {
    type: 'meat',
    is: ['blood'],
    entries: `
      blood; plasma; hemoglobin, haemoglobin; heme iron, haem iron; fibrinogen, fibrin; thrombin
      serum albumin, blood albumin`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['gelatin'],
    entries: 'aspic; jello, jell o',
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_animal'],
    from: '@origin, cellulose, hypromellose, pullulan, tapioca',
    entries: 'capsule; softgel, soft gel, gelcap, gel cap',
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_animal'],
    from: '@origin, olive',
    entries: `
      hyaluronic acid, hyaluronate; squalene, squalane; arachidonic acid, ara
      nucleotide; adenosine; cytidine; guanosine; inosine; uridine
      hydroxyapatite`,
  },
  {
    type: 'additive',
    is: ['animal_part'],
    may: ['fish'],
    entries: 'chondroitin',
  },
  {
    type: 'pantry',
    is: ['insect'],
    entries: `
      insect; cricket, house cricket; grasshopper, chapulines; locusts, migratory locust; mealworm
      silkworm; buffalo worm; mopane worm; agave worm, maguey worm; larva, larvae
      grub, witchetty grub; pupa, pupae; ants; escamoles; termite; beetle; cicada; caterpillar
      soldier fly; ant egg; scorpion; kermes; lac dye
      silk protein, silk powder, sericin`,
  },
  {
    type: 'pantry',
    is: ['insect'],
    international: true,
    entries: `
      acheta, acheta domesticus; tenebrio, tenebrio molitor; locusta, locusta migratoria
      alphitobius, alphitobius diaperinus; gryllodes, gryllodes sigillatus; bombyx, bombyx mori
      dactylopius, dactylopius coccus, coccus cacti`,
  },
  {
    type: 'additive',
    is: ['shellac'],
    entries: `
      shellac, e904, lac, lac resin, gum lac, resin glaze, confectioner resin, \
        confectioner/confectionery/confectionary/resinous/pharmaceutical/food/candy/natural glaze`,
  },
  {
    type: 'pantry',
    is: ['honey'],
    entries: `
      honey; honeyed < honey; manuka < honey; honeydew honey; comb honey; shahad < honey`,
  },
  {
    type: 'pantry',
    is: ['bee_product'],
    entries: 'bee; royal jelly; propolis; pollen, bee pollen; bee bread',
  },
  {
    type: 'additive',
    is: ['bee_product'],
    entries: 'beeswax, bee wax, white/yellow wax, cera alba/flava, e901',
  },
  {
    type: 'additive',
    is: ['wool_grease'],
    entries: 'lanolin, e913, sheep? wool fat/grease/wax/oil, sheep? wool',
  },
];
