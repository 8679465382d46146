// The control with which a reviewer takes published content down.
import { screen, userEvent } from '@testing-library/react-native';

import type { TakedownTarget } from '../../hooks/useReview';
import { REVIEWER } from '../../test/builders/review';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { TakedownButton } from './TakedownButton';

const CASES: [TakedownTarget, string, string][] = [
  [{ subject: 'course', id: 'id-1' }, 'Unlist course', 'Course unlisted'],
  [{ subject: 'lesson', id: 'id-1', courseId: 'course-1' }, 'Block lesson', 'Lesson blocked'],
  [{ subject: 'short', id: 'id-1' }, 'Remove short', 'Short removed'],
];

test('a learner sees no takedown control', async () => {
  await renderScreen(() => <TakedownButton target={{ subject: 'course', id: 'id-1' }} />);

  expect(screen.queryByRole('button')).toBeNull();
});

test.each(CASES)('a takedown of %j sends its reason', async (target, confirmLabel, expectedToast) => {
  const route = `POST /review/${target.subject}s/id-1/takedown`;
  fakeApi.on(route, undefined);
  await renderScreen(() => <TakedownButton target={target} />, { user: REVIEWER });
  await userEvent.press(screen.getByRole('button', { name: `Take down this ${target.subject}` }));
  await userEvent.paste(screen.getByLabelText('Reason'), 'Unsafe dose.');

  await userEvent.press(screen.getByRole('button', { name: confirmLabel }));

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(fakeApi.getRequests(route)).toMatchObject([{ body: { reason: 'Unsafe dose.' } }]);
});
