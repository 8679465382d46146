// Five stars with which a buyer sets or changes their rating of a course.
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CourseDetail } from '../../api/generated';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useRateCourse } from '../../hooks/useCourses';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function RatingCard({ course }: { course: CourseDetail }) {
  const { t } = useTranslation('catalog');
  const rateCourse = useRateCourse(course.id);
  const selectedStars = (rateCourse.isPending ? rateCourse.variables : course.ownRating) ?? 0;

  return (
    <Card className="items-center px-3 pb-1 pt-3">
      <Text variant="label" className="text-center" aria-live="polite">
        {t(course.ownRating ? 'rating.thanks' : 'rating.prompt')}
      </Text>
      <View role="radiogroup" className="flex-row">
        {STAR_COUNTS.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={t('rating.stars', { count: stars })}
            aria-checked={stars === selectedStars}
            onPress={() => rateCourse.mutate(stars)}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon name={stars <= selectedStars ? 'star' : 'star-outline'} size={30} color="star" />
          </Pressable>
        ))}
      </View>
      <ErrorNotice error={rateCourse.error} className="mb-2 self-stretch" />
    </Card>
  );
}
