const preparations = `
  powder: poudre; paste: en pâte; puree: purée; syrup: sirop; extract: extrait; distillate: distillat; isolate: isolat
  concentrate of: concentré de/d; concentrate: concentrat; from concentrate: à base/partir de concentré; hydrolysate: hydrolysat
  solids: solide, matière sèche, extrait sec; mass: masse; mix: mélange, mix, assemblage; assortment: assortiment
  preparation: préparation, spécialité; drink: boisson; complex: complexe; component: composant; infusion: infusion, décoction, macérat
  pieces: morceau, éclat, brisure, fragment, miette, tronçon; chips: pépite, chips; flakes: flocon, paillette, flake, pétale
  granules: granule; crystals: cristal; slices: tranche, lamelle, rondelle; dice: dés, brunoise; cubes: cube; strips: lanière, allumette
  julienne of: julienne de; julienne: en julienne; shavings: copeau; halves: moitié, oreillon; quarters: quartier; rings: anneau
  sticks: bâton, bâtonnet, stick; pearls: perle; balls: bille, billette, boule; drops: goutte; bar: barre, tablette; block: bloc
  strands: filament; dash of: pincée/soupçon/touche de/d; oil: filet d'huile; lemon juice: filet de citron
  solution, reduction, fraction, extraction, cocktail, gel, substance
`;

const processes = `
  chopped: haché, ciselé; sliced: émincé, tranché, tranchés, tranchée; cut: coupé, découpé; grated: râpé; flaked: effilé, floconné
  crushed: concassé, broyé, écrasé, pilé; crumbled: émietté; broken: cassé, brisé; ground: moulu; stoneground: à la meule, de meule, sur meule de pierre
  powdered: pulvérisé; pulled: effiloché; sieved: tamisé; pressed: pressé; cold pressed: pressé/pression/extraite à froid
  peeled: pelé, épluché, mondé, émondé, dépelliculé; shelled: décortiqué, écalé, écossé, décoquillé; unshelled: en/avec coque/coquille
  shelled: sans coque/coquille; pitted: dénoyauté; deseeded: épépiné; stemmed: équeuté; washed: lavé; drained: égoutté; sorted: trié
  whole: entier, en grain/graine; mixed: mélangée, mixé, mixte; whipped: fouetté, foisonné; beaten: battu; stirred: brassé
  churned: baratte; molded: moulé, moulés, moulée; pearled: perlé, perlés, perlée; rolled: roulé, aplati; separated: séparé; extruded: extrudé

  cooked: cuit, cuisiné; precooked: précuit; raw: cru, brut; roast: rôti; roasted: torréfié, grillé; toasted: toasté
  fried: frit; prefried: préfrit; fried in: frit/préfrit dans/à; frying: friture; sauteed: sauté, rissolé, revenu, doré à
  braised: braisé; simmered: mijoté; boiled: bouilli; poached: poché; parboiled: étuvé; blanched: blanchi; steamed: vapeur
  melted: fondu; melting: fondant; caramelized: caramélisé; smoked: fumé; smoking: fumage; puffed: soufflé, éclaté
  infused: infusé; soaked: trempé, macéré, imbibé; marinated: mariné; stuffed: farci; filled: fourré, garni
  coated: enrobé, nappé, dragéifié; glazed: glacé, glacés, glacée, laqué; sprinkled: saupoudré; decorated: décoré

  dried: sec, sèche, séchée, desséché; dehydrated: déshydraté; rehydrated: réhydraté; hydrated: hydraté; freeze dried: lyophilisé
  concentrated: concentré; condensed: condensé; evaporated: évaporé; reconstituted: reconstitué; diluted: dilué; anhydrous: anhydre
  frozen: surgelé, congelé; thawed: décongelé; pasteurized: pasteurisé; thermized: thermisé; sterilized: stérilisé, appertisé; uht
  homogenized: homogénéisé; filtered: filtré, microfiltré, ultrafiltré; purified: purifié, osmosé; distilled: distillé; clarified: clarifié
  demineralized: déminéralisé; carbonated: gazéifié, gazeux, pétillant; fermented: fermenté, lactofermenté, lacto fermenté
  acidified: acidifié; matured: affiné, maturé, vieilli; cured: traité en salaison, salaison; brined: saumurée; salted: salé, demi sel
  sweetened: sucré, sucrés, sucrée, édulcoré; preserved: confit; crystallized: cristallisé; sprouted: germé, germés, germée
  deactivated: désactivé, dévitalisé, inactivé, inactif; refined: raffiné; unrefined: non raffiné; virgin: vierge
  extra virgin: vierge extra, extra vierge; deodorized: désodorisé; hydrogenated: hydrogéné, durci; fractionated: fractionné
  interesterified: interestérifié; defatted: dégraissé, déshuilé; decaffeinated: décaféiné; hydrolyzed: hydrolysé
  modified: modifié, transformé; pregelatinized: prégélatinisé, gélatinisé; textured: texturé; alkalized: alcalinisé, alcalisé
  invert: inverti, interverti; enriched: enrichi, fortifié; iodized: iodé, iodés, iodée; fluoridated: fluoré; treated: traité; buffered: tamponné
  spent: épuisé; skimmed: écrémé; semi skimmed: demi écrémé; delactosed: délactosé; scrambled: brouillé; mechanically: mécaniquement
  boneless: désossé, sans os; rindless: découenné, sans couenne; filleted: désarêté, sans arête; gutted: éviscéré, vidé; headless: étêté
  skinless: sans peau; skin on: avec la/leur/sa? peau; trimmed: paré, dénervé; caught: pêché, pêchés, pêchée, capturé
`;

const qualities = `
  red: rouge; green: vert; yellow: jaune; blue: bleue; black: noir; white: blanc, blanche; brown: brun, roux, rousse, bis
  purple: violet, pourpre; golden: doré, golden; blond: blond; amber: ambré; grey: gris; pink: rosé, rosés, rosée, corail
  small: petit; large: gros, grosse, grand; medium: moyen; giant: géant; long: long, longue; round: rond; flat: plat; fine: fin
  long grain: long grain, à? grain long; short grain: à? grain rond/court; thick: épais, épaisse; hard: dur; firm: ferme
  soft: mou, molle, moelleux, tendre; silken: soyeux; crispy: croustillant; crunchy: croquant; glutinous: gluant; waxy: cireux
  liquid: liquide; sweet: doux, douce; bitter: amer; sour: aigre, acidulé; hot: piquant; strong: fort; aromatic: aromatique
  fresh: frais, fraîche; ripe: mûr; young: jeune; new: nouveau, nouvelle; wild: sauvage; plain: nature; pure: pur
  natural: naturel; artificial: artificiel; synthetic: synthétique, de synthèse; microbial: microbien, microbiologique, bactérien, fongique
  vegan: vegan, végétalien; vegetarian: végétarien; organic: bio, biologique; fair trade: commerce? équitable, fairtrade
  whole grain: complet, intégral, à? grain entier; semi: demi, mi, semi; partly: partiellement; fully: totalement, entièrement
  light: léger; reduced: allégé, réduit; reduced fat: allégé/pauvre/réduite en matière grasse; rich: riche; active: actif; live: vivant
  edible: comestible; high oleic: oléique, riche/teneur/élevée en acide oléique; instant: instantané; native: natif; gmo: ogm
  cow: vache; hen: poule élevée/pondeuse, issu de poule; free range: poule? de/en? plein air
  extra, double, triple, mini, soluble, vital, halal; kosher: casher, cacher, kasher
  lean: maigre
`;

export const descriptions = [preparations, processes, qualities];
