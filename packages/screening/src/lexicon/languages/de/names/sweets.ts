/** German nougat is made of hazelnuts. */
export const sweets = `
  chocolate: schokolade, schoko, schoggi
  milk chocolate: milchschokolade, vollmilchschokolade, milch/vollmilch schokolade/kuvertüre
  white chocolate: weiß schokolade/kuvertüre/schoko
  dark chocolate: zartbitterschokolade, bitterschokolade, halbbitterschokolade
  couverture: kuvertüre, couverture; stracciatella, ganache

  gianduja: gianduja; hazelnut nougat: nougat, nugat, noisette; praline: praline, pralin
  croquant: krokant
  marzipan, halva, toffee, fudge, fondant, marshmallow, bonbon, dragee, pastille
  caramel: karamell, karamel; truffle: trüffel; marshmallow: schaumzucker, mäusespeck
  gummy: fruchtgummi, weingummi, gummibärchen; licorice: lakritz
  confectionery: konfekt, süßware, zuckerware; sprinkles: zuckerstreusel, nonpareille, zuckerperle
  chocolate sprinkles: schokostreusel, schokoladenstreusel; chewing gum: kaugummi
  gum base: kaumasse; icing: zuckerguss; glaze: glasur, guss
  coating: überzug, ummantelung, umhüllung, mantel, fettglasur; filling: füllung, fülle, farce
  topping: topping, belag, auflage, garnitur, garnierung, bestreuung
  decoration: dekor, dekoration, verzierung

  creme: creme, krem; coconut cream: kokoscreme, kokosnusscreme
  ice cream: eiscreme, eiskrem, milcheis, sahneeis, rahmeis, cremeeis, vanilleeis, schokoladeneis
  frozen dessert: eis, speiseeis, glace
  dessert, pudding, mousse, parfait, sorbet, panna cotta, crème brûlée
  custard powder: puddingpulver, cremepulver; zabaglione: zabaione
  jelly: gelee, götterspeise, tortenguss; jam: konfitüre, marmelade, fruchtaufstrich
  compote: kompott, rot grütze
`;
