import {
  ALLERGENS,
  DIETS,
  EU_EXTRA_ALLERGENS,
  FAITHS,
  POLLENS,
  US_ALLERGENS,
  type AllergenCode,
} from '@meercart/shared';
import type { ComponentType } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled, type MemberDraft, type Need } from '../../lib/member-draft';
import { AppText } from '../ui/app-text';
import { Choices, type Choice, type ChoicesProps } from '../ui/choices';
import { ToggleRow } from '../ui/toggle';

type Look = Pick<ChoicesProps, 'look'>;

const FIELDS: Record<Need, ComponentType<Look>> = {
  faith: FaithFields,
  diet: DietField,
  allergies: AllergyFields,
  pollen: PollenField,
};

/** One need's choices, bound to the member form around it: the editor's or onboarding's. */
export function NeedFields({ need, ...look }: Look & { need: Need }) {
  const Fields = FIELDS[need];
  return (
    <View className="gap-3">
      <Fields {...look} />
    </View>
  );
}

function useMemberField<Name extends FieldPath<MemberDraft>>(name: Name) {
  return useController<MemberDraft, Name>({ name }).field;
}

function FaithFields(look: Look) {
  const { t } = useTranslation();
  const faiths = useMemberField('faith');
  const certifiedOnly = useMemberField('certifiedOnly');
  return (
    <>
      <Choices
        {...look}
        role="checkbox"
        label={t('needs.faith.name')}
        choices={FAITHS.map((faith) => ({
          label: t(`requirements.${faith}`),
          detail: t(`needs.details.${faith}`),
          isChosen: faiths.value.includes(faith),
          onPress: () => faiths.onChange(toggled(FAITHS, faiths.value, faith)),
        }))}
      />
      {faiths.value.length > 0 && (
        <ToggleRow
          title={t('needs.certifiedOnly')}
          detail={t('needs.certifiedOnlyDetail')}
          isOn={certifiedOnly.value}
          onChange={certifiedOnly.onChange}
        />
      )}
    </>
  );
}

function DietField({ look = 'chips' }: Look) {
  const { t } = useTranslation();
  const { value, onChange } = useMemberField('diet');
  const diets = DIETS.map((diet) => ({
    label: t(`requirements.${diet}`),
    detail: t(`needs.details.${diet}`),
    isChosen: value === diet,
    onPress: () => onChange(diet),
  }));
  const none = {
    label: t('needs.noDiet'),
    isChosen: value === 'none',
    onPress: () => onChange('none'),
  };
  return (
    <Choices
      look={look}
      role="radio"
      label={t('needs.diet.name')}
      // Cards are for someone who has just said that they follow a diet.
      choices={look === 'cards' ? diets : [none, ...diets]}
    />
  );
}

function AllergyFields() {
  const { t } = useTranslation();
  const allergens = useMemberField('allergens');
  const gluten = useMemberField('glutenCeliac');
  const lactose = useMemberField('lactose');

  const allergenChoice = (code: AllergenCode): Choice => ({
    label: t(`requirements.${code}`),
    isChosen: allergens.value.includes(code),
    onPress: () =>
      allergens.onChange(toggled(ALLERGENS, allergens.value, code)),
  });
  const flagChoice = (
    label: string,
    flag: typeof gluten | typeof lactose,
  ): Choice => ({
    label,
    isChosen: flag.value,
    onPress: () => flag.onChange(!flag.value),
  });
  const groups = [
    {
      label: t('needs.usAllergens'),
      choices: US_ALLERGENS.map(allergenChoice),
    },
    {
      label: t('needs.euAllergens'),
      choices: EU_EXTRA_ALLERGENS.map(allergenChoice),
    },
    {
      label: t('needs.glutenAndLactose'),
      choices: [
        flagChoice(t('needs.gluten'), gluten),
        flagChoice(t('requirements.lactose'), lactose),
      ],
    },
  ];

  return groups.map((group) => (
    <View key={group.label} className="gap-2 pb-1">
      <AppText variant="label" tone="muted">
        {group.label}
      </AppText>
      <Choices role="checkbox" {...group} />
    </View>
  ));
}

function PollenField(look: Look) {
  const { t } = useTranslation();
  const { value, onChange } = useMemberField('oas');
  return (
    <>
      <Choices
        {...look}
        role="checkbox"
        label={t('needs.pollen.name')}
        choices={POLLENS.map((pollen) => ({
          label: t(`pollens.${pollen}`),
          detail: t(`needs.details.${pollen}`),
          isChosen: value.includes(pollen),
          onPress: () => onChange(toggled(POLLENS, value, pollen)),
        }))}
      />
      <AppText variant="detail" tone="muted">
        {t('needs.pollenHint')}
      </AppText>
    </>
  );
}
