import { screen, userEvent } from '@testing-library/react-native';

import { queueQuestion, queueReply, updateDraft } from '../../stores/messageStore';
import { buildThread } from '../../test/builders/thread';
import { failWith, fakeApi } from '../../test/fakes/api';
import { serveThreads } from '../../test/fakes/threads';
import { renderScreen } from '../../test/renderScreen';
import { CourseQuestionsScreen } from './CourseQuestionsScreen';
import { QuestionsScreen } from './QuestionsScreen';
import { QuestionSync } from './QuestionSync';

const COURSE = { courseId: 'course-1', courseTitle: 'Layers' };

function typeQuestion(text: string, course = COURSE) {
  updateDraft(course.courseId, { text });
  queueQuestion(course);
}

test('each thread shows its status, and an unread one is marked', async () => {
  serveThreads([
    buildThread(),
    buildThread({ id: 'thread-2', status: 'answered', isUnread: true }),
    buildThread({ id: 'thread-3', status: 'closed' }),
  ]);

  await renderScreen(QuestionsScreen);

  expect(await screen.findByRole('button', { name: /Waiting.*Answer due/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Answered.*New message/ })).toBeOnTheScreen();
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('the empty state leads to My Library', async () => {
  serveThreads();
  const { navigations } = await renderScreen(QuestionsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Open My Library' }));

  expect(navigations).toMatchObject([
    { name: 'Tabs', params: { screen: 'Home', params: { screen: 'Library' } } },
  ]);
});

test('an unsent question is listed offline, with no saved list', async () => {
  fakeApi.isReachable = false;
  typeQuestion('Too cold?');

  await renderScreen(QuestionsScreen);

  expect(
    await screen.findByRole('button', { name: /Too cold\?.*Sends when you are back online/ }),
  ).toBeOnTheScreen();
});

test('a refused question stays in the list with the reason', async () => {
  serveThreads([buildThread()]);
  fakeApi.on('POST /threads', failWith(409, 'waiting_limit_reached'));
  typeQuestion('A fourth');

  await renderScreen(QuestionsScreen, { background: <QuestionSync /> });

  expect(
    await screen.findByRole('button', { name: /A fourth.*You have 3 questions waiting/ }),
  ).toBeOnTheScreen();
});

test('a thread with a refused reply is marked', async () => {
  serveThreads([buildThread()]);
  fakeApi.on('POST /threads/:id/messages', failWith(409, 'thread_closed'));
  updateDraft('thread-1', { text: 'Thank you' });
  queueReply('thread-1');

  await renderScreen(QuestionsScreen, { background: <QuestionSync /> });

  expect(await screen.findByText('Reply not sent')).toBeOnTheScreen();
});

test('the list of a course leaves out the questions of other courses', async () => {
  serveThreads();
  typeQuestion('About pigs', { courseId: 'course-2', courseTitle: 'Pigs' });

  await renderScreen(CourseQuestionsScreen, { params: COURSE });

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /threads')[0]?.query).toEqual({ courseId: 'course-1' });
});

test('the list of a course offers Ask question offline', async () => {
  fakeApi.isReachable = false;
  const { navigations } = await renderScreen(CourseQuestionsScreen, { params: COURSE });
  await screen.findByText("You're offline");

  await userEvent.press(screen.getByRole('button', { name: 'Ask question' }));

  expect(navigations).toMatchObject([{ name: 'NewQuestion', params: COURSE }]);
});
