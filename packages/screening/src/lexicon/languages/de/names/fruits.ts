/** Kirsch alone is the spirit, so the cherry's compounds are listed. */
export const fruits = `
  fruit: frucht, obst, steinfrucht, kernobst, steinobst; fruit pulp: fruchtfleisch; apple: apfel
  baked apple: bratapfel; pear: birne, williamsbirne; quince: quitte; medlar: mispel
  rosehip: hagebutte; hawthorn: weißdorn
  cherry: kirsche, wildkirsche, herzkirsche, kirschfrucht, süßkirsch
  sour cherry: sauerkirsche, sauerkirsch, weichsel, schattenmorelle; amarena
  glace cherry: belegkirsche, cocktailkirsche; peach: pfirsich, weinbergpfirsich
  nectarine: nektarine; apricot: aprikose, marille
  plum: pflaume, zwetschge, zwetschke, zwetsche, wildpflaume; prune: backpflaume, trockenpflaume
  plum jam: powidl; mirabelle; greengage: reneklode; sloe: schlehe

  cherry juice: kirschsaft; cherry puree: kirschmark, kirschpüree
  cherry flavoring: kirscharoma, kirschgeschmack; cherry filling: kirschfüllung
  cherry preparation: kirschzubereitung; cherry pieces: kirschstück, kirschstückchen
  cherry jam: kirschkonfitüre; cherry powder: kirschpulver; cherry syrup: kirschsirup
  cherry concentrate: kirschkonzentrat; cherry extract: kirschextrakt; cherry sauce: kirschsauce
  acerola: acerolakirsch

  grape: traube, weintraube; grape must: traubenmost
  grape concentrate: traubenkonzentrat, traubensüße; grape syrup: traubensirup
  grape puree: traubenmark, traubenpüree; verjuice: verjus; raisin: rosine, weinbeere
  sultana: sultanine, sultana; currant: korinthe, johannisbeere, johannisbeer, ribisel
  fig: feige, wildfeige; date: dattel; medjool, deglet nour, olive, kalamata, kalamon

  berry: beere, beer; strawberry: erdbeere, erdbeer; raspberry: himbeere, himbeer
  blackberry: brombeere, brombeer
  blueberry: heidelbeere, heidelbeer, blaubeere, blaubeer, kulturheidelbeere
  wild blueberry: wildheidelbeere, wildblaubeere
  cranberry: cranberry, cranberries, moosbeere, kranbeere
  lingonberry: preiselbeere, preiselbeer, wildpreiselbeere
  blackcurrant: cassis, schwarz johannisbeere/johannisbeer
  redcurrant: rot johannisbeere/johannisbeer; gooseberry: stachelbeere, stachelbeer
  elderberry: holunder, holunderbeere, holunderbeer, holler, fliederbeere; mulberry: maulbeere
  boysenberry: boysenbeere; cloudberry: moltebeere; rowanberry: vogelbeere, eberesche
  barberry: berberitze; sea buckthorn: sanddorn; aronia: aronia, apfelbeere
  goji, açaí, acerola, physalis, camu camu; wild fruit: wildfrucht, wildbeere

  citrus: citrus, agrumen; lemon: citrone, zitrone; lime: limette, limone
  orange: orange, apfelsine; blood orange: blutorange; bitter orange: pomeranze
  mandarin: mandarine; clementine: clementine, klementine
  grapefruit: grapefruit, pampelmuse, sweetie; bergamot: bergamotte; citron: zedrat, cedrat
  tangerine, pomelo, yuzu, kumquat; candied orange peel: orangeat
  candied citron peel: zitronat, sukkade

  melon: melone; watermelon: wassermelone; honeydew: honigmelone; cantaloupe, galia
  banana: banane; plantain: kochbanane; pineapple: ananas
  passion fruit: maracuja, marakuja, passionsfrucht; pomegranate: granatapfel; guava: guave
  lychee: litschi, lychee, litchi; dragon fruit: drachenfrucht, pitahaya
  jackfruit: jackfrucht, jackfruit; starfruit: sternfrucht, karambole; prickly pear: kaktusfeige
  tamarind: tamarinde
  mango, papaya, kiwi, avocado, kaki, baobab, lucuma, guanábana, cherimoya, noni
  coconut: kokos, kokosnuss, cocos; coconut blossom: kokosblüte; palm: palm, ölpalme; palmolein

  orange segments: orangenfilet; grapefruit segments: grapefruitfilet
  mandarin segments: mandarinenfilet
  feijoa, jujube, longan, rambutan, durian, tamarillo, maqui, amla, calamansi, cupuaçu
  jostaberry: jostabeere; mangosteen: mangostan; persimmon: sharon; olive pit: olivenkern
  date pit: dattelkern; cherry pit: kirschkern; breadfruit: brotfrucht

  orange peel: orangenschale, orangenschalen; lemon peel: zitronenschale, zitronenschalen
  lime peel: limettenschale, limettenschalen
  citrus peel: zitrusschalen, grapefruitschalen, mandarinenschalen, pomeranzenschalen
  apple peel: apfelschalen; rosehip peel: hagebuttenschalen
`;
