/** Eiwit is any protein, but a hen's is the white of its egg. */
export const dairyAndEggs = `
  milk: melk; cow's milk: koemelk, koeienmelk; cow: koe, koeien
  skimmed milk: mageremelk, magere melk, taptemelk, ondermelk, mager melk; semi skimmed: halfvol
  pasture milk: weidemelk; evaporated milk: koffiemelk
  goat milk: geitenmelk, geitemelk, geit melk; sheep milk: schapenmelk, schapemelk, schapen melk
  buffalo milk: buffelmelk; mare milk: paardenmelk; camel milk: kamelenmelk

  dairy: zuivel; dairy product: melkproduct, melkderivaat
  milk solids: melkbestanddeel, melkcomponent; milk protein: melkeiwit, melkproteïne
  milk fat: melkvet; milk minerals: melkmineraal, melkzout; lactose: lactose, melksuiker
  casein: caseïne; caseinate: caseïnaat; lactalbumin: lactalbumine; lactoferrin: lactoferrine
  colostrum: biest; galactose; galacto oligosaccharide: galacto oligosacharide
  whey: wei, melkwei, kaaswei, melkserum, whey; permeate: permeaat
  buttermilk: karnemelk, botermelk

  cream: room, kookroom, koffieroom; whipping cream: slagroom; creme fraiche: crème fraîche
  butter: boter; dairy butter: roomboter, melkerijboter; butterfat: botervet
  butter oil: boterolie; goat butter: geitenboter; yogurt: yoghurt, yogurt, hangop
  goat yogurt: geitenyoghurt
  ghee, kefir, skyr, tzatziki, cappuccino, latte, milkshake, creamer, dulce de leche
  infant formula: zuigelingenvoeding, opvolgmelk

  egg: ei, eieren, eier, eitje; hen's egg: kippenei, kippeneieren, kippeëi, kip ei/eieren
  barn egg: scharrelei, scharreleieren; whole egg: heelei
  egg yolk: eigeel, dooier, eidooier, eierdooier, kippeneigeel, kippeneidooier
  quail egg: kwartelei, kwarteleieren; duck egg: eendenei; protein or egg white: eiwit
  egg white: kippeneiwit, kip eiwit, scharreleiwit, scharrel/uitloop eiwit
  egg white: ei/kippenei/scharrelei eiwit; scrambled egg: roerei; omelet
  albumin: albumine, ovalbumine; lysozyme: lysozym

  whey protein: weieiwit; goat whey: geitenwei
  sheep and goat milk: geit en/of schapenmelk, schapen en/of geitenmelk
  goat and cow milk: geit en/of koemelk; sheep and cow milk: schapen en/of koemelk
  rice with milk: melkrijst, rijstepap, rijstpap
`;
