import type { Family } from '../../family';

export const fungiAndAlgae: Family = [
  {
    type: 'vegetable',
    is: [],
    entries: `
      mushroom, champignon; fungus, fungi; mycelium, mycelia, mycelial; fruiting body
      portobello, portabella, portabello, portobella < mushroom; cremini, crimini < mushroom
      shiitake, shitake < mushroom; porcini, cep, cepe, bolete < mushroom; morel < mushroom
      chanterelle, girolle < mushroom; enoki < mushroom; shimeji < mushroom; nameko < mushroom
      matsutake < mushroom; maitake, hen of the wood < mushroom; chicken of the wood < mushroom
      oyster mushroom; trumpet < mushroom; chestnut mushroom; lobster mushroom; abalone mushroom
      straw mushroom; wood ear, cloud/judas ear < mushroom; lion mane < mushroom; reishi < mushroom
      turkey tail mushroom; chaga; cordyceps; huitlacoche; slippery jack < mushroom
      black truffle, summer/winter truffle; truffle oil; truffle salt; truffle juice`,
  },
  {
    type: 'vegetable',
    is: [],
    entries: `
      seaweed, sea weed, sea vegetable; kelp, sea kelp, sea tangle < seaweed; kombu, konbu < seaweed
      nori, laver < seaweed; laverbread < seaweed; wakame < seaweed; dulse < seaweed
      arame < seaweed; hijiki < seaweed; aonori, sea lettuce < seaweed; sea spaghetti < seaweed
      bladderwrack, wrack < seaweed; irish moss, sea moss, carrageen < seaweed
      algae, alga, algal, microalgae, marine algae/microalgae
      spirulina; chlorella; lichen`,
  },
  {
    type: 'compound',
    is: [],
    may: ['egg', 'milk', 'wheat'],
    entries: 'quorn',
  },
  { type: 'vegetable', is: [], entries: 'mycoprotein' },
];
