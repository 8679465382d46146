// The order, the network and the payer's number, above Pay.
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CourseDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormErrorNotice } from '../../components/FormErrorNotice';
import { FormScreen } from '../../components/FormScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PhoneField } from '../../components/PhoneField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsOffline } from '../../stores/connectivityStore';
import { watchPurchase } from '../../stores/watchedPurchaseStore';
import { formatUgx } from '../../utils/numbers';
import { NetworkPicker } from './NetworkPicker';
import { OrderSummary } from './OrderSummary';
import { PaymentSheet } from './PaymentSheet';
import { useCheckoutForm } from './useCheckoutForm';

/** Keeps the course's open purchase after it has closed, until Retry dismisses its outcome. */
function useShownPurchase(openPurchaseId: string | undefined, createdPurchaseId: string | undefined) {
  // A purchase that was settled before its response is never the course's open one.
  const latestPurchaseId = createdPurchaseId ?? openPurchaseId;
  const [shownPurchase, setShownPurchase] = useState({ id: latestPurchaseId, isDismissed: false });
  if (latestPurchaseId !== undefined && latestPurchaseId !== shownPurchase.id) {
    setShownPurchase({ id: latestPurchaseId, isDismissed: false });
  }

  // After a lost response, the course is where the app first learns of the purchase.
  useEffect(() => {
    if (openPurchaseId !== undefined) watchPurchase(openPurchaseId);
  }, [openPurchaseId]);

  return {
    purchaseId: shownPurchase.isDismissed ? undefined : shownPurchase.id,
    dismissPurchase: () => setShownPurchase({ ...shownPurchase, isDismissed: true }),
  };
}

export function CheckoutForm({ course }: { course: CourseDetail }) {
  const { t } = useTranslation(['checkout', 'catalog']);
  const isOffline = useIsOffline();
  const { form, preselectNetwork, submitPayment, resetPayment, isSubmitting, createdPurchaseId } =
    useCheckoutForm(course);
  const { purchaseId, dismissPurchase } = useShownPurchase(course.openPurchaseId, createdPurchaseId);

  function returnToForm() {
    resetPayment();
    dismissPurchase();
  }

  return (
    <>
      <FormScreen
        header={
          <>
            <ScreenHeader title={t('title')} />
            <OfflineBanner detail={t('catalog:detail.offlineBuy')} />
          </>
        }
        footer={
          <>
            <FormErrorNotice control={form.control} />
            <Button
              label={t('pay', { amount: formatUgx(course.priceUgx) })}
              isBusy={isSubmitting}
              isDisabled={isOffline}
              onPress={submitPayment}
            />
          </>
        }
      >
        <OrderSummary course={course} />
        <Field label={t('payWith')}>
          <Controller
            control={form.control}
            name="network"
            render={({ field }) => (
              <NetworkPicker
                value={field.value}
                onChange={(network) => form.setValue('network', network, { shouldTouch: true })}
              />
            )}
          />
        </Field>
        <PhoneField
          control={form.control}
          name="payerPhone"
          label={t('payerPhone')}
          hint={t('payerPhoneHint')}
          onChangeText={preselectNetwork}
        />
      </FormScreen>
      <PaymentSheet course={course} purchaseId={purchaseId} onRetry={returnToForm} />
    </>
  );
}
