// Pays for a course by Mobile Money.
import type { RootScreenProps } from '../../app/routes';
import { useCourse } from '../../hooks/useCourses';
import { CoursePlaceholder } from '../catalog/CoursePlaceholder';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({ route }: RootScreenProps<'Checkout'>) {
  // The price and the open purchase must be current. A course that is unlisted meanwhile stays on
  // screen, because its payment is still honoured.
  const query = useCourse(route.params.courseId, { isAlwaysRefetched: true });
  return query.data ? (
    <CheckoutForm key={query.data.id} course={query.data} />
  ) : (
    <CoursePlaceholder query={query} />
  );
}
