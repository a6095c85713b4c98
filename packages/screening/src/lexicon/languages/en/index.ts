import type { Language } from '../../language';
import { everyday } from './everyday';
import { names } from './names';
import { qualifiers, wordings } from './wordings';

export const english: Language = {
  code: 'en',
  cues: `and with from contains contain may sugar salt oil flour wheat milk powder acid flavor flavors
    flavour flavouring flavourings starch syrup corn juice yeast egg eggs cheese cream cocoa rice
    vinegar garlic onion onions spices dried organic soy nuts peanuts pork beef chicken beans`,
  head: 'last',
  endings: [
    ['s', ''],
    ['oes', 'o'],
    ['ches', 'ch'],
    ['shes', 'sh'],
    ['xes', 'x'],
    ['sses', 'ss'],
    ['ies', 'y'],
    ['ies', 'i'],
  ],
  respellings: [
    ['sulph', 'sulf'],
    ['flavour', 'flavor'],
    ['colour', 'color'],
    ['savour', 'savor'],
    ['fibre', 'fiber'],
    ['ised', 'ized'],
    ['iser', 'izer'],
    ['ising', 'izing'],
    ['ysed', 'yzed'],
    ['aluminium', 'aluminum'],
  ],
  everyday,
  names: [names],
  qualifiers,
  wordings,
};
