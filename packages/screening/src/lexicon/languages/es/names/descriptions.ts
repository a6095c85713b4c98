// "Polvo" alone is left unread: in Portuguese it is an octopus.
const preparations = `
  powder: en polvo, polvo de/del; paste: en pasta; puree: puré, cremogenado, papilla
  syrup: jarabe, sirope, almíbar; juice: zumo, jugo; concentrate: concentrado; extract: extracto
  solution: solución, disolución; reduction: reducción; isolate: aislado
  solids: sólido, extracto seco, materia seca; mix: mezcla, mix, surtido, premezcla
  preparation: preparado, preparación; complex: complejo; substance: sustancia, materia
  component: componente; drink: bebida, refresco, licuado; cocktail: cóctel
  supplement: suplemento, complemento; pieces: trozo, trocito, pedazo, pedacito, pieza, tropezón
  flakes: copo, hojuela, escama; slices: rodaja, loncha, lámina, rebanada, raja
  cubes: dado, cubo, cubito, taquito, en tacos; strips: tira, en juliana; shavings: viruta, lasca
  granules: gránulo; crystals: cristal; halves: mitad; quarters: cuarto; rings: aro, anilla, anillo
  sticks: palito, bastón, bastoncito; drops: gota; pearls: perla; balls: bola, bolita
  bar: barra, barrita; tablet: tableta, pastilla; layer: capa; strands: hebra; particles: partícula
  chips: chip, chispa; pinch: pizca; discs: disco; block: bloque, bloc; squares: cuadrito, cuadrado
  stars: estrella, estrellita; formula: fórmula; fraction: fracción; combination: combinación
  sachet: sobrecito, bolsita
  infusion, gel, nibs
`;

const parts = `
  leaf: hoja; root: raíz; rhizome: rizoma; tuber: tubérculo; bulb: bulbo; stem: tallo, penca
  sprout: brote; sprig: rama, ramita; tip: punta; floret: florete, ramillete, cogollito
  flower: flor, floral; petal: pétalo; pod: vaina; husk: cascarilla, cutícula, tegumento
  peel: cáscara, hollejo, mondadura; zest: ralladura; pulp: pulpa; segment: gajo; sap: savia
  cell: celdilla; unpeeled: con piel/cáscara, sin pelar; whole: en grano, con hueso
  bud: botón, capullo; stigma: estigma; aril: arilo; needle: acícula; endosperm: endospermo
  aerial part: parte aérea, sumidad
`;

const processes = `
  chopped: picado, troceado; cut: cortado; sliced: laminado, loncheado, rebanado, fileteado
  grated: rallado; ground: molido, molturado; crushed: triturado, machacado, chafado
  split: partido, quebrado; shredded: desmenuzado, deshebrado, desmigado; powdered: pulverizado
  granulated: granulado; rolled: aplastado, arrollado; pearled: perlado; polished: pulido
  sieved: tamizado, cernido; strained: colado; pressed: prensado
  cold pressed: prensado/presión/extraído en frío; squeezed: exprimido
  peeled: pelado, repelado, mondado; pitted: deshuesado, descarozado, sin hueso/carozo
  hulled: descascarillado, descascarado, decorticado, desgranado; washed: lavado; cleaned: limpio
  drained: escurrido; extracted: extraído; separated: separado; mechanically: mecánicamente
  mixed: mezclado, mixto; whipped: batido, montado; extruded: extrusionado, extruido
  cooked: cocido, cocinado; cooking: cocción, cocina; precooked: precocido, precocinado; raw: crudo
  baked: horneado, al horno; roast: asado; roasted: tostado, torrefacto, rostizado, tueste
  grilled: a la parrilla/plancha/brasa; sauteed: salteado, rehogado, pochado; boiled: hervido
  parboiled: vaporizado, parbolizado, sancochado; blanched: escaldado
  caramelized: caramelizado, garrapiñado, acaramelado; melted: fundido, derretido; smoked: ahumado
  puffed: inflado, hinchado, expandido, soplado, insuflado, reventado; dried: seco, desecado, secado
  dehydrated: deshidratado; freeze dried: liofilizado; sun: sol; evaporated: evaporado
  condensed: condensado; rehydrated: rehidratado; hydrated: hidratado
  soaked: remojado, calado, empapado; reconstituted: reconstituido; diluted: diluido
  spray dried: atomizado; frozen: congelado, ultracongelado; thawed: descongelado
  chilled: refrigerado; canned: enlatado, en conserva
  pasteurized: pasteurizado, pasterizado, ultrapasteurizado; sterilized: esterilizado; uht: uht, uat
  homogenized: homogeneizado, homogenizado; standardized: estandarizado, normalizado
  heat treated: tratado térmicamente; filtered: filtrado; purified: purificado
  distilled: destilado, bidestilado; clarified: clarificado; demineralized: desmineralizado
  reverse osmosis: ósmosis inversa?, osmotizado
  carbonated: carbonatado, gasificado, carbonado, con gas; fermented: fermentado
  fermentation: fermentación; acidified: acidificado, acidulado
  matured: madurado, añejo, añejado, envejecido; ripening: maduración; cured: curado, semicurado
  curing: curación; pickled: encurtido; salted: salado, en salazón; unsalted: desalado
  sweetened: azucarado, endulzado, edulcorado; candied: confitado, escarchado, abrillantado
  crystallized: cristalizado; sprouted: germinado; refined: refinado, rectificado
  unrefined: sin refinar, no refinado; deodorized: desodorizado; fractionated: fraccionado
  hydrogenated: hidrogenado; hardened: endurecido; interesterified: interesterificado
  defatted: desgrasado, desengrasado; skimmed: desnatado, descremado
  semi skimmed: semidesnatado, semidescremado; delactosed: deslactosado; decaffeinated: descafeinado
  hydrolyzed: hidrolizado; modified: modificado; pregelatinized: pregelatinizado
  gelatinized: gelatinizado; textured: texturizado; emulsified: emulsionado; stabilized: estabilizado
  alkalized: alcalinizado, alcalino; alkali: álcali; invert: invertido; bleached: blanqueado
  enriched: enriquecido; fortified: fortificado, vitaminado; iodized: yodado, iodado, yodatado
  fluoridated: fluorado, fluorurado; nixtamalized: nixtamalizado; treated: tratado
  processed: procesado, transformado; encapsulated: encapsulado, microencapsulado
  coated: recubierto, cubierto, bañado; vol; decorated: decorado; dusted: espolvoreado
  added: añadido, agregado, adicionado; unhydrogenated: no hidrogenado, sin hidrogenar
  unbleached: sin blanquear, no blanqueado; unpasteurized: sin pasteurizar; unroasted: sin tostar
  unfiltered: sin filtrar; unsweetened: sin endulzar/azucarar/edulcorar
  unprocessed: sin procesar/tratar; uncooked: sin cocer/cocinar; ultrafiltered: ultrafiltrado
  microfiltered: microfiltrado; deactivated: desvitalizado; diced: cubeteado; degermed: desgerminado
  micronized: micronizado; agglomerated: aglomerado; stewed: guisado; braised: braseado
  steamed: al vapor; frying: fritura, freír; semidried: semiseco, semideshidratado; crinkle: ondulado
  thermized: termizado; ozonated: ozonizado; gutted: eviscerado, desespinado; headless: descabezado
  deveined: desvenado; shucked: desconchado; instantized: instantaneizado
  deproteinized: desproteinizado; dissolved: disuelto; infused: infusionado; thickened: espesado
  shaped: moldeado, formado; esterified: esterificado; irradiated: irradiado; stemmed: despalillado
  deseeded: despepitado; enzymatically: enzimáticamente; preserved: conservado
  with lecithin: lecitinado; whipping: para montar/batir; melting: para fundir
`;

