import type { Pollen } from '@meercart/shared';

/** The entries that can cross-react with each pollen. */
export const POLLEN_FOODS: Record<Pollen, string> = {
  birch: `apple, pear, cherry, peach, plum, apricot, nectarine, kiwi, carrot, celery, parsley,
    parsnip, fennel, coriander, potato, almond, hazelnut, walnut, peanut, soy`,
  ragweed: `banana, melon, cantaloupe, honeydew, watermelon, cucumber, zucchini, squash,
    sunflower, chamomile, echinacea`,
  grass: `melon, cantaloupe, honeydew, watermelon, orange, tomato, peach, celery, potato, peanut`,
};
