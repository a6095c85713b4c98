const preparations = `
  powder: polvere; paste: in pasta; puree: purea, purè, passato; syrup: sciroppo
  juice: succo, spremuta di/d; concentrate: concentrato; extract: estratto
  infusion: infuso, infusione; solution: soluzione; reduction: riduzione; isolate: isolato
  solids: solido, estratto/residuo secco, sostanza/materia secca
  mix: miscela, mix, misto di, miscuglio; complex: complesso
  preparation: preparato, preparazione, semilavorato; substance: sostanza, materia
  component: componente; drink: bevanda, bibita; supplement: integratore
  pieces: pezzo, pezzetto, pezzettino, tocchetto, granella di/d, in granella; chopped nuts: granella
  flakes: fiocco, scaglia, scaglietta, flakes; slices: fetta, fettina, rondella, lamella, falda
  cubes: cubetto, cubo, dadino, a/in dadi, dadolata
  strips: striscia, strisciolina, listarella, julienne; shavings: ricciolo, truciolo
  granules: granulo, granello; crystals: cristallo; halves: metà, mezzo; quarters: quarto
  wedges: spicchio; rings: anello; sticks: bastoncino, stecca; chips: goccia, pepita, chips
  pearls: perla, perlina; balls: pallina, sfera; bar: barretta; tablet: tavoletta, compressa
  layer: strato; dusting: spolvero; pinch: pizzico; pieces of: bocconcino di; discs: disco, dischetto
  block: blocco, panetto; squares: quadretto; stars: stella; fraction: frazione
  combination: combinazione; sachet: bustina
  gel, formula
`;

const parts = `
  leaf: foglia, fogliolina; root: radice; rhizome: rizoma; tuber: tubero; bulb: bulbo
  stem: gambo, stelo, picciolo; sprout: germoglio; sprig: rametto; tip: punta, cima, sommità
  floret: cimetta, a rosette; flower: fiore, fior; petal: petalo; stigma: stimma, stimmi, pistillo
  pod: baccello; husk: cuticola, tegumento, pellicina, pula; peel: scorza, scorzetta, buccia
  bark: corteccia; kernel: nocciolo; pulp: polpa; pomace: sansa; sap: linfa; nut shell: guscio
  unshelled: con/in guscio; whole: in grani/chicchi; pitted: senza nocciolo, denocciolato, snocciolato
  bud: gemma, bocciolo; aerial part: parte aerea; aril: arillo; cell: cellula
  unpeeled: con la? pelle/buccia
`;

const processes = `
  chopped: tritato, trito, sminuzzato, spezzettato; cut: tagliato; sliced: affettato; diced: cubettato
  grated or a cheese: grattugiato; ground: macinato, molito, rimacinato
  crushed: frantumato, triturato, pestato, schiacciato; split: spezzato; powdered: polverizzato
  granulated: granulato, granulare, semolato; rolled: fioccato, laminato; pearled: perlato
  polished: brillato; sieved: setacciato; strained: colato; pressed: pressato; squeezed: spremuto
  cold pressed: spremuto/pressato/estratto/spremitura a freddo; peeled: pelato, sbucciato, spellato
  shelled: sgusciato; hulled: decorticato, mondato, sbramato; washed: lavato; cleaned: pulito
  drained: sgocciolato; separated: separato; mechanically: meccanicamente; boneless: disossato
  filleted: sfilettato, diliscato, spinato; gutted: eviscerato; mixed: misto, miscelato
  whipped: montato; extruded: estruso; cooked: cotto, cucinato; cooking: cottura, cucina
  precooked: precotto; raw: crudo; baked: al/in forno
  roasted: tostato, arrostito, torrefatto, pretostato; roast: arrosto
  grilled: grigliato, alla griglia; sauteed: saltato, rosolato, spadellato, trifolato
  braised: brasato; boiled: bollito, lessato, lesso; blanched: scottato, sbollentato
  caramelized: caramellato, caramellizzato; melted: fuso, sciolto; smoked: affumicato
  puffed: soffiato, espanso, scoppiato; dried: secco, essiccato, seccato, appassito, asciugato
  semidried: semisecco, semi secco/essiccato; dehydrated: disidratato; freeze dried: liofilizzato
  sun: sole; evaporated: evaporato; condensed: condensato; rehydrated: reidratato; hydrated: idratato
  soaked: ammollato, macerato, imbevuto, inzuppato; reconstituted: ricostituito; diluted: diluito
  frozen: surgelato, congelato; thawed: decongelato, scongelato; chilled: refrigerato
  preserved: conservato; pasteurized: pastorizzato; thermized: termizzato; sterilized: sterilizzato
  homogenized: omogeneizzato; heat treated: trattato termicamente, termotrattato
  filtered: filtrato, microfiltrato; purified: purificato, depurato; distilled: distillato
  clarified: chiarificato; demineralized: demineralizzato; carbonated: gassato, frizzante
  fermented: fermentato; fermentation: fermentazione; leavened: lievitato, lievitazione
  acidified: acidificato
  matured: invecchiato, affinato, maturato; vol
  matured or a cheese: stagionato, semistagionato, semi stagionato
  ripening: stagionatura, maturazione; pickled: sott'aceto; salted: salato; unsalted: dissalato
  sweetened: zuccherato, dolcificato, edulcorato; candied: candito; in syrup: sciroppato
  in oil: sott'olio, sottolio; in salt: sotto sale; crystallized: cristallizzato, cristallino
  sprouted: germogliato, germinato; refined: raffinato, rettificato
  unrefined: grezzo, greggio, non raffinato; deodorized: deodorato; fractionated: frazionato
  hydrogenated: idrogenato; hardened: indurito; defatted: sgrassato, disoleato; skimmed: scremato
  semi skimmed: parzialmente/semi scremato; delactosed: delattosato
  decaffeinated: decaffeinato, deteinato; hydrolyzed: idrolizzato, idrolisato; modified: modificato
  pregelatinized: pregelatinizzato; textured: testurizzato, ristrutturato; emulsified: emulsionato
  stabilized: stabilizzato; alkalized: alcalinizzato, solubilizzato, potassato; invert: invertito
  enriched: arricchito; fortified: fortificato, vitaminizzato; iodized: iodato; treated: trattato
  processed: trasformato; coated: ricoperto, rivestito, coperto; decorated: decorato, guarnito
  dusted: spolverato; added: aggiunto, addizionato; unhydrogenated: non idrogenato
  steamed: a/al vapore; frying: frittura, friggere; ultrafiltered: ultrafiltrato
  micronized: micronizzato; degermed: degerminato; agglomerated: agglomerato
  encapsulated: incapsulato, microincapsulato; interesterified: interesterificato
  esterified: esterificato; bleached: sbiancato; thickened: addensato; shaped: formato, stampato
  gelatinized: gelatinizzato; crinkle: ondulato; deproteinized: deproteinizzato
  debittered: deamarizzato; standardized: standardizzato, titolato; headless: decapitato
  deveined: devenato; toasted: tostatura, abbrustolito; with lecithin: lecitinato
  whipping: da montare; concentrated: semiconcentrato, ristretto; deactivated: devitalizzato
  parboiled, uht
`;

