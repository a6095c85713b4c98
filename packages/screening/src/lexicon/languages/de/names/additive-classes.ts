export const additiveClasses = `
  additive: zusatzstoff; agent: mittel; emulsifier: emulgator
  thickener: verdickungsmittel, verdicker, dickungsmittel; binder: bindemittel
  gelling agent: geliermittel; glazing agent: überzugsmittel, glanzmittel
  stabilizer: stabilisator, stabilisierungsmittel; humectant: feuchthaltemittel
  carrier: trägerstoff
  anticaking agent: trennmittel, rieselhilfe, antiklumpmittel, antibackmittel, fließhilfsmittel
  flour treatment agent: mehlbehandlungsmittel; improver: backmittel, brotverbesserer
  antifoaming agent: schaumverhüter; foaming agent: schaummittel, aufschlagmittel
  flavor enhancer: geschmacksverstärker; processing aid: hilfsstoff, verarbeitungshilfsstoff
  coagulant: gerinnungsmittel, koagulationsmittel

  preservative: konservierungsstoff, konservierungsmittel
  antioxidant: antioxidationsmittel, antioxidans, antioxidantien, antioxidant; acid: säure
  acidifier: säuerungsmittel; acidity regulator: säureregulator, säurekorrektor
  color: farbstoff, lebensmittelfarbe, farbe; coloring: färbend
  sweetener: süßungsmittel, süßstoff, zuckeraustauschstoff, tafelsüße
  raising agent: backtriebmittel, triebmittel, lockerungsmittel; firming agent: festigungsmittel
  bulking agent: füllstoff; sequestrant: komplexbildner; emulsifying salt: schmelzsalz
  propellant: treibgas, treibmittel; packaging gas: packgas
  mineral: mineral, mineralstoff, mineralien; trace element: spurenelement; nutrient: nährstoff

  flavoring: aroma, aromen, aromastoff; flavor: geschmack; with flavoring: aromatisiert
  essence: essenz; style: art; substitute: ersatz, austauschstoff, imitat, alternative
  vanillin, ethylvanillin, menthol; caffeine: koffein, coffein; quinine: chinin

  enzyme: enzym; rennet: lab, labaustauschstoff, labersatz, labferment, labenzym
  animal rennet: kälberlab, naturlab, tierisch lab, kalb/lamm/ziegen/rinder lab, labmagen
  pepsin, chymosin, lipase, protease, transglutaminase, amylase, lactase, invertase, xylanase
  hemicellulase, papain, oxidase; pectinase: pektinase
`;
