export const nutrients = `
  vitamin, vitamin a, vitamin b, vitamin c, vitamin d, vitamin e, vitamin h, vitamin k, vitamin d2
  vitamin d3, provitamin a, thiamin, riboflavin, niacin, biotin, pyridoxin, cobalamin
  cyanocobalamin, methylcobalamin, cholecalciferol, ergocalciferol, retinol, retinyl, tocopherol
  tocopheryl; nicotinamide: nicotinamid, niacinamid, nicotinsäureamid
  pantothenic acid: pantothensäure; pantothenate: pantothenat, d pantothenat
  folic acid: folsäure, folat, pteroylglutaminsäure, pteroylmonoglutaminsäure
  phylloquinone: phyllochinon; choline: cholin; inositol: inosit, inositol

  sodium: natrium; potassium: kalium; calcium, magnesium; iron: eisen; zinc: zink; copper: kupfer
  manganese: mangan; selenium: selen; chromium: chrom; molybdenum: molybdän; iodine: jod
  phosphorus: phosphor; silicon: silicium, silizium; titanium: titan; aluminum: aluminium; gold
  silver: silber

  amino acid: aminosäure; peptide: peptid; cysteine: cystein; glycine: glycin; leucine: leucin
  isoleucine: isoleucin; valine: valin; tyrosine: tyrosin; lysine: lysin; arginine: arginin
  glutamine: glutamin; phenylalanine: phenylalanin; tryptophan; taurine: taurin
  carnitine: carnitin; creatine: kreatin, creatin; glucuronolactone: glucuronolacton
  glucosamine: glucosamin; chitosan; capsule: kapsel; nucleotide: nukleotid
  arachidonic acid: arachidonsäure
`;
