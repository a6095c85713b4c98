import {
  ALERT_CODES,
  DIETS,
  FAITHS,
  POLLENS,
  requirementsOf,
  type Profile,
  type Requirement,
} from '@meercart/shared';
import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { Need } from '../../lib/member-draft';
import type { Icon } from '../ui/app-icon';

export const NEED_ICONS: Record<Need, Icon> = {
  faith: BookOpen,
  diet: Leaf,
  allergies: ShieldAlert,
  pollen: Flower2,
};

const GROUPS: { icon: Icon; requirements: readonly Requirement[] }[] = [
  { icon: NEED_ICONS.faith, requirements: FAITHS },
  { icon: NEED_ICONS.diet, requirements: DIETS },
  { icon: NEED_ICONS.allergies, requirements: [...ALERT_CODES, 'lactose'] },
  { icon: Ban, requirements: ['avoid'] },
];

/** All that these members have chosen between them, each thing once. */
export function needLabels(t: TFunction, members: readonly Profile[]) {
  const chosen = new Set(
    members.flatMap((member) => [...requirementsOf(member), ...member.oas]),
  );
  return [
    ...GROUPS.flatMap(({ icon, requirements }) =>
      requirements
        .filter((requirement) => chosen.has(requirement))
        .map((requirement) => ({
          icon,
          label: t(`requirements.${requirement}`),
        })),
    ),
    ...POLLENS.filter((pollen) => chosen.has(pollen)).map((pollen) => ({
      icon: NEED_ICONS.pollen,
      label: t('needs.pollenName', { pollen: t(`pollens.${pollen}`) }),
    })),
  ];
}
