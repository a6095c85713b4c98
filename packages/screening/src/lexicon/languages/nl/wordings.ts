import type { Wordings } from '../../language';

const MADE =
  'geproduceerd/gemaakt/vervaardigd/verpakt/geïmporteerd/gedistribueerd';

export const wordings: Wordings = {
  heading: 'ingrediënt, ingrediëntenlijst, samenstelling',
  minor: 'minder dan, of minder',
  placeholder: 'enz, enzovoort, etc, onbekend, niet beschikbaar/vermeld',

  contains: `bevat, allergenen, allergie/allergenen informatie, allergeneninformatie, allergieinformatie`,
  mayContain: `kan/kunnen ook/mogelijk? bevatten?, bevat mogelijk/eventueel, mogelijk aanwezig`,
  traces: `sporen, spoor, bedrijf, fabriek, werkplaats, atelier, omgeving, productielijn, productieruimte
    in een ruimte/bakkerij, kruisbesmetting, kruiscontaminatie`,
  warning: `niet geschikt voor, ongeschikt voor, niet vrij van, niet garanderen/uitsluiten/uitgesloten`,

  freeFrom: 'vrij van, bevat geen',
  no: 'zonder/geen toegevoegd/kunstmatig/gehard?, zonder toevoeging van',
  not: 'niet',
  free: 'vrij',
  but: 'maar, behalve, echter',

  nutrition: `voedingswaarde, voedingsinformatie, energie, kcal, kj, waarvan verzadigd/suikers
    referentie inname, referentieinname, dagelijks aanbevolen`,
  maker: `${MADE} door/voor, consumentenservice, klantenservice, antwoordnummer, postbus, fabrikant
    importeur`,
  serving: `bereidingswijze, bereidingsadvies, gebruiksaanwijzing, serveertip, serveersuggestie, kooktijd
    lekker bij/met, heerlijk bij/met, dosering`,
  print: `ten minste houdbaar, tenminste houdbaar, houdbaar tot, beperkt houdbaar, tht, te gebruiken tot
    bewaaradvies, bewaarvoorschrift, bewaren, bewaar, koel/droog/donker en koel/droog/donker
    koel/droog/donker/gekoeld bewaren, na openen/opening/ontdooien, eenmaal geopend, schudden voor
    verpakt? onder beschermende atmosfeer, tegen warmte/licht/vocht, nettogewicht, netto gewicht/inhoud
    uitlekgewicht, www, http, https, tel, meer informatie/weten, kijk op, ${MADE} in, land van
    geschikt voor, waarschuwing, let op, overmatig gebruik, kan de activiteit, kan een laxerend
    niet geschikt voor kinderen, kleine kinderen, ondanks alle/onze/zorgvuldige, voor allergenen
    allergenen zie, als je ergens niet tegen kan`,
  prose: `is, zijn, wordt, worden, werd, heeft, hebben, wij, we, ons, onze, je, jouw, u, uw, bv, nv, com`,

  and: 'en, alsook, plus',
  or: 'of, en of',
  of: 'van, uit, afkomstig/gemaakt/bereid van/uit, op basis van',
  with: `met, in, voor, als, op, aan, bij, per, door, tot, te, ten, ter, waaronder, inclusief, incl`,
  article: 'de, het, een',
  unit: 'g, gr, gram, mg, ug, kg, ml, cl, liter, procent, ppm',
};

const STATEMENT_WORDS = `
  bevatten, ook, ander, overig, dit, deze, die, dat, waar, waarin, waarvan, daarvan, er, nog, eventueel
  mogelijk, aanwezig, hoeveelheid, rest, restje, afgeleid, dezelfde, allergie, allergisch, mensen
  personen, gemaakt, geproduceerd, vervaardigd, bereid, verwerkt, verwerken, gebruikt, verpakt, men, alle`;

const AMOUNTS = `
  minste, tenminste, minstens, minimaal, minimum, min, maximaal, maximum, max, ca, circa, ongeveer
  totaal, gehalte, vetgehalte, gewicht, aandeel, wisselend, variabel, verhouding, gemiddeld, eindproduct
  dubbel, enkel, half, halve, twee, drie, vier, meer, sterk, hoog, toegevoegd, toevoeging, basis, bron
  soort, variëteit, klasse, portie, onder, houdend, bevattend, a, o a, nr`;

const QUALITIES = `
  tafel, bak, kook, grill, wok, roerbak, frituur, bakkers, multi, baby, reuze, oud, lang, kort, rond, plat, dun
  dik, koud, warm, vast, blank, oranje, helder, troebel, romig, kruidig, fris, aromatisch, neutraal, levend
  actief, inactief, divers, verschillend, exotisch, tropisch, traditioneel, ambachtelijk, origineel
  kwaliteit, verzadigd, onverzadigd, rijk, pitloos, elementair, gebufferd, behandeld, onbehandeld
  gewassen, gefilterd, ongefilterd, gezuiverd, geweekt, gewalst, gevormd, samengesteld, gescheiden
  gekoeld, geconserveerd, gefractioneerd, gedeactiveerd, geëxtraheerd, uitgelekt, bestrooid, verkregen
  van nature, natief, consumptie, halal, koosjer`;

const ORIGINS = `
  landbouw, teelt, oorsprong, herkomst, afkomstig, gecontroleerd, gecertificeerd, goedgekeurd, dynamisch
  duurzaam, duurzame, eerlijk, handel, fairtrade, fair trade, rainforest alliance, utz, rspo, msc, asc
  beter leven, keurmerk, ster, sterren, gekweekt, geteeld, kweek, aquacultuur, visserij, vangstgebied, fao
  tuin, bos, veld, berg, weide, boeren, winter, zomer, zee, oceaan, noordzee, atlantisch, pacifisch, stille
  noord, zuid, oost, west, noordoost, noordoostelijk, eu, europa, europees, europese, nederland, nederlands
  holland, hollands, zeeuws, belgië, belgisch, vlaams, ardenner, duitsland, duits, frankrijk, frans, italië
  italiaans, spanje, spaans, griekenland, grieks, zwitsers, engels, iers, schots, noorwegen, noors, turkije
  turks, marokko, afrika, azië, india, indiaas, indisch, china, chinees, chinese, japans, thailand, thais
  vietnam, indonesië, sri lanka, ceylon, madagaskar, amerika, amerikaans, alaska, canada, mexicaans, peru
  ecuador, brazilië, mediterraan, provençaals, oosters, arabisch, modena, himalaya, bob, bga, dop, igp`;

export const qualifiers = [STATEMENT_WORDS, AMOUNTS, QUALITIES, ORIGINS].join(
  '\n',
);
