import type { Family } from '../../family';

/** What was done to a food, where that adds nothing that the label need not list. */
export const processes: Family = [
  {
    type: 'qualifier',
    is: [],
    entries: `
      chopped; diced; sliced; cubed; cut; minced; grated; shredded; shaved; slivered; flaked
      chipped; halved; quartered; split; broken; cracked; crushed; crumbled; kibbled; nibbed; mashed
      pureed; pulped; riced; ground; stoneground, stone ground; milled; pulverized; powdered
      granulated, granular; micronized; rolled; steel cut; pearled; polished; rubbed; sieved, sifted
      strained; pressed; squeezed; juiced; peeled; unpeeled; pitted; stoned, destoned; cored
      deseeded; stemmed; shelled; unshelled; hulled, dehulled; unhulled; husked, dehusked
      decorticated; degermed, degerminated; sorted; cleaned
      washed; rinsed; drained; separated; extracted; removed; formed, reformed; shaped
      molded, moulded; blended; mixed; whipped, whipping; beaten; churned; stirred; compressed
      julienned; torn; crinkle; chunked; comminuted; portioned; flattened, bumped; unpolished
      unpitted; chakki; premixed; combined`,
  },
  {
    type: 'qualifier',
    is: [],
    entries: `
      cooked, cooking; precooked; uncooked; raw; baked, baking; roasted, roasting; unroasted
      toasted; untoasted; fried in, prefried in; frying, fry; stir; sauteed; seared; grilled
      broiled; chargrilled, char grilled; charbroiled, char broiled; charred; browned; burnt
      caramelized; boiled, boiling; parboiled; blanched; unblanched; poached; simmered; stewed
      braised; steamed; scalded; melted; heated; heat treated, heat treatment; smoked; unsmoked
      popped, popping; puffed; parched; oven; fire; flame; kettle; pan; brewed; steeped
      infused; soaked; tempered; torrefied; crisped; fired; smoking; saute; prebrowned
      stonebaked, stone baked; ovenbaked; unpopped; melting; softened`,
  },
  {
    type: 'qualifier',
    is: [],
    entries: `
      dried, dry, drying; sundried; sun; freeze; drum dried; dehydrated; desiccated, dessicated
      concentrated; rehydrated; hydrated; reconstituted; recombined; diluted; dissolved
      frozen; iqf; thawed, defrosted; chilled; refrigerated; cooled; canned, tinned; bottled
      preserved; pasteurized; unpasteurized; thermized; sterilized; uht; standardized
      filtered; unfiltered; ultrafiltered; microfiltered; purified; distilled; clarified; deionized
      demineralized; reverse osmosis; ozonated; carbonated; sparkling; aerated; irradiated; vacuum
      fermented, fermentation; cultured; soured; acidified; ripened; aged; matured; cured, curing
      uncured; brined; pickled, pickling; salted; unsalted; sweetened; unsweetened; sugared
      candied, glace; crystallized; sprouted, sprouting, germinated; activated
      deactivated, inactivated; leavened; unleavened
      lyophilized; semidried; moistened; diafiltered; fluoridated; mineralized; radurized
      pasteurization; culturing; ripening; brewing; reconstitution; dehydration; concentration`,
  },
  {
    type: 'qualifier',
    is: [],
    entries: `
      refined; deodorized; winterized; degummed; fractionated; hydrogenated; unhydrogenated
      hardened; interesterified; defatted; deoiled; decaffeinated, decaf; debittered
      deflavored; decolorized; deproteinized; denatured; hydrolyzed; autolyzed; modified; unmodified
      enzymatically, enzymatic; physically; chemically; gelatinized; pregelatinized, pregelled
      instantized; agglomerated; encapsulated, microencapsulated; textured, texturized; thickened
      emulsified, emulsifying; stabilized; alkalized, alkalinized, dutched; invert, inverted
      converted; bleached; unbleached; bromated; unbromated; unsulfured, unsulfited; unmalted
      unwaxed; enriched; unenriched; fortified; iodized, iodated
      nixtamalized, limed; treated, treatment; untreated; unprocessed; compounded; liquefied
      neutralized; uncoated; covered; dipped; topped; filled; layered
      sprinkled; drizzled; decorated; iced; wrapped; finished; enhanced; tenderized
      garnished; encased; injected; sprayed; decorating, decorative; isolated; fractioned; rbd
      degreased; minimally; spent, exhausted; formulated; composite
      individually; heavily; purely; wholly; vapor; pressure; micron; topical; crafted; marked
      sunblush; powderized
      alkalizing; ultrahydrolyzed; high dh; heating; reducing; grind; rolling; caramelizing; soaking
      softening; maturing; neutralizing; rehydrating; dissolving; grating; crimped; ozonized
      redistilled; unblended; flamebroiled; chargrill; inshell; cross flow; conjugated
      set in, set on; caffeinated; hydration; stabilization; modification`,
  },
];
