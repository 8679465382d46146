// The search input. It keeps the typed text to itself, and reports it after a pause or on the search key.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchInput } from '../../components/SearchInput';
import { MAX_TITLE_LENGTH } from '../../constants/limits';

const DEBOUNCE_DELAY_MS = 500;

export function SearchBar({ onSearch }: { onSearch: (searchText: string) => void }) {
  const { t } = useTranslation('catalog');
  const [text, setText] = useState('');
  const searchText = text.trim();

  useEffect(() => {
    const timer = setTimeout(() => onSearch(searchText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText, onSearch]);

  return (
    <SearchInput
      autoFocus
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => onSearch(searchText)}
      maxLength={MAX_TITLE_LENGTH}
      placeholder={t('search.placeholder')}
    />
  );
}
