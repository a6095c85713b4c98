/** German nougat is made of hazelnuts. */
export const sweets = `
  chocolate: schokolade, schoko, schoggi
  milk chocolate: milchschokolade, vollmilchschokolade, milch/vollmilch schokolade/kuvertüre
  white chocolate: weiß schokolade/kuvertüre/schoko
  dark chocolate: zartbitterschokolade, bitterschokolade, halbbitterschokolade, zartbitter
  dark chocolate: halbbitter, edelbitterschokolade; couverture: kuvertüre, couverture
  stracciatella, ganache

  gianduja; hazelnut nougat: nougat, nugat, noisette, nuss nougat/nugat; praline: praline, pralin
  croquant: krokant; marzipan, halva, toffee, fudge, fondant, bonbon, dragee, pastille
  caramel: karamell, karamel; truffle: trüffel
  marshmallow: marshmallow, schaumzucker, mäusespeck, schaumzuckerware
  gummy: fruchtgummi, weingummi, gummibärchen; licorice: lakritz
  confectionery: konfekt, süßware, zuckerware; sprinkles: zuckerstreusel, nonpareille, zuckerperle
  chocolate sprinkles: schokostreusel, schokoladenstreusel; chewing gum: kaugummi
  gum base: kaumasse; icing: zuckerguss; glaze: glasur, guss
  coating: überzug, ummantelung, umhüllung, mantel, fettglasur
  filling: füllung, fülle, farce, creme, krem, cremefüllung, einlage
  topping: topping, belag, auflage, garnitur, garnierung, bestreuung
  decoration: dekor, dekoration, verzierung

  coconut cream: kokoscreme, kokosnusscreme
  ice cream: eiscreme, eiskrem, milcheis, sahneeis, rahmeis, cremeeis, softeis
  frozen dessert: eis, speiseeis, glace
  dessert, pudding, mousse, parfait, sorbet, panna cotta, crème brûlée
  custard powder: puddingpulver, cremepulver; zabaglione: zabaione
  jelly: gelee, götterspeise, tortenguss; jam: konfitüre, marmelade, fruchtaufstrich
  compote: kompott, rot grütze; dessert: süßspeise, nachspeise
  chocolate candy: schokolinse, schokoladenlinse; candy: zuckerwatte, lutscher
  turkish delight: lokum; cocoa mix: kakaogetränk, trinkkakao; coffee chocolate: mokkabohne
  vanilla ice cream: bourbon? vanilleeis, bourbon? vanille eis/eiscreme
  chocolate ice cream: schokoladeneis
`;