const qualities = `
  red: rojo, colorado; green: verde; yellow: amarillo; blue: azul; black: negro; white: blanco
  brown: marrón, pardo; pink: rosa, rosado; purple: morado, púrpura; golden: dorado; dark: oscuro
  light: claro, ligero, light; brilliant: brillante; small: pequeño; medium: mediano, medio
  large: grande; giant: gigante; long: largo; short: corto; round: redondo; flat: plano
  long grain: grano largo; short grain: grano corto/redondo; fine: fino, extrafino, superfino
  coarse: grueso, gordo; curly: rizado; whole: entero; soft: blando; hard: duro; tender: tierno
  crunchy: crujiente, crocante; liquid: líquido, fluido; thick: espeso; sweet: dulce
  semisweet: semidulce, semiamargo; bitter: amargo; sour: agrio; spicy: picante; mild: suave
  strong: fuerte, intenso; aromatic: aromático; neutral: neutro; cold: frío; hot: caliente
  fresh: fresco; ripe: maduro; nature identical: idéntico al/a? natural; pure: puro
  traditional: tradicional; double: doble; rich: rico; high: alto; low: bajo; reduced: reducido
  very: muy; low fat: bajo/reducido en grasa, bajo contenido de/en grasa; partially: parcialmente
  fully: totalmente, completamente; lightly: ligeramente; instant: instantáneo; active: activo
  inactive: inactivo, desactivado, inactivado; live: vivo; native: nativo; resistant: resistente
  dietary: dietético, dietario; nutritional yeast: levadura nutricional; edible: comestible
  food: alimentario, alimenticio, alimento; table: mesa; essential: esencial
  assorted: variado, varios, diverso; drinking: potable; composite: compuesto; exotic: exótico
  saturated: saturado; unsaturated: insaturado; polyunsaturated: poliinsaturado
  monounsaturated: monoinsaturado
  high oleic: alto oleico, altoleico, alto contenido? de/en? ácido oleico; oleic: oleico
  virgin: virgen; extra virgin: virgen extra, extra virgen, extravirgen
  organic: ecológico, orgánico, biológico, eco, bio; wild: silvestre, salvaje
  caught: capturado, captura; aquaculture: acuicultura
  bakery: panadería, panificación, panificable, panadero, repostería; vegan: vegano
  vegetarian: vegetariano; microbial: microbiano, bacteriano, fúngico; synthetic: sintético
  non animal: no animal; blonde: rubio; young: joven; new: nuevo; ancient: ancestral; thin: delgado
  finely: finamente; highly: altamente; freshly: recién; juicy: jugoso; moist: húmedo
  fluffy: esponjoso; cloudy: turbio; clear: transparente; crystalline: cristalino; chemical: químico
  nonnutritive: no calórico/nutritivo; wildflower: milflores, mil flores, multifloral, multiflora
  fruity: afrutado; ready: listo; functional: funcional; nonfat: sin grasa
  natural, artificial, extra, semi, ultra, soluble, tropical, vital, kosher, halal, trans, triple
  simple, insoluble, real, multi, pre, super
`;

export const descriptions = [preparations, parts, processes, qualities];
