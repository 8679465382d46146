// Opens the checkout of a course, or returns to the payment that awaits approval.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CourseDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../stores/connectivityStore';
import { formatUgx } from '../../utils/numbers';
import { joinMetadata } from '../../utils/text';

export function BuyButton({ course }: { course: CourseDetail }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <Button
      label={
        course.openPurchaseId
          ? t('detail.finishPayment')
          : joinMetadata(t('detail.buy'), formatUgx(course.priceUgx))
      }
      isDisabled={isOffline}
      onPress={() => navigation.navigate('Checkout', { courseId: course.id })}
    />
  );
}
