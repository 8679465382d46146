// The sheet that follows a payment from its prompt to its outcome.
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CourseDetail } from '../../api/generated';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Spinner } from '../../components/Spinner';
import { usePurchase } from '../../hooks/usePurchases';
import { getPurchaseState } from '../../utils/purchaseState';
import { PaymentMessage } from './PaymentMessage';
import { PaymentWaiting } from './PaymentWaiting';
import { describePurchase } from './purchasePresentation';

const ILLUSTRATION_SIZE = 96;

interface PaymentSheetProps {
  course: CourseDetail;
  /** Undefined before the first payment and after Retry. */
  purchaseId: string | undefined;
  onRetry: () => void;
}

export function PaymentSheet({ course, purchaseId, onRetry }: PaymentSheetProps) {
  const { t } = useTranslation('checkout');
  const { t: tCommon } = useTranslation();
  const navigation = useNavigation();
  // A notification can open another screen above this one, which the sheet must not cover.
  const isFocused = useIsFocused();
  const { data: purchase, dataUpdatedAt } = usePurchase(purchaseId);
  const isPaid = purchase?.status === 'succeeded';
  const canRetry = !course.isOwned && (purchase?.status === 'failed' || purchase?.status === 'expired');

  // The Player replaces this screen, or is returned to when the checkout was opened from its preview.
  const openPlayer = () => navigation.dispatch(StackActions.popTo('Player', { courseId: course.id }));

  function renderContent() {
    if (course.isOwned && !isPaid) {
      return (
        <>
          <Illustration name="book" size={ILLUSTRATION_SIZE} />
          <PaymentMessage title={t('owned.title')} message={t('owned.message')} />
        </>
      );
    }
    if (!purchase) {
      return (
        <>
          <Spinner size="large" />
          <PaymentMessage title={t('checking.title')} message={t('checking.message')} />
        </>
      );
    }
    if (getPurchaseState(purchase) === 'waiting') {
      return <PaymentWaiting purchase={purchase} receivedAtMs={dataUpdatedAt} />;
    }
    const { illustration, tone, title, message } = describePurchase(purchase, t);
    return (
      <>
        <Illustration name={illustration} tone={tone} size={ILLUSTRATION_SIZE} />
        <PaymentMessage title={title} message={message} />
      </>
    );
  }

  return (
    <BottomSheet
      isVisible={isFocused && (purchaseId !== undefined || course.isOwned)}
      onClose={canRetry ? onRetry : navigation.goBack}
    >
      {renderContent()}
      {(isPaid || course.isOwned) && (
        <Button label={t('startLearning')} icon="play" onPress={openPlayer} className="mt-2" />
      )}
      {canRetry && <Button label={tCommon('actions.retry')} onPress={onRetry} className="mt-2" />}
    </BottomSheet>
  );
}
