import type { Wordings } from '../../language';

const MADE = 'hergestellt/produziert/abgefüllt/abgepackt/verpackt/importiert';
const KEEP = 'lagern/aufbewahren/halten';

export const wordings: Wordings = {
  heading:
    'zutat, zutatenliste, zutatenverzeichnis, inhaltsstoff, zusammensetzung',
  minor: 'weniger als, oder weniger',
  placeholder: 'usw, etc, unbekannt, keine angabe, nicht verfügbar/angegeben',

  contains: `enthält, allergene, allergenhinweis, allergiehinweis, allergikerhinweis
    allergeninformation, allergieinformation, hinweis/information für allergiker`,
  mayContain: `kann/können/könnte auch? enthalten?, enthält möglicherweise/eventuell
    möglicherweise/eventuell enthalten`,
  traces: `spur, spurenhinweis, betrieb, produktionsstätte, produktionsanlage, produktionslinie
    anlage, fabrik, kreuzkontamination, kreuzkontakt`,
  warning: `nicht geeignet für, ungeeignet für, nicht für, nicht frei von, nicht garantiert
    nicht ausgeschlossen/auszuschließen/ausschließen`,

  freeFrom: 'frei von, enthält kein/weder',
  no: `ohne/kein zugesetzt/künstlich/gehärtet?, ohne zusatz/zugabe/verwendung von`,
  not: 'nicht',
  free: 'frei',
  but: 'aber, außer, jedoch, sondern',

  nutrition: `nährwert, nährwertangabe, nährwertinformation, nährwertdeklaration, nährwerttabelle
    brennwert, energie, kcal, kj, davon gesättigt/zucker, referenzmenge, tagesbedarf`,
  maker: `${MADE} für/von/durch, hersteller, vertrieb, vertrieben von/durch, importeur
    inverkehrbringer, kundenservice, verbraucherservice, postfach`,
  serving: `serviervorschlag, zubereitungsempfehlung, zubereitungshinweis, zubereitungsanleitung
    verzehrempfehlung, verzehrsempfehlung, kochanleitung, kochzeit, gebrauchsanweisung, dosierung`,
  print: `ungeöffnet? mindestens haltbar, haltbar bis, mindesthaltbarkeitsdatum, mhd, zu verbrauchen bis
    kühl/trocken/gekühlt/dunkel/lichtgeschützt ${KEEP}, kühl/trocken und kühl/trocken/dunkel/lichtgeschützt
    trocken/kühl und vor, vor wärme/licht/hitze/feuchtigkeit/sonne/sonnenlicht, im kühlschrank
    bei raumtemperatur/zimmertemperatur, lagerung, lagerhinweis, aufbewahrung, aufbewahrungshinweis
    nach dem? öffnen/anbruch/auftauen, nicht wieder einfrieren, vor dem? gebrauch/verzehr/öffnen
    gut schütteln, unter schutzatmosphäre/schutzgas, nettogewicht, füllmenge, nettofüllmenge
    abtropfgewicht, chargennummer, losnummer, www, http, https, tel, mehr informationen/erfahren/unter
    ${MADE} in, herkunftsland, ursprungsland, geeignet für, achtung, warnhinweis
    kann bei übermäßig verzehr, kann die? aktivität und aufmerksamkeit, erhöht koffeingehalt
    für kinder und schwanger, nicht geeignet? für kinder/kleinkinder/säuglinge, trotz sorgfältig/größter/aller
    allergene sind/siehe, für allergene, siehe fettgedruckt/hervorgehoben/deckel/boden/aufdruck
    abwechslungsreich und/sowie ausgewogen, öko kontrollstelle`,
  prose: `ist, sind, wird, werden, wurde, wurden, hat, haben, wir, uns, unser, sie, ihr, bitte, sich
    gmbh, ag, com`,

  and: 'und, sowie, u, plus',
  or: 'oder, und oder, bzw',
  of: 'aus, von, vom, gewonnen/hergestellt aus',
  with: `mit, in, im, für, als, auf, zum, zur, zu, bei, an, am, nach, je, pro, per, durch
    einschließlich, inklusive, inkl, darunter`,
  article:
    'der, die, das, den, dem, des, ein, eine, einer, einem, einen, eines',
  unit: 'g, gr, gramm, mg, ug, kg, ml, cl, liter, prozent, ppm',
};

const STATEMENT_WORDS = `
  enthalten, sein, auch, andere, anderer, anderen, anderem, anderes, weitere, weiteren, weiterer
  sonstig, dies, daraus, deren, davon, ebenfalls, außerdem, zusätzlich, eventuell, möglich
  möglicherweise, gering, geringfügig, menge, rest, teil, vereinzelt, gelegentlich, unbeabsichtigt
  produktionsbedingt, herstellungsbedingt, technologisch, unvermeidbar, gleich, selben, allergiker
  allergie, person, hinweis, hergestellt, produziert, verarbeitet, verwendet, verpackt, abgefüllt
  gewonnen, herstellung, verarbeitung, produktion, welche, noch, nur, alle`;

