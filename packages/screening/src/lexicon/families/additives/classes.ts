import type { Family } from '../../family';

/** What an additive is for. Left unnamed, it is taken for the most doubtful one that does the job. */
export const classes: Family = [
  {
    type: 'class',
    is: [],
    usually: ['maybe_animal', 'maybe_soy'],
    from: '@origin',
    entries: `
      emulsifier, emulsifying agent, emulgator, emulgent; solubilizer; solvent; emulsion
      release agent, releasing agent`,
  },
  {
    type: 'class',
    is: [],
    usually: ['maybe_animal', 'unnamed_cereal'],
    from: '@origin',
    entries: 'thickener, thickening agent?; binder, binding agent',
  },
  {
    type: 'class',
    is: [],
    usually: ['maybe_animal'],
    from: '@origin',
    entries: `
      additive; agent; gelling agent, gelling, gellant; glazing agent, polishing/coating agent
      stabilizer, stabilizing agent?; humectant; texturizer; excipient; carrier, diluent, vehicle
      dispersing agent; processing aid; flavor enhancer, flavoring/taste? enhancer
      anticaking agent, anticaking, anticake agent?, anti caking/cake agent?, \
        free? flow/flowing agent/aid
      flour treatment agent, flour treatment, treatment agent
      improver, flour/bread/dough improver, improving agent
      dough conditioner, conditioner, dough strengthener/softener/relaxer, dough? conditioning agent
      antifoaming agent, antifoaming, antifoam, anti foaming/foam agent?, defoamer, defoaming agent
      foaming agent, whipping/aerating agent; clouding agent, cloudifier
      fining agent, clarifying agent, finings
      softener; reducing agent; surface finishing agent; tenderizer, meat tenderizer`,
  },
  {
    type: 'class',
    is: [],
    usually: ['sulphited'],
    entries:
      'preservative, preserving agent; antioxidant, anti oxidant, antioxidizing agent',
  },
  {
    type: 'class',
    is: [],
    usually: ['maybe_not_vegan'],
    entries: 'vitamin, vitamine; multivitamin',
  },
  {
    type: 'class',
    is: [],
    entries: `
      acid, food acid, acidulant, acidificant, souring agent, acidifier, acidifying agent?
      acidity regulator, acid/ph? regulator, acidity? corrector, acidity regulating/control agent, \
        ph adjuster, ph control agent?
      buffer, buffering agent; neutralizer, neutralizing agent
      color retention agent, color fixative/stabilizer
      sweetener, sweetening agent?
      raising agent, leavening, leavening/rising agent, leavener, gasifier, gasifying agent
      firming agent, firming; carbonating agent; bulking agent, bulking
      sequestrant, sequestering/chelating agent
      emulsifying salt, melting salt; mineral salt; propellant, propellent
      gas, gases, packaging gas/gases; bleaching agent, maturing/oxidizing agent
      mold inhibitor, mould? inhibitor; antimicrobial, antimycotic; mineral; nutrient, micronutrient
      electrolyte; enrichment, fortification, fortificant; yeast nutrient, yeast food
      prebiotic; ins, ins no, e no/number`,
  },
  // An unnamed color may be carmine.
  {
    type: 'class',
    is: [],
    usually: ['maybe_animal'],
    entries: `
      color, coloring, colorant, coloring agent/matter, dye, pigment
      natural color, natural food? color/coloring`,
  },
];
