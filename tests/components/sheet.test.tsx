import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';

import { Sheet } from '@/components/sheet';

function openSheetOn(system: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  const onClose = jest.fn();
  render(<Sheet title="Delay codes" onClose={onClose} />);
  return onClose;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS a sheet is no modal, so another can open or close beside it', () => {
  openSheetOn('ios');

  expect(screen.getByText('Delay codes')).toBeVisible();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('VoiceOver’s escape gesture closes it', () => {
  const onClose = openSheetOn('ios');

  fireEvent(screen.getByText('Delay codes'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android’s Back closes it', () => {
  const onClose = openSheetOn('android');

  fireEvent(screen.getByText('Delay codes'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening it puts the keyboard away', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  openSheetOn('ios');

  expect(dismiss).toHaveBeenCalledTimes(1);
});
