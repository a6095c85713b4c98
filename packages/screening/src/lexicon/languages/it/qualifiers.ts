const statementWords = `
  che, cui, dove, anche, inoltre, questo, quello, tale, altro, tutto, alcuno, qualche, ogni, stesso
  seguente, si, quale, prodotto, fabbricato, confezionato, lavorato, lavora, lavorano, realizzato
  elaborato, fatto, utilizzato, utilizza, utilizzano, usato, usa, usano, impiegato, impiega, tratta
  trattano, produce, producono, manipolato, processo, lavorazione, fabbricazione, produzione, derivato
  relativo, possibile, eventuale, eventualmente, accidentale, occasionale, involontario, presente
  quantità, residuo, frammento, persona, soggetto, consumatore, allergico, allergia, intollerante
  intolleranza, sensibile, altri allergeni, naturalmente, forma, modo, uso, parte, quot, sia, siano
  così, causa, ambiente, confezione, frammento di guscio, prodotto da forno/agricoltura, elencato
  evidenziato, esso, nessuno, lisca, spina, tappo, luogo, lato
`;

const amountsAndPurposes = `
  minimo, min, massimo, max, circa, ca, totale, finale, finito, contenuto, tenore, percentuale
  proporzione, variabile, equivalente, pari, corrispondente, espresso in/sul, riferito, calcolato
  rispetto, peso, volume, più, meno, almeno, solo, soltanto, unicamente, esclusivamente
  prevalentemente, due, tre, quattro, cinque, sei, sette, otto, primo, porzione, mese, giorno, anno
  secondo, stagione, varietà, categoria, classe, qualità, calibro, grandezza, grado, fonte
  funzione, acidità, consistenza, umidità, superficie, superficiale, esterno, interno, conservazione
  trattamento, aggiunta, facoltativo, materia prima, brix, ph, q b, qb, estrazione, spremitura
  procedimento meccanico, direttamente, mediante, ottenuto, proveniente, selezionato, scelto, speciale
  superiore, premium, pregiato, classico, originale, autentico, tipico, comune, standard, ricetta
  casereccio, artigianale, metodo, miliardo, milione, per conservare/mantenere/preservare/proteggere
  livello, purezza, principale, restante, rimanente, nove, dieci, fino a/al, oltre, dimensione
  pezzatura, corrisponde, indicato, autorizzato, consentito, rapporto, concentrazione, durante, dopo
  gruppo, complessivo, crosta non edibile/commestibile, trattato in crosta, minimo nel cioccolato
  tipo 0/00/1/2
`;

const farming = `
  origine, provenienza, originario, agricoltura, agricolo, coltivazione, coltivato, raccolto
  certificato, controllato, sostenibile, responsabile, filiera, commercio equo, solidale, equosolidale
  fairtrade, max havelaar, rainforest alliance, utz, rspo, msc, asc, bilancio di massa, convenzionale
  biodinamico, demeter, denominazione, indicazione geografica, protetto, dop, igp, doc, docg, igt, stg
  d o p/c, i g p/t, ogm, geneticamente, allevamento, allevato, terra, suolo, aperto, fattoria, campo
  orto, montagna, alpe, alpino, bosco, pascolo, zona, fao, pietra, bronzo, trafilato, a mano, straniero
  importazione, importato, segregazione, fieno, zona/metodo/attrezzo di pesca/cattura
  rete da traino/circuizione/posta, reti a strascico, ami, palangaro, integrato, tracciato, garantito
  certificazione, gabbia, antibiotico, cooperativa, produttore, aop
`;

const places = `
  ue, ce, unione europea, europa, europeo, italia, italiano, svizzera, svizzero, francia, francese
  spagna, spagnolo, portogallo, germania, tedesco, austria, belgio, belga, olanda, paesi bassi, grecia
  greco, polonia, ungheria, romania, bulgaria, ucraina, moldavia, serbia, norvegia, norvegese, islanda
  irlanda, scozia, danimarca, regno unito, turchia, marocco, tunisia, egitto, israele, iran, georgia
  africa, sudafrica, ghana, costa d'avorio, madagascar, etiopia, kenya, uganda, tanzania, asia
  asiatico, orientale, occidentale, cina, cinese, giappone, giapponese, india, indiano, pakistan
  sri lanka, ceylon, thailandia, tailandia, thai, vietnam, indonesia, filippine, australia
  nuova zelanda, america, americano, sudamerica, stati uniti, california, alaska, canada, messico
  messicano, guatemala, honduras, nicaragua, costa rica, repubblica dominicana, colombia, venezuela
  ecuador, perù, bolivia, cile, argentina, argentino, paraguay, origine brasile, himalaya
  mediterraneo, adriatico, atlantico, pacifico, cantabrico, mar, oceano, nord, sud, est, ovest
  centrale, paese, regione, nazionale, locale, nostrano, estero, sicilia, siciliano, sardegna
  calabria, calabrese, puglia, pugliese, campania, campano, basilicata, abruzzo, lazio, umbria
  toscana, toscano, liguria, ligure, piemonte, piemontese, lombardia, veneto, emilia, romagna
  trentino, alto adige, valtellina, modena, reggio, tropea, sorrento, amalfi, siracusa, bronte
  pachino, gragnano, altamura, cervia, trapani, castelluccio, pantelleria, treviso, chioggia, napoli
  provenza, guérande, cambogia, benin, burkina faso, nigeria, camerun, togo, malesia, corea, svezia
  finlandia, croazia, slovenia, slovacchia, russia, uruguay, cuba, cileno, peruviano, turco, tunisino
  egiziano, africano, thailandese, canadese, californiano, scozzese, irlandese, olandese, danese
  austriaco, ungherese, nordico, indopacifico, settentrionale, meridionale, centro, isola, valle, val
  lago, tirreno, ionio, baltico, sardo, lucano, molise, marche, friuli, umbro, abruzzese, lombardo
  emiliano, romagnolo, napoletano, etna, vesuvio, garda, langhe, avola, noto, ribera, norcia
  colfiorito, matera, voghiera, senise, cuneo, alba, torino, verona, valdostano, altoatesino, südtirol
  ch, giffoni
`;

const varieties = `
  taggiasca, leccino, nocellara, kalamata, cerignola, gaeta, golden, delicious, fuji, gala
  granny smith, renetta, annurca, williams, abate, conference, tarocco, cavendish, alphonso, medjool
  medjoul, deglet nour/noor, gentile, ribe, roma, baldo, vialone nano, venere, criollo, trinitario
  baby, mini, coratina, frantoio, ogliarola, moraiolo, carolea, itrana, peranzana, biancolilla
  hojiblanca, stark, pink lady, kaiser, navel, femminello, tonda gentile, trilobata, sant andrea
  ermes, bomba, hass, borettana
`;

/** Harmless words that a shopper needs no translation of. */
export const qualifiers = [
  statementWords,
  amountsAndPurposes,
  farming,
  places,
  varieties,
].join('');
