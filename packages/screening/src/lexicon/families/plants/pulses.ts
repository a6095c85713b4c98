import type { Family } from '../../family';

export const pulses: Family = [
  {
    type: 'pulse',
    is: ['soy'],
    entries: `
      soy, soya, soja, soybean, soyabean, soy/soya bean; edamame, mukimame < soy; soynut < soy
      tofu, bean curd, beancurd, soybean curd, doufu, tahu < soy; tempeh, tempe < soy; natto < soy
      yuba, tofu/beancurd skin, bean curd? skin/stick < soy; aburaage < soy; okara < soy
      kinako < soy; kuromame < soy; daizu < soy; leghemoglobin < soy
      douchi, fermented/salted/preserved black bean, preserved bean < soy
      textured vegetable protein, texturized vegetable protein, tvp < soy`,
  },
  {
    type: 'compound',
    is: ['soy'],
    entries: 'soy yogurt, soy/soya yogurt/yoghurt',
  },
  {
    type: 'pulse',
    is: ['lupin'],
    entries: 'lupin, lupine, lupini, lupino, tarwi, altramuz, tremoco, termis',
  },
  {
    type: 'pulse',
    is: [],
    entries: `
      bean; kidney bean, rajma, red/white kidney; pinto; navy bean, navy; haricot; cannellini
      borlotti, cranberry/roman/romano bean; flageolet; great northern; turtle bean, black turtle
      butter bean, butterbean, lima; runner bean; string bean; wax bean; snake bean, yardlong bean
      fava, faba, broad/field/horse bean; adzuki, azuki, aduki; mung, moong, mungbean; tepary
      mayocoba
      moth bean, moth dal/dhal, matki, dew bean; moth flour; hyacinth bean, lablab; winged bean
      cluster bean; frijoles; cowpea, cow pea, black eye/eyed pea/bean, blackeye, blackeyed, lobia
      pea, matar, vatana; marrowfat < pea; petit pois < pea; mangetout, mange tout, snow pea < pea
      snap pea, sugar snap, sugarsnap < pea
      pigeon pea, red gram, toor, tur, tuvar, arhar, gungo, gandules
      chickpea, chick pea, garbanzo, chana, channa, kabuli, bengal gram
      besan, gram flour < chickpea; aquafaba < chickpea
      black gram, urad, urad mogar, urid, urd, udad, matpe
      green gram; horse gram, horsegram, kulthi; lentil, masoor, masur; puy < lentil; beluga lentil
      coral lentil; dal, dhal, daal, dahl, dhall; carob, locust bean, carob bean; guar; mesquite
      alfalfa; vetch; red bean paste; mung bean paste; white bean paste`,
  },
  {
    type: 'compound',
    is: [],
    may: ['soy', 'lupin', 'peanut'],
    entries: 'legume, pulse',
  },
  {
    type: 'compound',
    is: [],
    may: ['barley_or_rye'],
    entries: 'sattu < chickpea',
  },
  { type: 'pantry', is: ['soy_oil'], entries: 'bean oil' },
];
