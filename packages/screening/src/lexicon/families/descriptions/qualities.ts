import type { Family } from '../../family';

export const qualities: Family = [
  {
    type: 'qualifier',
    is: [],
    needsNoun: true,
    entries: `
      red; green; yellow; blue; black; white; brown; pink; purple; golden; amber; ruby; grey, gray
      blonde, blond; ivory; crimson; scarlet; rainbow; dark; light, lite; pale; bright; brilliant
      clear; cloudy; small; medium; large; big; jumbo; giant; colossal; mini, miniature; baby
      petite; tiny; little; micro; long; short; thin, thinly; thick; fine, finely; superfine
      coarse, coarsely; roughly; flat; round; curly
      size, sized; bite; whole; soft; hard; firm; silken; tender; smooth; chunky; crunchy; crispy
      chewy; flaky; fluffy; sticky; glutinous; waxy; juicy; moist; wet; liquid; fluid; crystalline
      leafy; seedless; sweet; semisweet; bittersweet; bitter; sour; tangy; zesty; salty; savory
      smoky, smokey; fruity; spicy; hot; fiery; mild; mellow; sharp; strong; aromatic; fragrant
      plain; neutral; unflavored; cold; cool; warm; fresh, freshly; ripe; unripe; young; mature
      vintage; new; old fashioned; pastel; shade; speckled; semisoft; intense; very; mildly; hearty
      rustic; fizzy; picante, piccante; umami; loose; striped; marbled; piquant; delicate; robust
      sugary; grainless; paleo
      punchy; plump; earthy; nano; bitesize; floral; grainy; odorless
      pearlized; bodied`,
  },
  {
    type: 'qualifier',
    is: [],
    needsNoun: true,
    entries: `
      natural, naturally, nat; artificial, artificially; nature identical, identical, nature
      imitation; pure; real; genuine; authentic; traditional, traditionally; classic; original
      regular; standard; common; premium; finest; select, selected; choice; fancy; prime; gourmet
      special, specially; quality; grade; extra; super; ultra; double; triple; single; heavy; rich
      high, highly; low; lower; reduced; less; full, fully
      semi; demi; part, partly, partial, partially; lightly; slightly; gently; slow, slowly; quick
      instant; pre; re; de; active; inactive; live, living; vital; native; resistant; soluble
      insoluble; dietary; nutritional; nutritive; edible; food; culinary; table; essential
      functional; simple; assorted; various; multi
      saturated; unsaturated; monounsaturated; polyunsaturated; oleic; linoleic; mid
      half fat; high fat; high protein
      medium fat; reduced protein, low protein
      long grain; medium grain; short grain; whole kernel
      caster; sanding; mesophilic; thermophilic; free flowing
      proprietary; complete; balanced; superior; specialty, speciality; artisan, artisanal
      farmhouse; bakery; baker; ready, ready to eat/cook/serve
      drinking, potable; inedible; caloric; nonnutritive; chemical
      trans; higher, hi; erucic; mother; digestion resistant; beneficial; ancient; ceremonial
      breakfast; christmas; carefully; supersweet; supreme; custom; direct; linolenic
      polyfloral, multifloral; statutory; seasonally; genetic; engineering
      simply; primary; monosaturated; clasico; deluxe; luxury; signature; pub; basic; ordinary
      premier; advanced; improved; viable; totally; commercially; multiflower
      double acting`,
  },
  {
    type: 'qualifier',
    is: [],
    entries: `
      organic, organically, org, bio; biodynamic; conventional; certified; verified; approved
      permitted; fair trade, fairtrade, fair/fairly traded; rainforest alliance; utz; rspo; msc; asc
      rspca, rspca assured; mass balance; segregated; identity preserved; sustainable, sustainably
      responsibly; ethically; gmo; genetically; engineered; bioengineered; pdo, dop, aop; pgi, igp
      kosher; halal, halaal; pareve, parve; wild; farmed, farm; cultivated; grown; raised, reared
      bred
      harvested; picked; hand; sourced; barn; outdoor; pasture, pastured
      fed; hormone; antibiotic; rbst, rbgh; local, locally; imported; domestic
      seasonal; heirloom; heritage; garden; field; orchard; mountain; forest; spring; summer; winter
      artesian; solar; homemade, homestyle; handmade, handcrafted; handpicked; nonorganic; nongmo
      regenerative; upcycled; humane, humanely; passover
      controlled; cultivation; crop; plantation; aquaculture; fao area?; purse seine; pole and line
      woodland
      roundtable; rspo mb/sg, mb/sg rspo; fsc; society; small batch; lab tested; fishing
      trawled; tm, certifiedtm; usda; haccp; cocoalife; ocean of catch`,
  },
];
