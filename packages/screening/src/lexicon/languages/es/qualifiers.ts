const statementWords = `
  que, donde, también, este, estos, ese, dicho, otro, todo, alguno, algún, cualquier, cada, mismo
  siguiente, se, cual, elaborado, elabora, elaboran, fabricado, fabrican, producido, produce, producen
  hecho, envasado, envasa, envasan, empacado, procesa, procesan, manipulado, manipula, manipulan
  maneja, manejan, utilizado, utiliza, utilizan, usado, usa, usan, empleado, emplea, emplean, trabaja
  trabajan, comparte, compartido, proceso, elaboración, fabricación, producción, producto, derivado
  subproducto, posible, eventual, eventualmente, accidental, ocasional, presente, cantidad, resto
  residuo, fragmento, persona, consumidor, alérgico, alergia, alergénico, intolerante, intolerancia
  sensible, debido, otros alérgenos, naturalmente, forma, manera, uso, sea, sean, parte, quot, hay
  haber, tener, ya, aún, así, tal, además, través, procesamiento, manipulación, envase, involuntario
  hipersensibilidad, obtenido/elaborado/producido por fermentación, trata, ley, norma, reglamento, rsa
  ninguno, espina, algún hueso, resto/fragmento de hueso, tapa, lugar, bote, tarro
`;

const amountsAndPurposes = `
  mínimo, mín, máximo, máx, aprox, aproximadamente, total, final, terminado, acabado, contenido
  porcentaje, proporción, variable, equivalente, equivale, expresado, referido, calculado, equivalen
  respecto, peso, volumen, más, menos, al menos, solo, únicamente, exclusivamente, principalmente
  uno, dos, tres, cuatro, cinco, seis, siete, ocho, primera, unidad, ración, porción, mes, día, año
  según, temporada, variedad, categoría, clase, calidad, calibre, grado, fuente, función
  acidez, textura, frescura, humedad, consistencia, superficie, exterior, interior, conservar
  preservar, mantener, proteger, evitar, prevenir, mejorar, ajustar, regular, dar, conservación
  tratamiento, adición, opcional, materia prima, brix, ph, csp, extracción, presión
  procedimiento mecánico, directamente, mediante, obtenido, procedente, proveniente, seleccionado
  selección, especial, superior, premium, gourmet, clásico, original, auténtico, típico, común
  estándar, normal, receta, casero, artesano, artesanal, para mantener/conservar/preservar/proteger
  realzar, retener, retardar, reducir, apelmazamiento, oxidación, firmeza, estabilidad, dulzor
  promedio, aproximado, nivel, pureza, riqueza, adicional, principal, restante, segunda, nueve, diez
  millón, hasta, cerca, tamaño, corresponde, correspondiente, indicado, autorizado, permitido
  relación, concentración, suficiente, necesario, antes, después, durante, grupo
  mínimo en el chocolate
`;

const farming = `
  origen, procedencia, originario, agricultura, agrícola, ganadería, cultivo, cultivado, cosecha
  cosechado, recolectado, recolección, certificado, certificación, controlado, sostenible, sustentable
  responsable, comercio justo, fairtrade, rainforest alliance, utz, rspo, msc, asc, balance de masa
  convencional, biodinámico, denominación, indicación geográfica, protegido, dop, igp, d o p?, i g p
  transgénico, ogm, omg, genéticamente, criado, alimentado, suelo, aire libre, libertad, granja, campo
  huerta, montaña, bosque, pastoreo, zona, fao, crianza, cría, raza, pasto, solidario, arrastre, red
  redes de cerco, anzuelo, palangre, arte/método de pesca, zona de pesca/captura
  pesca extractiva/sostenible/responsable, corral
`;

const places = `
  ue, unión europea, europa, europeo, españa, español, española, portugal, francia, francés, italia
  italiano, alemania, alemán, bélgica, belga, holanda, países bajos, suiza, austria, grecia, polonia
  hungría, rumanía, bulgaria, ucrania, rusia, serbia, noruega, noruego, islandia, irlanda, escocia
  dinamarca, reino unido, turquía, marruecos, túnez, egipto, israel, irán, áfrica, sudáfrica, ghana
  costa de marfil, madagascar, etiopía, kenia, uganda, tanzania, asia, asiático, oriental, china
  chino, japón, japonés, india, pakistán, sri lanka, ceilán, ceylán, tailandia, thai, vietnam
  indonesia, filipinas, malasia, australia, nueva zelanda, américa, americano, sudamérica
  centroamérica, estados unidos, eeuu, ee uu, eua, usa, california, alaska, canadá, méxico, mexicano
  guatemala, honduras, nicaragua, costa rica, panamá, cuba, república dominicana, caribe, colombia
  colombiano, venezuela, ecuador, ecuatoriano, perú, origen peru, peruano, bolivia, boliviano, chileno
  argentina, argentino, uruguay, paraguay, origen brasil, andes, andino, amazónico, himalaya
  mediterráneo, atlántico, pacífico, índico, cantábrico, océano, norte, sur, oeste, noreste, noroeste
  sureste, suroeste, país, región, nacional, local, importado, andalucía, andaluz, aragón, asturias
  canarias, canario, castilla, castellano, cataluña, extremadura, galicia, gallego, mallorca, murcia
  navarra, valencia, valenciano, ibiza, la vera, módena, sicilia, provenza, griego, turco, tunecino
  marroquí, hindú, indio, tailandés, coreano, árabe, africano, holandés, danés, irlandés, escocés
  húngaro, canadiense, californiano, brasileño, venezolano, dominicano, uruguayo, suecia, finlandia
  camboya, corea, nigeria, camerún, senegal, burkina faso, el salvador, puerto rico, latinoamérica
  norteamérica, isla, costa, valle, río, mar de, central, occidental, nordeste, sudeste, toledo, jaén
  córdoba, almería, huelva, león, burgos, teruel, lodosa, tudela, calanda, ebro, segovia, soria
  cantabria, vasco, catalán, asturiano, extremeño, murciano, veracruz, chiapas, yucatán, patagonia
  boreal, austral, benín, guérande, provenzal
`;

const varieties = `
  arbequina, picual, hojiblanca, cornicabra, empeltre, cacereña, gordal, verdial, kalamata, hass
  golden, fuji, gala, granny smith, conferencia, williams, navel, cavendish, alphonso, medjool
  medjoul, deglet nour/noor, thompson, pardina, pedrosillano, bomba, criollo, trinitario, forastero
  baby, mini, cherry, bourbon de madagascar, verna, picuda, lechín, aloreña, royal, monalisa, kennebec
  raf, armuña, granja, calasparra
`;

/** Harmless words that a shopper needs no translation of. */
export const qualifiers = [
  statementWords,
  amountsAndPurposes,
  farming,
  places,
  varieties,
].join('');
