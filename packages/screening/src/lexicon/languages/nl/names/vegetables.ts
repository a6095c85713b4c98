/** Groente is a food, and says nothing of where the fat or protein after it comes from. */
export const vegetables = `
  vegetable: plantaardig; vegetable mix: groente, groenten; vegetable stock: groente bouillon/fond
  vegetable soup: groentesoep; plant; mixed vegetables: groentemix, groentemengsel
  vegetable powder: groentepoeder; vegetable extract: groente extract; soup greens: soepgroente
  celery: selderij, selderie, selder, bleekselderij, bladselderij
  celeriac: knolselderij, knolselder

  tomato: tomaat, tomaten, vleestomaat, trostomaat, pomodori, romatomaat, pruimtomaat, snoeptomaat
  cherry tomato: cherrytomaat, kerstomaat, cherry tomaat; passata, aubergine, courgette, okra
  cucumber: komkommer; gherkin: augurk; cornichon; pumpkin: pompoen
  butternut: flespompoen, butternut; onion: ui, uien, uitjes, ajuin
  either fried or floured onion: gebakken/gefrituurd uitjes
  spring onion: bosui, lente ui/uien/uitjes; silverskin onion: zilverui, zilveruitjes
  shallot: sjalot, sjalotten; leek: prei; garlic: knoflook, look; wild garlic: daslook
  chive: bieslook; asparagus: asperge; artichoke: artisjok, artisjokken; rhubarb: rabarber
  bamboo: bamboe; heart of palm: palmhart; caper: kappertjes, kappers; samphire: zeekraal; cactus

  carrot: peen, worteltjes, winterpeen, bospeen, waspeen, wortel; parsnip: pastinaak
  beet: biet, kroot; sugar beet: suikerbiet; turnip: raap, meiraap; swede: koolraap
  kohlrabi: koolrabi; radish: radijs, radijzen, rammenas, rettich
  horseradish: mierikswortel, mierik; salsify: schorseneer; jerusalem artichoke: aardpeer

  cabbage: kool, spitskool; savoy cabbage: savooiekool, savooikool; kale: boerenkool
  cauliflower: bloemkool; brussels sprout: spruit, spruitjes; broccoli, romanesco
  sauerkraut: zuurkool; bok choy: paksoi; spinach: spinazie; chard: snijbiet
  lettuce: sla, kropsla, botersla; iceberg lettuce: ijsbergsla
  romaine: romaine, romeins sla, bindsla; lamb lettuce: veldsla; oakleaf: eikenbladsla
  endive: andijvie, krulandijvie; arugula: rucola; lollo: lollo, lollo rosso/rossa/bionda/biondo
  radicchio: radicchio, radicchio rosso; frisée, batavia, mizuna, tatsoi
  chicory: cichorei, witlof, witloof; chicory root: cichoreiwortel; cress: tuinkers
  watercress: waterkers; sorrel: zuring; purslane: postelein; vine leaf: wijnblad, druivenblad

  chili: chili, chilli, chillies, chilipeper, spaans peper, lombok, rawit, madame jeanette
  jalapeño, habanero, chipotle; potato: aardappel, krieltjes; sweet potato: bataat, zoet aardappel
  tapioca: tapioca, cassave, maniok; arrowroot: pijlwortel, arrowroot
  tiger nut: tijgernoot, aardamandel; water chestnut: waterkastanje
  konjac, sago, yam, maca, lotus

  mushroom: champignon, paddenstoel, paddestoel, zwam, bundelzwam, kastanjechampignon
  porcini: eekhoorntjesbrood, boleet; chanterelle: cantharel, hanenkam; morel: morielje
  oyster mushroom: oesterzwam, koningsoesterzwam; wood ear: judasoor; shiitake, portobello, quorn
  summer truffle: zomertruffel; truffle oil: truffelolie; mycoprotein: mycoproteïne
  algae: alg, algen; seaweed: zeewier, wier; nori, wakame, kombu, kelp, spirulina, chlorella

  parsley root: peterseliewortel, wortelpeterselie; valerian root: valeriaanwortel
  lotus root: lotuswortel; ginseng root: ginsengwortel; corn cob: maïskolf
  artichoke pieces: artisjokbodem; choy sum: choi sum; capsicum; potato protein: aardappeleiwit
  sweet pepper: puntpaprika; little gem; corn kernel: maïskorrel
`;
