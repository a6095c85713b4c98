import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../ui/app-button';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { ChipGroup } from '../ui/chip';
import { Tappable } from '../ui/tappable';

const FIRST_SHOWN = 12;
const MORE_SHOWN = 100;

/** Stable between renders, so that a change draws only the terms that it touches. */
type RemoveTerm = (term: string) => void;

interface AvoidTermsProps {
  terms: string[];
  onRemove: RemoveTerm;
}

export function AvoidTerms({ terms, onRemove }: AvoidTermsProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <ChipGroup>
      {terms.slice(0, shown).map((term) => (
        <TermChip key={term} term={term} onRemove={onRemove} />
      ))}
      {terms.length > shown && (
        <AppButton
          size="small"
          variant="quiet"
          label={t('editor.avoid.showMore', { count: terms.length - shown })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </ChipGroup>
  );
}

const TermChip = memo(function TermChip({
  term,
  onRemove,
}: {
  term: string;
  onRemove: RemoveTerm;
}) {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t('editor.avoid.remove', { term })}
      onPress={() => onRemove(term)}
      className="max-w-full flex-row items-center gap-1.5 rounded-notice bg-soft py-2 pl-4 pr-3"
    >
      <AppText variant="label" className="shrink">
        {term}
      </AppText>
      <AppIcon icon={X} tone="muted" size={16} />
    </Tappable>
  );
});
