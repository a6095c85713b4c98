// "Polvo" alone is left unread: in Portuguese it is an octopus.
const preparations = `
  powder: en polvo, polvo de/del; paste: en pasta; puree: puré, cremogenado, papilla; syrup: jarabe, sirope, almíbar; juice: zumo, jugo
  concentrate: concentrado; extract: extracto; infusion; solution: solución, disolución; reduction: reducción; isolate: aislado
  solids: sólido, extracto seco, materia seca; gel; mix: mezcla, mix, surtido, premezcla; preparation: preparado, preparación
  complex: complejo; substance: sustancia, materia; component: componente; drink: bebida, refresco, licuado; cocktail: cóctel
  supplement: suplemento, complemento; pieces: trozo, trocito, pedazo, pedacito, pieza; flakes: copo, hojuela, escama
  slices: rodaja, loncha, lámina, rebanada, raja; cubes: dado, cubo, cubito, taquito, en tacos; strips: tira, en juliana
  shavings: viruta, lasca; granules: gránulo; crystals: cristal; halves: mitad; quarters: cuarto; rings: aro, anilla, anillo
  sticks: palito, bastón, bastoncito; drops: gota; pearls: perla; balls: bola, bolita; bar: barra, barrita; tablet: tableta, pastilla
  layer: capa; strands: hebra; particles: partícula; chips: chip, chispa; nibs; pinch: pizca
`;

const parts = `
  leaf: hoja; root: raíz; rhizome: rizoma; tuber: tubérculo; bulb: bulbo; stem: tallo, penca; sprout: brote; sprig: rama, ramita
  tip: punta; floret: florete, ramillete; flower: flor, floral; petal: pétalo; pod: vaina; husk: cascarilla; peel: cáscara, hollejo
  zest: ralladura; pulp: pulpa; segment: gajo; sap: savia; cell: celdilla; unpeeled: con piel/cáscara; whole: en grano, con hueso
`;

const processes = `
  chopped: picado, troceado; cut: cortado; sliced: laminado, loncheado, rebanado, fileteado; grated: rallado; ground: molido, molturado
  crushed: triturado, machacado, chafado; split: partido, quebrado; shredded: desmenuzado, deshebrado, desmigado; powdered: pulverizado
  granulated: granulado; rolled: aplastado, arrollado; pearled: perlado; polished: pulido; sieved: tamizado, cernido; strained: colado
  pressed: prensado; cold pressed: prensado/presión/extraído en frío; squeezed: exprimido; peeled: pelado, repelado, mondado
  pitted: deshuesado, descarozado, sin hueso/carozo; hulled: descascarillado, descascarado, decorticado, desgranado; washed: lavado
  cleaned: limpio; drained: escurrido; extracted: extraído; separated: separado; mechanically: mecánicamente; mixed: mezclado, mixto
  whipped: batido, montado; extruded: extrusionado, extruido; cooked: cocido, cocinado; cooking: cocción, cocina; precooked: precocido, precocinado
  raw: crudo; baked: horneado, al horno; roasted: tostado, asado, torrefacto, rostizado, tueste; grilled: a la parrilla/plancha/brasa
  sauteed: salteado, rehogado, pochado; boiled: hervido; parboiled: vaporizado, parbolizado, sancochado; blanched: escaldado
  caramelized: caramelizado, garrapiñado, acaramelado; melted: fundido, derretido; smoked: ahumado; puffed: inflado, hinchado, expandido, soplado
  dried: seco, desecado, secado; dehydrated: deshidratado; freeze dried: liofilizado; sun: sol; evaporated: evaporado; condensed: condensado
  rehydrated: rehidratado; hydrated: hidratado; soaked: remojado; reconstituted: reconstituido; diluted: diluido; spray dried: atomizado
  frozen: congelado, ultracongelado; thawed: descongelado; chilled: refrigerado; canned: enlatado, en conserva
  pasteurized: pasteurizado, pasterizado, ultrapasteurizado; sterilized: esterilizado; uht: uht, uat; homogenized: homogeneizado, homogenizado
  standardized: estandarizado, normalizado; heat treated: tratado térmicamente; filtered: filtrado; purified: purificado; distilled: destilado
  clarified: clarificado; demineralized: desmineralizado; reverse osmosis: ósmosis inversa?, osmotizado; carbonated: carbonatado, gasificado
  fermented: fermentado; fermentation: fermentación; acidified: acidificado, acidulado; matured: madurado, añejo, añejado, envejecido
  ripening: maduración; cured: curado, semicurado; curing: curación; pickled: encurtido; salted: salado, en salazón; unsalted: desalado
  sweetened: azucarado, endulzado, edulcorado; candied: confitado, escarchado, abrillantado; crystallized: cristalizado; sprouted: germinado
  refined: refinado, rectificado; unrefined: sin refinar, no refinado; deodorized: desodorizado; fractionated: fraccionado
  hydrogenated: hidrogenado; hardened: endurecido; interesterified: interesterificado; defatted: desgrasado, desengrasado
  skimmed: desnatado, descremado; semi skimmed: semidesnatado, semidescremado; delactosed: deslactosado; decaffeinated: descafeinado
  hydrolyzed: hidrolizado; modified: modificado; pregelatinized: pregelatinizado; gelatinized: gelatinizado; textured: texturizado
  emulsified: emulsionado; stabilized: estabilizado; alkalized: alcalinizado, alcalino; alkali: álcali; invert: invertido
  bleached: blanqueado; enriched: enriquecido; fortified: fortificado, vitaminado; iodized: yodado, iodado, yodatado; fluoridated: fluorado, fluorurado
  nixtamalized: nixtamalizado; treated: tratado; processed: procesado, transformado; encapsulated: encapsulado, microencapsulado
  coated: recubierto, cubierto, bañado; decorated: decorado; dusted: espolvoreado; added: añadido, agregado, adicionado
`;

