// Requests another SMS code, and counts down until that is allowed.
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../hooks/useCountdown';
import { formatClock } from '../utils/duration';
import { Button } from './Button';

interface ResendCodeButtonProps {
  /** The time, in milliseconds since the epoch, from which a resend is allowed. */
  resendAtMs: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ resendAtMs, ...buttonProps }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const remainingSec = useCountdown(resendAtMs);
  const label = remainingSec > 0 ? t('code.resendIn', { time: formatClock(remainingSec) }) : t('code.resend');
  return (
    <Button variant="text" size="compact" label={label} isDisabled={remainingSec > 0} {...buttonProps} />
  );
}
