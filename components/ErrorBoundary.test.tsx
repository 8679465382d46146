// Recovery from an error thrown while rendering.
import { render, screen, userEvent } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const renderError = new Error('render failed');

async function renderCrash() {
  const fault = { isActive: true, reportedErrors: [] as unknown[] };
  function Content() {
    if (fault.isActive) throw renderError;
    return <Text>Content</Text>;
  }
  await render(
    <ErrorBoundary onError={(error) => fault.reportedErrors.push(error)}>
      <Content />
    </ErrorBoundary>,
  );
  return fault;
}

// React logs every error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
afterEach(() => void jest.mocked(console.error).mockRestore());

test('reports the error', async () => {
  const { reportedErrors } = await renderCrash();

  expect(reportedErrors).toEqual([renderError]);
});

test('Retry renders the content again', async () => {
  const fault = await renderCrash();
  fault.isActive = false;

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
