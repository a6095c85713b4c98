import type { Family } from '../../family';

export const shellfish: Family = [
  {
    type: 'seafood',
    is: ['crustacean'],
    entries: `
      crustacean, crustacea, crustacean shellfish; shrimp, prawn, tiger shrimp/prawn, black tiger
      krill; ebi < shrimp; gamba < shrimp; camaron < shrimp; crevette < shrimp; jhinga < shrimp
      crab, crabmeat, snow/spider/mud/swimming/swimmer crab; dungeness < crab; kani < crab
      lobster, rock/spiny/slipper lobster; tomalley < lobster; langoustine, scampi; langostino
      crayfish, crawfish, crawdad, cray fish; yabby; mantis shrimp; dublin bay prawn; squat lobster
      moreton bay bug, balmain bug; claw, claw meat
      barnacle, goose barnacle, percebes
      belacan, belachan, blachan, terasi, trassi, kapi, mam tom, ngapi < shrimp; saeujeot < shrimp`,
  },
  {
    type: 'seafood',
    is: ['crustacean'],
    may: ['mollusc'],
    entries: 'shellfish, shell fish',
  },
  {
    type: 'seafood',
    is: ['mollusc'],
    entries: `
      mollusc, mollusk, molluscan shellfish?; bivalve; cephalopod; gastropod; oyster
      mussel, green lipped mussel, greenshell; clam, surf/razor/sea clam; quahog < clam
      littleneck, little neck < clam; cherrystone < clam; steamer < clam
      geoduck < clam; vongole < clam; pipi; cockle
      scallop, sea scallop; conpoy < scallop; squid, calamari, calamar
      cuttlefish, cuttle fish, sepia; squid ink, cuttlefish/sepia ink, nero di seppia
      octopus, octopi, pulpo, tako; snail, escargot, sea snail; whelk; winkle, periwinkle
      conch, scungilli; limpet; abalone, paua
      mother of pearl, nacre, pearl powder; cuttlebone, cuttle bone; queenie < scallop; sea slug
      top shell; ark shell; razor shell; manila clam; venus clam; tentacle; squid tube`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['mollusc'],
    may: ['wheat', 'soy', 'fish'],
    entries: 'oyster sauce, oyster flavor/flavored sauce',
  },
  // Neither fish nor shellfish, but often caught, packed and reacted to alongside them.
  {
    type: 'seafood',
    is: ['sea_creature', 'scaleless'],
    may: ['crustacean', 'mollusc'],
    entries: `
      sea cucumber, beche de mer, trepang; sea urchin, urchin; jellyfish, jelly fish
      sea squirt, sea pineapple; starfish`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['sea_creature'],
    may: ['fish', 'crustacean', 'mollusc'],
    entries: 'seafood, sea food, fruit de mer, frutti di mare, marisco',
  },
  {
    type: 'compound',
    is: [],
    usually: ['sea_creature'],
    may: ['fish', 'crustacean', 'mollusc', 'unnamed_recipe'],
    entries: 'bouillabaisse; cioppino; ceviche; sashimi; xo sauce; fumet',
  },
  {
    type: 'additive',
    is: [],
    may: ['crustacean', 'mollusc'],
    entries:
      'shell calcium, shell extract, seashell, sea shell, marine calcium',
  },
];
