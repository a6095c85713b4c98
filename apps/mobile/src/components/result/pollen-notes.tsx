import Flower2 from 'lucide-react-native/icons/flower-2';
import { useTranslation } from 'react-i18next';
import type { HouseholdCheck } from '../../lib/household-check';
import { formatList } from '../../locales/format-list';
import { Notice } from '../ui/notice';
import { capitalised } from './finding-words';

export function PollenNotes({ check }: { check: HouseholdCheck }) {
  const { t } = useTranslation();
  const title = check.household.covered.length > 1 ? 'titleFor' : 'title';
  return check.pollenNotes.map(({ member, pollen, foods }) => (
    <Notice
      key={`${member.id} ${pollen}`}
      icon={Flower2}
      title={t(`result.pollen.${title}`, {
        pollen: t(`pollens.${pollen}`),
        name: member.name,
      })}
      body={t('result.pollen.body', {
        foods: capitalised(formatList(t, foods)),
      })}
    />
  ));
}
