import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@meercart/shared';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { AppScreen } from '../ui/app-screen';
import { IconButton } from '../ui/icon-button';
import { PageMessage } from '../ui/page-message';
import { NoRows } from '../ui/row-list';
import { ScreenHeader } from '../ui/screen-header';
import { TextField } from '../ui/text-field';
import { SearchResults, type SearchRequest } from './search-results';

const TYPING_PAUSE_MS = 300;

export function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [request, setRequest] = useState<SearchRequest | null>(null);
  const askAfterPause = useDebouncedCallback(setRequest, TYPING_PAUSE_MS);

  function askNow(next: SearchRequest | null) {
    askAfterPause.cancel();
    setRequest(next);
  }

  function type(next: string) {
    setText(next);
    if (next.trim() === text.trim()) return;
    const typed = requestFor(next, { submitted: false });
    if (typed) askAfterPause(typed);
    else askNow(null);
  }

  const submit = () => askNow(requestFor(text, { submitted: true }));

  return (
    <AppScreen
      isTab
      isList
      header={
        <>
          <ScreenHeader isTab title={t('search.title')} />
          <TextField
            role="searchbox"
            label={t('search.field')}
            value={text}
            onChangeText={type}
            onSubmitEditing={submit}
            maxLength={MAX_SEARCH_LENGTH}
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
              text !== '' && (
                <IconButton
                  icon={X}
                  label={t('search.clear')}
                  onPress={() => type('')}
                />
              )
            }
          />
        </>
      }
    >
      {request ? (
        <SearchResults request={request} onSubmit={submit} />
      ) : (
        <NoRows>
          <PageMessage
            icon={Search}
            title={t('search.idle.title')}
            body={t('search.idle.body')}
          />
        </NoRows>
      )}
    </AppScreen>
  );
}

function requestFor(
  text: string,
  { submitted }: { submitted: boolean },
): SearchRequest | null {
  const words = text.trim();
  if (words.length < MIN_SEARCH_LENGTH) return null;
  return { by: 'words', words, submitted };
}
