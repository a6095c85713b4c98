import { readLabel, type LabelReading } from '@meercart/screening';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/app-text';
import { ChipGroup } from '../ui/chip';
import { LiveText } from '../ui/live-text';
import { Tappable } from '../ui/tappable';

const MOST_SHOWN = 8;

interface ReadingNotesProps {
  text: string;
  onPickWords: (words: string) => void;
}

/** What stands between this text and a verdict, while the shopper can still mend it. */
export const ReadingNotes = memo(function ReadingNotes({
  text,
  onPickWords,
}: ReadingNotesProps) {
  const { t } = useTranslation();
  const reading = readLabel(text);
  const { problem, ingredients, unread } = reading;
  // The form says when a text is missing or too long.
  if (!text.trim() || problem === 'too_long') return null;
  return (
    <View className="gap-2">
      {problem && (
        <LiveText variant="detail" tone="doubt">
          {t(`capture.text.problems.${problem}`)}
        </LiveText>
      )}
      {unread.length > 0 && problem !== 'unsupported_language' && (
        <UnreadWords reading={reading} onPickWords={onPickWords} />
      )}
      {unread.length === 0 && !problem && (
        <LiveText variant="detail" tone="muted">
          {t('capture.text.allRead', { count: ingredients.length })}
        </LiveText>
      )}
    </View>
  );
});

function UnreadWords({
  reading: { text, unread },
  onPickWords,
}: Pick<ReadingNotesProps, 'onPickWords'> & { reading: LabelReading }) {
  const { t } = useTranslation();
  const all = [
    ...new Set(unread.map(({ start, end }) => text.slice(start, end))),
  ];
  return (
    <>
      <LiveText variant="detail" tone="doubt">
        {t('capture.text.unread', { count: all.length })}
      </LiveText>
      <ChipGroup>
        {all.slice(0, MOST_SHOWN).map((words) => (
          <Tappable
            key={words}
            label={t('capture.text.correct', { words })}
            onPress={() => onPickWords(words)}
            className="max-w-full items-center justify-center rounded-full bg-doubtSoft px-4 py-2"
          >
            <AppText variant="label" tone="doubt" numberOfLines={1}>
              {words.replace(/\s+/g, ' ')}
            </AppText>
          </Tappable>
        ))}
        {all.length > MOST_SHOWN && (
          <AppText variant="detail" tone="muted" className="self-center">
            {t('capture.text.moreUnread', { count: all.length - MOST_SHOWN })}
          </AppText>
        )}
      </ChipGroup>
    </>
  );
}
