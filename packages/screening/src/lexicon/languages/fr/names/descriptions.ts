const preparations = `
  assortment: assortiment; balls: bille, billette, boule; bar: barre, tablette; block: bloc
  chips: pépite, chips; complex: complexe; component: composant; concentrate: concentrat
  concentrate of: concentré de/d; crystals: cristal; cubes: cube
  dash of: pincée/soupçon/touche de/d; diced: dés, brunoise; distillate: distillat, hydrolat
  drink: boisson; drops: goutte; extract: extrait; flakes: flocon, paillette, flake, pétale
  from concentrate: à base/partir de concentré; granules: granule, granulat
  halves: moitié, oreillon; hydrolysate: hydrolysat; infusion: infusion, décoction, macérat
  isolate: isolat, isolé; julienne: en julienne; julienne of: julienne de; layer: couche
  lemon juice: filet de citron; mass: masse; mix: mélange, mix, assemblage; oil: filet d'huile
  pearls: perle; pieces: morceau, éclat, brisure, fragment, miette, tronçon, pièce
  powder: poudre, en poudre; preparation: préparation, spécialité; puree: purée
  quarters: quartier, quart; rings: anneau; shavings: copeau; slices: tranche, lamelle, rondelle
  solids: solide, matière sèche, extrait sec; sticks: bâton, bâtonnet, stick; strands: filament
  strips: lanière, allumette; syrup: sirop

  cocktail, extraction, fraction, gel, reduction, solution, substance
`;

const processes = `
  acidified: acidifié; aerated: aéré; agglomerated: aggloméré; alkalized: alcalinisé, alcalisé
  anhydrous: anhydre; beaten: battu; blanched: blanchi; boiled: bouilli; boneless: désossé, sans os
  braised: braisé; brined: saumurée; broken: cassé, brisé; buffered: tamponné; canned: en conserve
  caramelized: caramélisé; carbonated: gazéifié, gazeux, pétillant
  caught: pêché, pêchés, pêchée, capturé; chilled: réfrigéré; chopped: ciselé
  chopped or a mince: haché; churned: baratte; clarified: clarifié; cleaned: nettoyé
  coated: enrobé, nappé, dragéifié; cold pressed: pressé/pression/extraite à froid
  compressed: compressé; concentrated: concentré; condensed: condensé
  cooked: cuit, cuisiné en/dans/par; cooled: refroidi; covered: recouvert; cracked: égrugé
  crumbled: émietté; crushed: concassé, broyé, écrasé, pilé; crystallized: cristallisé
  cured: traité en salaison; cured or a meat: salaison; cut: coupé, découpé
  deactivated: désactivé, dévitalisé, inactivé, inactif; debittered: désamérisé
  decaffeinated: décaféiné; decolorized: décoloré; decorated: décoré; defatted: dégraissé, déshuilé
  dehydrated: déshydraté; delactosed: délactosé; demineralized: déminéralisé; deodorized: désodorisé
  deseeded: épépiné; deveined: déveiné; diluted: dilué; distilled: distillé; drained: égoutté
  dressed: cuisiné; dried: sec, sèche, séchée, desséché; emulsified: émulsifié, émulsionné
  encapsulated: encapsulé; enriched: enrichi, fortifié; evaporated: évaporé
  extra virgin: vierge extra, extra vierge; extruded: extrudé
  fermented: fermenté, lactofermenté, lacto fermenté; filled: fourré, garni
  filleted: désarêté, sans arête; filtered: filtré, microfiltré, ultrafiltré
  flaked: effilé, floconné; flattened: aplati; fluoridated: fluoré; formed: formée, reformé
  fractionated: fractionné; freeze dried: lyophilisé; fried: frit, friture
  fried in: frit/préfrit dans/à; frozen: surgelé, congelé; glazed: glacé, glacés, glacée, laqué
  grated or a cheese: râpé; ground: moulu, remoulu; gutted: éviscéré, vidé; headless: étêté
  heat treated: thermotraité; heated: chauffé; homogenized: homogénéisé; hydrated: hydraté
  hydrogenated: hydrogéné, durci; hydrolyzed: hydrolysé; infused: infusé
  interesterified: interestérifié; invert: inverti, interverti; iodized: iodé, iodés, iodée
  irradiated: irradié, ionisé; lightly salted or a butter: demi sel
  marinated: mariné, macéré, imbibé; matured: affiné, maturé, vieilli; mechanically: mécaniquement
  melted or a cheese: fondu; vol
  melting or a cake: fondant; micronized: micronisé; mixed: mélangée, mixé, mixte
  modified: modifié, transformé; moistened: humidifié; molded: moulé, moulés, moulée
  nixtamalized: nixtamalisé; parboiled: étuvé, parboiled; pasteurized: pasteurisé
  pearled: perlé, perlés, perlée; peeled: pelé, épluché, mondé, émondé, dépelliculé
  pitted: dénoyauté; poached: poché; polished: poli; popped: éclaté; powdered: pulvérisé
  precooked: précuit; prefried: préfrit; pregelatinized: prégélatinisé, gélatinisé
  preserved or a confit: confit; pressed: pressé; puffed or a souffle: soufflé
  pulled or a meat: effiloché; purified: purifié, osmosé; raw: cru, brut; reconstituted: reconstitué
  refined: raffiné; rehydrated: réhydraté; rindless: découenné, sans couenne; rinsed: rincé
  roast: rôti; roasted: torréfié, grillé; rolled or a cake: roulé; salted: salé
  sauteed: rissolé, revenu, doré à; sauteed or a stew: sauté; scalded: échaudé; scrambled: brouillé
  seared: saisi; semi skimmed: demi écrémé; separated: séparé
  shelled: décortiqué, écalé, écossé, décoquillé, sans coque/coquille; sieved: tamisé
  simmered: mijoté; skimmed: écrémé; skin on: avec la/leur/sa? peau; skinless: sans peau
  sliced: émincé, tranché, tranchés, tranchée; smoked: fumé; smoking: fumage
  soaked: trempé, dessalé; sorted: trié; spent: épuisé; split: fendu; sprinkled: saupoudré
  sprouted: germé, germés, germée; steamed: vapeur; stemmed: équeuté
  sterilized: stérilisé, appertisé; stirred or a yogurt: brassé
  stoneground: à la meule, de meule, sur meule de pierre; stuffed: farci
  sweetened: sucré, sucrés, sucrée, édulcoré; tenderized: attendri; textured: texturé
  thawed: décongelé; thermized: thermisé; toasted: toasté; treated: traité; trimmed: paré, dénervé
  unrefined: non raffiné; unshelled: en/avec coque/coquille; virgin: vierge; washed: lavé
  whipped: fouetté, foisonné; whole: entier, en grain/graine

  uht
`;

