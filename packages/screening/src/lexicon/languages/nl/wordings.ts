import type { Wordings } from '../../language';

const MADE =
  'geproduceerd/gemaakt/vervaardigd/verpakt/geïmporteerd/gedistribueerd';

export const wordings: Wordings = {
  heading: 'ingrediënt, ingrediëntenlijst, samenstelling',
  minor: 'minder dan, of minder',
  placeholder:
    'enz, enzovoort, etc, e a, en ander ingrediënt, onbekend, niet beschikbaar/vermeld',

  contains: `bevat, allergenen, allergie/allergenen informatie, allergeneninformatie, allergieinformatie`,
  mayContain: `kan/kunnen ook/mogelijk? bevatten?, bevat mogelijk/eventueel, mogelijk aanwezig`,
  traces: `sporen, spoor, bedrijf, fabriek, werkplaats, atelier, omgeving, productielijn, productieruimte
    in een ruimte/bakkerij, kruisbesmetting, kruiscontaminatie, waar/waarin/verwerken ook`,
  warning: `niet geschikt voor, ongeschikt voor, niet vrij van, niet helemaal
    niet garanderen/uitsluiten/uitgesloten`,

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
  with: `met, in, voor, als, op, aan, bij, per, door, tot, te, ten, ter`,
  including:
    'waaronder, inclusief, incl, onder andere/meer, o a, bijvoorbeeld, zoals',
  article: 'de, het, een',
  unit: 'g, gr, gram, mg, ug, kg, ml, cl, liter, procent, ppm',
};
