/** "Pasta" also means paste, but only the compounds listed here are read so. */
export const dishes = `
  pasta: pasta, deegwaren; noodle: noedel, noodle, mie, bami, bami goreng; rice noodle: mihoen
  glass noodle: glasnoedel
  macaroni, spaghetti, penne, fusilli, farfalle, rigatoni, tagliatelle, linguine, vermicelli, orzo
  lasagne, cannelloni, ravioli, tortellini, tortelloni, gnocchi, udon; dumpling: knoedel, dumpling
  spring roll: loempia; rice paper: rijstpapier

  tomato paste: tomatenpasta; herb paste: kruidenpasta; spice paste: specerijenpasta
  chili paste: chilipasta, peperpasta; paprika paste: paprikapasta; garlic paste: knoflookpasta
  ginger paste: gemberpasta; date paste: dadelpasta; fig paste: vijgenpasta
  fruit paste: fruitpasta, vruchtenpasta; hazelnut paste: hazelnootpasta, hazelnotenpasta
  cashew paste: cashewpasta, cashewnotenpasta; pistachio paste: pistachepasta
  nut paste: notenpasta; peanut paste: pindapasta; sesame paste: sesampasta, sesamzaadpasta
  miso: misopasta, sojabonenpasta, sojapasta; anchovy paste: ansjovispasta
  coconut paste: kokospasta; chocolate spread: chocoladepasta, chocopasta

  sauce: saus; gravy: jus; stock: bouillon, fond; soup: soep; stew: stoofpot, stamppot
  salad: salade, aardappelsla; lettuce mix: slamix, slamelange
  mayonnaise: mayonaise, mayonnaise, mayo, fritessaus, halvanaise; salad cream: slasaus
  tartar sauce: tartaarsaus, ravigotte
  worcestershire sauce: worcester, worcestershire, worcestersaus, worcestershiresaus
  cocktail sauce: cocktailsaus; sweet and sour: zoetzuur; satay: saté, sateh
  peanut satay sauce: satésaus; hummus: hummus, hoemoes, houmous

  marinade, dressing, vinaigrette, dip, spread, roux, ketchup, remoulade, aioli, hollandaise
  béarnaise, bechamel, bolognese, carbonara, pesto, tapenade, salsa, guacamole, harissa, tabasco
  sriracha, sambal, sambal oelek, chutney, relish, teriyaki, hoisin, kimchi, barbecue, bbq, caesar
  piccalilli: piccalilly, piccalilli; pickle: atjar, pickles

  pizza, quiche, sandwich, gratin, risotto, paella, ragout, ratatouille, falafel, sushi, nugget
  nacho, rösti, rendang; nasi goreng: nasi, nasi goreng
  croquette: kroket, bitterbal, bitterballetje; fries: friet, frites, patat
  mashed potato: aardappelpuree; potato chips: aardappelchips; coconut with peanut: seroendeng
  coleslaw: koolsla, coleslaw; snack: zoutje; sambal: sambal badjak/manis/brandal
  pilau: pilaurijst, pilav

  lemon paste: citroenpasta; olive paste: olijvenpasta; coffee paste: koffiepasta
  caramel paste: karamelpasta; onion paste: uienpasta; tamarind paste: tamarindepasta
  bean paste: bonenpasta; walnut paste: walnotenpasta; praline paste: pralinépasta
`;
