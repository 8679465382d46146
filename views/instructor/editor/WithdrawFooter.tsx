// Takes a submitted course back to draft.
import { Button } from '../../../components/Button';
import { useWithdrawCourse } from '../../../hooks/useAuthoredCourses';
import { ConfirmedAction } from './ConfirmedAction';
import { useEditor } from './editorContext';

export function WithdrawFooter() {
  const withdrawal = useWithdrawCourse(useEditor().course.id);
  return (
    <ConfirmedAction name="withdraw" mutation={withdrawal}>
      {(label, onPress) => <Button label={label} variant="neutral" onPress={onPress} />}
    </ConfirmedAction>
  );
}
