/**
 * Sahne and Butter are dairy even after a plant: "Kokos-Sahne" is no coconut cream.
 * Eiweiß is any protein, but a bird's is the white of its egg.
 */
export const dairyAndEggs = `
  milk: milch, trinkmilch; cow's milk: kuhmilch, kuh milch; cow: kuh; whole milk: vollmilch
  skimmed milk: magermilch; raw milk: rohmilch, vorzugsmilch; pasture milk: weidemilch, heumilch
  soured milk: sauermilch, dickmilch, schwedenmilch; condensed: kondens, kondensiert

  goat milk: ziegenmilch, ziegen milch/vollmilch/rohmilch/magermilch, geissmilch
  sheep milk: schafmilch, schafsmilch, schaf milch/vollmilch/rohmilch/magermilch
  buffalo milk: büffelmilch, büffel milch/rohmilch; mare milk: stutenmilch; camel milk: kamelmilch
  donkey milk: eselsmilch

  dairy product: milcherzeugnis, milchprodukt, molkereiprodukt; dairy: molkerei
  milk solids: milchbestandteil, milchtrockenmasse, milchfeststoff, milchanteil
  milk protein: milcheiweiß, milchprotein; milk fat: milchfett
  milk minerals: milchmineralien, milchmineral, milchcalcium

  lactose: lactose, milchzucker; casein: casein, kasein; caseinate: caseinat, kaseinat
  lactalbumin, lactoferrin, lactoglobulin, galactose, lactulose; colostrum: kolostrum, biestmilch
  galacto oligosaccharide: galactooligosaccharid, galacto oligosaccharid
  whey: molke, milchserum, schotte, sirte, whey; permeate: permeat; retentate: retentat
  buttermilk: buttermilch

  cream: sahne, rahm, obers, nidel, süßrahm, kaffeesahne, kochsahne
  whipping cream: schlagsahne, schlagrahm, schlagobers
  sour cream: sauerrahm, schmand, schmant, saure/saurer sahne, sour cream
  creme fraiche: crème fraîche; creme double: crème double

  coconut and cream: kokos/kokosnuss sahne/rahm; dairy cream: milchcreme, milchkrem
  almond and butter: mandel butter; hazelnut and butter: haselnuss butter
  apple and butter: apfel butter; nut and butter: nussbutter

  butter, ghee, kefir, skyr, ayran, lassi, labneh, cappuccino, dulce de leche
  butterfat: butterreinfett, butterfett; clarified butter: butterschmalz, bratbutter
  butter oil: butteröl; goat butter: ziegenbutter; buttered: gebuttert
  buttered biscuit: butterkeks, buttergebäck

  yogurt: joghurt, jogurt, yoghurt; goat yogurt: ziegenjoghurt
  sheep milk yogurt: schafjoghurt, schafsjoghurt; tzatziki: zaziki, tzatziki, tsatsiki
  latte: latte, latte macchiato, milchkaffee; milkshake: milchshake; creamer: kaffeeweißer
  infant formula: säuglingsnahrung, folgemilch, anfangsmilch

  egg: ei, eier, eiern; hen's egg: hühnerei, hühnereier, hühner ei/eier
  whole egg: vollei, volleier, hühnervollei, hühner vollei
  egg yolk: eigelb, dotter, eidotter, hühnereigelb, hühner eigelb/eidotter, hühnerei eigelb
  quail egg: wachtelei; duck egg: entenei; goose egg: gänseei; ostrich egg: straußenei
  eggshell: eierschale

  protein or egg white: eiweiß, eiweis
  egg white: eiklar, eischnee, eieiweiß, hühnereiweiß, hühnereieiweiß
  egg white: hühner/huhn eiweiß/eiweis/eiklar/weiß, hühnerei eiweiß
  chicken or egg protein: hühnerprotein; dried egg: hühner trocken ei/vollei/eiweiß/eigelb
  liquid egg: hühner flüssig ei/vollei/eiweiß/eigelb; scrambled egg: rührei, eierspeise
  fried egg: spiegelei; omelette: omelett, eierstich; lysozyme: lysozym; albumin, ovalbumin
  soy cream: sojacuisine; oat cream: hafercuisine

  whey protein: molkeneiweiß; goat whey: ziegenmolke; goat cream: ziegen sahne/rahm
  sheep and goat milk: schaf und/oder ziegenmilch, ziegen und/oder schafmilch/schafsmilch
  goat and cow milk: ziegen und/oder kuhmilch; sheep and cow milk: schaf und/oder kuhmilch
  dairy cereal: milchbrei; rice with milk: milchreis; uht milk: h milch/vollmilch
`;
