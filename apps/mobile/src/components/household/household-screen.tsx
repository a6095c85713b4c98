import { useTranslation } from 'react-i18next';
import { AppScreen } from '../ui/app-screen';
import { ScreenHeader } from '../ui/screen-header';
import { AddMemberButton } from './add-member-button';
import { MemberList } from './member-list';

export function HouseholdScreen() {
  const { t } = useTranslation();
  return (
    <AppScreen
      header={<ScreenHeader title={t('household.title')} />}
      footer={<AddMemberButton variant="primary" />}
    >
      <MemberList />
    </AppScreen>
  );
}