const AMOUNTS = `
  mindestens, mind, min, höchstens, maximal, max, ca, circa, etwa, insgesamt, gesamt, anteil, gehalt
  gewicht, gewichtsanteil, veränderlich, variabel, variablen, wechselnd, unterschiedlich, verhältnis
  bezogen, entspricht, entsprechen, entsprechend, berechnet, endprodukt, gesamtprodukt, enderzeugnis
  fettgehalt, fettanteil, fettstufe, rahmstufe, doppelrahmstufe, magerstufe, halbfettstufe, vollfettstufe
  fett i tr, fett in der? trockenmasse, i tr, vol, einfach, zweifach, dreifach, mehrfach, fach, doppelt
  doppel, halb, zwei, drei, vier, mehr, viel, wenig, stark, schwach, leicht, hoch, überwiegend, teils, z t
  zugesetzt, zusatz, zugabe, basis, grundlage, quelle, sorte, portion, unter, über, davor, haltig, a, nr`;

const QUALITIES = `
  speise, tafel, edel, delikatess, qualität, premium, original, klassisch, traditionell, spezial
  spitzen, voll, back, koch, grill, streu, trink, direkt, fertig, misch, multi, riesen, baby, zart, fest
  halbfest, schnittfest, körnig, cremig, stückig, saftig, fruchtig, aromatisch, herb, salzig, mittelscharf
  mittelalt, alt, lang, kurz, rund, dünn, dick, bunt, klar, trüb, naturtrüb, naturbelassen, kalt, heiß, warm
  kraus, glatt, goldgelb, neutral, aktiv, inaktiv, inaktiviert, deaktiviert, lebend, verschieden, divers
  ausgewählt, hochwertig, schonend, frisch gepresst, exotisch, tropisch, gesättigt, ungesättigt, reich
  high oleic, zubereitet, behandelt, unbehandelt, extrahiert, gefiltert, filtriert, ungefiltert, gereinigt
  gewaschen, gesiebt, gewalzt, geformt, zusammengefügt, getränkt, bestreut, verfeinert, eingeweicht
  abgetropft, gekühlt, konserviert, stabilisiert, fraktioniert, destilliert, desodoriert, entbittert
  gepuffert, reduziert, sprühgetrocknet, luftgetrocknet, unjodiert, enteisent, gebraut, gärung, reifung
  pulverform, oberfläche, gentechnik, gentechnisch, verändert, halal, koscher`;

const ORIGINS = `
  landwirtschaft, landwirtschaftlich, anbau, landbau, erzeugung, kontrolliert, zertifiziert, kba
  dynamisch, biodynamisch, demeter, bioland, naturland, konventionell, nachhaltig, fair, gehandelt, handel
  fairtrade, rainforest alliance, utz, rspo, msc, asc, mengenausgleich, aquakultur, zucht, fischerei
  fanggebiet, fao, wildsammlung, herkunft, ursprung, stammt, stammen, angebaut, regional, heimisch
  garten, wald, wiese, feld, berg, alpen, land, weide, meer, ozean, atlantik, pazifik, nordsee, ostsee
  mittelmeer, atlantisch, pazifisch, nord, nordost, nordwest, süd, südost, südwest, west, nordisch
  eu, europa, europäisch, deutschland, deutsch, österreich, österreichisch, schweiz, schweizer, italien
  italienisch, frankreich, französisch, spanien, spanisch, griechenland, griechisch, niederlande, holland
  holländisch, belgien, belgisch, dänemark, dänisch, norwegen, norwegisch, schweden, irland, irisch, polen
  ungarn, ungarisch, portugal, türkei, türkisch, marokko, tunesien, ägypten, afrika, asien, asiatisch
  indien, indisch, china, chinesisch, japan, japanisch, thailand, thai, vietnam, indonesien, sri lanka
  ceylon, madagaskar, tahiti, amerika, amerikanisch, usa, kanada, kalifornien, kalifornisch, alaska, mexiko
  mexikanisch, peru, ecuador, bolivien, brasilien, argentinien, chile, neuseeland, australien, mediterran
  orientalisch, bayerisch, allgäuer, schwarzwälder, tiroler, südtiroler, steirisch, sizilianisch, modena
  provence, himalaya, szechuan, williams, williams christ, alphonso, aop, dop, igp, g g a, g u`;

export const qualifiers = [STATEMENT_WORDS, AMOUNTS, QUALITIES, ORIGINS].join(
  '\n',
);
