/** Everyday label words of the languages that cannot be read, as the reader folds them. */
export const OTHER_LANGUAGE_CUES: ReadonlySet<string> = new Set(
  `składniki cukier sol woda maka mleko olej kwas proszku
  acucar farinha leite oleo ovo ovos contem amido azeite agua em sem milho cacau xarope gordura manteiga queijo
  sumo suco girassol alho cebola maca laranja morango aveia amendoa amendoim porco frango peixe atum feijao
  extrato polpa sementes vegetais especiarias levedura cenoura limao semola polme marinho
  slozeni zlozenie cukr cukor sul voda mouka muka mlieko
  ingredienser socker sukker vatten vann vand mjolk maelk vetemjol hvetemel hvedemel
  och ekologisk økologisk koncentrat konsentrat majs solrosolja rapsolje rapsolie kasza sok suc
  zahar sare apa faina lapte ulei grau oua porumb drojdie pudra soarelui
  osszetevok viz liszt tej olaj etkezesi
  sastojci sestavine secer sladkor brasno moka mlijeko ulje olje
  ainekset ainesosat sokeri suola vesi maito koostisosad suhkur sool
  sudedamosios cukrus druska vanduo sastavdalas cukurs udens
  icindekiler seker tuz yagi
  aigua llet blat amb oli llevat civada ordi ametlla ametlles formatge xocolata tomaquet ceba pebre
  komposisi bahan gula garam tepung minyak susu
  đuong muoi nuoc`.split(/\s+/),
);

/** Their words for "contain" and "traces", which show a warning that must not be set aside. */
export const OTHER_LANGUAGE_WARNINGS: ReadonlySet<string> = new Set(
  `zawierac sladowe conter vestigios obsahovat stopy innehalla inneholde indeholde contine urme
  nyomokban tartalmazhat sadrzavati tragove tragovima sledi sisaltaa icerebilir mengandungi`.split(
    /\s+/,
  ),
);

export const NOT_LATIN = /[\u0370-\u1dff\u2e80-\ud7ff]/;

/** Letters that none of the languages that can be read has. */
export const OTHER_LANGUAGE_LETTERS =
  /[åøðþãõąćęłńśźżčďěňřšťůžőűășşțţğđāēīūėįųļņķ]/;
