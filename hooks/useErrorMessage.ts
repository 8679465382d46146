// `getErrorMessage` for components, which must render again when the language changes.
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessages';

export function useErrorMessage(): typeof getErrorMessage {
  useTranslation('errors');
  return getErrorMessage;
}
