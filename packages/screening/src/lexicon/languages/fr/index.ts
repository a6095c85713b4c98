import type { Language } from '../../language';
import { everyday } from './everyday';
import { names } from './names';
import { qualifiers } from './qualifiers';
import { wordings } from './wordings';

export const french: Language = {
  code: 'fr',
  cues: `et du des aux avec sans peut contenir contient sel sucre eau huile farine blé lait beurre
    poudre arôme arômes naturel amidon acide jus extrait concentré sirop levure vinaigre épices
    poivre ail oignon oignons tomate tomates pomme pommes riz maïs avoine œuf œufs fromage viande
    porc bœuf poulet poisson thon miel noix noisettes amandes arachides graines tournesol chocolat
    biologique biologiques conservateur émulsifiant gomme entier écrémé semoule légumes haricots
    pois fraises saumon vierge origine rouge rouges blanc noir vert verts vertes frais sec secs
    séchées purée mangue banane pamplemousse framboise fraise poire abricots carotte carottes
    lentilles baies chicorée laitue pâte pâtes crème jus de`,
  head: 'first',
  endings: [
    ['s', ''],
    ['ux', 'u'],
    ['aux', 'al'],
    ['e', ''],
    ['es', ''],
    ['elle', 'el'],
    ['elles', 'el'],
    ['enne', 'en'],
    ['ennes', 'en'],
    ['euse', 'eux'],
    ['euses', 'eux'],
    ['ive', 'if'],
    ['ives', 'if'],
  ],
  // Keyboards and cameras make many things of the ligature in "œuf" and "bœuf".
  respellings: [
    ['oeu', 'eu'],
    ['aeu', 'eu'],
    ['ceuf', 'euf'],
    ['cuf', 'euf'],
    ['sulph', 'sulf'],
  ],
  keepsAccents:
    `pâté pâtés paté patés caillé caillés moulé moulés pêché pêchés glacé glacés poiré soufré soufrés
    sucré sucrés dés fariné germé germés iodé iodés rosé rosés laqué perlé perlés tranché tranchés`.split(
      /\s+/,
    ),
  everyday,
  names,
  qualifiers,
  wordings,
};
