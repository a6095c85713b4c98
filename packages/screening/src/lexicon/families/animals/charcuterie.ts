import type { Family } from '../../family';

const MEATLESS = 'vegan, vegetarian';

export const charcuterie: Family = [
  {
    type: 'compound',
    is: ['pork'],
    entries: `
      prosciutto, prosciutto crudo/cotto, prosciutto di parma, parma ham < pork; pancetta < pork
      guanciale < pork; lardon < pork; speck < pork; culatello < pork; lonza, lomo < pork
      coppa, capicola, capocollo, capicollo, capocolla < pork; porchetta < pork; tasso < pork
      jamon, jamon serrano/iberico, serrano ham < pork; jambon < pork; kassler < pork; salo < pork
      bayonne ham < pork; black forest ham < pork`,
  },
  // Not compounds: their brackets often list the cure and leave out the meat.
  {
    type: 'meat',
    is: [],
    usually: ['meat'],
    from: `${MEATLESS}, @seafood`,
    entries: `
      pastrami; bresaola; cecina; basturma, pastirma; biltong; pemmican; jerky; barbacoa
      pot roast; ground round; burnt end`,
  },
  {
    type: 'meat',
    is: [],
    usually: ['pork'],
    from: `${MEATLESS}, turkey, beef, chicken, poultry, duck, lamb`,
    entries: 'bacon, back/middle bacon; rasher; ham',
  },
  {
    type: 'compound',
    is: [],
    usually: ['pork'],
    may: ['milk', 'unnamed_recipe'],
    from: `${MEATLESS}, turkey, beef, chicken, poultry, venison`,
    entries: `
      pepperoni, peperoni; salami, salame, genoa/milano/calabrese/cotto salami/salame
      chorizo, chourico; linguica; longaniza; soppressata, sopressata, sopressa; nduja; sobrasada
      finocchiona; cacciatore; ventricina; saucisson; salchichon; fuet; cervelat
      landjaeger, landjager; kabanos, cabanossi, kabana
      kielbasa, kolbasa, polish sausage; kransky; andouille; cotechino; zampone; mettwurst; teewurst
      lap cheong, lap chong; char siu, chashu; carnitas; lechon; tocino; rillette; spam
      brawn, head cheese, headcheese, souse`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['pork'],
    may: ['milk', 'tree_nut', 'unnamed_recipe'],
    from: 'turkey, beef, chicken, poultry',
    entries: 'mortadella',
  },
  {
    type: 'compound',
    is: [],
    usually: ['pork'],
    may: ['wheat', 'milk', 'soy', 'sulphite', 'unnamed_recipe'],
    from: `${MEATLESS}, turkey, beef, chicken, poultry, lamb, venison`,
    entries: `
      sausage, sausagemeat, banger, sausage/breakfast link
      cumberland sausage; lincolnshire sausage; toulouse sausage; chipolata; saveloy; polony
      bologna, baloney; salsiccia; hot dog, hotdog, frankfurter, frank, wiener, weiner; corn dog
      vienna sausage; boerewors; wurst; bratwurst, brat; knockwurst, knackwurst; bockwurst
      weisswurst; leberkase; liverwurst, braunschweiger; luncheon meat, lunch meat; scrapple; haslet
      faggot; stuffing meat; white pudding, hog pudding; pig in blanket, pig in a blanket
      toad in the hole`,
  },
  {
    type: 'compound',
    is: ['blood'],
    usually: ['pork'],
    may: ['wheat', 'milk', 'unnamed_spice'],
    entries: `
      black pudding, blood pudding/sausage, boudin noir?, morcilla, blutwurst, kaszanka, drisheen`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['meat'],
    may: ['unnamed_spice'],
    from: `${MEATLESS}, @seafood`,
    entries: 'merguez; sucuk, sujuk; droewors; birria; cold cut',
  },
  {
    type: 'compound',
    is: [],
    usually: ['meat'],
    may: ['wheat', 'egg', 'milk', 'soy', 'unnamed_recipe'],
    from: `${MEATLESS}, vegetable, bean, mushroom, @seafood`,
    entries: `
      burger, hamburger; beefburger; patty, pattie; meatball, albondiga; meatloaf; rissole
      forcemeat; kebab, kabab, kabob; kofta, kofte; kibbeh; doner; shawarma; gyro; souvlaki
      schnitzel; pate; terrine; galantine; haggis; charcuterie; meaty`,
  },
  {
    type: 'form',
    is: [],
    usually: ['maybe_animal'],
    from: '@origin, @meat, cellulose, alginate, sodium alginate, calcium alginate, seaweed',
    entries: 'casing',
  },
  {
    type: 'form',
    is: ['animal_part'],
    entries: 'natural casing',
  },
  {
    type: 'compound',
    is: [],
    may: ['soy', 'wheat', 'unnamed_spice'],
    entries: `
      vegan meat, plant based meat, vegan bacon/ham/beef/chicken/duck/mince/steak/fish/tuna, \
        plant based bacon/beef/chicken/mince
      vegan egg, plant based egg`,
  },
  {
    type: 'compound',
    is: [],
    may: ['soy', 'wheat', 'egg', 'milk', 'unnamed_spice'],
    entries: `
      meat substitute, meat alternative/analog/analogue, mock meat/chicken, \
        vegetarian/veggie/meatless meat/bacon/ham/mince, meat free bacon/ham/mince/steak/fillet`,
  },
  // A ham, or a chili.
  { type: 'compound', is: [], may: ['pork'], entries: 'serrano' },
  // A spelling for imitations, which some use for the bird too.
  {
    type: 'compound',
    is: [],
    may: ['meat', 'soy', 'wheat', 'egg', 'unnamed_spice'],
    entries: 'chick n, chik n, chickn, chikn',
  },
];
