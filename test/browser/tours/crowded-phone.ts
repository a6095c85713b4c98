import { ALLERGENS } from '@meercart/shared';
import { member } from '../support/phone';
import { pastChecks } from '../support/products';

export const ARABIC_NAME = 'مريم عبد الرحمن';
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';
const NAMES = [ARABIC_NAME, 'שרה כהן', LONG_NAME, '欧阳小明'];

export const LARGE_HOUSEHOLD = Array.from({ length: 12 }, (_, at) =>
  member({
    id: `member-${at.toString(36)}`,
    name: NAMES[at] ?? `Cousin ${at}`,
    faith: at === 0 ? ['halal'] : at === 1 ? ['kosher'] : [],
    diet: at < 3 ? 'vegan' : 'none',
    allergens: ALLERGENS.slice(at, at + 1),
    oas: at === 0 ? ['birch'] : [],
    avoidList: at === 0 ? ['palm oil', 'زيت النخيل'] : [],
  }),
);

export const PRODUCTS = [
  { name: '有机燕麦蜂蜜杏仁能量棒家庭分享装十二支', brand: '田野' },
  { name: 'במבה בטעם בוטנים 80 גרם', brand: 'שדות' },
  { name: 'حلاوة طحينية بالفستق الحلبي ٤٥٠ غرام', brand: 'الحقول' },
  {
    name: 'Vollkornhaferflockenschokoladenriegel with Roasted Hazelnuts, Family Pack of Twelve',
    ingredientsText: `${'Oats, whey, apple, gelatin, palm oil, zorblax, soy lecithin, '.repeat(40)}salt. May contain peanuts.`,
  },
];

/** Twelve checks, the newest of them with the names above, and the last three saved. */
export function crowdedHistory() {
  const records = pastChecks(12, { saved: 3 });
  const products = Object.values(records).flatMap(
    (record) => (record as { product?: object }).product ?? [],
  );
  products
    .slice(-PRODUCTS.length)
    .forEach((product, at) => Object.assign(product, PRODUCTS[at]));
  return records;
}
