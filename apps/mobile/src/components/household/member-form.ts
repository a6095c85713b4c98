import {
  MAX_AVOID_TERM_LENGTH,
  MAX_AVOID_TERMS,
  MAX_MEMBER_NAME_LENGTH,
  profileSchema,
} from '@meercart/shared';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { addAvoidTerms, type AvoidListEdit } from '../../lib/avoid-terms';
import type { MemberDraft } from '../../lib/member-draft';

const QUOTED_LENGTH = 20;

export interface MemberForm extends MemberDraft {
  /** Avoid terms that are typed but not yet added. Saving adds them. */
  typedTerms: string;
}

export function memberFormSchema(
  t: TFunction,
): z.ZodType<MemberDraft, MemberForm> {
  const most = MAX_MEMBER_NAME_LENGTH;
  return profileSchema
    .omit({ updatedAt: true })
    .extend({
      name: z
        .string()
        .trim()
        .min(1, t('editor.nameMissing'))
        .max(most, t('editor.nameTooLong', { most })),
      certifiedOnly: z.boolean(),
      typedTerms: z.string(),
    })
    .transform(({ typedTerms, ...member }, context) => {
      const edit = addAvoidTerms(member.avoidList, typedTerms);
      if (edit.outcome === 'added') return { ...member, avoidList: edit.terms };
      const message = refusalOf(t, edit);
      context.addIssue({ code: 'custom', path: ['typedTerms'], message });
      return z.NEVER;
    });
}

export function refusalOf(
  t: TFunction,
  edit: Exclude<AvoidListEdit, { outcome: 'added' }>,
): string {
  return edit.outcome === 'tooMany'
    ? t('editor.avoid.tooMany', { total: edit.total, most: MAX_AVOID_TERMS })
    : t('editor.avoid.tooLong', {
        start: edit.term.slice(0, QUOTED_LENGTH),
        most: MAX_AVOID_TERM_LENGTH,
      });
}
