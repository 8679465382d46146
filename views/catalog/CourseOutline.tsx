// The modules and lessons of a course as one recycling list, below a header that scrolls with them.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import type { CourseDetail, Lesson, Module } from '../../api/generated';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getIsOffline } from '../../stores/connectivityStore';
import { showToast } from '../../stores/toastStore';
import { isLessonLocked } from '../../utils/lessonProgress';
import { LessonRow } from './LessonRow';
import { ModuleHeader } from './ModuleHeader';

type OutlineRow =
  | { type: 'module'; id: string; module: Module; moduleNumber: number }
  | { type: 'lesson'; id: string; lesson: Lesson; isFirst: boolean; isLast: boolean };

function buildRows(modules: Module[]): OutlineRow[] {
  return modules.flatMap((module, moduleIndex): OutlineRow[] => [
    { type: 'module', id: module.id, module, moduleNumber: moduleIndex + 1 },
    ...module.lessons.map((lesson, lessonIndex) => ({
      type: 'lesson' as const,
      id: lesson.id,
      lesson,
      isFirst: lessonIndex === 0,
      isLast: lessonIndex === module.lessons.length - 1,
    })),
  ]);
}

interface CourseOutlineProps {
  course: CourseDetail;
  currentLessonId?: string;
  header: ReactElement;
  footer?: ReactElement;
  onSelectLesson: (lessonId: string) => void;
  onRefresh: () => Promise<unknown>;
  onScroll?: FlashListProps<OutlineRow>['onScroll'];
}

export function CourseOutline({
  course,
  currentLessonId,
  header,
  footer,
  onSelectLesson,
  onRefresh,
  onScroll,
}: CourseOutlineProps) {
  const { t } = useTranslation(['errors', 'common']);
  const rows = useMemo(() => buildRows(course.modules), [course.modules]);
  const refreshProps = usePullToRefresh(onRefresh);

  function openLesson(lesson: Lesson) {
    if (isLessonLocked(course, lesson)) showToast(t('codes.not_entitled'), 'info');
    else if (getIsOffline()) showToast(t('common:states.offline'), 'info');
    else onSelectLesson(lesson.id);
  }

  function renderRow({ item: row }: { item: OutlineRow }) {
    if (row.type === 'module') {
      return (
        <ModuleHeader module={row.module} moduleNumber={row.moduleNumber} hasProgress={course.isOwned} />
      );
    }
    const edgeClasses = `${row.isFirst ? 'rounded-t-card border-t' : ''} ${row.isLast ? 'rounded-b-card' : ''}`;
    return (
      <View className={`mx-4 overflow-hidden border-x border-b border-outline bg-surface ${edgeClasses}`}>
        <LessonRow
          lesson={row.lesson}
          canPlayAll={course.canPlayAll}
          isCurrent={row.id === currentLessonId}
          onPress={() => openLesson(row.lesson)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      onScroll={onScroll}
      ListHeaderComponent={header}
      ListFooterComponent={<View className="p-4">{footer}</View>}
    />
  );
}
