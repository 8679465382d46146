import { screen, userEvent } from '@testing-library/react-native';

import { buildThread, getInstantInHours } from '../../test/builders/thread';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { OverdueThreadsScreen } from './OverdueThreadsScreen';

test('Call dials the instructor', async () => {
  const thread = buildThread({ dueAt: getInstantInHours(-3) });
  fakeApi.on('GET /review/overdue-threads', { items: [{ thread, instructorPhone: '+256772000111' }] });
  const { services } = await renderScreen(OverdueThreadsScreen);
  const openUrl = jest.spyOn(services.sharing, 'openUrl');

  await userEvent.press(await screen.findByRole('button', { name: 'Call Sarah Namuli' }));

  expect(openUrl).toHaveBeenCalledWith('tel:+256772000111');
});

test('an empty list says that nothing is overdue', async () => {
  fakeApi.on('GET /review/overdue-threads', { items: [] });

  await renderScreen(OverdueThreadsScreen);

  expect(await screen.findByText('Nothing is overdue')).toBeOnTheScreen();
});
