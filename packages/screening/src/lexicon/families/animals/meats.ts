import type { Family } from '../../family';

export const meats: Family = [
  {
    type: 'meat',
    is: ['pork'],
    entries: `
      pork, pig, porcine, swine, hog, pigmeat; piglet < pork; sow < pork; boar < pork
      lard < pork; lardo < pork; fatback, fat back, backfat, back fat < pork
      gammon < pork; hock < pork; picnic ham, picnic shoulder < pork; side pork < pork; jowl < pork
      trotter < pork; pigskin < pork; spare rib, sparerib, baby/pork back rib < pork
      chitterling, chitlin < pork; crackling, cracklin, scratching, chicharron, chicharrones < pork
      iberico < pork; kurobuta < pork; duroc < pork`,
  },
  {
    type: 'meat',
    is: ['meat'],
    entries: `
      beef, bovine, cattle, ox, steer, bull, bullock, heifer, cow meat, scotch beef; angus, aberdeen angus < beef
      wagyu < beef; hereford < beef; kobe < beef; longhorn < beef; veal, calf, calves; bison
      buffalo, carabeef; yak; zebu; lamb, scotch lamb; mutton; hogget; sheep, ovine, ewe; soay
      goat, kid goat, caprine, chevon, cabrito
      venison, deer; elk; moose; reindeer, caribou; antelope; springbok; kudu; game
      poultry, fowl; chicken, broiler; stewing hen, cornish hen < chicken; capon < chicken
      poussin < chicken; cockerel, rooster < chicken; murgh < chicken; turkey; duck, duckling
      goose, geese; quail; pheasant; partridge; grouse; pigeon, squab; guinea fowl
      pullet < chicken; spatchcock; mallard < duck; eider < duck; woodcock; snipe; wildfowl
      keema, qeema, kheema; gosht; carne asada; con carne`,
  },
  // Fats, cuts and offal that are meat whatever is said of them.
  {
    type: 'meat',
    is: ['meat'],
    entries: `
      tallow, cow fat; schmaltz; oleostearin, oleo oil/stock, premier jus
      brisket; sirloin; ribeye, rib eye; chuck; rump; topside; silverside; striploin; porterhouse
      t bone; flank; skirt steak; oxtail; filet mignon; entrecote; picanha; foie gras; giblet
      gizzard; dripping; offal; tripe; sweetbread, sweet bread; caul; maw; lights; spleen; lung
      brain; intestine; stomach; tendon; gristle; sinew; snout; connective tissue; thighmeat
      whitemeat; thymus; adrenal; short plate, beef plate
      top round, bottom/inside/outside round, eye of? round; new york strip; tri tip; prime rib
      flat iron; sunday roast; mixed grill; beefsteak; chateaubriand; tournedos
      prairie oyster, rocky? mountain oyster`,
  },
  {
    type: 'meat',
    is: ['unkosher_meat'],
    entries: `
      rabbit; hare; horse, horsemeat, equine, stallion; camel; llama; alpaca; kangaroo; wallaby
      zebra; ostrich; emu; guinea pig, cuy; squirrel; whale`,
  },
  {
    type: 'meat',
    is: ['forbidden_meat'],
    entries: `
      frog; turtle, terrapin, tortoise; alligator, gator; crocodile; snake, rattlesnake, python
      lizard, iguana; donkey, ejiao; mule; bear meat; bear fat; dog meat; cat meat; seal meat
      seal oil, blubber; raccoon, coon; possum, opossum; beaver; vulture; eagle; hawk; falcon
      bird of prey; gull, seagull; crane; rook; crow; parrot
      lion meat; mink; bushmeat, bush meat`,
  },
  {
    type: 'lookalike',
    is: [],
    usually: ['meat'],
    from: '@origin, @meat',
    entries: 'suet',
  },
  { type: 'pantry', is: ['not_halal'], entries: 'haram' },
];
