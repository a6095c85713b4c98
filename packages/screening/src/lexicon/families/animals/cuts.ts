import type { Family } from '../../family';

const ANIMALS = '@meat, @seafood';

/** Parts of an animal, some of which share a name with a part of a plant. */
export const cuts: Family = [
  {
    type: 'part',
    is: [],
    usually: ['meat'],
    from: ANIMALS,
    entries: `
      breast; thigh; wing, wingette; drumette; leg; shank; shin; knuckle; foot, feet; neck; cheek
      shoulder; belly; loin; tenderloin; tenders; saddle; haunch; butt; chop; cutlet, escalope
      forequarter; hindquarter; carcass; trimming; liver; kidney; tongue; tail; muscle
      joint; trim; medallion; floss; rack`,
  },
  {
    type: 'part',
    is: [],
    usually: ['meat'],
    from: `${ANIMALS}, celery`,
    entries: 'rib',
  },
  {
    type: 'part',
    is: [],
    usually: ['meat'],
    from: `${ANIMALS}, vegan, vegetarian, tomato, cauliflower`,
    entries: 'steak; fillet, filet',
  },
  {
    type: 'part',
    is: [],
    usually: ['meat'],
    from: `${ANIMALS}, vegan, vegetarian, soy, quorn, mycoprotein, garlic, ginger`,
    entries: 'mince',
  },
  {
    type: 'part',
    is: [],
    usually: ['meat'],
    from: `${ANIMALS}, artichoke, palm, hemp, sunflower, celery, lettuce, romaine, sugar, candy, chocolate`,
    entries: 'heart',
  },
  {
    type: 'part',
    is: [],
    usually: ['animal_part'],
    from: ANIMALS,
    entries: 'bone; cartilage; hide; bone marrow, marrowbone; gland; bladder',
  },
  {
    type: 'part',
    is: [],
    usually: ['maybe_animal'],
    from: `${ANIMALS}, @origin, @fruit, @vegetable, @root, @nut, @pulse, @herb, @seed`,
    entries: 'skin; rind; flesh; marrow; drumstick; head',
  },
  {
    type: 'qualifier',
    is: [],
    entries:
      'skinless; skinned; skin on; trimmed; tail on; tail off; shell on; attached; smokehouse',
  },
  {
    type: 'part',
    is: [],
    usually: ['sea_creature', 'maybe_fish'],
    from: '@seafood',
    entries: 'fin; scales',
  },
];
