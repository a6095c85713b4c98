import type { Family } from '../../family';

/** Where a food is from, and its variety. A name that is also a food's, such as Parma, is left out. */
export const places: Family = [
  {
    type: 'qualifier',
    is: [],
    needsNoun: true,
    entries: `
      africa, african; america, american; usa, united states; argentina, argentine, argentinian
      asia, asian; australia, australian; austria, austrian; belgium, belgian; bolivia, bolivian
      brazilian, from/in brazil; britain, british, great britain, uk, united kingdom
      bulgaria, bulgarian; canada, canadian; caribbean
      chilean; china, chinese; colombia, colombian; costa rica, costa rican; cuba, cuban; cyprus
      denmark; dominican, dominican republic; ecuador, ecuadorian; egypt, egyptian; england, english
      ethiopia, ethiopian; europe, european, eu, european union; finland, finnish; france, french
      germany, german; ghana, ghanaian; greece, greek; guatemala, guatemalan
      holland, netherlands, dutch; honduras; hungary, hungarian; iceland, icelandic; india, indian
      indonesia, indonesian; iran, iranian, persian
      ireland, irish; israel, israeli; italy, italian; ivory coast; jamaica, jamaican
      japan, japanese; kenya, kenyan; korea, korean; lebanon, lebanese; madagascar, madagascan
      malaysia, malaysian; mexico, mexican; morocco, moroccan; new zealand, nz; nicaragua; nigeria
      norway, norwegian; pakistan; paraguay; peru, peruvian; philippines, philippine; poland
      portugal, portuguese; scotland, scottish
      serbia; spain, spanish; sri lanka, sri lankan, ceylon; sweden, swedish; switzerland
      tahiti, tahitian; taiwan; tanzania; thailand, thai; tunisia, tunisian
      turkish, origin turkey, grown in turkey; uganda, ugandan; ukraine; venezuela, venezuelan
      vietnam, vietnamese; wales, welsh; oriental; tropical; exotic; nordic; alpine; andean; celtic
      cambodia, cambodian; uzbekistan; romania, romanian; croatia, croatian; lithuania; estonia
      latvia; slovenia; slovakia; czech; russia; uruguay; panama; cameroon; senegal; zambia
      zimbabwe; malawi; rwanda; mozambique; mauritius; bangladesh; nepal; myanmar; singapore; fiji
      papua new guinea; haiti; turkiye; hellenic; texan; roman; viennese; northeastern`,
  },
  {
    type: 'qualifier',
    is: [],
    needsNoun: true,
    entries: `
      north, northern; south, southern; east, eastern; west, western; northeast; northwest
      southeast; southwest; central; country; region; valley; island; coast; river; ocean
      freshwater; coldwater; deep; atlantic; pacific; arctic; antarctic; mediterranean; baltic
      north sea; alaska, alaskan; greenland; california, californian; florida; georgia
      hawaii, hawaiian; idaho; louisiana; maine; michigan
      new york; oregon; texas; vermont; virginia; washington; wisconsin; cornwall, cornish; dorset
      somerset; kent, kentish; norfolk; suffolk; yorkshire; wiltshire; jersey; guernsey; anglesey
      maldon; sicily, sicilian; tuscany, tuscan; calabria, calabrian; piedmont; modena; provence
      guerande; brittany; normandy; seville; valencia; himalaya, himalayan; kashmir, kashmiri
      madras; malabar; kerala; bengal; punjabi; desi; sichuan, szechuan, szechwan; saigon
      sumatra, sumatran; java; kona; tasmania, tasmanian
      carolina; kentucky; minnesota; tennessee; southwestern; yucatan; puglia; campania; camargue
      goa, goan; bali, balinese; kalahari; cotswold; nova scotia; santo domingo; sao tome; piemonte
      ratnagiri; siberian; arabian; cypriot; genovese
      ohio; illinois; pennsylvania; arizona; colorado; montana; dakota; utah; iowa; kansas; nebraska
      massachusetts; ontario; quebec; queensland; sussex; hampshire; herefordshire; essex
      evesham, vale of evesham; droitwich; orkney; shetland; hebridean; giffoni; sorrento; amalfi
      huelva; andalusian; mediterranean/baltic/irish/bering/barents/norwegian sea; volcanic; nilgiri
      coorg; warwickshire; tipperary; maui; baja; nashville; sichuanese; lahori; aragon`,
  },
  {
    type: 'qualifier',
    is: [],
    needsNoun: true,
    entries: `
      roma; hass; fuji; gala; braeburn; cox; honeycrisp; mcintosh; pink lady; delicious; bartlett
      williams; anjou; bosc; conference; bing; rainier; navel; meyer; key; thompson; mission
      calimyrna; cavendish; vidalia; walla walla; tellicherry; byadgi; guntur; koroneiki; arbequina
      picual; queen; king; royal; chantenay; senga sengana; hom mali; koshihikari
      gravenstein; smyrna; vostizza; arriba; criollo; trinitario; sharbati; nendran; hispi; jonagold
      zahidi
      balaton; opal; weber; pippin; elstar; packham; comice; tommy atkins; ataulfo; barhi; sukkari
      sayer; korintji; clingstone; bansi`,
  },
];
