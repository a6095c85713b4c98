import type { Family } from '../../family';

export const cultures: Family = [
  {
    type: 'microbe',
    is: [],
    entries: `
      yeast, baker yeast; torula; culture, starter culture; ferment; bacteria, bacterium; probiotic
      microorganism, micro organism; mold, mould; spore; scoby; inoculum
      lactic culture, lactic acid? starter/bacteria/ferment`,
  },
  {
    type: 'microbe',
    is: [],
    may: ['milk'],
    entries: `
      cheese culture, cheese starter; yogurt culture, yogurt/yoghurt culture/bacteria/starter
      kefir culture, kefir grain`,
  },
  {
    type: 'microbe',
    is: ['brewing_yeast'],
    entries: `
      yeast extract, extract of yeast, yeast autolysate, autolyzed/hydrolyzed yeast extract?
      brewer yeast, brewer dried/dry yeast, brewing/beer yeast`,
  },
  {
    type: 'microbe',
    is: [],
    international: true,
    entries: `
      lactobacillus, lactobacilli, lacticaseibacillus, lactiplantibacillus, limosilactobacillus
      acidophilus; bulgaricus; casei; paracasei; rhamnosus, rhamnosus gg; plantarum; helveticus
      reuteri; delbrueckii; gasseri; brevis; fermentum; salivarius; johnsonii; sakei; curvatus
      shirota; bifidobacterium, bifidobacteria, bifidus, bifido; bifidum; animalis; longum; breve
      infantis; streptococcus; thermophilus; lactococcus; lactis; cremoris; diacetylactis
      leuconostoc; mesenteroides; pediococcus; acidilactici; pentosaceus; propionibacterium
      freudenreichii; shermanii; brevibacterium, brevibacterium linens
      staphylococcus carnosus, staphylococcus xylosus
      bacillus; coagulans; subtilis; clausii; acetobacter; saccharomyces; cerevisiae; boulardii
      kluyveromyces; penicillium; roqueforti; camemberti; candidum; nalgiovense; geotrichum
      aspergillus, aspergillus niger; oryzae; sojae; enterococcus; faecium; rhizopus; oligosporus
      mucor, rhizomucor; miehei; monascus, monascus purpureus; fusarium venenatum
      mortierella, mortierella? alpina; schizochytrium; crypthecodinium, crypthecodinium? cohnii
      blakeslea trispora; zygosaccharomyces, zygosaccharomyces rouxii; actiregularis`,
  },
  {
    type: 'qualifier',
    is: [],
    international: true,
    entries: `
      subsp, ssp; spp, sp; var; biovar; atcc; cncm; dsm; mtcc; gbi; lgg; bb 12, bb12
      ganeden, ganedenbc30; bc30; snz; de111; 299v; is2; lactospore`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['unnamed_cereal'],
    from: '@grain, @origin, @dairy, @microbe',
    entries: 'starter',
  },
];
