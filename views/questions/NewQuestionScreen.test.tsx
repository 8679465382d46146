import { screen, userEvent } from '@testing-library/react-native';

import { useMessageStore } from '../../stores/messageStore';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { NewQuestionScreen } from './NewQuestionScreen';

const LESSON = { id: 'lesson-3', title: 'Brooding', number: 3, positionSec: 190 };
const PARAMS = { courseId: 'course-1', courseTitle: 'Layers', lesson: LESSON };

const getQueue = () => useMessageStore.getState().queue;

async function typeQuestion(text: string) {
  const rendered = await renderScreen(NewQuestionScreen, { params: PARAMS });
  await userEvent.paste(screen.getByLabelText('Your question'), text);
  return rendered;
}

test('sending queues the question with its lesson, and opens its thread', async () => {
  const { navigations } = await typeQuestion(' Too cold? ');

  await pressButton('Send question');

  expect(getQueue()).toMatchObject([{ text: 'Too cold?', question: PARAMS }]);
  expect(navigations).toEqual([{ name: 'Thread', params: { threadId: getQueue()[0]?.threadId } }]);
});

test('a second tap on Send queues nothing more', async () => {
  await typeQuestion('Too cold?');

  await pressButton('Send question');
  await pressButton('Send question');

  expect(getQueue()).toHaveLength(1);
});

test('a blank question is not sent', async () => {
  await typeQuestion('  ');

  await pressButton('Send question');

  expect(screen.getByText('Write your question or add a photo.')).toBeOnTheScreen();
  expect(getQueue()).toEqual([]);
});

test('the lesson can be removed from the question', async () => {
  await typeQuestion('Too cold?');

  await pressButton('Remove the lesson');
  await pressButton('Send question');

  expect(getQueue().map(({ question }) => question?.lesson)).toEqual([undefined]);
});

test('the draft survives leaving the screen', async () => {
  await typeQuestion('Too co');

  await screen.unmount();
  await renderScreen(NewQuestionScreen, { params: PARAMS });

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Too co');
});
