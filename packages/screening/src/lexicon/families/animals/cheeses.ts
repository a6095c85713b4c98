import type { Family } from '../../family';

export const cheeses: Family = [
  {
    type: 'compound',
    is: ['milk', 'cheese'],
    may: ['unsourced_rennet'],
    entries: `
      cheese; goat cheese, chevre; sheep cheese, ewe cheese; buffalo cheese; cottage cheese
      ricotta, ricotta salata, impastata; mozzarella, mozarella, mozzerella, fior di latte
      buffalo mozzarella, mozzarella di bufala campana?; bocconcini; ciliegine; burrata; stracchino
      crescenza; robiola; scamorza; taleggio; dolcelatte; bel paese; caciotta
      brie; camembert; neufchatel; reblochon; epoisses; chaource; vacherin; port salut; boursin
      feta, fetta; halloumi, haloumi; manouri; mizithra; anthotyro; akkawi; nabulsi; sirene; bryndza
      queso, queso fresco/blanco; panela cheese; oaxaca; asadero; requeson; quesillo; cambozola
      limburger; muenster, munster; brunost, gjetost; brick cheese; string cheese; farmer cheese
      provola; club cheese; velveeta; blue vein, blue crumble; saint agur; saint andre; caboc
      crowdie; saint paulin; livarot; maroilles; valencay; crottin; toma; primosale; tulum
      peynir, beyaz peynir; pasta filata`,
  },
  {
    type: 'compound',
    is: ['milk', 'cheese'],
    entries: 'mascarpone; paneer, panir; quark; fromage frais, fromage blanc',
  },
  {
    type: 'compound',
    is: ['low_lactose_milk', 'cheese'],
    may: ['unsourced_rennet'],
    entries: `
      hard cheese; cheddar; colby; monterey jack, monterey, monterrey jack?, jack, pepperjack
      red leicester, leicester; double gloucester, gloucester; cheshire; lancashire; wensleydale
      caerphilly; stilton; shropshire blue; danish blue, danablu; bleu; swiss cheese; baby swiss
      emmental, emmenthal, emmentaler, emmenthaler, emental; gruyere; raclette; appenzeller
      gouda; edam; maasdam, maasdammer; leerdammer; mimolette; havarti; jarlsberg; tilsit; esrom
      danbo; samso; butterkase; asiago; provolone; fontina; fontal; caciocavallo; montasio; piave
      romano; regato; cotija; anejo; chihuahua cheese; manchego; mahon; idiazabal; cabrales
      kasseri; kefalotyri; graviera; kashkaval; cantal; morbier; tomme; sbrinz; parmesan
      tasty cheese; sapsago; sage derby; cornish yarg; dubliner; bergkase; tete de moine
      ossau iraty; chhurpi`,
  },
  // The rules of these protected names require calf, lamb or kid rennet.
  {
    type: 'compound',
    is: ['low_lactose_milk', 'cheese', 'animal_rennet'],
    entries: `
      parmigiano reggiano, parmigiano, reggiano; grana padano, grana, padano
      pecorino, pecorino romano/sardo/toscano; gorgonzola; roquefort; comte; beaufort`,
  },
  {
    type: 'compound',
    is: [],
    may: ['milk', 'cheese', 'unsourced_rennet'],
    entries: 'cheesy, cheesey, cheez; swiss',
  },
];
