export const sweets = `
  chocolate: chocolade, chocola, choco; milk chocolate: melkchocolade, melk chocolade
  white chocolate: wit chocolade/chocola; dark chocolate: puur/fondant chocolade
  cocoa compound: cacaofantasie
  couverture, stracciatella, ganache, gianduja, praline, toffee, fudge, fondant, marshmallow
  bonbon, dragee, halva; nougat: noga, nougat; nougatine; marzipan: marsepein, spijs
  caramel: karamel; truffle: truffel; marshmallow: spekkie; candy: snoep, snoepgoed, suikerwerk
  wine gum: winegum; licorice: drop; sprinkles: hagelslag, hagel, musket, spikkel, muisjes
  chewing gum: kauwgom; gum base: gombasis; icing: glazuur; coating: coating, omhulling, deklaag
  filling: vulling, vulsel; topping: topping, garnering, beleg; decoration: decoratie, versiering

  creme: crème; coconut cream: kokoscrème, kokosroom
  ice cream: roomijs, slagroomijs, melkijs, vanille ijs; frozen dessert: ijs, consumptie ijs
  custard: vla, custard; pastry cream: banketbakkersroom; bavarois: bavarois, bavaroise
  dessert, pudding, mousse, sorbet, panna cotta, jam, compote, coulis; jelly: gelei
  jam: confituur, marmelade
`;
