import type { Family } from '../../family';

/** The Latin names that seafood labels must give. The genus decides, so each species is its synonym. */
export const seafoodSpecies: Family = [
  {
    type: 'seafood',
    is: ['fish'],
    international: true,
    entries: `
      gadus, gadus morhua/macrocephalus < cod; melanogrammus, melanogrammus aeglefinus < haddock
      theragra, theragra chalcogramma, gadus chalcogrammus < pollock
      pollachius, pollachius virens/pollachius < pollock; merlangius, merlangius merlangus < whiting
      merluccius, merluccius capensis/paradoxus/hubbsi/productus/gayi/australis < hake
      micromesistius, micromesistius poutassou/australis < whiting; molva < ling
      macruronus, macruronus novaezelandiae/magellanicus < hoki
      thunnus, thunnus albacares/alalunga/obesus/thynnus/tonggol < tuna
      katsuwonus, katsuwonus/euthynnus pelamis < tuna; euthynnus, euthynnus affinis < tuna
      auxis < tuna; salmo, salmo salar/trutta
      oncorhynchus, oncorhynchus nerka/keta/gorbuscha/kisutch/mykiss/tshawytscha
      salvelinus, salvelinus alpinus/fontinalis; clupea, clupea harengus/pallasii < herring
      engraulis, engraulis encrasicolus/ringens/anchoita/japonicus < anchovy; sprattus < sprat
      sardina pilchardus, sardina pilchardus walbaum < sardine; sardinops, sardinops sagax < sardine
      sardinella aurita, sardinella longiceps/gibbosa < sardine
      scomber, scomber scombrus/japonicus/colias/australasicus < mackerel
      trachurus, trachurus murphyi; mallotus, mallotus villosus; nemipterus
      pleuronectes, pleuronectes platessa; limanda, limanda aspera; solea; hippoglossus
      lepidopsetta, lepidopsetta bilineata/polyxystra; microstomus, microstomus kitt
      reinhardtius, reinhardtius hippoglossoides; dicentrarchus, dicentrarchus labrax
      sparus, sparus aurata; sebastes, sebastes marinus/mentella/norvegicus; lutjanus
      oreochromis, oreochromis niloticus/mossambicus; lates niloticus, lates calcarifer
      cyprinus, cyprinus carpio; sander lucioperca; esox, esox lucius
      coryphaena, coryphaena hippurus`,
  },
  {
    type: 'seafood',
    is: ['fish', 'scaleless'],
    international: true,
    entries: `
      pangasius, pangasius/pangasianodon hypophthalmus/bocourti; ictalurus, ictalurus punctatus
      clarias, clarias gariepinus; silurus, silurus glanis
      anguilla anguilla, anguilla japonica/rostrata
      xiphias, xiphias gladius; lophius, lophius piscatorius; acipenser, acipenser baerii
      cyclopterus, cyclopterus lumpus; squalus, squalus acanthias; prionace, prionace glauca`,
  },
  {
    type: 'seafood',
    is: ['crustacean'],
    international: true,
    entries: `
      penaeus, litopenaeus, penaeus/litopenaeus? vannamei, penaeus? monodon, \
        penaeus indicus/merguiensis < shrimp
      metapenaeus, metapenaeus monoceros/dobsoni/affinis < shrimp; solenocera < shrimp
      parapenaeopsis, parapenaeopsis stylifera < shrimp
      pandalus, pandalus borealis/jordani < shrimp
      pleoticus, pleoticus muelleri < shrimp; crangon < shrimp
      macrobrachium, macrobrachium rosenbergii < shrimp
      nephrops, nephrops norvegicus; homarus, homarus americanus/gammarus < lobster
      panulirus < lobster; cancer pagurus < crab; portunus, portunus pelagicus < crab
      callinectes, callinectes sapidus < crab
      chionoecetes, chionoecetes opilio < crab; procambarus, procambarus clarkii
      euphausia, euphausia superba`,
  },
  {
    type: 'seafood',
    is: ['mollusc'],
    international: true,
    entries: `
      mytilus, mytilus edulis/chilensis/galloprovincialis < mussel; perna canaliculus < mussel
      crassostrea, crassostrea gigas/virginica < oyster; ostrea, ostrea edulis < oyster
      pecten, pecten maximus < scallop; placopecten, placopecten magellanicus < scallop
      argopecten, argopecten purpuratus/irradians < scallop
      chlamys, chlamys/aequipecten opercularis < scallop
      zygochlamys, zygochlamys patagonica < scallop; patinopecten, patinopecten yessoensis < scallop
      loligo, loligo vulgaris/gahi/duvauceli < squid; illex, illex argentinus < squid
      dosidicus, dosidicus gigas < squid; todarodes, todarodes pacificus < squid; uroteuthis < squid
      sepia officinalis; octopus vulgaris; ruditapes, ruditapes philippinarum < clam
      meretrix, meretrix lyrata < clam; paphia, paphia undulata < clam
      spisula, spisula solidissima < clam; cerastoderma, cerastoderma edule
      buccinum, buccinum undatum; haliotis; helix pomatia, helix aspersa/lucorum`,
  },
];
