import type { Family } from '../../family';

export const drinks: Family = [
  {
    type: 'pantry',
    is: ['wine'],
    entries: `
      wine, vino, fermented grape juice?; sherry, jerez < wine; amontillado < wine; oloroso < wine
      pedro ximenez < wine; port, porto, tawny port < wine; madeira < wine; marsala < wine
      vermouth < wine; vin santo < wine; champagne < wine; prosecco < wine; cava < wine
      spumante < wine; lambrusco < wine; chardonnay < wine; sauvignon, sauvignon blanc < wine
      cabernet < wine; merlot < wine; pinot, pinot noir/grigio/gris/blanc < wine
      shiraz, syrah < wine; malbec < wine; zinfandel < wine
      riesling < wine; muscat, moscato, muscatel < wine; chablis < wine; sauternes, sauterne < wine
      burgundy < wine; bordeaux, claret < wine; chianti < wine; barolo < wine; rioja < wine
      beaujolais < wine; sangria < wine; gluhwein < wine; retsina < wine; buck fizz < wine
      manzanilla < wine; fino < wine; moselle < wine; muscadet < wine; tokay, tokaji < wine
      malmsey < wine; amarone < wine; valpolicella < wine; soave < wine; sangiovese < wine
      tempranillo < wine; dubonnet < wine`,
  },
  {
    type: 'pantry',
    is: ['alcohol', 'grape_product'],
    entries: `
      brandy; brandied < brandy; cognac < brandy; armagnac < brandy; grappa; pisco; metaxa
      marc, marc de champagne; grand marnier; ouzo; raki; arak; tsipouro`,
  },
  {
    type: 'pantry',
    is: ['alcohol'],
    entries: `
      spirit; liquor; liqueur; rum, rhum; whisky, whiskey; bourbon < whisky; scotch < whisky
      jack daniel < whisky; jim beam < whisky; johnnie walker < whisky; smirnoff < vodka
      vodka; gin; genever; tequila; mezcal, mescal; cachaca; aguardiente; arrack; moonshine; poitin
      aquavit, akvavit; schnapps; kirsch, kirschwasser; calvados; applejack; slivovitz; eau de vie
      absinthe; pastis, pernod; sambuca; anisette; cointreau; triple sec; curacao; limoncello
      kahlua; tia maria; drambuie; chartreuse; benedictine; campari; aperol; amaro; chambord
      bitters, angostura; creme de cassis; creme de menthe; creme de cacao; southern comfort
      sake, rice wine; mirin; shaoxing, shaoxing/shaohsing wine, shao hsing wine?; huangjiu; shochu
      soju; baijiu; awamori; makgeolli; umeshu; sake kasu, kasu, lees; toddy; pulque; hard seltzer
      hard lemonade; sour mash; firewater; grog; aperitif; highball; ratafia; kummel; galliano
      jagermeister; single malt < whisky; malibu < rum; bacardi < rum; pimm; midori; tuak; feni
      palinka; rakia; reposado < tequila`,
  },
  {
    type: 'pantry',
    is: ['alcohol', 'barley_or_rye'],
    entries: `
      beer; ale < beer; lager < beer; stout < beer; porter < beer; pilsner, pilsener < beer
      bock < beer; ipa < beer; guinness < beer; budweiser < beer; shandy < beer; kvass
      lambic < beer`,
  },
  {
    type: 'pantry',
    is: ['alcohol', 'wheat'],
    entries: 'hefeweizen, weissbier, witbier < beer',
  },
  { type: 'pantry', is: ['alcohol', 'honey'], entries: 'mead' },
  {
    type: 'pantry',
    is: ['alcohol', 'sulphited'],
    entries:
      'hard cider, hard apple cider, dry cider, scrumpy < apple; perry < pear',
  },
  // Pressed juice in North America, and fermented everywhere else.
  {
    type: 'compound',
    is: [],
    may: ['alcohol', 'sulphited'],
    entries: 'cider, cyder < apple',
  },
  {
    type: 'compound',
    is: ['alcohol'],
    may: ['tree_nut'],
    entries: 'amaretto, disaronno; frangelico; nocino',
  },
  {
    type: 'compound',
    is: [],
    usually: ['alcohol', 'milk'],
    entries: 'irish cream, baileys; irish coffee; white russian; hard sauce',
  },
  { type: 'compound', is: ['alcohol', 'egg'], entries: 'advocaat; rompope' },
  {
    type: 'compound',
    is: [],
    may: ['alcohol'],
    entries: `
      margarita; mojito; daiquiri; martini; pina colada; bellini; mimosa; bloody mary; punch
      cordial; mulled; dealcoholized, alcoholized`,
  },
  {
    type: 'pantry',
    is: ['carrier_alcohol'],
    entries:
      'alcohol, ethanol, ethyl/grain alcohol, alcoholic, e1510; kombucha; amazake',
  },
  {
    type: 'compound',
    is: [],
    entries: `
      root beer; birch beer; ginger beer; ginger ale; cola; lemonade < lemon; limeade < lime; tonic
      orangeade < orange; grenadine; tisane; cream soda; water kefir, kefir water`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk'],
    entries: 'mocha; chai; frappe; smoothie; horchata; shake',
  },
  {
    type: 'compound',
    is: [],
    usually: ['milk', 'barley_or_rye'],
    may: ['wheat', 'soy'],
    entries: 'horlicks; ovaltine, ovomaltine; milo; bournvita',
  },
];
