const components = `
  filling: fourrage, garniture, appareil; coating: enrobage, enrobant; topping: nappage, topping, gratinage
  decoration: décor, décoration; glaze: dorure; center: cœur fondant/coulant, intérieur; ripple: marbrage
  shell: coquille; shell of: coque de/d/en/au; stock: bouillon, fond, court bouillon, consommé
  cooking juice: jus de cuisson; gravy: jus de viande/rôti, jus cuisiné; soup: soupe, potage; base, inclusion
`;

const sauces = `
  soy sauce: sauce de/au? soja/soya, shoyu, shoyou; tamari: tamari, sauce de? soja? tamari; satay: satay, saté
  tartar sauce: sauce? tartare, sauce? gribiche/ravigote; raw steak: steak tartare; raw mince of: tartare de/d
  mayonnaise sauce: sauce cocktail/andalouse/samouraï/burger; bechamel: sauce? béchamel, sauce blanche
  cream sauce: sauce normande/suprême/poulette; crayfish cream sauce: sauce? nantua; bisque: bisque, sauce américaine, armoricaine
  bolognese: bolognaise, bolognese; caesar: caesar, césar; worcestershire: sauce? worcestershire/worcester, sauce anglaise
  sweet and sour: aigre doux/douce; hot sauce: sauce piquante; roux: roux blanc/blond/brun; demi glace
  sauce, marinade, dressing, vinaigrette, mayonnaise, aioli, remoulade, rouille, hollandaise, bearnaise, mousseline
  mornay, beurre blanc, soubise, bordelaise, veloute, carbonara, arrabbiata, barbecue, escabeche, duxelles, mirepoix
  ketchup, pesto, pistou, tapenade, guacamole, salsa, harissa, chermoula, tabasco, sriracha, chutney, pickle, relish
  piccalilli, miso, teriyaki, yakitori, hoisin, dashi, kimchi, sambal, sambal oelek, coleslaw
  hummus: houmous, hoummous, hummus; curry paste: pâte de curry/cari; eggplant dip: caviar d'aubergine
`;

const meals = `
  salad: salade, salade composée; tabbouleh: taboulé; mixed vegetables: macédoine, jardinière; gazpacho: gaspacho, gazpacho
  mashed potato: purée de pomme de terre; fries: pomme frite/allumette, potatoes; rosti: rösti, pomme noisette
  potato croquette: pomme dauphine/duchesse; dauphinoise: dauphinois; cheese fondue: fondue savoyarde/suisse
  cheese and bacon gratin: tartiflette, croziflette; cottage pie: hachis? parmentier; gratin: gratin, gratiné
  egg dumpling: quenelle; spring roll: nem, rouleau de printemps, pâté impérial; samosa: samoussa, samosa
  stew: ragoût, mijoté de, potée, garbure, poêlée, piperade, basquaise; tagine: tajine, tagine; goulash: goulasch, goulash
  meat stew: blanquette, daube, civet, navarin, pot au feu, carbonade, carbonnade, chili con carne
  bacon and cream tart: flammekueche, tarte flambée; souffle: soufflé au/aux; pilaf
  omelette, quiche, quiche lorraine, cordon bleu, croque monsieur, pizza, sandwich, burrito, fajita, empanada, croquette
  risotto, moussaka, aligot, poutine, paella, sushi, maki, tikka, tandoori, korma, biryani, cassoulet, bourguignon
  fricassee, minestrone, ratatouille, nugget, nacho, coq au vin, osso buco, gyoza, falafel; confit of: confit de/d
`;

export const dishes = [components, sauces, meals];
