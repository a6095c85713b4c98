import type { Wordings } from '../../language';

const MADE =
  'made/produced/manufactured/processed/packed/packaged/prepared/baked';

export const wordings: Wordings = {
  heading: `ingredient, ingredient list/statement/declaration, list of ingredients, ingr
    what in it/them, what inside, that we are proud of`,
  minor: `less than/then, or less, one/1 or more, some or all, contain? not/no more than, does not contain more than
    other/inactive natural/minor? ingredient`,
  placeholder: `etc, and more, and others, among/amongst others, continued, unknown, undefined
    not available/listed/provided/given/specified/known
    main/key/major ingredient, ingredient/allergen may? vary
    see pack/package/packaging/label/back/side/individual for? ingredients?`,

  contains: `contain, allergen, allergen/allergy advice/advise/information/info/statement/declaration/note/alert/notice/warning
    advice/information for allergic/allergy persons/people/sufferers`,
  mayContain: `may/might/can/could also/occasionally/still? contain/include/have allergen?, may also? be present
    may also? be found, possibly contain, maycontain`,
  traces: `trace, facility, factory, equipment, premises, machinery, environment
    in a/the/our same/shared? plant/bakery/kitchen, in an area, on/at a site/line, on lines
    same/shared/production/processing line, cross contact/contamination/contaminated
    in/into contact with, workshop, alongside, handles, also handle/process/manufacture
    that/which also? handle/process/use/manufacture/produce/pack allergen?, suitable for people/those with`,
  warning: `not/unsuitable suitable/safe/recommended for, unsuitable for, may not be suitable
    cannot/cant guarantee, cannot/not be? guaranteed, can/do not/t guarantee, unable to guarantee
    no guarantee, not allergen free
    not suitable/recommended for small/young? children/infants/babies or/and
    not ${MADE} in/on, not free from/of, if you are allergic, allergic to
    not for people/persons/those with`,

  freeFrom: `free from/of, does/do not contain/use/process/handle/include
    doesn/don t contain/use/process/handle, contain no/none/neither, made without, made with no, never made with
    not a significant source of`,
  no: 'no/without any? added? artificial/synthetic/hydrogenated?',
  not: 'non, not, cannot, can/isn/aren t',
  free: 'free',
  but: 'but, except, however',

  nutrition: `nutrition, nutritional information/info/fact/value/declaration, supplement fact
    typical/average value/quantity/analysis, serving size, serving per, amount per serving
    calories, kcal, kj, daily value/intake, reference intake, of which saturates/sugars
    total fat/carbohydrate, energy kj/kcal/value, approximate values
    energy per, calorific value, total carb, adult ri, tells you how much
    contributes to a daily diet, a day is used for, general nutrition, average nutritional
    average adult, serve size, guideline daily, recommended dietary/daily intake
    health star rating`,
  maker: `distributed/dist/distr/manufactured/mfd/mfg/made/packed/packaged/produced/marketed/mktd/imported/sold/bottled exclusively? by
    manufactured/mfd/packed/packaged/produced/imported/distributed exclusively? for
    dist, made exclusively? for, handmade/baked by, certified organic? by, po box, p o box, freepost, registered office/trademark, trademark, trade mark
    consumer/customer care/service/relations/affairs/helpline, careline, fssai, lic no
    questions or comments, write to, contact/call/visit/email us, get in touch, all rights reserved
    questions comments, under license/licence, quality promise/guarantee, if dissatisfied
    not completely/entirely/fully satisfied, satisfaction guaranteed, money back/refunded
    twice as nice`,
  serving: `directions, serving suggestion, cooking/heating/preparation/baking instructions/guidelines
    instructions, how to use/cook/prepare/make, to serve, serve/served/enjoy with/over/on
    great/delicious/perfect/ideal/try with/on, you will need, just add`,
  print: `best before/by, best if used, use by/within/before, sell by, expiry, exp, bbe, display until
    batch no/number/code, lot no/number, mfg/mfd date, date of manufacture/packing/packaging, mrp
    storage, store in/at/below/away/between/under/cool/upright/refrigerated/frozen, refrigerate
    keep refrigerated/frozen/cool/chilled/dry/in/away/out/upright/sealed
    once opened/open/thawed/defrosted, after opening, consume within/immediately, shake well/before
    best served/enjoyed, serve chilled/cold/hot/warm, do not freeze/refreeze/reheat/exceed/refrigerate/eat/buy/consume/accept
    do not use if, for best results, net wt/weight/contents/quantity/qty, drained weight/wt
    www, http, https, tel, find out more, learn more, for more information/info/details, ra org
    suitable for, dietary advice/information, additional information, warning, caution, safety
    for allergens, for allergens including cereals/cereal containing gluten, allergens in bold
    see highlighted/underlined/capitalized? ingredients in? bold/capitals?
    allergens are highlighted/shown/listed/in, packaged/packed in a? protective/modified atmosphere/environment
    respect/protect the/our environment
    product/produce of, country of origin, made/packed/produced/manufactured/bottled/packaged in
    these/this statement have/has not been evaluated, although every/extra/great
    excess/excessive consumption, may have a laxative, may have an adverse effect, may cause
    not suitable/recommended for small/young/home? children/infants/babies/pregnant/freezing/microwave
    not suitable/recommended for small/young? children/infants/babies or/and pregnant/children/young
    small/young children, choking hazard, numbers in brackets, please recycle, recycle, recyclable
    phenylketonurics, traded in compliance, numbers referred, international numbering system
    not tested on animals, not kosher for passover, may contain small/some? fish? bones
    proprietary food, adds a dietarily? trivial/negligible/insignificant, for feedback
    sold by weight, this pack contains/serves, portions per pack, contents may settle, settling may occur
    natural/oil? separation may/is/occurs, wash/rinse/stir before, stir well
    cook thoroughly, perishable, protect from heat/light/sunlight/moisture, avoid direct
    image/picture/photo is? for illustration/illustrative/representation
    scan here? for more food/product, smartlabel, how2recycle, check out our/the website
    not labeled/labelled for, not for individual/retail? sale/resale, typical number of
    easy reclose, allergens in this product have changed, bold text indicates, refers to the content
    whilst/while every care/effort, we are passionate, by choosing/buying this
    contributes to the production, as part of a varied/balanced/healthy, protective atmosphere
    under a? protective/modified atmosphere, frito lay inc/north, mondelez international/global/uk
    conagra brands/foods, hershey company
    allergens shown/printed/marked/indicated/listed/highlighted in bold, store unopened
    how to store, in a cool and? dry place, return to store, widely recycled, tear here
    may have laxative, number in bracket, numbers indicated, good to talk`,
  prose: `is, are, was, were, be, been, has, have, will, can, should, do, does, it, its, this, these, our
    we, us, you, your, they, their, please, when, visit, call, enjoy, ltd, inc, llc, plc, pty, pvt, corp, com`,

  and: 'and, plus, as well as',
  or: 'or, and or, nor',
  of: 'of, from, derived/sourced/obtained/made from',
  with: `with, w, in, for, as, to, on, by, at, into, per, containing
    that/which also? contain, in addition to, coated/enrobed/dusted with/in`,
  including:
    'including, include, incl, such as, e g, for example, mainly, mostly',
  article: 'a, an, the',
  unit: `g, gm, gr, gram, mg, mcg, microgram, tsp, tbsp, quart, ug, kg, ml, cl, oz, lb, iu
    ppm, percent, per cent, th, cfu`,
};

/** The small words of allergen statements. */
export const qualifiers = `
  that, which, where, who, those, also, some, any, all, other, each, both, either, following, such, if
  made, produced, produce, manufactured, manufacture, manufacturing, processed, process, processing
  packed, pack, packaged, package, packing, packaging, prepared, handle, handled, handling, use, used, using
  shared, share, same, different, separate, dedicated, exposed, come, present, presence, possible, occasional, occasionally, odd
  other/following/some/any/major/food/these/this/and allergen, allergenic, allergy, allergic, intolerance, sensitivity, sufferer, people, person, customer, consumer
  due, because, method, way, amount, quantity, residue, fragment, derivative, product, item, line, site
  may, area, nutshell, actual, every, rare, case, vestige, quot, unintentional, unavoidable, listed, declared
`;
