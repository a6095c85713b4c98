import { zodResolver } from '@hookform/resolvers/zod';
import { ALLERGENS } from '@meercart/shared';
import { useEffect, useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MemberDraft } from '../../lib/member-draft';
import { memberFormSchema } from './member-form';

/** A sync may change the member while the form is open. The form follows, so that saving undoes nothing. */
export function useMemberForm(member: MemberDraft) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: useMemo(() => zodResolver(memberFormSchema(t)), [t]),
    values: useMemo(() => ({ ...member, typedTerms: '' }), [member]),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });

  // A field that was edited keeps its edit, which would leave out an allergen that arrives.
  const { getValues, setValue } = form;
  const known = useRef(member.allergens);
  useEffect(() => {
    const arrived = member.allergens.filter(
      (code) => !known.current.includes(code),
    );
    known.current = member.allergens;
    if (arrived.length === 0) return;
    const chosen = [...getValues('allergens'), ...arrived];
    const allergens = ALLERGENS.filter((code) => chosen.includes(code));
    setValue('allergens', allergens, { shouldDirty: true });
  }, [member.allergens, getValues, setValue]);

  return form;
}
