const countries = `
  africain, afrique, albanie, algérie, allemagne, allemand, américain, amérique latine?, anglais
  angleterre, antillais, antilles, argentine, asiatique, asie, australie, autriche, autrichien
  azerbaïdjan, bangladesh, belge, belgique, bénin, bolivie, bolivien, brésil, brésilien, bulgare
  bulgarie, burkina faso?, cambodge, cameroun, canada, canadien, caraïbe, cee, ceylan, chine
  chinois, chypre, colombie, congo, corée, costa rica, côte d'ivoire, croate, croatie, cuba
  danemark, danois, dominicain, é u, écossais, écosse, égypte, égyptien, équateur, espagne, espagnol
  estonie, états unis, éthiopie, eu, europe, européen, féroé, finlande, français, france, géorgie
  ghana, grec, grèce, grecque, groenland, guadeloupe, guatemala, guinée, haïti, hollandais, hollande
  honduras, hongrie, hongrois, inde, indien, indonésie, iran, irlandais, irlande, islandais, islande
  israël, italie, italien, jamaïque, japon, japonais, kazakhstan, kenya, laos, lettonie, liban
  libanais, lituanie, luxembourg, madagascar, malaisie, malawi, malgache, mali, maroc, marocain
  martinique, maurice, mauritanie, mexicain, mexique, moldavie, namibie, népal, nicaragua, nigéria
  norvège, norvégien, nouvelle zélande, ouganda, ouzbékistan, pakistan, panama, papouasie, paraguay
  pays bas, pérou, péruvien, philippines, pologne, polonais, portugais, portugal, québec, république
  réunion, roumain, roumanie, royaume uni, russie, sao tomé, sénégal, serbie, seychelles
  sierra leone, slovaquie, slovénie, sri lanka, suède, suédois, suisse, tahiti, tanzanie, tchèque
  thaï, thaïlandais, thaïlande, togo, tunisie, tunisien, turc, turquie, u e, ue, ukraine, ukrainien
  union européenne, uruguay, usa, venezuela, viêt nam, vietnam, vietnamien, zimbabwe
`;

// Places that also name a wine or a cheese, such as Bordeaux and Cantal, are listed as those.
const regions = `
  agen, alaska, alpes, alpin, alsace, alsacien, amazonie, andalou, andalousie, andes, anjou
  aquitaine, arctique, ardèche, ardéchois, ardenne, atlantique, aubrac, auvergnat, auvergne, aveyron
  baltique, barents, basque, bassin, bayonne, béarn, beauce, berry, bresse, bretagne, breton
  bruxelles, calabre, californie, californien, camargue, cap, carpates, castelnaudary, causses
  cavaillon, central, centre, cévennes, charente, corrèze, corse, côtier, crète, damas, dauphiné
  dordogne, drôme, exotique, finistère, flandre, floride, franche comté, galice, gard, garonne
  gascogne, gaspésie, gênes, gers, golfe, grenoble, guémené, guérande, hérault, himalaya, île, isère
  isigny, izmir, java, jura, kampot, kerala, lac, landais, landes, languedoc, lautrec, liège
  limousin, loire, lorraine, lot et garonne, luberon, lyon, madras, malabar, manche, marais, marin
  marne, mayenne, meaux, méditerranée, méditerranéen, menton, mer, meurthe, modène, monde, mont
  montagne, montélimar, morbihan, moselle, nice, noirmoutier, nord, nord/sud/centre est, nordique
  normand, normandie, nyons, occidental, occitanie, océan, ontario, oriental, ouest, pacifique
  paris, parme, patagonie, pays, penja, périgord, picardie, piémont, piémontais, plougastel, poitou
  polaire, pouilles, provençal, provence, puy, pyrénées, quercy, ré, région, régional, reims, rhône
  rivière, roscoff, roussillon, salies, sardaigne, sarthe, savoie, séchuan, séville, sichuan, sicile
  sicilien, smyrne, strasbourg, sud, sumatra, tarn, terroir, tibet, toscan, toscane, toulouse
  touraine, tropical, val, valais, valence, vallée, vaucluse, velay, vendée, vendéen, vichy
  viennois, vire, vosges, wallonie, yunnan
`;

const varieties = `
  agata, alphonso, bergeron, bintje, boskoop, braeburn, burlat, cargo, cavendish, charentais
  chioggia, comice, conférence, criollo, datterino, elstar, ente, espèce, flame, forastero, fuji
  gala, gariguette, grelot, grenaille, guyot, hass, hom mali, indica, jonagold, jumbo, maltaise
  mara des bois, marmande, navel, pink lady, race, ratte, real, roma, roseval, royal, sanguine
  senga sengana, thompson, trinitario, valencia, variété, venere, victoria, vitelotte, williams
`;

