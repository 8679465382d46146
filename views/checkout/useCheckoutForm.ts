// The payer's number and network, and the request that sends their payment prompt.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { setFormErrors } from '../../api/errorMessages';
import { type CourseDetail, Network } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useCreatePurchase } from '../../hooks/usePurchases';
import { createChoiceSchema, phoneSchema } from '../../utils/formSchemas';
import { formatPhoneForInput, guessNetwork, parsePhone } from '../../utils/phone';

const checkoutSchema = z.object({ network: createChoiceSchema(Network), payerPhone: phoneSchema });

export function useCheckoutForm(course: CourseDetail) {
  const user = useCurrentUser();
  const createPurchase = useCreatePurchase();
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

  const submitPayment = form.handleSubmit((payer) =>
    createPurchase.mutate(
      { ...payer, courseId: course.id, amountUgx: course.priceUgx },
      { onError: (error) => setFormErrors(form, error) },
    ),
  );

  return { form, preselectNetwork, submitPayment, isSubmitting: createPurchase.isPending };
}
