import type { Language } from '../../language';
import { names } from './names';
import { qualifiers } from './qualifiers';
import { wordings } from './wordings';

/** An umlaut typed as two letters. Elsewhere those can belong to two words, as in "Kakaoerzeugnis". */
const TYPED_UMLAUTS = `aepfel saeur saeuer staerk kaese kraeut haehn haelt haert schael faerb oel roest
  moehr broet loesl nuess wuerz wuerst suess gemues fruecht huehn natuerl gruen fuell stueck kuerb
  kuemm pueree bluet rueb ueberz`;

export const german: Language = {
  code: 'de',
  cues: `zutaten und mit aus von kann spuren enthalten enthält zucker wasser salz speisesalz meersalz
    milch vollmilch sahne käse eier weizen weizenmehl hartweizengrieß haferflocken hefe stärke reis
    gewürze kräuter zwiebeln knoblauch pfeffer senf essig rapsöl sonnenblumenöl olivenöl kakao
    kakaobutter kakaomasse rohrzucker glukosesirup magermilchpulver säuerungsmittel verdickungsmittel
    antioxidationsmittel konservierungsstoff farbstoff natürliches aromen kohlensäure schweinefleisch
    rindfleisch honig mandeln haselnüsse erdnüsse äpfel apfelsaft orangensaft tomaten karotten
    mais banane tomate püree
    kartoffeln erbsen linsen erdbeeren kaffee getrocknet getrocknete gemahlen landwirtschaft anbau`,
  head: 'last',
  endings: [
    'n',
    'e',
    's',
    'en',
    'er',
    'es',
    'em',
    'ern',
    'se',
    'sen',
    'chen',
  ].map((ending) => [ending, '']),
  respellings: [
    ...TYPED_UMLAUTS.split(/\s+/).map(
      (typed) => [typed, typed.replace(/([aou])e/, '$1')] as const,
    ),
    ['zitr', 'citr'],
    ['lezith', 'lecith'],
    ['glyzer', 'glycer'],
    ['gluk', 'gluc'],
    ['frukt', 'fruct'],
    ['lakt', 'lact'],
    ['kalzium', 'calcium'],
    ['karbonat', 'carbonat'],
    ['karotin', 'carotin'],
    ['azetat', 'acetat'],
    ['zellulos', 'cellulos'],
    ['caramel', 'karamel'],
    ['sulph', 'sulf'],
    ['oxyd', 'oxid'],
    ['iodat', 'jodat'],
    ['iodid', 'jodid'],
    ['iodier', 'jodier'],
    ['sosse', 'sauce'],
  ],
  compounding: {
    joints: ['s', 'n', 'e', 'en', 'er', 'es'],
    shortParts:
      `ei eis ol ole olen tee mus lab rum gin aal hai reh jod bio oko rot roh mix art bun
      dip sud di tri kuh see`.split(/\s+/),
  },
  names,
  qualifiers,
  wordings,
};
