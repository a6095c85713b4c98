const STATEMENT_WORDS = `
  enthalten, sein, auch, andere, anderer, anderen, anderem, anderes, weitere, weiteren, weiterer
  sonstig, dies, daraus, deren, davon, ebenfalls, außerdem, zusätzlich, eventuell, möglich
  möglicherweise, gering, geringfügig, menge, rest, teil, vereinzelt, gelegentlich, unbeabsichtigt
  produktionsbedingt, herstellungsbedingt, technologisch, unvermeidbar, gleich, selben, allergiker
  allergie, geeignet, person, hinweis, hergestellt, produziert, verarbeitet, verwendet, verpackt
  abgefüllt, gewonnen, herstellung, verarbeitung, produktion, welche, noch, nur, alle`;

const AMOUNTS = `
  mindestens, mind, min, höchstens, maximal, max, ca, circa, etwa, insgesamt, gesamt, anteil
  gehalt, gewicht, gewichtsanteil, veränderlich, variabel, variablen, wechselnd, unterschiedlich
  verhältnis, bezogen, entspricht, entsprechen, entsprechend, berechnet, endprodukt, gesamtprodukt
  enderzeugnis, fettgehalt, fettanteil, fettstufe, rahmstufe, doppelrahmstufe, magerstufe
  halbfettstufe, vollfettstufe, dreiviertelfettstufe, durchschnittlich, zusammen, jeweils, neben
  prozentangabe, beziehen, ausschließlich, sehr, ggf, fett i tr, fett in der? trockenmasse, i tr
  einfach, zweifach, dreifach, mehrfach, fach, doppelt, doppel, halb, zwei, drei, vier, mehr
  viel, wenig, stark, schwach, leicht, hoch, überwiegend, teils, z t, zugesetzt, zusatz, zugabe
  basis, grundlage, quelle, sorte, typ, portion, unter, über, davor, haltig, a, nr`;

const QUALITIES = `
  speise, tafel, edel, delikatess, qualität, premium, original, klassisch, traditionell, spezial
  spitzen, voll, back, koch, grill, streu, trink, direkt, fertig, misch, multi, riesen, baby, zart
  fest, halbfest, schnittfest, körnig, cremig, stückig, saftig, fruchtig, aromatisch, herb, salzig
  mittelscharf, mittelalt, alt, lang, kurz, rund, dünn, dick, bunt, klar, trüb, naturtrüb
  naturbelassen, kalt, heiß, warm, kraus, glatt, goldgelb, neutral, aktiv, inaktiv, inaktiviert
  deaktiviert, lebend, verschieden, divers, ausgewählt, hochwertig, schonend, frisch gepresst
  exotisch, tropisch, gesättigt, ungesättigt, reich, high oleic, zubereitet, behandelt
  unbehandelt, extrahiert, gefiltert, filtriert, ungefiltert, gereinigt, gewaschen, gesiebt
  gewalzt, geformt, zusammengefügt, getränkt, bestreut, verfeinert, eingeweicht, abgetropft
  gekühlt, konserviert, stabilisiert, fraktioniert, destilliert, desodoriert, entbittert
  entzuckert, gepuffert, reduziert, sprühgetrocknet, luftgetrocknet, unjodiert, enteisent, gebraut
  gärung, reifung, getrennt, gewachsen, schalenlos, kernlos, ungeröstet, ungeschwärzt, geschwärzt
  geschliffen, poliert, entspelzt, versetzt, verdünnt, gelöst, gebunden, vorgegrillt, handverlesen
  erntefrisch, sonnengereift, steinofen, stein, soft, kräftig, feinherb, säuerlich, rauchig
  golden, feinst, best, enzymatisch, ur, eigen, obergärig, untergärig, güteklasse, verfahren
  verzehr, laut gesetz, lt gesetz, praktisch, pulverform, oberfläche, gentechnik, gentechnisch
  verändert, halal, koscher`;

const ORIGINS = `
  landwirtschaft, landwirtschaftlich, anbau, landbau, erzeugung, kontrolliert, zertifiziert, kba
  dynamisch, biodynamisch, demeter, bioland, naturland, konventionell, nachhaltig, fair, gehandelt
  handel, fairtrade, rainforest alliance, utz, rspo, msc, asc, mengenausgleich, aquakultur, zucht
  fischerei, fanggebiet, schleppnetz, ringwade, fao, certified, wildsammlung, herkunft, ursprung
  stammt, stammen, angebaut, regional, heimisch, ausländisch, anerkannt, kultiviert, guatemala
  kalahari, garten, wald, wiese, feld, berg, alpen, land, weide, meer, ozean, atlantik, pazifik
  nordsee, ostsee, mittelmeer, atlantisch, pazifisch, nord, nordost, nordwest, süd, südost
  südwest, west, nordisch, ch, de, eu, europa, europäisch, deutschland, deutsch, österreich
  österreichisch, schweiz, schweizer, italien, italienisch, frankreich, französisch, spanien
  spanisch, griechenland, griechisch, niederlande, holland, holländisch, belgien, belgisch
  dänemark, dänisch, norwegen, norwegisch, schweden, irland, irisch, polen, ungarn, ungarisch
  portugal, türkei, türkisch, marokko, tunesien, ägypten, afrika, asien, asiatisch, indien
  indisch, china, chinesisch, japan, japanisch, thailand, thai, vietnam, indonesien, sri lanka
  ceylon, madagaskar, tahiti, amerika, amerikanisch, usa, kanada, kalifornien, kalifornisch
  alaska, mexiko, mexikanisch, peru, ecuador, bolivien, brasilien, argentinien, chile, neuseeland
  australien, mediterran, orientalisch, bayerisch, allgäuer, schwarzwälder, tiroler, südtiroler
  steirisch, sizilianisch, modena, provence, himalaya, szechuan, sylter, walliser, schwäbisch
  fränkisch, piemont, toskana, kreta, island, schottland, schottisch, england, englisch
  schwedisch, finnland, serbien, rumänien, bulgarien, ukraine, iran, israel, pakistan, philippinen
  ghana, kenia, kolumbien, costa rica, paraguay, kanadisch, see, hochland, williams christ
  pariser, tellicherry, boskoop, elstar, alphonso, aop, dop, igp, g g a, g u`;

export const qualifiers = [STATEMENT_WORDS, AMOUNTS, QUALITIES, ORIGINS].join(
  '\n',
);
