// The My Library tab: the courses that the user has bought.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenCatalog } from '../catalog/useOpenCatalog';
import { LibraryCard } from './LibraryCard';

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const openCatalog = useOpenCatalog();
  const query = useLibrary();

  return (
    <View className="flex-1 bg-background">
      <PagedList
        query={query}
        keyExtractor={(course) => course.id}
        renderItem={({ item }) => <LibraryCard course={item} />}
        emptyState={
          <EmptyState
            illustration="book"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: openCatalog,
            }}
          />
        }
      />
    </View>
  );
}
