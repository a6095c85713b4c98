export const shell = {
  tabs: { home: 'Home', search: 'Search', history: 'History', saved: 'Saved' },
  crash: {
    title: 'Something went wrong',
    body: 'This screen couldn’t be shown. Your household and your products are untouched.',
  },
  notFound: {
    title: 'This page isn’t here',
    body: 'The link may be old, or what it led to may have been removed.',
  },
  storage: {
    unavailableTitle: 'Couldn’t open your data',
    unavailableBody:
      'The phone’s storage didn’t answer. Nothing has been changed.',
    unsavedTitle: 'Your last changes aren’t saved',
    unsavedBody:
      'The phone may be out of space. Free some up and retry before you close Meercart.',
    damagedTitle_one: 'A stored record couldn’t be opened',
    damagedTitle_other: '{{count}} stored records couldn’t be opened',
    damagedBody: 'We set aside {{subjects}}. Everything else is as it was.',
    damagedMemberBody:
      'A member’s profile is damaged, so nothing gets a pass. Add them again if they’re missing, then dismiss this.',
    openHousehold: 'Open household',
    subjects: {
      member: 'a household member',
      product: 'a product',
      barcode: 'an attached barcode',
      cache: 'a list of recent lookups',
      capture: 'an unfinished label',
      history: 'part of your history',
      saved: 'a saved product',
      settings: 'your settings',
      quota: 'today’s count of checks',
      entitlement: 'your Premium status',
      account: 'your sync status',
      roadmap: 'the roadmap’s counts',
      installation: 'your roadmap votes',
    },
  },
};