const qualities = `
  red: rosso; green: verde; yellow: giallo; blue: blu; black: nero; white: bianco; brown: bruno
  pink: rosa, rosato; purple: viola; golden: dorato, biondo; dark: scuro
  light: chiaro, leggero, light; small: piccolo; medium: medio; large: grande; giant: gigante
  long: lungo; short: corto; round: tondo, rotondo; long grain: chicco/grana lungo
  fine: fine, fino, finissimo, extrafine, superfino, sottile, a grana fine; finely: finemente
  coarse: grosso, a grana grossa, bramato; whole: intero; soft: tenero, morbido, molle, soffice
  hard: duro; crunchy: croccante; liquid: liquido, fluido; thick: denso; sweet: dolce; bitter: amaro
  sour: acidulo, aspro, agro; spicy: piccante; mild: delicato; strong: forte, intenso
  aromatic: aromatico; neutral: neutro; cold: freddo; hot: caldo; fresh: fresco; ripe: maturo
  new: novello, nuovo; ancient: antico; natural: naturale, nat; artificial: artificiale; pure: puro
  traditional: tradizionale; double: doppio; triple: triplo; rich: ricco; high: alto, elevato
  low: basso; reduced: ridotto; very: molto; lean: magro
  low fat: a basso/ridotto contenuto/tenore di grassi; partially: parzialmente
  fully: totalmente, completamente, interamente; lightly: leggermente; highly: fortemente, altamente
  instant: istantaneo; soluble: solubile; active: attivo; inactive: inattivo, disattivato, inattivato
  live: vivo; native: nativo; resistant: resistente; dietary: dietetico; edible: commestibile, edibile
  food: alimentare, alimento; table: tavola; essential: essenziale
  assorted: assortito, vario, diverso; drinking: potabile; composite: composto; exotic: esotico
  tropical: tropicale; saturated: saturo; unsaturated: insaturo; polyunsaturated: polinsaturo
  monounsaturated: monoinsaturo
  high oleic: alto oleico, altoleico, alto contenuto/tenore di acido oleico; oleic: oleico
  virgin: vergine; extra virgin: extravergine, extra vergine; extra virgin olive oil: olio evo
  organic: biologico, bio, organico; wild: selvatico, selvaggio, spontaneo; caught: pescato, catturato
  aquaculture: acquacoltura; vegan: vegano, vegan; vegetarian: vegetariano
  microbial: microbico, batterico, fungino; synthetic: sintetico; non animal: non animale
  young: giovane; brilliant: brillante; flat: piatto; juicy: succoso; moist: umido; cloudy: torbido
  clear: limpido, trasparente; simple: semplice; insoluble: insolubile; chemical: chimico
  vital: vitale; fruity: fruttato; ready: pronto; functional: funzionale; smooth: liscio
  semisweet: semidolce, semi dolce, semiamaro; fragrant: fragrante, profumato; real: vero
  bakery: panificazione, pasticceria, dolciario; half fat: semigrasso, semi grasso
  semi hard: semiduro, semi duro; semi white: semibianco, semi bianco; curly: riccia
  extra, ultra, kosher, halal, trans, multi, pre, super
`;

export const descriptions = [preparations, parts, processes, qualities];
