import type { Family } from '../../family';

/** Latin names. A genus stands alone only where all of its edible species mean the same. */
export const plantSpecies: Family = [
  {
    type: 'grain',
    is: ['wheat'],
    international: true,
    entries:
      'triticum, triticum aestivum/vulgare/durum/spelta/turgidum/dicoccum/monococcum < wheat',
  },
  {
    type: 'grain',
    is: ['barley_or_rye'],
    international: true,
    entries:
      'hordeum, hordeum vulgare/distichon < barley; secale, secale cereale < rye',
  },
  {
    type: 'grain',
    is: ['oats'],
    international: true,
    entries: 'avena sativa < oat',
  },
  {
    type: 'pulse',
    is: ['soy'],
    international: true,
    entries: 'glycine max, glycine soja < soy',
  },
  {
    type: 'pulse',
    is: ['lupin'],
    international: true,
    entries: 'lupinus, lupinus albus/angustifolius/luteus/mutabilis < lupin',
  },
  {
    type: 'nut',
    is: ['peanut'],
    international: true,
    entries: 'arachis hypogaea < peanut',
  },
  {
    type: 'nut',
    is: ['tree_nut'],
    international: true,
    entries: `
      prunus dulcis, prunus? amygdalus dulcis/amara? < almond; corylus, corylus avellana < hazelnut
      juglans, juglans regia/nigra < walnut; anacardium, anacardium occidentale < cashew
      pistacia, pistacia vera < pistachio; carya, carya illinoinensis < pecan
      pinus pinea < pine nut; bertholletia, bertholletia excelsa < brazil nut
      macadamia integrifolia, macadamia ternifolia < macadamia`,
  },
  {
    type: 'seed',
    is: ['sesame'],
    international: true,
    entries: 'sesamum, sesamum indicum < sesame',
  },
  {
    type: 'vegetable',
    is: ['celery'],
    international: true,
    entries: 'apium, apium graveolens < celery',
  },
  {
    type: 'herb',
    is: ['mustard'],
    international: true,
    entries:
      'sinapis, sinapis alba, brassica juncea/nigra/alba/hirta < mustard',
  },
  {
    type: 'seed',
    is: [],
    international: true,
    entries: `
      helianthus, helianthus annuus < sunflower; salvia hispanica < chia
      linum, linum usitatissimum < flax; cannabis sativa < hemp
      carthamus, carthamus tinctorius < safflower; brassica napus < rapeseed
      butyrospermum, butyrospermum parkii, vitellaria paradoxa < shea
      shorea robusta, shorea stenoptera; theobroma, theobroma cacao < cocoa
      plantago, plantago ovata < psyllium; ricinus communis < castor
      papaver somniferum < poppy; simmondsia chinensis < jojoba`,
  },
  {
    type: 'grain',
    is: [],
    international: true,
    entries: `
      oryza, oryza sativa < rice; zea mays < corn; chenopodium quinoa < quinoa
      fagopyrum, fagopyrum esculentum < buckwheat`,
  },
  {
    type: 'fruit',
    is: [],
    international: true,
    entries: `
      cocos nucifera < coconut; elaeis, elaeis guineensis < palm; olea europaea < olive
      citrus sinensis, citrus aurantium dulcis? < orange; citrus limon < lemon
      citrus aurantifolia < lime; malus domestica, pyrus malus < apple
      mangifera, mangifera indica < mango; carica papaya < papaya
      punica granatum < pomegranate; persea americana, persea gratissima < avocado
      vaccinium, vaccinium myrtillus/macrocarpon; sambucus, sambucus nigra; euterpe oleracea
      lycium barbarum; malpighia, malpighia glabra; rosa canina; phoenix dactylifera
      tamarindus indica; emblica, emblica officinalis, phyllanthus emblica; siraitia grosvenorii
      garcinia cambogia, garcinia indica
      hippophae rhamnoides; sorbus aucuparia; momordica charantia; ziziphus
      musa paradisiaca, musa acuminata < banana; ananas comosus < pineapple`,
  },
  {
    type: 'fruit',
    is: ['grape'],
    international: true,
    entries: 'vitis vinifera < grape',
  },
  {
    type: 'herb',
    is: [],
    international: true,
    entries: `
      zingiber, zingiber officinale < ginger; curcuma longa < turmeric
      piper nigrum, piper longum < pepper; cuminum, cuminum cyminum < cumin
      coriandrum, coriandrum sativum < coriander
      foeniculum, foeniculum vulgare < fennel; allium sativum < garlic; allium cepa < onion
      capsicum annuum, capsicum frutescens
      cinnamomum, cinnamomum verum/zeylanicum/cassia/tamala/burmannii
      elettaria, elettaria cardamomum; syzygium, syzygium aromaticum; myristica, myristica fragrans
      crocus sativus; nigella sativa; trachyspermum ammi; trigonella, trigonella foenum graecum
      mentha, mentha piperita/arvensis/spicata < mint
      ocimum, ocimum sanctum/basilicum/tenuiflorum < basil
      rosmarinus, rosmarinus officinalis; salvia officinalis; thymus vulgaris
      origanum, origanum vulgare; melissa officinalis; lavandula, lavandula angustifolia
      matricaria, matricaria recutita/chamomilla, chamomilla recutita < chamomile
      echinacea purpurea < echinacea; glycyrrhiza, glycyrrhiza glabra; vanilla planifolia < vanilla
      camellia, camellia sinensis < tea; coffea, coffea arabica/canephora < coffee; paullinia cupana
      ilex paraguariensis; aspalathus linearis; humulus lupulus; hibiscus sabdariffa
      stevia rebaudiana, stevia rebaudiana bertoni
      panax; withania, withania somnifera; rhodiola rosea; bacopa monnieri; centella asiatica
      tinospora cordifolia; asparagus racemosus; terminalia chebula, terminalia bellirica/arjuna
      azadirachta indica; moringa oleifera; aloe barbadensis; lepidium meyenii; silybum marianum
      taraxacum officinale; urtica dioica; cichorium intybus; acacia senegal, acacia seyal
      bixa orellana; daucus carota < carrot; beta vulgaris < beet; solanum tuberosum < potato
      solanum lycopersicum < tomato
      cymbopogon, cymbopogon/andropogon citratus < lemongrass; equisetum, equisetum arvense
      murraya koenigii; clitoria ternatea; kaempferia; amomum`,
  },
  {
    type: 'vegetable',
    is: [],
    international: true,
    entries: `
      agaricus, agaricus bisporus/blazei < mushroom; boletus, boletus edulis < mushroom
      lentinula, lentinula/lentinus edodes < mushroom
      pleurotus, pleurotus ostreatus/eryngii < mushroom
      suillus, suillus luteus < mushroom; cantharellus, cantharellus cibarius < mushroom
      ganoderma, ganoderma lucidum < mushroom; hericium, hericium erinaceus < mushroom
      pholiota, pholiota nameko/mutabilis < mushroom
      auricularia, auricularia polytricha < mushroom
      inonotus obliquus; cordyceps militaris, cordyceps sinensis
      aphanizomenon, aphanizomenon flos aquae
      tuber aestivum, tuber melanosporum/magnatum/borchii
      arthrospira, arthrospira/spirulina platensis; chlorella vulgaris
      ascophyllum, ascophyllum nodosum; laminaria, laminaria digitata/japonica
      undaria, undaria pinnatifida; porphyra; palmaria palmata
      lithothamnium, lithothamnion, lithothamnium/lithothamnion calcareum; chondrus crispus; fucus
      dunaliella, dunaliella salina; haematococcus, haematococcus pluvialis; eucheuma; gracilaria`,
  },
];
