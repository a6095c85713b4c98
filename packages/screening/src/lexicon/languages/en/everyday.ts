/** The word pairs that English labels are full of, and the few words that no other food is spelt like. */
export const everyday = `
  wheat/rice/barley/corn/soy/soya/oat/maize/gram/rye/mustard/potato/chickpea/tapioca/peanut/almond/coconut flour
  enriched/bleached/unbleached/fortified/refined/white/wholemeal/organic flour
  enriched/bleached/unbleached/fortified/refined/whole/durum/malted/grain/vital/wholemeal/organic wheat
  wheat gluten/semolina/bran/germ/flake/protein/fiber, barley malt, malted barley, whole grain
  rolled/grain/wholegrain/organic oat, brown/white/organic/grain/crisp/puffed rice, yellow/white/ground/organic corn
  corn meal/syrup/fiber/protein/gluten, oat flake/bran/fiber, bread crumb
  corn/potato/food/tapioca/maize/wheat/rice/modified/pea starch, modified corn/maize/food/tapioca/potato/cornstarch

  vegetable/sunflower/palm/soybean/canola/rapeseed/olive/coconut/kernel/cottonseed/corn/peanut/sesame oil
  bran/seed/safflower/avocado/orange/lemon/lime/peppermint/butter/refined oil
  vegetable/palm/kernel/milk/coconut/chicken/pork/beef/reduced/full/low fat, palm kernel/fruit
  hydrogenated vegetable/palm/soybean/cottonseed, partially/fully hydrogenated, vegetable shortening/glycerin/protein
  high oleic/fructose, oleic sunflower/canola/safflower/soybean, expeller/cold pressed, extra virgin, virgin olive

  cane/brown/invert/organic/powdered/coconut/icing/beet/raw/maple/caramelized sugar, organic/evaporated cane
  glucose/sugar/fructose/rice/cane/tapioca/maple/invert/golden/malt/agave syrup, glucose fructose, fructose corn
  milk/cocoa/syrup solid, sea/iodized/rock/kosher/table salt, filtered/carbonated/purified/spring water
  cocoa butter/mass/powder/processed/paste/bean, organic/reduced/alkalized cocoa, with alkali, processed with
  milk/dark/unsweetened/white/semisweet chocolate, chocolate liquor/chip, peanut butter, roasted peanut/almond

  skim/whole/skimmed/nonfat/pasteurized/dry/dried/cultured/fat/condensed/cream/organic milk, nonfat dry
  milk/whey/soy/soya/pea protein, protein concentrate/isolate, sweetened condensed, dried whey/skimmed/whole/egg
  cheddar/mozzarella/parmesan/romano/cream/soft/ricotta/blue cheese, cheese/starter/active/yogurt culture
  sour/heavy/sweet/double/cultured/pasteurized cream, unsalted/salted butter, egg white/yolk, whole/pasteurized egg

  garlic/onion/milk/whey/chili/chilli/baking/tomato/pepper/cheese/turmeric/ginger/extract/cumin/juice powder
  sauce/coriander/buttermilk/vinegar/mustard/paprika/cream/celery/cinnamon/carrot/yeast/egg powder
  yeast/paprika/vanilla/malt/rosemary/spice/annatto/turmeric/leaf/pepper/fruit/stevia/root/tea/spirulina extract
  black/red/bell/white/chili/chilli/cayenne/jalapeno/green/chipotle pepper, spice extractive
  dried/dehydrated/roasted/organic/granulated garlic/onion/tomato/potato, dried parsley/cranberry/yeast
  lemon/apple/lime/orange/fruit/vegetable/tomato/grape/pineapple/carrot/cane/pear/mango/strawberry juice
  juice/from/tomato/puree concentrate, tomato paste/puree/sauce, apple/strawberry/mango/banana puree, black carrot
  distilled/spirit/wine/cider/white/balsamic/rice/malt vinegar, apple cider, soy sauce, chicory root, root fiber
  sesame/sunflower/mustard/pumpkin/chia/flax/cumin/celery/poppy seed, locust/carob/vanilla bean
  autolyzed/torula yeast, chicken breast/broth/stock, fruit/citrus pectin, desiccated coconut

  natural/artificial/vanilla/smoke/butter flavor/flavoring, natural/organic vanilla, natural smoke, flavor enhancer
  caramel/artificial/natural/food/annatto color, natural and, and natural/artificial, beta carotene
  citric/folic/ascorbic/lactic/malic/fatty/sorbic/acetic/tartaric/phosphoric/fumaric acid, acidity regulator
  raising/caking/anticaking/treatment/gelling/glazing/firming/leavening agent, baking soda, dough conditioner
  xanthan/guar/bean/cellulose/gellan/acacia gum, gum arabic/acacia, carnauba wax, soy/soya/sunflower lecithin
  sodium/calcium/potassium/ammonium carbonate/bicarbonate/citrate/phosphate/chloride/sulfate/sorbate/benzoate
  sodium/calcium lactate/propionate/caseinate/ascorbate/nitrite/alginate/diacetate/stearoyl/aluminum/hydrogen
  sodium acid, acid pyrophosphate, monosodium glutamate, disodium inosinate/guanylate/phosphate, acesulfame potassium
  silicon/titanium/sulfur/carbon dioxide, propylene glycol, mixed tocopherol, sorbitan monostearate, and diglyceride
  reduced iron, ferrous sulfate, zinc oxide, thiamin/thiamine mononitrate/hydrochloride
  vitamin a/c/d/e/b1/b2/b3/b6/b12/d3, yellow/blue/red lake, less than, or less, the following

  sugar, water, salt, niacin, thiamin, enzyme, garlic, onion, gelatin, lactose, glucose, almond, peanut
  tomato, potato, vinegar, paprika, vanilla, calcium, vitamin, flavor, cheese, yeast, cocoa, canola, soybean
`;
