import type { Wordings } from '../../language';

const MADE = 'hergestellt/produziert/abgefüllt/abgepackt/verpackt/importiert';
const KEEP = 'lagern/aufbewahren/halten';

export const wordings: Wordings = {
  heading:
    'zutat, zutatenliste, zutatenverzeichnis, inhaltsstoff, zusammensetzung',
  minor: 'weniger als, oder weniger',
  placeholder:
    'usw, etc, und weitere/andere zutat, unbekannt, keine angabe, nicht verfügbar/angegeben',

  contains: `enthält, allergene, allergenhinweis, allergiehinweis, allergikerhinweis
    allergeninformation, allergieinformation, hinweis/information für allergiker`,
  mayContain: `kann/können/könnte auch? enthalten?, enthält möglicherweise/eventuell
    möglicherweise/eventuell enthalten`,
  traces: `spur, spurenhinweis, betrieb, produktionsstätte, produktionsanlage, produktionslinie
    anlage, fabrik, kreuzkontamination, kreuzkontakt, der/die/dem/verarbeiten auch`,
  warning: `nicht geeignet für, ungeeignet für, nicht für, nicht frei von, nicht garantiert
    nicht völlig/komplett, nicht ausgeschlossen/auszuschließen/ausschließen
    für allergiker nicht geeignet, für allergiker ungeeignet, garantieren kein`,

  freeFrom: 'frei von, enthält kein/weder',
  no: `ohne/kein zugesetzt/künstlich/gehärtet?, ohne zusatz/zugabe/verwendung von`,
  not: 'nicht',
  free: 'frei',
  but: 'aber, außer, jedoch, sondern',

  nutrition: `nährwert, nährwertangabe, nährwertinformation, nährwertdeklaration, nährwerttabelle
    brennwert, energie, kcal, kj, davon gesättigt/zucker, referenzmenge, tagesbedarf`,
  maker: `${MADE} für/von, hersteller, vertrieb, vertrieben/importiert von/durch, importeur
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
  with: `mit, in, im, für, als, auf, zum, zur, zu, bei, an, am, nach, je, pro, per, durch`,
  including:
    'einschließlich, inklusive, inkl, darunter, unter anderem, u a, z b, zum beispiel',
  article:
    'der, die, das, den, dem, des, ein, eine, einer, einem, einen, eines',
  unit: 'g, gr, gramm, mg, ug, kg, ml, cl, liter, prozent, ppm',
};
