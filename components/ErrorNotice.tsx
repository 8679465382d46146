// The translated reason of a failed action. It renders nothing when there is no error.
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Notice } from './Notice';

export function ErrorNotice({ error, className }: { error: unknown; className?: string }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <Notice tone="error" message={getErrorMessage(error)} className={className} />;
}
