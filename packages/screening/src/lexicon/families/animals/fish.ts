import type { Family } from '../../family';

export const fish: Family = [
  {
    type: 'seafood',
    is: ['fish'],
    usually: ['unnamed_species'],
    from: '@seafood',
    entries: `
      fish, finfish; whitefish; flatfish; roe, fish egg; milt; caviar; whitebait; fishmeal; fish maw
      marine oil, marine lipid/fat; marine collagen, marine gelatin/gelatine/protein/peptide
      isinglass, swim bladder; liver oil; pearl essence, guanine`,
  },
  {
    type: 'seafood',
    is: ['fish'],
    entries: `
      cod, codfish, scrod; saltfish, bacalao, bacalhau, baccala < cod; stockfish; lutefisk; haddock
      finnan haddie < haddock; pollock, pollack; coley, saithe, coalfish; hake; whiting; hoki; ling
      pouting; cusk; grenadier; lingcod; sablefish; toothfish
      tuna, light/white meat tuna, tunny, tunafish; albacore < tuna; skipjack < tuna
      yellowfin, yellow fin, ahi < tuna; bluefin < tuna; bigeye < tuna; tongol < tuna; maguro < tuna
      bonito, katsuo; katsuobushi < bonito; salmon; sockeye < salmon; coho < salmon
      chinook < salmon; keta, chum < salmon; lox < salmon
      gravlax, gravadlax, gravad lax < salmon; ikura < salmon; trout; steelhead < trout
      arctic char, charr; anchovy; boquerones < anchovy; niboshi, iriko < anchovy
      ikan bilis < anchovy; sardine, pilchard
      herring; kipper, kippered < herring; bloater < herring; rollmop < herring; matjes < herring
      sild < herring; sprat, brisling; shad; menhaden; alewife; capelin; smelt; saury; sardinella
      mackerel, saba; horse mackerel, jack mackerel, scad; kingfish; wahoo
      yellowtail, yellow tail, hamachi; amberjack, amber jack; trevally; pompano; pomfret
      butterfish; bluefish; cobia; mahi mahi, mahi, dolphinfish
      bass, seabass, sea bass, branzino; bream, seabream, sea bream, dorade, dorado; porgy; snapper
      grouper; barramundi; perch; redfish; rockfish; roughy; orange roughy; tilefish; mullet
      gurnard, sea robin; redfin; croaker; corvina; red drum; barracuda; john dory, dory
      flathead, flat head; tarakihi; snoek; kingklip
      sole, dover/lemon sole; plaice; flounder; halibut; dab; brill; megrim; fluke; garfish
      tilapia; carp; pike; zander, pikeperch; walleye; pickerel; tench; grayling; vendace; cisco
      milkfish, milk fish, bangus; rohu; catla; hilsa, ilish; surmai; bangda; kapenta; omena, dagaa
      bombay duck, bombil; threadfin; itoyori; lizardfish; goatfish; parrotfish; maldive fish
      sea trout; bottarga; tarama; tobiko; masago; mentaiko; tarako; kazunoko
      sparling; scup; crappie; sunfish; weakfish
      muskellunge; sheepshead; sweetlips; moonfish, opah; ayu; sanma
      shirasu; ponyfish; goby; sillago; vobla; snakehead; tarpon; bonefish; wrasse; chub; nile perch
      atka mackerel`,
  },
  {
    type: 'seafood',
    is: ['fish', 'scaleless'],
    entries: `
      catfish, cat fish; basa, swai, panga, river cobbler; eel, unagi, anago, elver, conger; lamprey
      shark, shark fin; dogfish, dog fish, huss, rock salmon/eel; ray, stingray; skate; tope
      monkfish, monk fish, anglerfish; swordfish, sword fish; marlin; sailfish; turbot; wolffish
      sturgeon; beluga, osetra, sevruga; paddlefish; lumpfish, lump fish, lumpsucker; burbot
      pufferfish, puffer, blowfish, fugu; escolar, oilfish; ribbonfish, hairtail, beltfish
      leatherjacket; sand eel, sandeel; hagfish; loach; triggerfish`,
  },
  {
    type: 'compound',
    is: ['fish'],
    usually: ['unnamed_species'],
    may: ['crustacean', 'mollusc'],
    entries: `
      fish sauce, nam pla, nuoc mam, patis; nuoc cham; garum, liquamen, colatura; shottsuru
      pla ra; prahok; padaek; budu; bagoong; aekjeot; jeotgal; shito`,
  },
  {
    type: 'compound',
    is: ['fish'],
    usually: ['unnamed_species'],
    may: ['crustacean', 'egg', 'wheat', 'soy', 'milk', 'unnamed_recipe'],
    entries: `
      surimi; kamaboko; narutomaki; chikuwa; hanpen; fishcake; fish finger, fish stick; fishball; gefilte
      brandade
      crab stick, crabstick, seafood/ocean stick, kanikama, krab, crab flavor/flavored stick
      imitation crab, imitation crab/lobster/seafood meat?, imitation crabmeat
      taramasalata, taramosalata; kedgeree; gentleman relish; bagna cauda; anchoiade; tonnato
      cullen skink`,
  },
  {
    type: 'additive',
    is: [],
    usually: ['maybe_fish'],
    from: '@origin, @seed, @microbe, @seafood, algae',
    entries: `
      omega 3, omega3, omega 3 fatty acid, omega 3? oil, omega; dha, docosahexaenoic acid?
      epa, eicosapentaenoic acid?`,
  },
];
