// Searches the catalog by title, description and instructor, with a filter by spoken language.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SpokenLanguage } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { t } = useTranslation(['catalog', 'common']);
  const [searchText, setSearchText] = useState('');
  const [spokenLanguage, setSpokenLanguage] = useState<SpokenLanguage>();

  return (
    <Screen
      header={
        <ScreenHeader>
          <SearchBar onSearch={setSearchText} />
        </ScreenHeader>
      }
    >
      <OfflineBanner detail={t('search.offline')} />
      <View className="z-10 -mb-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 py-2"
        >
          {[undefined, ...Object.values(SpokenLanguage)].map((language) => (
            <Chip
              key={language ?? 'any'}
              label={language ? t(`common:languages.${language}`) : t('search.anyLanguage')}
              isSelected={language === spokenLanguage}
              onPress={() => setSpokenLanguage(language)}
            />
          ))}
        </ScrollView>
      </View>
      {searchText === '' && !spokenLanguage ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            illustration="search"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        </ScrollView>
      ) : (
        <SearchResults
          key={`${spokenLanguage} ${searchText}`}
          searchText={searchText}
          spokenLanguage={spokenLanguage}
          onClearLanguage={() => setSpokenLanguage(undefined)}
        />
      )}
    </Screen>
  );
}
