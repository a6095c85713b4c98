import { expect, test } from 'vitest';
import { glossOf, resultOf, testNames } from '../../../../test/label-tables';
import { readLabel } from '../../../label/read-label';

const LIST = 'Ingredientes: agua, azúcar';

testNames(LIST, {
  milk: {
    fails: `lactosuero; suero dulce en polvo; caseinato sódico; grasa butírica; mazada; requesón; cuajada; nata
      crema; arequipe; cajeta; jocoque; sólidos lácteos; manteca de vaca; leche deslactosada; leche sin lactosa
      arroz con leche; manchego; queso grana; bechamel; chocolate blanco; LECHE DESNATADA`,
    maybe:
      'manteca; margarina; turrón; sabor a mantequilla; crema de cacao; cobertura; nata vegetal',
    ok: 'manteca de cacao; leche de coco; crema de cacahuate; ácido láctico; lactato cálcico; lechuga; crémor tártaro',
  },
  lactose: {
    fails: 'dulce de leche',
    maybe: 'mantequilla',
    ok: 'leche sin lactosa',
  },
  egg: {
    fails:
      'yemas; clara pasteurizada; ovoalbúmina; lisozima; mahonesa; alioli; merengue; tocino de cielo; rompope',
    maybe: 'lecitinas; tortilla',
    ok: 'yemas de espárrago; lecitina de girasol; tortillas de maíz; atún claro',
  },
  fish: {
    fails:
      'boquerones; bonito del norte; mojama; huevas; rape; dorada; filetes de dorado; gulas; huachinango; reineta',
    maybe: 'tuna; salsa inglesa; marisco',
    ok: 'jugo de tuna; lino dorado; pasas doradas; manzana reineta; sal rosada',
    unread: 'rosada; dorado congelado; ahumados',
  },
  shellfish: {
    fails:
      'langostinos; camarones; jaiba; nécoras; buey de mar; cigalas; percebes',
  },
  mollusc: {
    fails:
      'mejillones; berberechos; zamburiñas; pota; chipirones en su tinta; choco; choritos; machas; pulpo',
    ok: 'pulpa de mango; uva tinta; setas de ostra; ajo en polvo',
    unread: 'polvo',
  },
  tree_nut: {
    fails: `frutos de cáscara; frutos cascara; nueces; anacardos; nuez de la India; castañas de cajú; marañón; merey
      pacanas; pistaches; piñones; pinones; castaña de Pará; mazapán; polvorón; romesco`,
    maybe: 'frutos secos; frutas secas; castañas; turrón; mole',
    ok: 'nuez moscada; nuez de coco; piña; chufa; castañas de agua; cáscara de naranja',
  },
  peanut: {
    fails: 'maní; mani; cacahuates; cacahuetes fritos; manteca de maní',
    maybe: 'frutos secos',
  },
  gluten: {
    fails:
      'harina; sémola; espelta; cebada malteada; centeno; cuscús; pan rallado; hojaldre; fideos; cacahuate japonés',
    maybe:
      'copos de avena; almidón modificado; salvado; extracto de levadura; salsa de soya',
    ok: `trigo sarraceno; harina integral de arroz; fécula de papa; avena sin gluten; avena sin TACC
      pasta de tomate; pimienta en grano; harina de garrofín; jarabe de glucosa de trigo; coco tostado`,
    unread: 'tostadas',
  },
  soy: {
    fails: 'soya; habas de soja; lecitina de soja; sillao; salsa china',
    maybe: 'aceite de soja; aceite vegetal',
  },
  sesame: { fails: 'ajonjolí; sésamo; tahín', maybe: 'semillas; hummus' },
  celery: {
    fails: 'apio; apionabo',
    maybe: 'especias; mezcla de especies; caldo de verduras',
  },
  mustard: { fails: 'semillas de mostaza' },
  lupin: { fails: 'altramuces; chochos; tarwi', ok: 'lúpulo' },
  sulphite: {
    fails:
      'metabisulfito potásico; anhídrido sulfuroso; dióxido de azufre; SIN 223; E-220',
    maybe: 'vinagre de vino; color caramelo clase IV',
    ok: 'sulfato ferroso',
  },
  vegetarian: {
    fails: `grenetina; cochinilla; cuajo de cordero; sebo; caldo de gallina; cecina; arroz con gallina
      queso de cabra, cabrito; leche, cabra; leche y oveja; arroz con vaca`,
    maybe: 'cuajo; manteca; mono- y diglicéridos de ácidos grasos',
    ok: `cuajo vegetal; manteca vegetal; carne de membrillo; corazones de alcachofa; aceitunas sin hueso
      cola de caballo; leche pasteurizada de oveja; leche cruda de vaca (60%), oveja y cabra
      nata de vaca; leche (vaca, oveja); huevos de gallinas camperas`,
  },
  halal: {
    fails:
      'manteca de cerdo; tocino; jamón; lacón; chistorra; sobrasada; morcilla; chancho; ron; tinto; jerez; orujo',
    maybe:
      'jamón de pavo; manteca; anís; vinagre de Jerez; extracto de vainilla',
    ok: 'manteca de cacao; licor de cacao; aceite de orujo de oliva; anís estrellado; vinagre de alcohol',
  },
  'avoid:palm oil': {
    fails: 'aceite de palma; aceites vegetales (girasol, palma)',
    ok: 'aceite de oliva',
  },
  'avoid:E211': { fails: 'benzoato sódico; benzoato de sodio' },
  'avoid:garlic': { fails: 'ajos; ajo en polvo', ok: 'ají' },
});

