import type { Language } from '../../language';
import { names } from './names';
import { qualifiers } from './qualifiers';
import { wordings } from './wordings';

/** How a stem is spelt before "-e" and "-en", and alone: "noten" and "noot", "witte" and "wit". */
const STEM_CHANGES = `at:aat an:aan ad:aad al:aal ar:aar ak:aak am:aam ap:aap az:aas el:eel en:een er:eer
  et:eet ep:eep ot:oot on:oon ol:ool or:oor oz:oos ur:uur v:f z:s tt:t ss:s kk:k ll:l pp:p ff:f mm:m bb:b`;

export const dutch: Language = {
  code: 'nl',
  cues: `ingrediënten van met uit kan bevat bevatten sporen suiker rietsuiker zout zeezout melk melkpoeder
    magere volle boter kaas eieren tarwe tarwebloem tarwemeel havervlokken gist zetmeel rijst volkoren
    specerijen kruiden ui knoflook peper mosterd azijn olie zonnebloemolie raapzaadolie olijfolie
    plantaardige cacaoboter cacaomassa glucosestroop voedingszuur citroenzuur conserveermiddel kleurstof
    verdikkingsmiddel gemodificeerd natuurlijk natuurlijke varkensvlees rundvlees kip honing noten pinda
    amandelen hazelnoten rozijnen appel appelsap sinaasappelsap tomaten tomaat wortel aardappel
    maïs puree
    aardappelen bonen koffie thee gedroogde gepasteuriseerde biologische rode witte zwarte groene`,
  head: 'last',
  endings: [
    ...['n', 'e', 's', 'en', 'je', 'jes', 'tje', 'tjes'].map(
      (ending) => [ending, ''] as const,
    ),
    ...STEM_CHANGES.split(/\s+/).flatMap((change) => {
      const [inflected, alone = ''] = change.split(':');
      return ['e', 'en'].map((ending) => [inflected + ending, alone] as const);
    }),
  ],
  respellings: [
    ['sacchar', 'sachar'],
    ['caramel', 'karamel'],
    ['oxyd', 'oxid'],
    ['tocopher', 'tocofer'],
  ],
  compounding: {
    joints: ['s', 'e', 'n', 'en'],
    shortParts:
      `ei ui wei vet sap gom bes pit kip vis ham lam ree aal dij rib sla ijs rum mie vla jam jus
      hop alg bio mix vol bak wok bos zee dik bal cel dip was di tri`.split(
        /\s+/,
      ),
  },
  names,
  qualifiers,
  wordings,
};
