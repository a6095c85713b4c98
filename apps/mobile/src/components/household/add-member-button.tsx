import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';

export function AddMemberButton({
  variant,
}: {
  variant: 'primary' | 'secondary';
}) {
  const { t } = useTranslation();
  return (
    <AppButton
      variant={variant}
      icon={Plus}
      label={t('household.add')}
      onPress={() => router.navigate('/household/new')}
    />
  );
}
