import type { Family } from '../../family';

export const vegetables: Family = [
  {
    type: 'vegetable',
    is: ['celery'],
    entries:
      'celery; celeriac < celery; smallage < celery; ajmod, ajmoda < celery',
  },
  {
    type: 'vegetable',
    is: [],
    entries: `
      tomato, tomatoe; passata < tomato; san marzano < tomato; datterini < tomato; campari tomato
      beef tomato, beefsteak tomato < tomato; cherry tomato < tomato; plum tomato < tomato
      grape tomato < tomato; tomatillo; eggplant, egg plant, aubergine, brinjal; okra, bhindi
      cucumber; gherkin < cucumber; zucchini, courgette; squash; pumpkin < squash
      butternut, butter nut squash < squash; acorn squash < squash; spaghetti squash < squash
      kabocha < squash; calabaza < squash; buttercup squash; delicata < squash
      gourd; calabash, lauki; bitter melon, karela; chayote; luffa; tinda; moringa
      nopal, nopales, cactus, opuntia; onion; shallot, eschalot, echalion < onion; scallion < onion
      cipollini < onion; silverskin < onion; leek; chive
      garlic, lehsun; ramson; asparagus; artichoke; cardoon; rhubarb; bamboo; fiddlehead
      samphire, sea bean/asparagus; heart of palm, palmito; beansprout, bean sprout
      caper, caperberry; carrot; parsnip; turnip; swede, rutabaga; beet, beetroot; sugarbeet; radish
      daikon, mooli < radish; kohlrabi; salsify, oyster plant; burdock, gobo
      jerusalem artichoke, sunchoke; jicama; scorzonera; celtuce; mibuna; ulluco; parwal; tindora
      gongura; malunggay; snake gourd; sea kale; sea fennel; turkey berry; duckweed, duck weed
      urfa < chili; pul biber < chili`,
  },
  {
    type: 'vegetable',
    is: [],
    entries: `
      cabbage; savoy < cabbage; napa, wombok < cabbage; sauerkraut, kraut < cabbage; kale
      cavolo nero < kale; lacinato < kale; collard; broccoli; broccolini, tenderstem < broccoli
      rapini, broccoli rabe; cauliflower; romanesco; brussels sprout, brussel sprout
      bok choy, bok/pak choi/choy; choy sum; gai lan; tatsoi; mizuna; komatsuna; spinach, palak
      chard, swiss chard, silverbeet; callaloo
      lettuce; romaine, cos < lettuce; iceberg < lettuce; butterhead, butter lettuce < lettuce
      batavia < lettuce; lollo, lollo/lolla rosso/rossa/rosa/biondo/bionda < lettuce
      little gem < lettuce; oakleaf < lettuce; multileaf < lettuce; apollo lettuce; tango < lettuce
      lamb lettuce, mache, corn salad; arugula, rocket, roquette; endive; escarole; frisee
      radicchio; chicory, chickory; cress; watercress; sorrel; purslane; mesclun; microgreen
      molokhia; lamb quarter; salad leaf, salad leaves/green; salad onion
      kalette; coral lettuce; radicchio rosso; salanova < lettuce; knol khol; bhendi < okra
      kaddoo < squash`,
  },
  {
    type: 'vegetable',
    is: [],
    entries: `
      bell pepper, capsicum, sweet pepper; pimiento, pimento; piquillo; pepperoncini, peperoncini
      chili, chilli, chile, chilly, mirch, mirchi; jalapeno < chili; chipotle < chili
      habanero < chili; serrano pepper, serrano chili/chile/chilli < chili; poblano < chili
      ancho < chili; guajillo < chili; pasilla < chili; arbol, de arbol < chili; cascabel < chili
      morita < chili; mulato < chili; anaheim < chili; hatch < chili; fresno < chili
      scotch bonnet < chili; bird eye, birdseye < chili
      ghost pepper, ghost chili/chilli, bhut? jolokia, naga < chili; carolina reaper < chili
      scorpion pepper < chili; aji, aji amarillo/panca < chili; rocoto < chili; shishito; padron
      banana pepper; cherry pepper; cubanelle; peppadew; piquante; piquin < chili; panca < chili
      serrano powder/extract/puree < chili; green bell, red/yellow bell < bell pepper
      roquito < chili; chilaca < chili; fatalii < chili; kanthari < chili; baklouti < chili
      deggi < chili`,
  },
  {
    type: 'root',
    is: [],
    entries: `
      potato, aloo, jacket potato; russet < potato; maris piper < potato; yukon, yukon gold < potato
      fingerling < potato; sweet potato, sweetpotato, kumara, camote, batata; yam; elephant foot yam
      ube
      taro, dasheen, eddo, arbi; malanga, cocoyam
      tapioca, cassava, manioc, yuca; garri, gari < tapioca; sago, sabudana; arrowroot, arrow root
      konjac, konjak, konnyaku; shirataki; kudzu, kuzu; lotus; maca; yacon; oca; canna
      tiger nut, tigernut, chufa; water chestnut, waterchestnut, water caltrop, singhara`,
  },
  // Celery is among the commonest, and a US label need not single it out.
  {
    type: 'compound',
    is: [],
    may: ['celery'],
    entries: `
      mixed vegetables, dried/dehydrated vegetables; vegetable powder; vegetable extract`,
  },
];
