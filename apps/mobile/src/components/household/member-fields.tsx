import Ban from 'lucide-react-native/icons/ban';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NEEDS } from '../../lib/member-draft';
import { AppIcon, type Icon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { FormTextField } from '../ui/form-text-field';
import { AvoidListField } from './avoid-list-field';
import type { MemberForm } from './member-form';
import { NeedFields } from './need-fields';
import { NEED_ICONS } from './need-labels';
import { StrictnessChoices } from './strictness-choices';

export function MemberFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<MemberForm>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {NEEDS.map((need) => (
        <FieldGroup
          key={need}
          icon={NEED_ICONS[need]}
          title={t(`needs.${need}.name`)}
        >
          <NeedFields need={need} />
        </FieldGroup>
      ))}
      <FieldGroup icon={SlidersHorizontal} title={t('strictness.name')}>
        <Controller
          control={control}
          name="strictness"
          render={({ field: { value, onChange } }) => (
            <StrictnessChoices value={value} onChange={onChange} />
          )}
        />
      </FieldGroup>
      <FieldGroup icon={Ban} title={t('requirements.avoid')}>
        <AvoidListField />
      </FieldGroup>
    </>
  );
}

interface FieldGroupProps {
  icon: Icon;
  title: string;
  children: ReactNode;
}

function FieldGroup({ icon, title, children }: FieldGroupProps) {
  return (
    <View className="gap-3 border-t border-divider pt-5">
      <View className="flex-row items-center gap-2.5">
        <AppIcon icon={icon} size={20} />
        <AppText role="heading" variant="lead" className="flex-1">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
