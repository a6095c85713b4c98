/** Gemüse is a food, and says nothing of where the fat or protein after it comes from. */
export const vegetables = `
  vegetable: pflanzlich, pflanzen; vegetable mix: gemüse
  vegetable stock: gemüse brühe/fond/bouillon; vegetable soup: gemüsesuppe
  plant: pflanze, wildpflanze; mixed vegetables: gemüsemischung, mischgemüse
  dried vegetables: trockengemüse; vegetable powder: gemüsepulver
  vegetable extract: gemüseextrakt
  soup greens: suppengrün, suppengemüse, wurzelgemüse, wurzelwerk
  celery: sellerie, staudensellerie, stangensellerie, bleichsellerie
  celeriac: knollensellerie, zeller

  tomato: tomate, paradeiser, fleischtomate, eiertomate, strauchtomate, rispentomate
  tomato: ochsenherztomate, schältomate, romatomate
  cherry tomato: kirschtomate, cherrytomate, cocktailtomate, cherry tomate
  tomato paste: tomatenmark; passata; eggplant: aubergine, melanzani, eierfrucht
  cucumber: gurke, salatgurke; pickle: gewürzgurke, essiggurke, salzgurke, saure gurke
  cornichon, okra; zucchini: zucchini, zucchetti; pumpkin: kürbis, hokkaido
  butternut: butternut, butternusskürbis

  onion: zwiebel; spring onion: frühlingszwiebel, lauchzwiebel, jungzwiebel
  silverskin onion: silberzwiebel, perlzwiebel; either fried or floured onion: röstzwiebel; shallot: schalotte
  leek: lauch, porree; garlic: knoblauch; wild garlic: bärlauch, wildknoblauch
  chive: schnittlauch; asparagus: spargel, stangenspargel; artichoke: artischocke
  rhubarb: rhabarber; bamboo: bambus; heart of palm: palmherz; caper: kaper; cactus: kaktus

  carrot: karotte, möhre, mohrrübe, rüebli, urkarotte, fingerkarotte; parsnip: pastinake, pastinak
  beet: rübe, bete, beete; beetroot: rande, rot bete/beete/rübe; sugar beet: zuckerrübe
  swede: steckrübe, kohlrübe; turnip: mairübe, navette; radish: rettich, radieschen
  horseradish: meerrettich, kren; salsify: schwarzwurzel; jerusalem artichoke: topinambur
  kohlrabi

  cabbage: kohl, kabis, weißkraut, spitzkraut, spitzkohl, filderkraut
  red cabbage: rotkohl, rotkraut, blaukraut; savoy cabbage: wirsing, wirz
  chinese cabbage: chinakohl; kale: grünkohl, federkohl; cauliflower: blumenkohl, karfiol
  brussels sprout: rosenkohl, kohlsprosse; broccoli: brokkoli, broccoli
  sauerkraut, romanesco, pak choi, choy sum; spinach: spinat; chard: mangold; vine leaf: weinblatt

  lettuce: kopfsalat, blattsalat, lattich, salatblatt, salatherz, pflücksalat, buttersalat
  iceberg lettuce: eisberg, eisbergsalat, eissalat; romaine: romana, romanasalat, römersalat
  lamb lettuce: feldsalat, nüsslisalat, nüssler, vogerlsalat, rapunzel
  oakleaf: eichblatt, eichblattsalat; batavia: batavia, bataviasalat
  endive: endivie, endiviensalat; frisee: frisée, friséesalat; arugula: rucola, rauke, rucolasalat
  radicchio: cicorino rosso?, radicchio rosso?; lollo: lollo, lollo rosso/rossa/bionda/biondo
  mizuna, tatsoi; chicory: zichorie, chicorée, zuckerhut; cress: kresse; watercress: brunnenkresse
  sorrel: sauerampfer; purslane: portulak

  bell pepper: gemüsepaprika, paprikaschote, spitzpaprika
  chili pepper: peperoni, pfefferoni, pfefferone, peperoncini, pfefferschote
  chili: chili, chilli, chilies, piri piri; jalapeño, habanero, chipotle

  potato: kartoffel, erdapfel; sweet potato: süßkartoffel, batate
  tapioca: tapioka, maniok, cassava; arrowroot: pfeilwurz, pfeilwurzel; konjac: konjak
  tiger nut: erdmandel, tigernuss; water chestnut: wasserkastanie
  yam, taro, sago, maca, lotus, yacon

  mushroom: pilz, champignon, egerling, stockschwämmchen, butterpilz, maronenröhrling, schwammerl
  mushroom: kräuterseitling, steinchampignon, austernsaitling, kräutersaitling, rotkappe
  mushroom: birkenpilz, wildpilz; porcini: steinpilz
  chanterelle: pfifferling, eierschwammerl, eierschwamm; morel: morchel
  oyster mushroom: austernpilz, austernseitling, seitling
  wood ear: judasohr, mu err, black fungus; shiitake, nameko, reishi, quorn
  summer truffle: sommertrüffel, frühlingstrüffel; truffle oil: trüffelöl
  mycoprotein: mykoprotein, mycoprotein; algae: alge; seaweed: seetang, meeresalge
  nori, wakame, kombu, dulse, spirulina, chlorella; lithothamnium; tomato pieces: tomatenfilet
  artichoke pieces: artischockenboden; lettuce mix: salatmischung, salatmix, blattsalatmischung
  samphire: queller; fennel: gemüsefenchel, fenchel; potato protein: kartoffeleiweiß
  corn cob: maiskolben, maiskölbchen; potato flour: kartoffelwalzmehl
`;