const trade = `
  à la ligne, ab, abattu, agricole, agriculture, alimentation, alpage, antibiotique, aoc, aop
  appellation, approvisionnement, aquaculture, asc, au sol, bilan massique, biodynamique
  cahier des charges, casier, certification, certifié, chalut, commerce, conforme, conformément
  contrôlé, conventionnel, conversion, coopérative, cueilli, cultivé, demeter, dop, drague, durable
  ecocert, écologique, élevage, élevé, en cage, en liberté, fao, fermier
  filet maillant/tournant/soulevé, filière, fin du sevrage, fr, garanti, génétiquement, hameçon, igp
  importé, indication géographique, label, labellisé, laiterie, local, max havelaar, msc, né, née
  nées, nés, norme, nourri, organique, originaire, origine, palangre, parcours, pâturage
  pêche durable/responsable, pêcherie, plantation, producteur, protégé, provenance
  rainforest alliance, récolté, récolte, référentiel, règle, réglementation, responsable, rspo
  senne, sevrage, similaire, source, standard, stg, traçabilité, utz, vbf, vérifié, vpf, zone
  zone/engin/méthode de pêche
`;

const grades = `
  1er, 1ère, à rôtir/cuire, alimentaire, ancien, artisanal, assorti, authentique, automne, bas
  basse, bien, bon, bonne, boulanger, brillant, calibre, campagne, carré, catégorie, chaud, choix
  clair, classique, commun, court, cuisine, culinaire, délicat, délicieux, dense, diététique, divers
  élémentaire, équilibré, essentiel, été, exclusivement, externe, faible, faiblement, finement
  fluide, foncé, forêt, fortement, fraîchement, froid, fruité, gourmand, grossièrement, haut
  hautement, hiver, holl, intense, interne, jardin, large, légèrement, lentement, libre, lisse
  maison, maturité, maxi, meilleur, millésimé, miniature, multi, nain, naturellement, neutre
  nutritif, nutritionnel, odorant, officinal, onctueux, ordinaire, original, pâtissier, pauvre, peu
  potable, potager, précoce, premier, primeur, printemps, qualité, rapide, rustique, saison, salin
  savoureux, sélection, sélectionné, seulement, simple, soigneusement, souple, spécial, spécifique
  supérieur, surfin, table, tardif, toutes fleurs, tradition, traditionnel, très, trouble, varié
  verger, véritable, vieille, vieux
`;

const making = `
  à usage professionnel, acidité, additionné, adjonction, affinage, ajout, ajouté, aliment, anti
  apporté, au couteau, au lieu de/d, au torchon, barquette, bocal, boîte, broyage, chaudron
  coagulation, composé, concentration, conditionné, confectionné, congélation, conservation
  consommation, coupelle, couvercle, cuisson, denrée, dérivé, déshydratation, dilution, distillation
  dosette, égouttage, élaboré, emballage, emballé, épaissi, évaporation, exsudé, fabrication
  fabriqué, fait main/maison/avec/dans/à/au/en, fermentation, feu, filtration, final, fini, forme
  formulé, four, fraîcheur, fût, gonflement, humidité, hydratation, incorporé, liée
  lieu de/d production/fabrication/transformation/origine/élevage/abattage/récolte, main, matériel
  matière première, maturation, méthode, mis en œuvre, mode, mouture, nano, obtenu
  obtenu/produit par fermentation, oxydation, panification, part, pasteurisation, portion, pot
  pour conserver/préserver/maintenir/protéger/favoriser/prévenir/réguler/ajuster, pouvoir, pré
  préparé, pression, procédé, production, produit, propriété, raffinage, réalisé, recette
  réhydratation, rétention, sachet, salage, saupoudrage, séchage, soleil, sous vide, stabilisé
  standardisation, standardisé, stérilisation, surface, surgélation, t110, t130, t150, t170, t45
  t55, t65, t70, t80, t85, texture, thermiquement, torréfaction, traitement, transformation
  trempage, usage
  cuillère, cuillère à soupe/café
`;

const amounts = `
  an, approximativement, après, avant, calculé, cinq, correspondant, depuis, deux, dix, douze, égal
  ensemble, environ, équivalent, essentiellement, et son groupe, exprimé, fois, genre, groupe, heure
  hors, huit, indiqué, inférieur, jour, lors, majoritairement, marché, max, maximum, min, minimal
  minimum, moins, mois, net, partie, plus, poids, pourcentage, principalement, proportion
  puis, quantité, quatre, rapport, rapporté, résiduel, selon, semaine, sept, si nécessaire, six
  soit, sorte, suivant, taux, teneur, total, totalité, trois, uniquement, variable, volume
`;

const statementWords = `
  accidentel, allergie, allergique, aussi, autre, autre allergène, ce, certain, ces, cet, cette
  différent, également, élaborer, emploie, employant, éventuel, éventuellement, exceptionnel
  exceptionnellement, exclu, fabriquant, fabriquer, faire, fortuit, infime, info, information
  intolérance, intolérant, jamais, leur, majeur, manipulant, manipule, même, occasionnel, personne
  plusieurs, possible, potentiel, préparer, présent, produisant, pu, qu, que, quelque, qui, résidu
  risque, sensible, souffrant, tous, tout, traitant, transformant, travaillant, utilisant
  utilisation, utilise, utilisent, utiliser, y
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
