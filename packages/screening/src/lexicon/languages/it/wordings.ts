import type { Wordings } from '../../language';

const MADE =
  'prodotto/fabbricato/confezionato/lavorato/realizzato/imbottigliato/elaborato';
const CAN = 'può/possono/potrebbe/potrebbero';
const OF = 'di/d/del/dell/della/dello/dei/degli/delle';
const FROM = 'da/dal/dall/dalla/dallo/dai/dagli/dalle';
const TO = 'a/ad/al/all/alla/allo/ai/agli/alle';

const listOf = (choice: string) => choice.replaceAll('/', ', ');

export const wordings: Wordings = {
  heading: 'ingrediente, elenco/lista degli? ingredienti, composizione, ingr',
  minor: 'meno di/del/dell, o meno, uno o più, altri ingredienti',
  placeholder: `ecc, etc, eccetera, tra gli altri, non disponibile/specificato/indicato, sconosciuto
    vedi/vedere la/sulla/l? confezione/etichetta/retro/foto/imballaggio`,

  contains: `contiene, contengono, allergene, informazioni sugli/per? allergeni/allergici
    sostanze allergeniche`,
  mayContain: `${CAN} anche/inoltre/eventualmente? contenere/contenerne/presentare, ${CAN} essere presente`,
  traces: `traccia, stabilimento, impianto, laboratorio, fabbrica, macchinario, attrezzatura
    su/sulla/sulle/in una? stessa? linea, in un? ambiente/luogo dove/che, in un? ambiente/luogo in cui
    presenza, contaminazione crociata?, a contatto con, che utilizza/lavora/tratta/usa/produce/trasforma anche?`,
  warning: `non è? adatto/idoneo/indicato/consigliato ${TO}/per, sconsigliato ${TO}/per
    non si? può/possiamo garantire/escludere, non si esclude/escludono/garantisce, allergico ${TO}
    non è? privo/esente di/da`,

  freeFrom: 'non contiene/contengono, privo di/d, esente da',
  no: 'senza, né, senza aggiunta/uso/fonti/derivati di/d/del, senza alcun, no',
  not: 'non',
  free: '',
  but: 'ma, però, tranne, eccetto, salvo, tuttavia',

  nutrition: `valore/informazione/dichiarazione/tabella/analisi nutrizionale/nutritivo/energetico/medio
    energia, calorie, kcal, kj, assunzione di riferimento, di cui zuccheri/saturi, di cui acidi grassi saturi`,
  maker: `fabbricato/confezionato/imbottigliato/distribuito/importato/commercializzato da/per, prodotto per
    prodotto e confezionato da, organismo di controllo, operatore controllato, certificato da
    servizio consumatori/clienti, numero verde, marchio registrato, sede legale`,
  serving: `modalità/modo/istruzioni/consigli/tempo di/d/per la/l? uso/preparazione/cottura/impiego/consumo
    suggerimento di presentazione, servire con, ideale per/con`,
  print: `da? consumarsi/consumare preferibilmente/entro/previa/dopo, data di, scadenza, lotto, prodotto da
    da? conservare/conservarsi, si conserva, modalità/condizioni di conservazione, tenere al/in/lontano/fuori
    una volta aperto/scongelato, dopo l? apertura, agitare, servire freddo/fresco/ben, teme
    non congelare/ricongelare/disperdere/superare, peso netto/sgocciolato, confezionato? in atmosfera, confezionato sottovuoto
    ${MADE} in italia/svizzera/francia/germania/spagna/ue, paese di/d, www, http, https, tel, ra org
    per maggiori/ulteriori informazioni, per saperne di più, adatto/idoneo ${TO}/per celiaci?, un/il? consumo eccessivo
    ${CAN} avere effetti, ${CAN} influire, non adatto/raccomandato ${TO}/per i? bambini, l? immagine
    nello stabilimento di/in, stabilimento di produzione, sede dello stabilimento, evitare il/l/di, nonostante
    per gli allergeni, per gli allergeni compresi/inclusi i cereali contenenti glutine
    vedi/vedere gli? ingredienti, gli? ingredienti evidenziati/sottolineati, in grassetto/maiuscolo`,
  prose: `è, sono, ha, hanno, essere, stato, viene, vengono, deve, devono, può, possono, nostro, vostro, tuo, noi
    quando, consiglia, consigliamo`,

  and: 'e, ed, nonché, oltre a',
  or: 'o, od, oppure, e o',
  of: `${listOf(OF)}, ${listOf(FROM)}, proveniente/derivato/ottenuto/ricavato ${FROM}, a partire da`,
  with: `con, col, coi, ${listOf(TO)}, in, nel, nell, nella, nello, nei, negli, nelle, per, come, tra, fra
    su, sul, sull, sulla, sui, sulle, contenente, a base di/d, che contiene/contengono, di cui`,
  including: 'incluso, compreso, tra cui, ad/per esempio',
  article: 'il, lo, la, i, gli, le, l, un, uno, una, suo, sua, suoi, sue, loro',
  unit: 'g, gr, grammo, mg, mcg, ug, kg, ml, cl, dl, litro, ui, ufc, ppm, per cento',
};
