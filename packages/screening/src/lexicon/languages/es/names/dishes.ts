const components = `
  sauce: salsa; marinade: adobo, marinada, líquido de gobierno/cobertura
  marinated: marinado, adobado, macerado; filling: relleno
  coating: cobertura, recubrimiento, baño, revestimiento; decoration: decoración; glaze: glaseado
  spread: untable, crema untable, crema para/de untar; dressing: aderezo; vinaigrette: vinagreta
  garnish: guarnición; core: núcleo, centro; ripple: veteado; soup: sopa, potaje
  broth: caldo, fondo, pastilla/cubito de caldo; consomme: consomé; cooking juice: jugo de cocción
  fried: frito; prefried: prefrito; fried in: frito/prefrito en; snack: aperitivo, botana
  extrudate: extrusionado de, extruido de; crisp: crujiente de; crust: costra; gravy: salsa española
  stuffed: rellenado
  base, topping, dip, snack
`;

const sauces = `
  soy sauce: salsa de? soja/soya, sillao, shoyu, salsa china, salsa de soja/soya clara
  mayonnaise: mayonesa, mahonesa; aioli: alioli, allioli, ajoaceite, ajonesa
  worcestershire sauce: salsa inglesa/worcestershire/worcester/perrins; tartar sauce: salsa tártara
  marie rose: salsa rosa/golf; hollandaise: salsa holandesa; bearnaise: bearnesa
  bechamel: bechamel, besamel, salsa blanca/bechamel; caesar: césar; bolognese: boloñesa
  barbecue: barbacoa, bbq; hot sauce: salsa picante/brava; sweet and sour: agridulce
  ketchup: ketchup, cátsup; romesco: romesco, romescu, salvitxada; almond soup: ajoblanco
  pickle: encurtidos; tapenade: tapenade, olivada; pipian: pipián, pepián; veloute: velouté
  napoletana: salsa napolitana; peanut sauce: ocopa; cheese sauce: huancaína
  arrabbiata: arrabiata, arrabbiata; demi glace: demi glace, demiglace
  tamari, teriyaki, hoisin, pesto, carbonara, mole, nogada, salsa macha, salsa verde, guacamole
  pico de gallo, chimichurri, mojo, sofrito, escabeche, tabasco, sriracha, harissa, chutney, hummus
  chamoy, kimchi, roux, dashi, ranch, marinara, remoulade, relish, satay, sambal, ponzu, alfredo
`;

const meals = `
  potato omelette: tortilla de patata/papa, tortilla española
  omelette: omelette, tortilla francesa, revuelto; empanada: empanada, empanadilla
  croquette: croqueta; sandwich: sándwich, bocadillo, emparedado; cordon bleu: san jacobo, flamenquín
  schnitzel: milanesa; stew: guiso, estofado, puchero
  pork stew: fabada, cocido madrileño, cochinita pibil?, compango; salad: ensalada
  mayonnaise salad: ensaladilla rusa?; ratatouille: pisto, samfaina; bread soup: salmorejo
  tamale: tamal; pasta paella: fideuá; french fries: patata/papa prefrita
  mashed potato: puré de patata/papa; gratin: gratinado, gratén; goulash: gulash
  souffle: suflé, soufflé; moussaka: musaka, moussaka; tabbouleh: tabulé
  pizza, quiche, quesadilla, burrito, fajita, enchilada, nacho, pozole, paella, risotto, gazpacho
  picadillo, nugget, falafel, sushi, chili con carne
`;

export const dishes = [components, sauces, meals];
