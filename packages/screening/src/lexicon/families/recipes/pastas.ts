import type { Family } from '../../family';

const OTHER_FLOURS = 'rice, corn, quinoa, lentil, chickpea, konjac, shirataki';

export const pastas: Family = [
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['egg'],
    from: OTHER_FLOURS,
    entries: `
      pasta; macaroni, maccheroni, mac; spaghetti; spaghettini; linguine, linguini; bucatini
      fettuccine, fettuccini, fettucine, fettucini; tagliatelle; tagliolini; pappardelle
      capellini, angel hair; vermicelli; penne, penne rigate; rigatoni; ziti; mostaccioli; paccheri
      tortiglioni; ditalini; fusilli; rotini; spirali; gemelli; cavatappi; cavatelli; casarecce
      trofie; strozzapreti; farfalle, bow tie, bowtie; conchiglie; conchiglioni; orecchiette
      campanelle; radiatori; rotelle; elbow; orzo, risoni; pastina; stelline; acini di pepe
      anellini; fregola; mafalda; gigli; fideo; tubetti
      noodle; ramen; udon; somen; soba; yakisoba; lo mein; mee; sevai, seviyan, semiya
      mezze penne, mezze maniche`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['egg', 'milk'],
    entries: 'gnocchi; spaetzle, spatzle; lokshen; farfel; kneidlach',
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['egg', 'milk', 'unnamed_recipe'],
    entries: `
      lasagna, lasagne; cannelloni; manicotti; ravioli; tortellini; tortelloni; agnolotti
      cappelletti; mezzelune; pierogi, perogy; pelmeni; vareniki; kreplach; manti; maultaschen`,
  },
  {
    type: 'compound',
    is: [],
    usually: ['wheat'],
    may: ['egg', 'soy', 'sesame', 'crustacean', 'unnamed_recipe'],
    entries: `
      dumpling; wonton, won ton; gyoza, jiaozi, potsticker, pot sticker; mandu; momo
      shumai, siu mai; dim sum, dim sim; spring roll, lumpia; chow mein`,
  },
  {
    type: 'compound',
    is: [],
    entries:
      'glass noodle, cellophane noodle, bean thread noodle?; rice paper < rice; wafer paper, oblate',
  },
];
