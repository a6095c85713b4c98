export const additiveClasses = `
  additive: additief, hulpstof; agent: middel; emulsifier: emulgator, emulgeermiddel
  thickener: verdikkingsmiddel, verdikker; binder: bindmiddel; gelling agent: geleermiddel
  glazing agent: glansmiddel; stabilizer: stabilisator, stabiliseermiddel
  humectant: bevochtigingsmiddel, bevochtiger; carrier: draagstof, drager
  anticaking agent: antiklontermiddel, anti klontermiddel
  flour treatment agent: meelverbeteraar, meelverbetermiddel
  improver: broodverbeteraar, broodverbetermiddel, verbetermiddel
  antifoaming agent: antischuimmiddel; flavor enhancer: smaakversterker
  coagulant: stollingsmiddel, stremmingsmiddel, stremmiddel

  preservative: conserveermiddel, conserveringsmiddel, bewaarmiddel, conserverend
  antioxidant: antioxidant, anti oxidant, antioxidatiemiddel; acid: zuur
  food acid: voedingszuur, zuurmiddel
  acidity regulator: zuurteregelaar, zuurregelaar, zuurtegraadregelaar; color: kleurstof
  coloring: kleurend; sweetener: zoetstof, zoetmiddel; raising agent: rijsmiddel
  firming agent: verstevigingsmiddel, versteviger; bulking agent: vulstof
  sequestrant: complexvormer; emulsifying salt: smeltzout; propellant: drijfgas
  packaging gas: verpakkingsgas; mineral: mineraal

  flavoring: aroma, smaakstof, procesaroma; flavor: smaak; with flavoring: gearomatiseerd; essence
  style: stijl, style; substitute: vervanger, alternatief; vanilline, menthol
  ethyl vanillin: ethylvanilline; caffeine: cafeïne, coffeïne; quinine: kinine

  enzyme: enzym; rennet: stremsel, leb, lebferment
  animal rennet: kalfsstremsel, kalverstremsel, dierlijk stremsel; pepsin: pepsine
  chymosin: chymosine
  lipase, protease, transglutaminase, amylase, lactase, invertase, xylanase, pectinase
  papain: papaïne
`;
