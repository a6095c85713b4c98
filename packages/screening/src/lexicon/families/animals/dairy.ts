import type { Family } from '../../family';

const MILKED = 'goat/sheep/ewe/buffalo/yak';

export const dairy: Family = [
  {
    type: 'dairy',
    is: ['milk'],
    entries: `
      dairy; buttermilk, butter milk; sweetcream; milk protein; lactose, milk sugar
      goat milk, goatmilk, milk of/from goat; sheep milk, ewe milk, milk of/from sheep/ewe
      buffalo milk; yak milk
      cow and goat milk, cow/${MILKED} and/or cow/${MILKED} milk
      goat whole milk, ${MILKED} whole/skim/skimmed/raw/pasteurized milk
      goat cream, ${MILKED} cream; goat yogurt, ${MILKED} yogurt/yoghurt/kefir/curd
      half and half, half half, half n half; creme fraiche; creme double; crema; kaymak; smetana
      colostrum, bovine colostrum, beestings; permeate; retentate; msnf, snf; lactoserum; smp
      clotted cream; chakka; skim powder, skim/skimmed/nonfat/lowfat dry? powder/solid
      solids not fat; clabber; kishk; qurut; airag; mishti doi; hung curd; milk serum
      kefir; skyr; labneh, labne, labna; laban, leben; ayran; doogh; kumis, koumiss; amasi
      filmjolk; viili; ymer; ryazhenka; matsoni; kashk; jameed; tvorog, twarog
      dahi; lassi; chaas; malai; khoa, khoya, mawa, khova; chhena, chhana, chenna, chena; doodh
      rabri, rabdi; basundi; shrikhand; dulce de leche, dulche de leche, cajeta, arequipe, manjar`,
  },
  {
    type: 'dairy',
    is: ['milk'],
    may: ['unkosher_meat'],
    entries: 'camel milk; donkey milk; mare milk',
  },
  {
    type: 'dairy',
    is: ['milk', 'whey'],
    entries: `
      whey; goat whey, ${MILKED} whey; wpc; simplesse`,
  },
  {
    type: 'dairy',
    is: ['low_lactose_milk', 'whey'],
    entries: `
      whey isolate, whey protein isolate, wpi; lactalbumin, lactoalbumin, milk albumin
      lactoglobulin; glycomacropeptide`,
  },
  {
    type: 'dairy',
    is: ['low_lactose_milk'],
    entries: `
      ghee; buffalo ghee; smen, samneh, samna; niter kibbeh; makhan, makkhan; beurre noisette
      goat butter, ${MILKED} butter; milkfat, milk fat, butterfat, butter fat
      butter oil, butteroil, amf; butter acid; butter ester
      casein; caseinate; paracasein; rennet casein; caseinogen; phosphopeptide, recaldent, cpp acp
      lactoferrin, bovine lactoferrin; lactoperoxidase; milk mineral, milk calcium`,
  },
  {
    type: 'additive',
    is: ['milk_derived'],
    may: ['low_lactose_milk'],
    entries: `
      galacto oligosaccharide, galactooligosaccharide, galacto, gos; galactose; lactulose
      fucosyllactose; lactobionic acid, lactobionate; tagatose, d tagatose, e963; starter distillate`,
  },
  {
    type: 'lookalike',
    is: [],
    usually: ['milk'],
    from: 'soy',
    entries: 'curd',
  },
  {
    type: 'compound',
    is: ['milk'],
    entries: `
      yogurt, yoghurt, yogourt, yoghourt; milkshake; raita; tzatziki, cacik
      latte; cappuccino; macchiato; cafe au lait; flat white; chantilly`,
  },
  {
    type: 'compound',
    is: ['milk', 'barley_or_rye'],
    may: ['wheat'],
    entries: 'malted milk',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['soy', 'unsourced_fat'],
    from: 'vegan',
    entries:
      'creamer, coffee mate, creaming powder; whitener; creme; whipped topping, cool whip',
  },
  {
    type: 'compound',
    is: [],
    may: ['soy', 'tree_nut', 'oats'],
    entries: `
      vegan cheese, plant based cheese, cheeze; vegan mozzarella; vegan cheddar; vegan parmesan
      vegan yogurt, vegan yoghurt, plant based yogurt/yoghurt
      plant milk, vegan milk, plant based milk; vegan cream, plant based cream
      vegan butter, plant based? butter`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk'],
    entries: 'creamy; creamed; buttery; milky; creamery',
  },
  {
    type: 'compound',
    is: [],
    usually: ['low_lactose_milk'],
    entries: 'buttered',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk'],
    may: ['soy', 'fish'],
    entries: 'infant formula, baby formula',
  },
  // Named as if they had no milk, which only their own list can show.
  {
    type: 'compound',
    is: [],
    may: ['milk', 'soy', 'tree_nut'],
    entries: `
      dairy free cheese, non dairy cheese, nondairy cheese
      dairy free yogurt, dairy free yoghurt, non dairy yogurt/yoghurt, nondairy yogurt/yoghurt
      dairy free butter, non dairy butter, nondairy butter; dairy free cream
      dairy free milk, non dairy milk, nondairy milk
      coconut yogurt, coconut milk? yogurt/yoghurt < coconut`,
  },
];
