// One course: picture, description, instructor and outline, above Buy or Continue.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../app/routes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useCourse } from '../../hooks/useCourses';
import { CourseActions } from './CourseActions';
import { CourseCover, COVER_HEIGHT } from './CourseCover';
import { CourseOutline } from './CourseOutline';
import { CourseOverview } from './CourseOverview';
import { CoursePlaceholder, isCourseUnavailable } from './CoursePlaceholder';
import { CourseTopBar } from './CourseTopBar';
import { RatingCard } from './RatingCard';

const TOP_BAR_HEIGHT = 56;

export function CourseDetailScreen({ navigation, route }: RootScreenProps<'CourseDetail'>) {
  const { t } = useTranslation('catalog');
  const query = useCourse(route.params.courseId);
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const course = query.data;
  if (!course || isCourseUnavailable(query)) return <CoursePlaceholder query={query} />;

  const playLesson = (lessonId: string) =>
    navigation.navigate('Player', { courseId: course.id, lessonId, shouldPlay: true });

  return (
    <Screen hasTopInset={false} footer={<CourseActions course={course} />}>
      <CourseTopBar course={course} isSolid={isCoverHidden} />
      <CourseOutline
        course={course}
        onSelectLesson={playLesson}
        onRefresh={query.refetch}
        onScroll={(event) =>
          setIsCoverHidden(event.nativeEvent.contentOffset.y > COVER_HEIGHT - TOP_BAR_HEIGHT)
        }
        header={
          <>
            <CourseCover course={course} onSelectLesson={playLesson} />
            <CourseOverview course={course} />
          </>
        }
        footer={course.isOwned ? <RatingCard course={course} /> : undefined}
      />
      <OfflineBanner detail={t(course.canPlayAll ? 'detail.offlinePlay' : 'detail.offlineBuy')} />
    </Screen>
  );
}
