// The courses that match a search text and a spoken language.
import { useTranslation } from 'react-i18next';

import type { SpokenLanguage } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { useFilteredCourses } from '../../hooks/useCourses';
import { CourseList } from './CourseList';

interface SearchResultsProps {
  searchText: string;
  spokenLanguage: SpokenLanguage | undefined;
  onClearLanguage: () => void;
}

export function SearchResults({ searchText, spokenLanguage, onClearLanguage }: SearchResultsProps) {
  const { t } = useTranslation('catalog');
  const query = useFilteredCourses({ query: searchText || undefined, spokenLanguage });

  return (
    <CourseList
      query={query}
      emptyState={
        <EmptyState
          illustration="search"
          tone="info"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
          action={
            spokenLanguage && { label: t('search.clearLanguage'), variant: 'tonal', onPress: onClearLanguage }
          }
        />
      }
    />
  );
}
