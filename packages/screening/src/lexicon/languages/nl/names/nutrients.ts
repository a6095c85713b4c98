export const nutrients = `
  vitamin: vitamine; vitamin a: vitamine a; vitamin b: vitamine b; vitamin c: vitamine c
  vitamin d: vitamine d; vitamin e: vitamine e; vitamin k: vitamine k
  thiamine, riboflavine, pyridoxine, nicotinamide, cholecalciferol, ergocalciferol, retinol
  retinyl, choline, inositol; niacin: niacine; biotin: biotine
  cobalamin: cobalamine, cyanocobalamine; tocopherol: tocoferol; tocopheryl: tocoferyl
  pantothenic acid: pantotheenzuur; pantothenate: pantothenaat, d pantothenaat
  folic acid: foliumzuur, b11

  sodium: natrium; potassium: kalium; calcium, magnesium, aluminium; iron: ijzer; zinc: zink
  copper: koper; manganese: mangaan; selenium: seleen, selenium; chromium: chroom; iodine: jodium
  phosphorus: fosfor; silicon: silicium; titanium: titaan, titanium; amino acid: aminozuur
  peptide, cysteïne, glycine, leucine, lysine, taurine, carnitine, creatine, glucosamine, capsule
  phenylalanine: fenylalanine
`;
