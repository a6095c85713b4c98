const STATEMENT_WORDS = `
  bevatten, ook, ander, overig, dit, deze, die, dat, waar, waarin, waarvan, daarvan, er, nog
  eventueel, mogelijk, aanwezig, hoeveelheid, rest, restje, afgeleid, dezelfde, allergie
  allergisch, geschikt, mensen, personen, gemaakt, geproduceerd, vervaardigd, bereid, verwerkt
  verwerken, gebruikt, verpakt, men, alle, onbedoeld, voorkomen, eu goedgekeurd hulpstof`;

const AMOUNTS = `
  minste, tenminste, minstens, minimaal, minimum, min, maximaal, maximum, max, ca, circa, ongeveer
  totaal, gehalte, vetgehalte, gewicht, aandeel, wisselend, variabel, verhouding, gemiddeld
  eindproduct, dubbel, enkel, half, halve, twee, drie, vier, meer, sterk, hoog, toegevoegd
  toevoeging, basis, bron, deel, percentage, uitgedrukt, berekend, soort, type, variëteit, klasse
  portie, onder, houdend, bevattend, a, nr`;

const QUALITIES = `
  tafel, bak, kook, grill, wok, roerbak, frituur, bakkers, multi, baby, reuze, oud, lang, kort
  rond, plat, dun, dik, koud, warm, vast, blank, oranje, helder, troebel, romig, kruidig, fris
  aromatisch, neutraal, levend, actief, inactief, divers, verschillend, exotisch, tropisch
  traditioneel, ambachtelijk, origineel, kwaliteit, verzadigd, onverzadigd, rijk, pitloos
  elementair, gebufferd, behandeld, onbehandeld, gewassen, gefilterd, ongefilterd, gezuiverd
  geweekt, gewalst, gevormd, samengesteld, gescheiden, gekoeld, geconserveerd, gefractioneerd
  gedeactiveerd, geëxtraheerd, uitgelekt, bestrooid, verkregen, gekleurd, gestreept, gesepareerd
  onverhit, geslepen, gespleten, gehalveerd, verdund, opgelost, gebonden, gestabiliseerd
  gedestilleerd, gebleekt, enzymatisch, ongekookt, ongezuiverd, vastkokend, kruimig, kortkokend
  geselecteerd, geïnactiveerd, geurloos, van nature, natief, consumptie, halal, koosjer`;

const ORIGINS = `
  landbouw, teelt, oorsprong, herkomst, afkomstig, gecontroleerd, gecertificeerd, goedgekeurd
  dynamisch, duurzaam, duurzame, eerlijk, handel, fairtrade, fair trade, rainforest alliance
  certified, utz, rspo, msc, asc, beter leven, keurmerk, ster, sterren, gekweekt, geteeld, kweek
  aquacultuur, visserij, vangstgebied, fao, tuin, bos, veld, berg, weide, boeren, winter, zomer
  zee, oceaan, noordzee, atlantisch, pacifisch, stille, westelijk, oostelijk, noordelijk
  zuidelijk, centraal, vangstmethode, trawlnet, sleepnet, ringnet, midden, usa, californië
  verenigde staten, australië, bulgarije, polen, hongarije, denemarken, deens, ierland, ijsland
  egypte, cambodja, benin, ghana, ivoorkust, argentinië, colombia, costa rica, tahiti, guérande
  surinaams, noord, zuid, oost, west, noordoost, noordoostelijk, nl, eu, europa, europees
  europese, nederland, nederlands, holland, hollands, zeeuws, belgië, belgisch, vlaams, ardenner
  duitsland, duits, frankrijk, frans, italië, italiaans, spanje, spaans, griekenland, grieks
  zwitsers, engels, iers, schots, noorwegen, noors, turkije, turks, marokko, afrika, azië, india
  indiaas, indisch, china, chinees, chinese, japans, thailand, thais, vietnam, indonesië
  sri lanka, ceylon, madagaskar, amerika, amerikaans, alaska, canada, mexicaans, peru, ecuador
  brazilië, mediterraan, provençaals, oosters, arabisch, modena, himalaya, bob, bga, dop, igp`;

export const qualifiers = [STATEMENT_WORDS, AMOUNTS, QUALITIES, ORIGINS].join(
  '\n',
);