const qualities = `
  active: actif; amber: ambré; aromatic: aromatique; artificial: artificiel; bitter: amer
  black: noir; blue: bleue; brown: brun, roux, rousse, bis; chili: pimenté; coarse: grossier
  colored: coloré; cow: vache; crinkle: ondulé; crispy or a wafer: croustillant; crunchy: craquant
  crunchy or a brittle: croquant; crystalline: cristallin; edible: comestible
  fair trade: commerce? équitable, fairtrade; fine: fin; firm: ferme; flat: plat
  free range: poule? de/en? plein air; fresh: frais, fraîche; fully: totalement, entièrement
  giant: géant; glutinous: gluant, visqueux; gmo: ogm; golden: doré, golden; green: vert; grey: gris
  hard: dur; hen: poule élevée/pondeuse, issu de poule
  high oleic: oléique, riche/teneur/élevée en acide oléique; hot: piquant; instant: instantané
  juicy: juteux; kosher: casher, cacher, kasher; large: gros, grosse, grand; lean: maigre
  lemon: citronné; light: léger; linoleic: linoléique; liquid: liquide; live: vivant
  long: long, longue; long grain: long grain, à? grain long; medium: moyen
  microbial: microbien, microbiologique, bactérien, fongique; native: natif; natural: naturel
  new: nouveau, nouvelle; non animal: non animal, non d'origine animale; organic: bio, biologique
  partly: partiellement; peppered: poivrée; pink: rosée, corail; plain: nature; pure: pur
  purple: violet, pourpre; red: rouge; reduced: allégé, réduit
  reduced fat: allégé/pauvre/réduite en matière grasse; rich: riche; ripe: mûr; round: rond
  saturated: saturé; semi: demi, mi, semi; short grain: à? grain rond/court; silken: soyeux
  small: petit; soft: mou, molle, tendre; soft or a cake: moelleux; sour: aigre, acidulé
  spicy: relevé; strong: fort; sweet: doux, douce; synthetic: synthétique, de synthèse
  thick: épais, épaisse; unsaturated: insaturé, monoinsaturé, polyinsaturé; vegan: vegan, végétalien
  vegetarian: végétarien; waxy: cireux; white: blanc, blanche
  whole grain: complet, intégral, à? grain entier; wild: sauvage; yellow: jaune; young: jeune

  blond, double, extra, halal, insoluble, mini, soluble, triple, vital
`;

export const descriptions = [preparations, processes, qualities];
