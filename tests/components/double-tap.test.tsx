import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/button';
import { DOUBLE_TAP_MS } from '@/utils/double-tap';

function showTwoButtons() {
  const onDelete = jest.fn();
  render(
    <>
      <Button label="Delete note" onPress={() => {}} />
      <Button label="Delete" onPress={onDelete} />
    </>,
  );
  return onDelete;
}

function tap(name: string, pageY: number) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 200, pageY } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap does not press the button that has come under the finger', () => {
  const onDelete = showTwoButtons();
  tap('Delete note', 700);
  tap('Delete', 702);
  expect(onDelete).not.toHaveBeenCalled();
});

test('a second tap after a moment does', () => {
  const onDelete = showTwoButtons();
  tap('Delete note', 500);
  jest.advanceTimersByTime(DOUBLE_TAP_MS);
  tap('Delete', 502);
  expect(onDelete).toHaveBeenCalled();
});
