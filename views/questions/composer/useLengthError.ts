// The error of a message that is over the length limit. The text itself is never cut.
import { useTranslation } from 'react-i18next';

import { MAX_MESSAGE_LENGTH } from '../../../constants/limits';
import { formatCount } from '../../../utils/numbers';
import { countCharacters } from '../../../utils/text';

export function useLengthError(text: string): string | undefined {
  const { t } = useTranslation('errors');
  if (countCharacters(text.trim()) <= MAX_MESSAGE_LENGTH) return undefined;
  return t('fields.too_long', { limit: formatCount(MAX_MESSAGE_LENGTH) });
}
