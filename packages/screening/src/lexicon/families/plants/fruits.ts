import type { Family } from '../../family';

export const fruits: Family = [
  {
    type: 'fruit',
    is: ['grape'],
    entries: `
      grape; wine grape; concord < grape; muscadine < grape; niagara < grape; muscat grape`,
  },
  {
    type: 'fruit',
    is: ['grape_product'],
    entries: `
      grape puree < grape; grape concentrate < grape; grape syrup, grape molasses, pekmez < grape
      verjuice, verjus < grape; vincotto < grape; raisin juice < raisin; muscat juice < grape
      grape skin extract, grape color? extract, grapeskin extract, enocianina < grape`,
  },
  {
    type: 'fruit',
    is: [],
    entries: `
      fruit; apple; crab apple, crabapple < apple; applesauce, apple sauce < apple; bramley < apple
      granny smith < apple; pear; nashi < pear; quince; medlar; loquat; rosehip, rose hip; hawthorn
      cherry; morello < cherry; montmorency < cherry; amarena < cherry; marasca < cherry
      tart cherry, tart red/montmorency cherry < cherry; tart apple < apple; peach; nectarine
      apricot; plum; prune < plum; damson < plum; greengage < plum; mirabelle < plum; pluot < plum
      sloe; ume, umeboshi < plum; raisin, kishmish, munakka < grape; sultana < grape; currant; zante
      fig, anjeer; date, khajur, khajoor; medjool < date; deglet noor, deglet nour < date; olive
      kalamata < olive; manzanilla olive; castelvetrano < olive; hojiblanca < olive
      halkidiki < olive; nocellara < olive; picholine < olive; leccino < olive; kalamon < olive
      nicoise olive
      amfissa < olive`,
  },
  {
    type: 'fruit',
    is: [],
    entries: `
      berry; strawberry; raspberry; blackberry, bramble; blueberry; bilberry; cranberry; lingonberry
      blackcurrant, black currant; redcurrant, red currant; whitecurrant; gooseberry, goose berry
      elderberry, elder; mulberry; boysenberry; loganberry; marionberry; tayberry; dewberry
      huckleberry; cloudberry; aronia, chokeberry; chokecherry; barberry; saskatoon
      haskap, honeyberry; salmonberry; rowanberry, rowan; goji, wolfberry; acai; maqui; acerola
      camu camu, camu; sea buckthorn, seabuckthorn, buckthorn
      physalis, goldenberry, cape gooseberry; schisandra
      crowberry; yumberry; serviceberry, juneberry; whortleberry; olallieberry; jostaberry`,
  },
  {
    type: 'fruit',
    is: [],
    entries: `
      citrus; orange; blood orange < orange; mandarin, mandarine < orange; tangerine < orange
      clementine < orange; satsuma < orange; tangelo < orange; lemon, nimbu; lime; grapefruit
      pomelo, pummelo; bergamot; citron; yuzu; sudachi; kabosu; calamansi; kumquat; mosambi
      chinotto; kinnow; dalandan; melon; cantaloupe, rockmelon < melon
      muskmelon, musk melon < melon; galia < melon
      honeydew, honey dew < melon; watermelon, water melon`,
  },
  {
    type: 'fruit',
    is: [],
    entries: `
      banana; plantain; saba banana; pineapple, pine apple; mango; alphonso < mango; champagne mango < mango
      totapuri < mango; amchur, amchoor < mango; papaya, pawpaw; guava; feijoa; kiwi, kiwifruit
      avocado; passion fruit, passionfruit, passion, maracuja, granadilla; pomegranate
      anardana < pomegranate; persimmon, kaki; lychee, litchi, lichee; longan; rambutan; mangosteen
      durian; salak, snake fruit; jackfruit, jack fruit; breadfruit, bread fruit
      dragon fruit, dragonfruit, pitaya, pitahaya
      starfruit, carambola; soursop, guanabana, graviola; cherimoya, custard apple, sitaphal
      sapodilla, sapota, chikoo; sapote, mamey; lucuma; tamarillo; tamarind, imli; jujube; ackee
      amla, amalaki; jamun; bael; baobab; marula; noni; naranjilla; prickly pear; quandong; kakadu
      monk fruit, monkfruit, luo/lo han guo; genipap, huito, jagua; cashew apple
      jaboticaba; canistel; sweetsop; buriti; santol; karonda; phalsa; ambarella
      finger lime; davidson plum; blood plum; blood peach; hog plum; brown turkey fig
      coconut, coco, cocoanut, copra, nariyal; nata de coco < coconut; macaroon coconut
      cream of coconut, creamed coconut < coconut; palm; palmyra
      kachri, kachari; multifruit`,
  },
  {
    type: 'fruit',
    is: ['grape_product', 'sulphited'],
    entries: 'grape must, cooked must < grape',
  },
];