const qualities = `
  red: rojo, tinto, colorado; green: verde; yellow: amarillo; blue: azul; black: negro; white: blanco; brown: marrón, pardo
  pink: rosa, rosado; purple: morado, púrpura; golden: dorado; dark: oscuro; light: claro, ligero, light; brilliant: brillante
  small: pequeño; medium: mediano, medio; large: grande; giant: gigante; long: largo; short: corto; round: redondo; flat: plano
  long grain: grano largo; short grain: grano corto/redondo; fine: fino; coarse: grueso, gordo; curly: rizado; whole: entero
  soft: blando; hard: duro; tender: tierno; crunchy: crujiente, crocante; liquid: líquido, fluido; thick: espeso; sweet: dulce
  semisweet: semidulce, semiamargo; bitter: amargo; sour: agrio; spicy: picante; mild: suave; strong: fuerte, intenso
  aromatic: aromático; neutral: neutro; cold: frío; hot: caliente; fresh: fresco; ripe: maduro
  natural, artificial, extra, semi, ultra, soluble, tropical, vital, kosher, halal, trans; nature identical: idéntico al/a? natural
  pure: puro; traditional: tradicional; double: doble; triple; rich: rico; high: alto; low: bajo; reduced: reducido; very: muy
  low fat: bajo/reducido en grasa, bajo contenido de/en grasa; partially: parcialmente; fully: totalmente, completamente; lightly: ligeramente
  instant: instantáneo; active: activo; inactive: inactivo, desactivado, inactivado; live: vivo; native: nativo; resistant: resistente
  dietary: dietético, dietario; nutritional yeast: levadura nutricional; edible: comestible; food: alimentario, alimenticio, alimento
  table: mesa; essential: esencial; assorted: variado, varios, diverso; drinking: potable; composite: compuesto; exotic: exótico
  saturated: saturado; unsaturated: insaturado; polyunsaturated: poliinsaturado; monounsaturated: monoinsaturado
  high oleic: alto oleico, altoleico, alto contenido? de/en? ácido oleico; oleic: oleico; virgin: virgen; extra virgin: virgen extra, extra virgen, extravirgen
  organic: ecológico, orgánico, biológico, eco, bio; wild: silvestre, salvaje; caught: capturado, captura; aquaculture: acuicultura
  bakery: panadería, panificación, panificable, panadero, repostería
  vegan: vegano; vegetarian: vegetariano; microbial: microbiano, bacteriano, fúngico; synthetic: sintético; non animal: no animal
`;

export const descriptions = [preparations, parts, processes, qualities];
