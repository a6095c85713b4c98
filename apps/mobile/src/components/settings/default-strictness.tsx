import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { formatNames } from '../../locales/format-list';
import { saveMember, useMemberStore } from '../../store/member-store';
import { changeSettings, useSettingsStore } from '../../store/settings-store';
import { StrictnessChoices } from '../household/strictness-choices';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';

export function DefaultStrictness() {
  const { t } = useTranslation();
  const strictness = useSettingsStore((settings) => settings.defaultStrictness);
  const members = useMemberStore((store) => store.members);
  const differing = members.filter((one) => one.strictness !== strictness);
  const names = differing.map(({ name }) => name);

  return (
    <Section title={t('settings.strictness.title')}>
      <StrictnessChoices
        value={strictness}
        onChange={(level) => void changeSettings({ defaultStrictness: level })}
      />
      {differing.length > 0 && (
        <Notice
          icon={Users}
          body={t('settings.strictness.differs', {
            names: formatNames(t, names),
          })}
        >
          <AppButton
            size="small"
            variant="raised"
            label={t('settings.strictness.apply')}
            onPress={() =>
              Promise.all(
                differing.map((one) => saveMember({ ...one, strictness })),
              )
            }
          />
        </Notice>
      )}
    </Section>
  );
}
