import type { RoadmapItem } from '@meercart/shared';

export const roadmap = {
  title: 'Roadmap',
  heading: 'What should we build next?',
  body: 'One vote for each idea. No account needed.',
  vote: 'Vote',
  voted: 'Voted',
  voteFor: 'Vote for {{title}}',
  votedFor: 'Voted for {{title}}',
  votes_zero: 'No votes yet',
  votes_one: '{{count}} vote',
  votes_other: '{{count, number}} votes',
  sending: 'Sending your vote…',
  waiting: 'Your vote is waiting to be sent',
  failedTitle: 'Couldn’t update the votes',
  failedBody: 'You can still vote. We’ll send it when you’re back online.',
  items: {
    recall_alerts: {
      title: 'Recall alerts',
      detail: 'Hear when a saved product is recalled over an allergen.',
    },
    recipe_changes: {
      title: 'Recipe change alerts',
      detail: 'Get a notification when a saved product’s ingredients change.',
    },
    shopping_list: {
      title: 'Shared shopping list',
      detail: 'One list of checked products for the whole household.',
    },
    offline_catalogue: {
      title: 'Scanning with no signal',
      detail: 'Download common products for shops with poor reception.',
    },
    more_diets: {
      title: 'More diets and faiths',
      detail: 'Jain, Hindu, low FODMAP and alpha-gal.',
    },
    restaurant_menus: {
      title: 'Restaurant menus',
      detail: 'Check dishes against a chain’s allergen tables.',
    },
  } satisfies Record<RoadmapItem, { title: string; detail: string }>,
};
