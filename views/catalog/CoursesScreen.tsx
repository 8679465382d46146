// The Courses tab: category chips over the published courses.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '../../api/generated';
import { CategoryFilter } from '../../components/CategoryFilter';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useCatalog } from '../../hooks/useCourses';
import { CourseList } from './CourseList';

export function CoursesScreen() {
  const { t } = useTranslation('catalog');
  const [category, setCategory] = useState<Category>();
  const query = useCatalog(category);

  const emptyAction = category
    ? { label: t('empty.seeAll'), onPress: () => setCategory(undefined) }
    : { label: t('empty.refresh'), onPress: () => void query.refetch(), isBusy: query.isFetching };

  return (
    <View className="flex-1 bg-background">
      {query.data && <OfflineBanner />}
      <View className="z-10 -mb-2">
        <CategoryFilter value={category} onChange={setCategory} />
      </View>
      <CourseList
        // Each category starts at the top.
        key={category}
        query={query}
        hasFeaturedCard
        emptyState={
          <EmptyState
            illustration={category ?? 'seedling'}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ ...emptyAction, variant: 'tonal' }}
          />
        }
      />
    </View>
  );
}