test.each([
  ['Puede contener trazas de leche y sus derivados.', 'milk', 'maybe'],
  ['Puede contener trazas de leche y sus derivados.', 'egg', 'ok'],
  ['Puede contener trazas de leche y sus derivados.', 'vegan', 'ok'],
  ['Elaborado en líneas que también procesan maní y soya.', 'peanut', 'maybe'],
  ['Elaborado en líneas que también procesan maní y soya.', 'milk', 'ok'],
  [
    'Elaborado en equipo que procesa productos que contienen huevo.',
    'milk',
    'ok',
  ],
  [
    'Fabricado en España en una planta donde se utiliza sésamo.',
    'sesame',
    'maybe',
  ],
  ['No apto para alérgicos a los frutos secos.', 'tree_nut', 'maybe'],
  ['No apto para celíacos.', 'gluten', 'maybe'],
  ['No apto para veganos.', 'vegan', 'fails'],
  ['Vitaminas A, C y E.', 'vegan', 'ok'],
  ['CONTIENE DERIVADOS DE SOJA.', 'soy', 'fails'],
  ['No contiene leche, huevo ni soja.', 'egg', 'ok'],
  ['Sin gluten ni lactosa. Apto para celíacos.', 'gluten', 'ok'],
  [
    'Consérvese en lugar fresco y seco. Consumir preferentemente antes del: ver tapa.',
    'vegan',
    'ok',
  ],
  ['Conservar en lugar fresco. Puede contener sésamo.', 'sesame', 'maybe'],
  [
    'Información nutricional por 100 g: grasas 0 g, proteínas 0,5 g',
    'vegan',
    'ok',
  ],
])('after a list, "%s" for %s is %s', (statement, need, expected) => {
  expect(resultOf(`${LIST}. ${statement}`, need)).toBe(expected);
});

test.each([
  [
    'Ingredients: corn, sunflower oil, salt. Ingredientes: maíz, aceite de girasol, sal.',
    'vegan',
    'ok',
  ],
  [
    'Ingredients: corn, sunflower oil, salt. Ingredientes: maíz, suero de leche, sal.',
    'vegan',
    'fails',
  ],
  [
    'Ingredients: corn, whey, salt. Ingredientes: maíz, aceite de girasol, sal.',
    'vegan',
    'fails',
  ],
  [
    'Ingredients: tuna, water, salt. Ingredientes: agua, aceite de oliva, sal.',
    'fish',
    'fails',
  ],
  [
    'Ingredientes: rape, agua, sal. Ingredients: water, sugar, salt.',
    'fish',
    'fails',
  ],
  ['Rape, sal', 'fish', 'fails'],
  ['Pistachos bio, pan, sal', 'gluten', 'fails'],
])('the languages of "%s" are worked out', (text, need, expected) => {
  expect(resultOf(text, need)).toBe(expected);
});

test.each([
  'Polvo, água, sal marinho.',
  'Peru, água, amido de batata, sal.',
  'Arroz integral (99%) e sal.',
  'Tomate, extrato de tomate, sal, vinagre, canela, sementes de girassol.',
  'Aigua, farina de blat, oli de gira-sol, sal.',
])('"%s" is not taken for Spanish', (text) => {
  expect(readLabel(text).problem).toBe('unsupported_language');
});

test.each([
  ['leche desnatada en polvo', 'milk', 'skimmed milk powder'],
  ['harina integral de trigo', 'wheat', 'whole grain wheat flour'],
  ['clara de huevo pasteurizada', 'egg', 'pasteurized egg white'],
  ['leche cruda de oveja', 'milk', 'raw sheep milk'],
  ['extracto de malta de cebada', 'gluten', 'barley malt extract'],
  ['manteca', 'halal', 'either butter or lard'],
])('%s is put into English', (name, need, english) => {
  expect(glossOf(`${LIST}, ${name}.`, need)).toBe(english);
});
