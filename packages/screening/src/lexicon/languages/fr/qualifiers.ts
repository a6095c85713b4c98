const countries = `
  france, français, belgique, belge, suisse, canada, canadien, québec, luxembourg, europe, européen, union européenne, ue, eu, cee
  allemagne, allemand, autriche, italie, italien, espagne, espagnol, portugal, portugais, grèce, grec, grecque, pays bas
  hollande, hollandais, royaume uni, angleterre, anglais, écosse, écossais, irlande, irlandais, islande, norvège, norvégien
  suède, suédois, danemark, finlande, pologne, polonais, hongrie, roumanie, bulgarie, bulgare, serbie, croatie, ukraine, russie
  lituanie, lettonie, estonie, moldavie, slovaquie, slovénie, tchèque, géorgie, turquie, turc, chypre, féroé, groenland
  afrique, africain, maroc, marocain, algérie, tunisie, égypte, sénégal, mali, burkina faso?, côte d'ivoire, ghana, togo, bénin
  cameroun, congo, éthiopie, kenya, ouganda, tanzanie, zimbabwe, malawi, madagascar, maurice, réunion, sao tomé
  asie, asiatique, chine, chinois, japon, japonais, corée, inde, indien, pakistan, sri lanka, ceylan, thaïlande, thaï, thaïlandais
  vietnam, viêt nam, cambodge, laos, indonésie, malaisie, philippines, iran, israël, liban, libanais, azerbaïdjan, kazakhstan
  amérique latine?, américain, états unis, usa, mexique, mexicain, guatemala, honduras, nicaragua, costa rica, panama, cuba, haïti
  jamaïque, république, dominicain, colombie, venezuela, équateur, pérou, bolivie, brésil, paraguay, uruguay, argentine
  australie, nouvelle zélande, papouasie, guinée, tahiti, antilles, antillais, guadeloupe, martinique, caraïbe
`;

// Places that also name a wine or a cheese, such as Bordeaux and Cantal, are listed as those.
const regions = `
  pays, région, régional, terroir, île, vallée, val, montagne, mont, côtier, bassin, marais, lac, rivière, mer, marin, océan, monde
  nord, sud, ouest, nord/sud/centre est, centre, central, occidental, oriental, tropical, exotique, nordique, polaire
  atlantique, pacifique, méditerranée, méditerranéen, baltique, manche, arctique, alaska, amazonie, andes, himalaya
  alsace, alsacien, lorraine, vosges, jura, franche comté, savoie, alpes, dauphiné, isère, drôme, ardèche, auvergne, aveyron
  provence, provençal, camargue, languedoc, roussillon, occitanie, cévennes, pyrénées, basque, béarn, gascogne, gers, landes
  aquitaine, périgord, quercy, limousin, charente, poitou, vendée, anjou, touraine, loire, rhône, garonne, berry, beauce, bresse
  bretagne, breton, normandie, normand, picardie, flandre, ardenne, corse, valais, gruyères, wallonie, velay, puy, causses
  paris, lyon, nice, nyons, menton, agen, toulouse, strasbourg, bayonne, salies, guérande, noirmoutier, ré, isigny, roscoff
  meaux, grenoble, montélimar, castelnaudary, lautrec, vire, guémené, liège, bruxelles, alpin
  sicile, piémont, toscane, calabre, sardaigne, pouilles, modène, parme, gênes, andalousie, valence, séville, crète, izmir, smyrne
  californie, floride, sichuan, séchuan, madras, penja, kampot, java, sumatra, damas
`;

const varieties = `
  variété, espèce, race, williams, conférence, guyot, comice, gala, fuji, jonagold, boskoop, bergeron, gariguette
  senga sengana, mara des bois, charentais, roma, marmande, alphonso, victoria, cavendish, valencia, thompson, flame
  bintje, agata, ratte, vitelotte, grenaille, grelot, ente, criollo, trinitario, forastero, jumbo, royal, sanguine
`;

const trade = `
  agriculture, agricole, élevage, élevé, aquaculture, cultivé, récolté, récolte, cueilli, nourri, né, abattu, fermier, laiterie
  au sol, en cage, en liberté, pâturage, alpage, filière, producteur, coopérative, plantation, commerce, conversion, durable, responsable
  pêche durable/responsable, zone/engin/méthode de pêche, pêcherie, chalut, senne, hameçon, à la ligne, zone, fao, msc, asc, rspo, utz
  certifié, certification, contrôlé, vérifié, labellisé, label, garanti, conforme, conformément, norme, standard, règle, cahier des charges
  appellation, indication géographique, protégé, aop, aoc, igp, dop, stg, ab, demeter, biodynamique, ecocert, max havelaar
  rainforest alliance, bilan massique, origine, originaire, provenance, source, local, importé, conventionnel, génétiquement
`;

const grades = `
  qualité, supérieur, premier, 1er, 1ère, choix, catégorie, calibre, sélectionné, sélection, spécial, spécifique, classique, ordinaire
  traditionnel, tradition, ancien, artisanal, maison, authentique, véritable, original, gourmand, campagne, rustique, jardin, verger, forêt
  alimentaire, culinaire, boulanger, pâtissier, potager, potable, table, cuisine, nutritionnel, nutritif, diététique, essentiel, élémentaire
  haut, bas, basse, faible, pauvre, court, large, maxi, surfin, carré, clair, foncé, trouble, intense, neutre, lisse, onctueux, fluide, brillant
  chaud, froid, fruité, vieux, vieille, simple, commun, divers, varié, assorti, multi, toutes fleurs, saison, printemps, été, automne, hiver
  très, peu, bien, finement, grossièrement, légèrement, fortement, faiblement, fraîchement, naturellement, lentement, soigneusement
`;

const making = `
  produit, denrée, aliment, matière première, recette, fini, final, préparé, élaboré, fabriqué, confectionné, réalisé, fait, obtenu, composé
  conditionné, emballé, ajouté, ajout, adjonction, additionné, incorporé, mis en œuvre, apporté, dérivé, lié, épaissi, stabilisé, standardisé
  fabrication, production, transformation, traitement, cuisson, séchage, affinage, maturation, fermentation, coagulation, panification
  torréfaction, mouture, pression, conservation, acidité, texture, surface, four, feu, soleil, main, chaudron, au couteau, au torchon, fût
  pré, anti, sachet, pot, boîte, portion, part, forme, t45, t55, t65, t70, t80, t85, t110, t130, t150, t170
`;

const amounts = `
  minimum, min, minimal, maximum, max, moins, plus, environ, total, teneur, taux, quantité, poids, volume, vol, pourcentage, proportion
  variable, équivalent, soit, exprimé, rapporté, rapport, calculé, indiqué, ensemble, totalité, partie, inférieur, résiduel, uniquement
  deux, trois, quatre, cinq, six, sept, huit, mois, jour, semaine, an, avant, après, selon, suivant, hors, notamment, principalement
`;

const statementWords = `
  qui, que, qu, autre, tout, tous, certain, quelque, plusieurs, différent, même, aussi, également, ce, cet, cette, ces, leur, y
  utilise, utilisent, utilisant, utilisation, manipule, manipulant, traitant, transformant, fabriquant, produisant, travaillant, emploie, employant
  présent, possible, éventuel, éventuellement, potentiel, fortuit, accidentel, occasionnel, infime, résidu, majeur
  autre allergène, personne, allergie, allergique, intolérant, intolérance, sensible
`;

export const qualifiers = [
  countries,
  regions,
  varieties,
  trade,
  grades,
  making,
  amounts,
  statementWords,
].join('');
