// The button's behaviour, and the theme's tokens as the phone resolves them.
import '../global.css';

import { act, render, screen, userEvent } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { processColor, StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/theme';
import { Button } from './Button';

afterEach(() => act(() => colorScheme.set('light')));

test('a busy button ignores a press', async () => {
  const onPress = jest.fn();
  await render(<Button label="Pay" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});

test('the label uses the semibold family without a synthetic weight', async () => {
  await render(<Button label="Pay" onPress={jest.fn()} />);

  expect(screen.getByText('Pay')).toHaveStyle({
    fontFamily: 'Inter_600SemiBold',
    fontSize: 15,
    lineHeight: 21,
  });
  expect(screen.getByText('Pay')).not.toHaveStyle({ fontWeight: '600' });
});

test.each([
  ['light', LIGHT_PALETTE.primary],
  ['dark', DARK_PALETTE.primary],
] as const)('the fill is the primary token in %s mode', async (scheme, expected) => {
  colorScheme.set(scheme);
  await render(<Button label="Pay" onPress={jest.fn()} />);

  expect(processColor(StyleSheet.flatten(screen.getByRole('button').props.style).backgroundColor)).toBe(
    processColor(expected),
  );
});
