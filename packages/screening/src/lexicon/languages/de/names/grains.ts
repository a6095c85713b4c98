export const grains = `
  wheat: weizen, weizenart; durum wheat: hartweizen, durum; soft wheat: weichweizen
  spelt: dinkel, urdinkel, spelz, dinkelweizen; green spelt: grünkern
  einkorn, emmer, kamut, khorasan, triticale, bulgur, couscous, seitan, freekeh
  ancient grain: urkorn, urgetreide

  barley: gerste; pearl barley: graupe, rollgerste, perlgraupe; rye: roggen; oat: hafer; porridge
  malt: malz; malted: gemälzt; malt flavor: malzaroma; malted barley flour: gerstenmalzmehl
  malted rye flour: roggenmalzmehl; gluten: gluten, kleber, klebereiweiß
  with gluten: glutenhaltig; cereal with gluten: glutenhaltig getreide; wheatgrass: weizengras
  barley grass: gerstengras; spent grain: treber; wort: bierwürze, brauwürze, stammwürze

  rice: reis; brown rice: naturreis, vollreis; wild rice: wildreis; glutinous rice: klebreis
  puffed rice: puffreis; risotto rice: risottoreis, risotto reis
  sushi rice: sushireis, sushi reis; basmati, arborio, carnaroli; corn: mais, kukuruz
  sweetcorn: zuckermais, gemüsemais, süßmais; waxy corn: wachsmais; polenta, popcorn, quinoa, teff
  amaranth: amaranth, amarant; millet: hirse; sorghum
  buckwheat: buchweizen, buch weizen, heidekorn

  cereal: getreide, cerealie, zerealie; grain: korn, körner
  multigrain: mehrkorn, vierkorn, fünfkorn, sechskorn, dreikorn; whole grain: vollkorn
  long grain: langkorn; short grain: rundkorn; medium grain: mittelkorn; flour: mehl
  wheat flour: weizenmehl, weißmehl, ruchmehl, auszugsmehl, grahammehl
  semolina: grieß, gries, dunst; meal: schrot; groats: grütze; bran: kleie; germ: keim
  starch: stärke, stärkemehl; corn starch: maisstärke, maizena, wachsmaisstärke
  distarch: distärke; monostarch: monostärke; dextrin, maltodextrin; wheat protein: weizeneiweiß
  rice protein: reiseiweiß; corn protein: maiseiweiß
`;
