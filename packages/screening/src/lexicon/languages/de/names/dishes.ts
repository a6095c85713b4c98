export const dishes = `
  pasta: pasta, teigware, nudel, bandnudel, spiralnudel, fadennudel, muschelnudel, suppennudel
  pasta: hörnli; macaroni: makkaroni, maccheroni
  spaetzle: spätzle, spätzli, knöpfle, knöpfli, nockerl, schupfnudel
  spaghetti, penne, penne rigate, fusilli, farfalle, rigatoni, tagliatelle, linguine, fettuccine
  lasagne, cannelloni, ravioli, tortellini, tortelloni, gnocchi, ramen, udon, soba; noodle: mie
  maultaschen: maultasche; dumpling: knödel, kloß, klößchen, teigtasche, nocke, gyoza
  spring roll: frühlingsrolle; wonton: wan tan, wantan; glass noodle: glasnudel
  rice paper: reispapier

  sauce: sauce, tunke, sugo; gravy: bratensaft, bratensauce, jus
  stock: brühe, fond, bouillon, sud; soup: suppe; stew: eintopf, eintopfgericht
  casserole: auflauf; fricassee: frikassee; salad: salat; coleslaw: coleslaw
  cabbage salad: krautsalat; spread: aufstrich, brotaufstrich; roux: mehlschwitze, einbrenne
  mayonnaise: mayonnaise, majonäse, mayo, salatmayonnaise, andalouse; salad cream: salatcreme
  tartar sauce: tartarsauce, sauce tartare; ketchup: ketchup, ketschup
  worcestershire sauce: worcester, worcestershire, worcestersauce, worcestershiresauce
  cocktail sauce: cocktailsauce; sweet and sour: süßsauer

  marinade, dressing, vinaigrette, dip, remoulade, aioli, hollandaise, béarnaise, béchamel
  bolognese, carbonara, arrabbiata, pesto, tapenade, hummus, salsa, guacamole, harissa, ajvar
  tabasco, sriracha, sambal, sambal oelek, chutney, relish, teriyaki, hoisin, ketjap, ketjap manis
  kimchi, barbecue, bbq, caesar; satay: saté, satay

  pizza, quiche, sandwich, gratin, risotto, paella, ragout, ratatouille, minestrone, falafel
  sushi, börek, nugget, nacho, rösti, nasi goreng; croquette: krokette
  fries: pommes, pommes frites
  mashed potato: kartoffelpüree, kartoffelbrei, kartoffelstock, stampfkartoffel
  potato chips: kartoffelchips; fritter: puffer, bratling, reibekuchen
`;
