const components = `
  sauce: salsa, salsina, sugo, sughetto, intingolo; marinade: marinatura, liquido di governo/copertura
  marinated: marinato; filling: ripieno, farcitura, farcia, riempimento, pasta per ripieno
  stuffed: farcito; coating: copertura, ricopertura, rivestimento; decoration: decorazione, decoro
  glaze: glassa, glassatura; glazed: glassato; spread: spalmabile, crema spalmabile, crema da spalmare
  garnish: guarnizione, guarnitura; ripple: variegatura, variegato
  soup: zuppa, minestra, vellutata, passato di verdure
  broth: brodo, dado, dado da/per brodo, fondo, court bouillon; cooking juice: fondo/sugo di cottura
  fried: fritto; prefried: prefritto; fried in: fritto/prefritto in; extrudate: estruso di
  crust: crosta; core: nucleo; gravy: sugo d'arrosto
  base, topping, dressing, vinaigrette, snack, consomme, dip
`;

const sauces = `
  soy sauce: salsa di? soia/soja, shoyu; mayonnaise: maionese; tartar sauce: salsa tartara
  marie rose: salsa rosa/cocktail/aurora; worcestershire sauce: salsa? worcester/worcestershire
  hollandaise: salsa olandese; bearnaise: salsa bernese; bechamel: besciamella, béchamel
  pesto: pesto, pesto alla? genovese; amatriciana: amatriciana, matriciana, gricia
  demi glace: fondo bruno; hot sauce: salsa piccante; sweet and sour: agrodolce; pickle: sottaceto
  barbecue: barbecue, bbq; fondue: fonduta; napoletana: salsa napoletana; veloute: salsa vellutata
  soffritto: battuto; pork sauce: boscaiola, norcina; anchovy sauce: acciugata, bagnetto
  walnut sauce: salsa di noci
  ragu, bolognese, carbonara, puttanesca, arrabbiata, marinara, soffritto, salsa verde, bagna cauda
  giardiniera, aioli, tapenade, ketchup, tamari, teriyaki, tabasco, harissa, chutney, hummus
  guacamole, kimchi, roux, remoulade, sambal, sriracha, hoisin, satay, chimichurri, relish, caesar
`;

const meals = `
  pizza: pizza, pizzetta, pinsa; calzone: panzerotto; arancini: arancino, supplì
  croquette: crocchetta; schnitzel: cotoletta, panatina; sandwich: sandwich, tramezzino
  souffle: soufflé, sformato; gratin: gratin, gratinato; stew: spezzatino, stufato; goulash: gulasch
  salad: insalata; mayonnaise salad: insalata russa/capricciosa; ratatouille: ratatouille, peperonata
  mashed potato: purè di patate; french fries: patate/patatine prefritte; potato chips: patatina
  nugget: nugget, nuggets; pie: tortino, torta salata/rustica, pasticcio; roll: involtino, rotolo
  chickpea flatbread: farinata; tabbouleh: taboulé, tabulè; rosti: rösti
  bread soup: ribollita, pappa al pomodoro
  frittata, omelette, quiche, calzone, risotto, minestrone, caponata, parmigiana, panzanella, paella
  falafel, sushi, cordon bleu, moussaka, gazpacho, burrito
`;

export const dishes = [components, sauces, meals];
