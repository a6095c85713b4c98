export const sweets = `
  chocolate: chocolade, chocola, choco; milk chocolate: melkchocolade, melk chocolade
  white chocolate: wit chocolade/chocola; dark chocolate: puur/fondant chocolade, pure chocolade
  cocoa compound: cacaofantasie, compound
  couverture, stracciatella, ganache, gianduja, praline, toffee, fudge, fondant, bonbon, dragee
  halva; nougat: noga, nougat; nougatine; marzipan: marsepein, spijs; caramel: karamel
  truffle: truffel; marshmallow: spekkie, marshmallow
  candy: snoep, snoepgoed, suikerwerk, zuurtje, schuimsnoep; wine gum: winegum; licorice: drop
  sprinkles: hagelslag, hagel, musket, spikkel, muisjes, strooisel; chewing gum: kauwgom
  gum base: gombasis; icing: glazuur; coating: coating, omhulling, deklaag
  filling: vulling, vulsel, crème, crèmevulling; topping: topping, garnering, beleg
  decoration: decoratie, versiering

  coconut cream: kokoscrème, kokosroom; ice cream: roomijs, slagroomijs, melkijs, vanille ijs
  frozen dessert: ijs, consumptie ijs; custard: vla, custard; pastry cream: banketbakkersroom
  bavarois: bavarois, bavaroise; dessert, pudding, mousse, panna cotta, compote, coulis
  jelly: gelei; jam: confituur, marmelade, jam; dragee: suikerboon, bruidssuiker
  turkish delight: turks fruit; sorbet: waterijs, sorbet
`;
