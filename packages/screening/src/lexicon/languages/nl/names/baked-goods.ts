export const bakedGoods = `
  bread: brood, broden; bread roll: broodje, pistolet, kadet, wit/bruin/zacht bolletjes
  baguette: stokbrood, baguette; crispbread: knäckebröd; rusk: beschuit
  breadcrumbs: paneermeel, broodkruim; crumb: kruim, kruimel; breading: paneerlaag, panade
  breaded: gepaneerd; pretzel: krakeling, pretzel
  toast, ciabatta, focaccia, bagel, pita, naan, wrap, tortilla, taco, crouton, cracker, panko
  tempura, croissant, brioche; matzo: matze

  dough: deeg; batter: beslag; sourdough: zuurdesem, desem, zuurdeeg
  pastry: bladerdeeg, gebak, banket, tompouce, appelflap; shortcrust: zanddeeg; phyllo: filodeeg
  crust: korst; baking mix: bakmix; pizza base: pizzabodem, pizzadeeg; base: bodem

  biscuit: koek, koekje, biscuit, biskwie, sprits, kletskop
  cookie, cake, brownie, muffin, donut, crumble, crêpe, baklava, macaron, tiramisu, stroopwafel
  speculaas, speculoos, cheesecake; amaretti: bitterkoekje, amaretti; wafer: wafel, oublie
  wafer paper: ouwel; cone: hoorntje
  gingerbread: ontbijtkoek, peperkoek, kruidnoot, pepernoot, taaitaai; pie: taart, vlaai, pastei
  ladyfinger: lange vinger; profiterole: soes; pancake: pannenkoek, poffertje, flensje
  macaroon: makroon; meringue: schuimpje, schuimgebak, meringue, eiwitschuim
  rice cake: rijstwafel; puffed corn: maïswafel; muesli, granola, cornflakes, crisp, crunch, snack
  granola: cruesli; crisp: crispies, krokant; extrudate: extrudaat; white bread: witbrood
`;
