import type { Family } from '../../family';

export const sugars: Family = [
  {
    type: 'pantry',
    is: [],
    entries: `
      sugar, sucrose, saccharose; cane, sugarcane; demerara < sugar; muscovado < sugar
      turbinado < sugar; sucanat < sugar; rapadura, panela, piloncillo < sugar
      jaggery, gur, gula melaka < sugar; khandsari, khand < sugar
      mishri, rock sugar/candy, candy sugar < sugar
      icing sugar, confectioner/confectionery/confectionary/fondant sugar < sugar
      baker sugar < sugar; castor sugar < sugar
      molasses, molass, blackstrap; treacle; golden syrup, lyle golden syrup, refiner/refinery syrup
      maple; agave; nectar; caramelized sugar, burnt sugar < sugar
      caramel sugar, caramel sugar syrup < sugar
      fructose, levulose; high fructose corn syrup, hfcs < corn; isoglucose
      invert syrup, inverted syrup < sugar; simple syrup < sugar; maltose; trehalose
      isomaltulose, palatinose; allulose, psicose; xylose, d xylose; ribose, d ribose; arabinose
      mannose, d mannose; saccharide; monosaccharide; disaccharide; polysaccharide; carbohydrate`,
  },
  {
    type: 'additive',
    is: [],
    entries: `
      inulin; oligofructose, fructo oligosaccharide, fructooligosaccharide, fos, scfos; fructan
      oligosaccharide, oligo saccharide
      isomalto oligosaccharide, isomaltooligosaccharide, isomalto, imo
      xylo oligosaccharide, xylooligosaccharide; beta glucan, glucan, betaglucan
      arabinogalactan, e409; sucromalt`,
  },
];
