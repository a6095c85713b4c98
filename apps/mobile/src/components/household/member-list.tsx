import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { statusOf } from '../../lib/member-status';
import { useEntitlementStore } from '../../store/entitlement-store';
import { useHousehold } from '../../store/household-store';
import { Notice } from '../ui/notice';
import { PageMessage } from '../ui/page-message';
import { Rows } from '../ui/rows';
import { MemberRow } from './member-row';
import { NEED_ICONS } from './need-labels';

export function MemberList() {
  const { t } = useTranslation();
  const household = useHousehold();
  const { isPremium } = useEntitlementStore();
  if (household.members.length === 0) {
    return (
      <PageMessage
        icon={Users}
        title={t('household.empty.title')}
        body={t('household.empty.body')}
      />
    );
  }
  return (
    <>
      <Rows>
        {household.members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            status={statusOf(member, household)}
          />
        ))}
      </Rows>
      <Notice
        icon={NEED_ICONS.allergies}
        body={t(isPremium ? 'household.premiumHint' : 'household.freeHint')}
      />
    </>
  );
}
