// The payer's number and network, and the request that sends their payment prompt.
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import { hasErrorCode, isTransientError } from '../../api/apiError';
import { setFormErrors } from '../../api/errorMessages';
import { type CourseDetail, Network } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useCreatePurchase } from '../../hooks/usePurchases';
import { createChoiceSchema, phoneSchema } from '../../utils/formSchemas';
import { formatPhoneForInput, guessNetwork, parsePhone } from '../../utils/phone';

const checkoutSchema = z.object({ network: createChoiceSchema(Network), payerPhone: phoneSchema });

export function useCheckoutForm(course: CourseDetail) {
  const { t } = useTranslation('checkout');
  const user = useCurrentUser();
  const createPurchase = useCreatePurchase();
  // A payment with no known outcome may have sent its prompt, so repeating it repeats its key.
  const [idempotencyKeys] = useState(() => new Map<string, string>());
  const form = useForm({
    resolver: zodResolver(checkoutSchema),
    defaultValues: {
      network: guessNetwork(user.phone) ?? Network.MTN,
      payerPhone: formatPhoneForInput(user.phone),
    },
  });

  function preselectNetwork(phoneText: string) {
    const result = parsePhone(phoneText);
    const network = 'phone' in result ? guessNetwork(result.phone) : undefined;
    // Numbers move between networks, so the user's own choice stands.
    if (network && !form.getFieldState('network').isTouched) form.setValue('network', network);
  }

  function getIdempotencyKey(payment: object): string {
    const serializedPayment = JSON.stringify(payment);
    const idempotencyKey = idempotencyKeys.get(serializedPayment) ?? randomUUID();
    idempotencyKeys.set(serializedPayment, idempotencyKey);
    return idempotencyKey;
  }

  function handleError(error: Error) {
    if (hasErrorCode(error, 'no_response', 'service_unavailable', 'internal')) {
      form.setError('root', { message: t('unconfirmed') });
      return;
    }
    if (!isTransientError(error)) idempotencyKeys.clear();
    setFormErrors(form, error);
  }

  /** Call once the outcome is known. The next Pay then sends a new prompt. */
  function resetPayment() {
    idempotencyKeys.clear();
    createPurchase.reset();
    form.clearErrors();
  }

  const submitPayment = form.handleSubmit((payer) => {
    const payment = { ...payer, courseId: course.id, amountUgx: course.priceUgx };
    Keyboard.dismiss();
    createPurchase.mutate(
      { ...payment, idempotencyKey: getIdempotencyKey(payment) },
      { onError: handleError },
    );
  });

  return {
    form,
    preselectNetwork,
    submitPayment,
    resetPayment,
    isSubmitting: createPurchase.isPending,
    createdPurchaseId: createPurchase.data?.id,
  };
}
