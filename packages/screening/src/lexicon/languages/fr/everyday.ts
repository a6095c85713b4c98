/** The word pairs that French labels are full of, without their accents or the "de" between them. */
export const everyday = `
  farine/semoule/gluten/amidon/son/germe/fibre/flocon ble/riz/mais/seigle/avoine/orge/epeautre/soja
  ble dur/complet/malte, amidon modifie/transforme, fecule pomme/manioc, malt orge, extrait malt/levure
  huile/graisse tournesol/colza/palme/olive/coco/coprah/palmiste/vegetale, olive vierge, matiere grasse
  sucre canne/roux/inverti/glace, sirop glucose/sucre/riz/agave, glucose fructose, sel marin/mer/guerande/iode
  beurre/poudre/masse/pate cacao, cacao maigre, chocolat noir/blanc/lait, lecithine soja/tournesol/colza
  lait entier/ecreme/pasteurise/vache/chevre/brebis/coco, proteine/poudre lait, ecreme/entier/lactoserum poudre
  creme fraiche, beurre concentre/doux, ferment lactique, jaune/blanc oeuf, oeuf entier/frais/liquide
  viande/gras/jambon/gelatine/foie/poitrine/boyau porc, viande/filet boeuf/poulet/dinde/veau, boyau naturel
  jus/puree/concentre/pulpe citron/orange/pomme/tomate/raisin/ananas/fraise/carotte, citron vert/concentre
  graine moutarde/sesame/tournesol/lin/caroube, poivre noir/blanc, vin blanc/rouge, vinaigre alcool/vin/cidre
  extrait paprika/vanille/romarin/epice, arome naturel/vanille/fumee, naturel vanille, poudre lever
  acide citrique/ascorbique/lactique/gras/malique, correcteur acidite, gomme guar/xanthane/arabique
  carbonate/citrate/nitrite/ascorbate/acetate/lactate/chlorure sodium/calcium, exhausteur gout

  sucre, farine, beurre, poivre, oignon, tomate, levure, vinaigre, amidon, lactose, vanille, carotte, persil
`;
