import type { Family } from '../../family';

/** The words that a list uses about itself: why something was added, and how much. */
export const purposes: Family = [
  {
    type: 'qualifier',
    is: [],
    entries: `
      added, add, addition; preserve, preserving, preservation
      protect, protection, protected
      maintain, maintaining; retain, retention; promote; prevent, preventing, prevention; retard
      inhibit; reduce; improve; enhance; ensure; extend; provide; adjust; control; stabilize
      thicken; help; aid; keep; freshness; firmness; tartness; sweetness; softness; crispness
      whiteness; acidity; texture; taste; consistency; stability; appearance; moisture; spoilage
      oxidation; discoloration; browning; rancidity
      caking; clumping; sticking; foaming; spattering; separation; crystallization; growth
      shelf life; anti
      protect flavor, preserve/maintain/retain/enhance/improve flavor, \
        flavor protection/retention/protector`,
  },
  {
    type: 'qualifier',
    is: [],
    entries: `
      minimum, min; maximum, max; least; approx, approximately, approximate; about; total; content
      level; percentage; proportion; ratio; weight, wt; volume; none; basis; equivalent; equal
      varying, variable, vary; trivial; negligible; insignificant; significant; dietarily; only
      just; more; than; up; one; two; three; five; six; seven; first; twice
      additional; optional; main; remaining; final
      source; origin; based; derived; occurring; consisting, consist, comprising, comprise, composed
      depending; availability; season; variety; species; strain; class; brand; following; below
      above; denotes, indicates; agriculture, agricultural, farming; outer; inner; surface; then
      before; after; during; recipe; category; subspecies; constituent; sufficient; required
      providing; expressed; corresponding; portion; sachet, pouch, packet; material; inside; over
      through; day; month; year; million; billion; fold
      strength; purity; potency; formation; production; certification; prior; together; make; stop
      colony forming unit; booster; protectant; uniform; dipping; acidify; resultant; middle
      included; supplementary
      oxygen absorber; correspond; entire; popping effect; mouthfeel
      nothing else, absolutely nothing else; serving, per serve; probiotic count; residual; equiv
      comprised; yielding; impart; prolong; aftertaste; variability; exterior; interior
      additionally; greatest first; rda; nrv; dv; tilde; asterisk; dagger
      in bold, indicated/highlighted/underlined? in bold type?; important; love; represents; object
      remain; cough suppressant; oral anesthetic`,
  },
];
