const components = `
  brine: liquide/jus de couverture; center: cœur fondant/coulant, intérieur
  coating: croûte, enrobage, enrobement, enrobant; cooking juice: jus de cuisson
  decoration: décor, décoration; filling: farce, fourrage, garniture, appareil
  garnish: accompagnement; glaze: dorure, vernis; gravy: jus de viande/rôti, jus cuisiné, jus corsé
  marinated: à la grecque/provençale; ripple: marbrage; shell: coquille; shell of: coque de/d/en/au
  soup: soupe, potage; stock: bouillon, fond, court bouillon, consommé; syrup marinade: imbibage
  topping: nappage, topping, gratinage

  base, inclusion
`;

const sauces = `
  bechamel: sauce? béchamel, sauce blanche; bisque: bisque, sauce américaine, armoricaine
  bolognese: bolognaise, bolognese; butter sauce: meunière; caesar: caesar, césar
  chopped salad of: tartare de/d; crayfish cream sauce: sauce? nantua
  cream sauce: sauce normande/suprême/poulette; curry paste: pâte de curry/cari
  eggplant dip: caviar d'aubergine; herb seasoning: persillade; hot sauce: sauce piquante
  hummus: houmous, hoummous, hummus; mayonnaise: sauce? mayonnaise
  mayonnaise sauce: sauce cocktail/andalouse/samouraï/burger; raw steak: steak tartare
  roux: roux blanc/blond/brun; satay: satay, saté; soy sauce: sauce de/au? soja/soya, shoyu, shoyou
  sweet and sour: aigre doux/douce; tamari: tamari, sauce de? soja? tamari
  tartar sauce: sauce? tartare, sauce? gribiche/ravigote; vinaigrette: sauce? vinaigrette
  wine sauce: sauce marchand de vin, meurette, marinière, sauce chasseur/madère
  worcestershire: sauce? worcestershire/worcester, sauce anglaise

  aioli, alfredo, arrabbiata, barbecue, bbq, bearnaise, beurre blanc, bordelaise, carbonara
  chermoula, chimichurri, chutney, coleslaw, dashi, demi glace, dressing, duxelles, escabeche
  gochujang, guacamole, harissa, hoisin, hollandaise, ketchup, kimchi, marinade, mayo, mirepoix
  miso, mornay, mousseline, pesto, piccalilli, pickle, pistou, ponzu, ranch, relish, remoulade
  romesco, rouille, salsa, sambal, sambal oelek, sauce, sofrito, soubise, sriracha, tabasco
  tapenade, teriyaki, tom yum, veloute, yakitori
`;

const meals = `
  anchovy tart: pissaladière; bacon and cream tart: flammekueche, tarte flambée
  cheese and bacon gratin: tartiflette, croziflette; cheese fondue: fondue savoyarde/suisse
  cheese gratin: truffade, welsh; chowder: chaudrée; confit of: confit de/d
  cottage pie: hachis? parmentier; cream stew: waterzooï; dauphinoise: dauphinois
  dumpling: bouchée vapeur; egg and ham salad: salade piémontaise; egg dumpling: quenelle
  fish stew: matelote, bourride, pochouse; fries: pomme frite/allumette, potatoes
  gazpacho: gaspacho, gazpacho; goulash: goulasch, goulash; gratin: gratin, gratiné, tian
  mashed potato: purée/écrasé de pomme de terre
  meat stew: blanquette, daube, civet, navarin, pot au feu, carbonade, carbonnade, chili con carne
  meat stew: baeckeoffe, hochepot, gibelotte, salmis, gardiane, axoa
  mixed vegetables: macédoine, jardinière; peanut stew: mafé
  potato croquette: pomme dauphine/duchesse; rosti: rösti, pomme noisette
  salad: salade, salade composée; samosa: samoussa, samosa; souffle: soufflé au/aux
  spring roll: nem, rouleau de printemps, pâté impérial
  stew: ragoût, mijoté de, potée, garbure, poêlée, piperade, basquaise, rougail, cari de
  stew of: fondue de/d; tabbouleh: taboulé; tagine: tajine, tagine; vol au vent: bouchée à la reine

  aligot, biryani, bourguignon, burrito, cassoulet, chop suey, coq au vin, cordon bleu
  croque monsieur, croquette, empanada, enchilada, fajita, falafel, fondue, fricassee, frittata
  gyoza, korma, maki, minestrone, moussaka, nacho, nasi goreng, nugget, omelette, osso buco
  pad thai, paella, pilaf, pizza, poutine, quesadilla, quiche, quiche lorraine, ratatouille, risotto
  sandwich, shawarma, stroganoff, sushi, tandoori, tikka
  quorn
`;

export const dishes = [components, sauces, meals];
