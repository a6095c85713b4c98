import type { Wordings } from '../../language';

const MADE =
  'elaborado/fabricado/producido/hecho/envasado/empacado/procesado/manufacturado/embotellado';
const CAN = 'puede/pueden/podría/podrían/pudiera/pudiendo';
const KEEP =
  'conservar/consérvese/conserve/mantener/manténgase/mantenga/almacenar/almacénese/guardar/guárdese';

export const wordings: Wordings = {
  heading: 'ingrediente, lista de ingredientes, composición, ingr',
  minor: 'menos de/del, o menos, uno o más, no más de/del, otros ingredientes',
  placeholder: `etc, etcétera, entre otros, no disponible/especificado/indicado, desconocido
    ver en? el/la? envase/etiqueta/empaque/paquete/foto/reverso`,

  contains: `contiene, contienen, alérgeno, ingrediente alergénico/alérgeno
    información/declaración/aviso/advertencia de/sobre/para? alérgenos/alergias/alérgicos`,
  mayContain: `${CAN} también? contener/tener/incluir/llevar, ${CAN} llegar a contener
    ${CAN} estar presente, susceptible de contener`,
  traces: `traza, rastro, vestigio, instalación, fábrica, factoría, establecimiento, obrador, equipo, maquinaria
    en una/la/las? misma? planta/línea, en un/el mismo? lugar/ambiente/entorno donde/que, misma línea
    línea de producción, presencia, contaminación cruzada?, contacto cruzado, en contacto con
    también se? procesa/procesan/elabora/elaboran/manipula/manipulan/utiliza/utilizan`,
  warning: `no es? apto/adecuado/recomendado/recomendable/indicado para, no se recomienda para
    no se? puede/podemos garantizar/descartar/excluir, no se garantiza/descarta, alérgico a/al
    no es/está? libre/exento de`,

  freeFrom: 'no contiene/contienen/lleva, libre/exento de, elaborado/hecho sin',
  no: 'sin, ni, sin adición/agregado/fuentes de, sin derivados de/del? la?, sin ningún',
  not: 'no',
  free: '',
  but: 'pero, excepto, salvo, aunque, sin embargo',

  nutrition: `información/valor/declaración/tabla/dato/análisis/composición nutricional/nutrimental/nutritivo
    información/datos de nutrición, valor/contenido energético, valores medios, energía, calorías, kcal, kj
    tamaño de/por la? porción/ración, porciones por envase, ingesta de referencia, valor diario
    de los/las cuales azúcares/saturadas`,
  maker: `${MADE}/distribuido/importado/comercializado/fraccionado por/para, certificado por
    atención al cliente/consumidor, servicio al cliente/consumidor, marca registrada
    registro sanitario, rgseaa, rsi, rnpa, rne, apartado de correos`,
  serving: `modo/forma de empleo/preparación/uso/cocción, instrucciones, consejos de preparación/uso
    sugerencia de presentación/consumo/uso, servir/acompañar con, ideal para`,
  print: `consumir/consúmase/consumirse preferentemente/preferiblemente/antes/en/dentro/de, consumo preferente
    fecha de, caducidad, vencimiento, lote, ${KEEP} en/a/entre/refrigerado/congelado/alejado/fuera/bien/protegido
    ${KEEP} el envase/producto/paquete
    consérvese, manténgase, modo/condiciones/consejos de conservación, proteger de la luz/humedad, proteger del sol/calor, refrigérese, refrigerar
    una vez abierto/descongelado, después de abrir/abierto, agitar, agítese, agite, servir frío/bien/muy
    no volver a congelar, no congelar/recongelar/superar, no necesita/requiere frío/refrigeración
    peso/contenido/cont/cantidad neto/escurrido/drenado/net, masa drenada, envasado? en/bajo atmósfera, envasado al vacío
    ${MADE} en españa/méxico/argentina/chile/colombia/perú/ecuador/italia/francia/uruguay/bolivia/china
    industria argentina/uruguaya/boliviana/colombiana, país de origen, www, http, https, tel, ra org
    para? más información, apto para, apto para celíacos, un/su/el? consumo excesivo, ${CAN} tener/producir/causar un? efecto
    no recomendable/recomendado/apto en/para niños/menores, riesgo de asfixia/atragantamiento, fenilcetonúricos
    exceso de/en? calorías/azúcares/sodio/grasas, evitar en niños, retirar el/la, a pesar de/del
    para los? alérgenos, para los? alérgenos incluidos los cereales que contienen/contengan gluten
    ver los? ingredientes en, alérgenos están/se/en/indicados/destacados, en negrita/mayúsculas`,
  prose: `es, son, está, están, ha, han, fue, ser, sido, debe, deben, puede, pueden, nuestro, usted, tu, tus
    cuando, recomienda, recomendamos`,

  and: 'y, e, así como, además de',
  or: 'o, u, y o',
  of: 'de, del, a partir de/del, procedente/proveniente/derivado/obtenido de/del',
  with: `con, a, al, en, para, por, como, sobre, entre, conteniendo
    a/en base de/a, que contiene/contienen/contengan, de los/las cuales, del cual, de la cual`,
  including: 'incluido, incluyendo, incluye, entre ellos/ellas, por ejemplo',
  article: 'el, la, los, las, lo, un, una, unos, su, sus',
  unit: 'g, gr, grs, gramo, mg, mcg, ug, kg, ml, cl, cc, litro, ui, ufc, ppm, por ciento',
};
