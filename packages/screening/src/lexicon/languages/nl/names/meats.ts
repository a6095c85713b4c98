export const meats = `
  meat: vlees; pork: varken, varkensvlees, varkensoester; piglet: speenvarken
  wild boar: zwijn, everzwijn; lard: reuzel, smout; crackling: kaantjes, knabbelspek
  pork rind: zwoerd; pork neck: procureur; iberico

  beef: rund, runder, rundvlees, ossen, beef, sucadelap, klapstuk, riblap
  beefsteak: biefstuk, bief, ossenhaas, kogelbiefstuk; roast beef: rosbief; smoked beef: rookvlees
  cured beef: pekelvlees, cornedbeef, corned beef; veal: kalf, kalveren, kalfsoester
  lamb: lam, lams; sheep: schaap, schapen; goat: geit; buffalo: buffel; venison: hert, ree
  game: wildvlees, wildfond, wildbouillon; angus

  poultry: gevogelte, pluimvee
  chicken: kip, kippen, kuiken, haan, hoen, soepkip, kippetje, braadkip, poelet, kippenvlees
  turkey: kalkoen; duck: eend; goose: gans, ganzen; quail: kwartel; pheasant: fazant
  partridge: patrijs; pigeon: duif, duiven; guinea fowl: parelhoen; rabbit: konijn
  hare: haas, hazen; horse: paard; ostrich: struisvogel; kangaroo: kangoeroe
  frog: kikker, kikkerbil

  pork tenderloin: varkenshaas; chicken tenderloin: kiphaas, kippenhaas; breast: borst
  thigh: dij, dijen; leg: poot, bout; wing: vleugel; shoulder: schouder; belly: buik; neck: nek
  shank: schenkel; loin: lende; cheek: wang, kinnebak; chop: karbonade, kotelet; fillet: filet
  rib, steak, entrecote, drumstick; tail: staart; skin: huid, vel; mince: gehakt
  minced meat: tartaar, filet américain; sliced meat: carpaccio
  mechanically separated meat: separatorvlees; liver: lever; kidney: nier; heart: hart
  tripe: pens; stomach: maag; sweetbread: zwezerik; offal: orgaanvlees, slachtafval, uier
  bone: been, beenderen, botten; bone marrow: merg; beef tongue: ossentong, rundertong
  connective tissue: bindweefsel; tallow: talg, ossenwit; blood: bloed; plasma, foie gras
  hemoglobin: hemoglobine

  animal: dierlijk, dier, niet plantaardig; animal protein: dierlijk eiwit
  meat protein: vleeseiwit; gelatin: gelatine; collagen: collageen; aspic
  natural casing: darm, natuurdarm; casing: omhulsel, kunstdarm

  pork fat: varkensspek
  bacon: spek, bacon, ontbijtspek, katenspek, spekjes, speklap, zuurkoolspek
  ham: ham, hesp, achterham, beenham, schouderham, hamlap; parma ham: parmaham
  serrano ham: serranoham, serrano; smoked pork: casselerrib
  pancetta, prosciutto, coppa, guanciale, pastrami, bresaola, sparerib
  sausage: worst, saucijs, saucijzen, braadworst, knakworst, metworst, boterhamworst, rookworst
  sausage: droge worst; liverwurst: leverworst, leverkaas
  blood sausage: bloedworst, beuling, balkenbrij; brawn: zult, hoofdkaas, preskop, kipkap
  cervelat: cervelaat
  salami, chorizo, pepperoni, mortadella, fuet, chipolata, merguez, sucuk, hotdog, rillette

  meatball: gehaktbal, frikandel, frikadel; rolled meat: rollade; mince with bacon: slavink
  pate: paté; shawarma: shoarma; gyro: gyros
  kebab, döner, burger, hamburger, schnitzel, terrine, cordon bleu; cold cuts: vleeswaren
  meat stew: hachee, stoofvlees, goulash
  meat substitute: vleesvervanger, vegetarisch/vegan stukjes/balletjes/reepjes

  insect; mealworm: meelworm; cricket: krekel, huiskrekel; locusts: sprinkhaan, treksprinkhaan
  buffalo worm: buffaloworm; larva: larve; honey: honing; beeswax: bijenwas
  royal jelly: koninginnengelei, koninginnenbrij; pollen: stuifmeel, bijenpollen, pollen; propolis
  lanolin: lanoline, wolvet; shellac: schellak; pork belly: buikspek; back fat: rugspek
  pork protein: varkenseiwit; beef protein: rundereiwit; pork and beef: half om half
`;
