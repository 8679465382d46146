// Asks the payer to approve the prompt, and counts down. Only the server says that a purchase has expired.
import { useTranslation } from 'react-i18next';

import type { Purchase } from '../../api/generated';
import { Notice } from '../../components/Notice';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOffline } from '../../stores/connectivityStore';
import { formatUgx } from '../../utils/numbers';
import { formatPhone } from '../../utils/phone';
import { CountdownRing } from './CountdownRing';
import { PaymentMessage } from './PaymentMessage';

export function PaymentWaiting({ purchase, receivedAtMs }: { purchase: Purchase; receivedAtMs: number }) {
  const { t } = useTranslation(['checkout', 'common']);
  const isOffline = useIsOffline();
  const remainingSec = useCountdown(receivedAtMs + purchase.expiresInSec * 1000);
  const phase = remainingSec > 0 ? 'waiting' : 'checking';

  return (
    <>
      <CountdownRing remainingSec={remainingSec} />
      <PaymentMessage
        title={t(`${phase}.title`)}
        message={t(`${phase}.message`, {
          phone: formatPhone(purchase.payerPhone),
          amount: formatUgx(purchase.amountUgx),
        })}
      />
      {isOffline ? (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('common:states.offline')}
          message={t(`${phase}.offline`)}
        />
      ) : (
        <Notice tone="neutral" icon="shield-checkmark" message={t(`${phase}.safeToLeave`)} />
      )}
    </>
  );
}
