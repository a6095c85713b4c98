import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addAvoidTerms } from '../../lib/avoid-terms';
import { useEntitlementStore } from '../../store/entitlement-store';
import { withPremium } from '../paywall/gates';
import { AppText } from '../ui/app-text';
import { FormTextField } from '../ui/form-text-field';
import { IconButton } from '../ui/icon-button';
import { LinkRow } from '../ui/link-row';
import { AvoidTerms } from './avoid-terms';
import { refusalOf, type MemberForm } from './member-form';

const AS_AN_EDIT = { shouldDirty: true };

export function AvoidListField() {
  const { t } = useTranslation();
  const { isPremium } = useEntitlementStore();
  const { control, getValues, setValue } = useFormContext<MemberForm>();
  const terms = useWatch({ control, name: 'avoidList' });
  const [wasJustUnlocked, setWasJustUnlocked] = useState(false);

  const removeTerm = useCallback(
    (removed: string) => {
      const rest = getValues('avoidList').filter((term) => term !== removed);
      setValue('avoidList', rest, AS_AN_EDIT);
    },
    [getValues, setValue],
  );

  return (
    <>
      {isPremium ? (
        <TermEntry key={String(wasJustUnlocked)} autoFocus={wasJustUnlocked} />
      ) : (
        <LinkRow
          title={t('editor.avoid.locked')}
          detail={t('editor.avoid.lockedDetail')}
          trailingIcon={Lock}
          onPress={() =>
            withPremium('avoidList', () => setWasJustUnlocked(true))
          }
        />
      )}
      {terms.length > 0 && <AvoidTerms terms={terms} onRemove={removeTerm} />}
      {terms.length > 0 && !isPremium && (
        <AppText variant="detail" tone="muted">
          {t('editor.avoid.kept')}
        </AppText>
      )}
    </>
  );
}

function TermEntry({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const { control, getValues, setValue, setError, clearErrors } =
    useFormContext<MemberForm>();

  function addTyped() {
    const edit = addAvoidTerms(...getValues(['avoidList', 'typedTerms']));
    if (edit.outcome !== 'added') {
      return setError('typedTerms', { message: refusalOf(t, edit) });
    }
    setValue('avoidList', edit.terms, AS_AN_EDIT);
    setValue('typedTerms', '', AS_AN_EDIT);
    clearErrors('typedTerms');
  }

  return (
    <FormTextField
      // A single line would run a pasted list's lines together.
      multiline
      control={control}
      name="typedTerms"
      label={t('editor.avoid.field')}
      placeholder={t('editor.avoid.example')}
      hint={t('editor.avoid.hint')}
      autoCapitalize="none"
      autoFocus={autoFocus}
      className="max-h-40"
      trailing={
        <IconButton
          variant="solid"
          icon={Plus}
          label={t('editor.avoid.add')}
          onPress={addTyped}
        />
      }
    />
  );
}
