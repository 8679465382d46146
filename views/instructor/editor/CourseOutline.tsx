// The editor's scrolling content. Only the modules near the viewport are rendered.
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { type Refetch, usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { listLessons } from '../../../utils/courseContent';
import { EmptySection } from '../common/EmptySection';
import { AddModuleButton } from './AddModuleButton';
import { CourseActions } from './CourseActions';
import { CourseDetailsCard } from './CourseDetailsCard';
import { useEditor } from './editorContext';
import { ModuleSection } from './ModuleSection';
import { ReviewNotice } from './ReviewNotice';
import { SaveRefusalNotice } from './SaveRefusalNotice';

const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN };

export function CourseOutline({ onRefresh }: { onRefresh: Refetch }) {
  const { t } = useTranslation('instructor');
  const { content, isEditable } = useEditor();
  const refreshProps = usePullToRefresh(onRefresh);

  const header = (
    <View className="gap-3 pt-2">
      <SaveRefusalNotice />
      <ReviewNotice />
      <CourseDetailsCard />
    </View>
  );
  const footer = (
    <View className="gap-3 pb-6 pt-3">
      {content.modules.length === 0 && <EmptySection illustration="book" message={t('editor.noModules')} />}
      {listLessons(content).length === 1 && <Notice tone="warning" message={t('editor.onlyLessonWarning')} />}
      {isEditable && <AddModuleButton />}
      <CourseActions />
    </View>
  );
  return (
    <FlashList
      data={content.modules}
      keyExtractor={(module) => module.id}
      // The key stops a recycled cell from carrying one module's sheets and typed title to another.
      renderItem={({ item, index }) => <ModuleSection key={item.id} module={item} index={index} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}
