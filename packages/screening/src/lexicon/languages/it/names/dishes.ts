const components = `
  sauce: salsa, salsina, sugo, sughetto, intingolo; marinade: marinatura, liquido di governo/copertura; marinated: marinato; base
  filling: ripieno, farcitura, farcia; stuffed: farcito; coating: copertura, ricopertura, rivestimento; decoration: decorazione, decoro
  glaze: glassa, glassatura; glazed: glassato; spread: spalmabile, crema spalmabile, crema da spalmare; garnish: guarnizione, guarnitura
  ripple: variegatura, variegato; soup: zuppa, minestra, vellutata, passato di verdure; broth: brodo, dado, dado da/per brodo, fondo
  cooking juice: fondo/sugo di cottura; fried: fritto; prefried: prefritto; fried in: fritto/prefritto in; extrudate: estruso di
  topping, dressing, vinaigrette, snack, consomme
`;

const sauces = `
  soy sauce: salsa di? soia/soja, shoyu; mayonnaise: maionese; tartar sauce: salsa tartara; marie rose: salsa rosa/cocktail/aurora
  worcestershire sauce: salsa? worcester/worcestershire; hollandaise: salsa olandese; bearnaise: salsa bernese
  bechamel: besciamella, béchamel; pesto: pesto, pesto alla? genovese; amatriciana: amatriciana, matriciana, gricia
  demi glace: fondo bruno; hot sauce: salsa piccante; sweet and sour: agrodolce; pickle: sottaceto; barbecue: barbecue, bbq
  ragu, bolognese, carbonara, puttanesca, arrabbiata, marinara, soffritto, salsa verde, bagna cauda, giardiniera, aioli, tapenade
  ketchup, tamari, teriyaki, tabasco, harissa, chutney, hummus, guacamole, kimchi, roux; fondue: fonduta
`;

const meals = `
  frittata, omelette, quiche, calzone, risotto, minestrone, caponata, parmigiana, panzanella, paella, falafel, sushi, cordon bleu
  pizza: pizza, pizzetta, pinsa; calzone: panzerotto; arancini: arancino, supplì; croquette: crocchetta; schnitzel: cotoletta
  sandwich: sandwich, tramezzino; souffle: soufflé, sformato; gratin: gratin, gratinato; stew: spezzatino, stufato; goulash: gulasch
  salad: insalata; mayonnaise salad: insalata russa/capricciosa; ratatouille: ratatouille, peperonata; mashed potato: purè di patate
  french fries: patate/patatine prefritte; potato chips: patatina; nugget: nugget, nuggets
`;

export const dishes = [components, sauces, meals];
