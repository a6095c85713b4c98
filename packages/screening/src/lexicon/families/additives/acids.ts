import type { Family } from '../../family';

/** Food acids and their salts. */
export const acids: Family = [
  {
    type: 'additive',
    is: [],
    entries: `
      acetic acid, ethanoic acid, e260; potassium acetate, e261
      sodium acetate, sodium diacetate, e262; calcium acetate, e263; ammonium acetate, e264
      dehydroacetic acid, e265; sodium dehydroacetate, e266
      buffered vinegar, e267; lactic acid, e270; malic acid, e296; fumaric acid, e297
      sodium lactate, e325; potassium lactate, e326; calcium lactate, e327; ammonium lactate, e328
      magnesium lactate, e329; citric acid, e330; sodium citrate, trisodium citrate, e331
      potassium citrate, tripotassium citrate, e332; calcium citrate, tricalcium citrate, e333
      tartaric acid, e334; sodium tartrate, e335
      cream of tartar, potassium bitartrate/tartrate, potassium acid/hydrogen tartrate, e336
      sodium potassium tartrate, e337; phosphoric acid, orthophosphoric acid, e338
      sodium phosphate, monosodium/disodium/trisodium phosphate, e339
      potassium phosphate, monopotassium/dipotassium/tripotassium phosphate, e340
      calcium phosphate, monocalcium/dicalcium/tricalcium phosphate, e341; ammonium phosphate, e342
      magnesium phosphate, e343; magnesium citrate, e345; ammonium malate, e349; sodium malate, e350
      potassium malate, e351; calcium malate, e352; metatartaric acid, e353; calcium tartrate, e354
      adipic acid, e355; sodium adipate, e356; potassium adipate, e357; ammonium adipate, e359
      succinic acid, e363; disodium succinate, e364; sodium fumarate, e365; potassium fumarate, e366
      calcium fumarate, e367; ammonium fumarate, e368; ammonium citrate, triammonium citrate, e380
      ferric ammonium citrate, e381; calcium glycerophosphate, e383; gluconic acid, e574
      glucono delta lactone, gluconolactone, gluconodeltalactone, glucono deltalactone, \
        glucono d? lactone, gdl, e575
      sodium gluconate, e576; potassium gluconate, e577; calcium gluconate, e578
      ferrous gluconate, e579; magnesium gluconate, e580; ferrous lactate, e585; phytic acid, e391`,
  },
];
