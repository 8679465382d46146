// Searching the catalog.
import { screen, userEvent } from '@testing-library/react-native';

import { buildCourseSummary, COURSE_TITLE } from '../../test/builders/catalog';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

beforeEach(async () => {
  fakeApi.on('GET /courses', ({ query }) => ({
    items: query.spokenLanguage === 'en' ? [] : [buildCourseSummary()],
  }));
  await renderScreen(SearchScreen);
});

test('an empty search requests nothing', () => {
  expect(screen.getByText('What do you want to learn?')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /courses')).toEqual([]);
});

test('the text is searched without its surrounding spaces', async () => {
  await userEvent.paste(screen.getByLabelText('Search courses'), ' Layers ');

  expect(await screen.findByText(COURSE_TITLE)).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /courses')).toMatchObject([{ query: { query: 'Layers' } }]);
});

test('a language filter with no match can be removed', async () => {
  await userEvent.paste(screen.getByLabelText('Search courses'), 'layers');
  await screen.findByText(COURSE_TITLE);
  await userEvent.press(screen.getByRole('radio', { name: 'English' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Search in every language' }));

  expect(await screen.findByText(COURSE_TITLE)).toBeOnTheScreen();
});
