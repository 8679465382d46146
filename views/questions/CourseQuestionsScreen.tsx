// The questions that the user asked in one course. Ask question works offline too.
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AskedThreadList } from './list/AskedThreadList';

export function CourseQuestionsScreen({ navigation, route }: RootScreenProps<'CourseQuestions'>) {
  const { t } = useTranslation('questions');
  const { courseId, courseTitle } = route.params;
  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={courseTitle} />}
      footer={
        <Button
          label={t('ask')}
          icon="chatbubble-ellipses"
          onPress={() => navigation.navigate('NewQuestion', { courseId, courseTitle })}
        />
      }
    >
      <AskedThreadList
        courseId={courseId}
        emptyState={
          <EmptyState
            illustration="chat"
            title={t('list.emptyTitle')}
            message={t('list.courseEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
