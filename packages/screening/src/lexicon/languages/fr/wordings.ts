import type { Wordings } from '../../language';

const MADE = 'fabriqué/élaboré/préparé/produit/conditionné/emballé';

export const wordings: Wordings = {
  heading: 'ingrédient, liste des/d ingrédients, composition',
  minor: 'moins de, ou moins de, un ou plusieurs',
  placeholder: `etc, entre autres, non disponible/communiqué/renseigné, inconnu, à compléter
    voir sur? l/le/la/au? emballage/étiquette/paquet/dos/photo`,

  contains: `contient, contiennent, allergène, allergène présent/majeur
    information/info/conseil sur? les? allergène/allergie`,
  mayContain: `peut/peuvent/pourrait/pouvant/peu aussi/également/éventuellement/parfois? contenir
    susceptible de contenir, présence, peut/peuvent être présent`,
  traces: `trace, atelier, usine, établissement, installation, équipement, environnement
    sur/dans un/une/des/le/la/les même? site/ligne/chaîne/local/lieu/fabrique/boulangerie
    présence possible/éventuelle/fortuite/accidentelle/potentielle, dans une entreprise
    contamination croisée?, en contact avec`,
  warning: `ne convient/conviennent pas aux/à/pour, déconseillé aux/à/pour
    non adapté/recommandé/destiné aux, ne pouvons/peut pas? garantir/exclure, non garanti
    allergique à/au/aux, mais pas sans`,

  freeFrom: `ne contient/contiennent pas/aucun/ni, exempt de/d, ${MADE} sans`,
  no: 'sans, sans aucun, sans ajout/adjonction/addition de/d, aucun, ni, pas de/d',
  not: 'non, pas',
  free: '',
  // Without its diaeresis, "maïs" is spelt like "mais".
  but: 'mais du/des/avec, mais de l/la, sauf, excepté, hormis, cependant, toutefois',

  nutrition: `valeur/information/déclaration/analyse/composition/repère nutritionnelle/nutritive/énergétique/moyenne
    nutrition, énergie, calories, kcal, kj, apport de référence, apport journalier/quotidien
    valeur quotidienne, dont acides gras saturés, dont saturés`,
  maker: `${MADE}/distribué/importé/commercialisé/embouteillé par, fabriqué/importé/emballé pour
    certifié bio/biologique? par, service consommateur/client/clientèle, contactez nous
    nous contacter/écrire, marque déposée, emb, cedex`,
  serving: `mode d'emploi, mode/conseil/temps de/d préparation/cuisson/utilisation/dégustation
    suggestion de présentation, idée recette, à? servir/déguster avec`,
  print: `à? consommer de? préférence/avant/dans/jusqu/rapidement/sous/avec, de préférence avant
    meilleur avant, date limite/de, dlc, dluo, ddm, à conserver, conserver au/à/dans/en/entre
    se conserve, conservez, condition/conseil de conservation
    à? garder/tenir/stocker/entreposer au/à/dans, à l'abri, après/avant ouverture, une fois ouvert
    réfrigérer, ne pas/jamais congeler/recongeler/consommer/dépasser, retirer/retirez l/le/la
    bien? refermer, bien? agiter, agitez, à? servir/déguster bien/très? frais/chaud
    poids net/égoutté, contenance, numéro de lot, conditionné/emballé? sous/dans une? atmosphère
    fabriqué/conditionné/emballé en/au france/belgique/suisse/canada/italie/espagne/allemagne/ue
    www, http, https, tél, ra org, pour en savoir plus, pour? plus d'information/info, convient aux
    une? consommation excessive, peut avoir des effets, malgré, information en gras/majuscule
    ingrédient en gras/majuscule, indiqué en gras, pour les allergènes
    ne convient pas aux enfants/femmes, déconseillé aux enfants/femmes, risque d'étouffement
    pensez au tri, à recycler, photo non contractuelle, pourcentage/taux de matière grasse
    rapport collagène, voir les? ingrédients en gras/majuscule/capitale`,
  prose:
    'est, sont, ont, être, était, sera, peut, peuvent, ne, il, elle, on, nous, vous, notre, nos, votre, vos, se, n',

  and: 'et, ainsi que/qu',
  or: 'ou, et ou',
  of: 'de, d, du, des, issu/provenant/provient/proviennent/dérivé de/d/du/des, à partir de/d/du, issu',
  with: `avec, à, au, aux, en, dans, pour, par, sur, sous, comme
    contenant, à base de/d, qui contient/contiennent, comprenant, en tant que/qu`,
  including: 'dont, y compris, incluant, tel que/qu, notamment, par exemple',
  article: 'le, la, les, l, un, une, sa, ses',
  unit: 'g, gr, gramme, mg, mcg, ug, m g, kg, kilo, mm, ml, cl, dl, litre, ui, ppm, pour cent',
};
