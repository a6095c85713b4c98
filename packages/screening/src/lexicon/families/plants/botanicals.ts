import type { Family } from '../../family';

/** Cocoa, coffee, teas, flowers, woods and the plants of herbal blends. */
export const botanicals: Family = [
  {
    type: 'herb',
    is: [],
    entries: `
      cocoa, cacao, cacoa, cocoa/cacao bean; cocoa butter, cacao butter < cocoa
      cocoa mass, cocoamass, cocoa/cacao bean paste, cocoa/cacao/chocolate liquor, \
        unsweetened chocolate < cocoa
      coffee, coffee bean; espresso < coffee; arabica < coffee; robusta < coffee
      cascara, coffeefruit, coffeeberry < coffee
      kola, kola/cola nut; guarana; yerba mate, yerba, mate; guayusa; yaupon
      tea; matcha < tea; sencha < tea; oolong < tea; hojicha < tea; darjeeling < tea; assam < tea
      pekoe, orange pekoe < tea; earl grey < tea; pu erh, puerh < tea; lapsang souchong < tea
      rooibos, redbush; honeybush, honey bush`,
  },
  {
    type: 'herb',
    is: [],
    entries: `
      botanical; chamomile, camomile; echinacea; hibiscus, roselle; rose; rosewater < rose; lavender
      jasmine; elderflower; violet; marigold, calendula, tagetes; cornflower; chrysanthemum
      osmanthus; linden, limeflower; honeysuckle; passionflower; butterfly pea; gardenia; geranium
      lilac; lily; magnolia; mallow; marshmallow root; marshmallow leaf; meadowsweet; nasturtium
      neroli; kewra, kewda; orris; peony; primrose, evening primrose; sakura; heather; clover
      wildflower; yarrow; ylang ylang; vetiver, khus`,
  },
  {
    type: 'herb',
    is: [],
    entries: `
      aloe, aloe vera; ginseng; eleuthero, siberian ginseng; ginkgo, gingko, ginkgo/gingko biloba
      ashwagandha; astragalus; rhodiola; bacopa, brahmi; gotu kola; shatavari; giloy, guduchi; neem
      haritaki, harad; bibhitaki; triphala; gymnema; boswellia, frankincense; myrrh
      tribulus, gokshura; garcinia; dandelion; nettle; thistle
      milk thistle; valerian; hop; lupulin; gentian; wormwood; mugwort; horehound
      horsetail, shave grass
      mullein; st john wort; skullcap; damiana; kava; feverfew; goldenseal; eyebright; catnip
      burnet; cowslip; speedwell; lady mantle; sarsaparilla; sassafras; cinchona; quassia
      quillaia, quillaja, saponaria, e999; yucca; saw palmetto; slippery elm; cat claw; devil claw
      horny goat weed; dong quai; coltsfoot; comfrey; rue; woodruff; agrimony; chickweed; cleavers
      motherwort; cohosh; vitex, chasteberry; uva ursi
      andrographis; mucuna; safed musli; arjuna; guggul; manjistha; shankhpushpi; punarnava; vasaka
      pau d arco; eucalyptus; camphor; sandalwood; mastic; chicle; betel
      areca, areca/betel nut, supari; stevia
      boldo; balsam oil, balsam fir; senna; chun mee < tea; milkvetch; sesbania; jestmadh`,
  },
  {
    type: 'herb',
    is: [],
    entries: `
      wood; hardwood; hickory; oak; oakwood; beech; beechwood; applewood, apple wood; alder; cedar
      cherrywood, cherry wood; pecan wood, pecanwood; birch; pine bark; pine needle; pine tree
      spruce; fir; larch; willow; tree; alderwood; birchwood; fruitwood; maplewood`,
  },
];
