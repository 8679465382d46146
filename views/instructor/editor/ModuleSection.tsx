// A module's heading and its lessons, which can be dragged into another order.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ModuleDraft } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { moveLesson } from '../../../utils/courseContent';
import { AddLessonRow } from './AddLessonRow';
import { useEditor } from './editorContext';
import { LessonRow } from './LessonRow';
import { ModuleMenu } from './ModuleMenu';
import { SortableList } from './SortableList';

export function ModuleSection({ module, index }: { module: ModuleDraft; index: number }) {
  const { t } = useTranslation('instructor');
  const { isEditable, editCourse } = useEditor();

  return (
    <View className="gap-3 pt-4">
      <SectionHeader
        title={t('module.heading', { number: index + 1, title: module.title })}
        trailing={isEditable && <ModuleMenu module={module} index={index} />}
      />
      <Card>
        <SortableList
          items={module.lessons}
          isEnabled={isEditable}
          renderItem={(lesson) => <LessonRow lesson={lesson} />}
          onMove={(lesson, lessonIndex) =>
            editCourse((previous) =>
              moveLesson(previous, lesson.id, { moduleId: module.id, index: lessonIndex }),
            )
          }
        />
        {isEditable && <AddLessonRow module={module} />}
      </Card>
    </View>
  );
}
