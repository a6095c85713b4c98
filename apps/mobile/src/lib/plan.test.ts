import { describe, expect, it } from 'vitest';
import { blankMember } from './member-draft';
import { canCoverAnother, coveredMembers, handFreePlaceTo } from './plan';

const member = (id, fields = {}) => ({
  ...blankMember(id, 'moderate'),
  ...fields,
});
const ana = member('ana', { isActive: false });
const ben = member('ben', { avoidList: ['palm oil'] });
const cho = member('cho');

describe('the verdict', () => {
  it('covers every active member with Premium, avoid lists included', () => {
    expect(coveredMembers([ana, ben, cho], true)).toEqual([ben, cho]);
    expect(canCoverAnother([ben, cho], true)).toBe(true);
  });

  it('covers the first active member without Premium, and no avoid list', () => {
    expect(coveredMembers([ana, ben, cho], false)).toEqual([
      { ...ben, avoidList: [] },
    ]);
  });
});

describe('the free place', () => {
  it('is open only while nobody is active', () => {
    expect(canCoverAnother([ana], false)).toBe(true);
    expect(canCoverAnother([ana, ben], false)).toBe(false);
  });

  it('can be handed to anyone, and nothing else about them changes', () => {
    expect(handFreePlaceTo(cho, [ana, ben, cho])).toEqual([
      cho,
      { ...ben, isActive: false },
    ]);
    expect(handFreePlaceTo(ana, [ana, cho])).toEqual([
      { ...ana, isActive: true },
      { ...cho, isActive: false },
    ]);
  });
});
