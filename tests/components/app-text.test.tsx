import { render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/app-text';
import { Pinned } from '@/components/pinned';

function propsOf(element) {
  render(element);
  return screen.getByText('Log').props;
}

test('text follows the phone’s text size up to twice its own', () => {
  expect(propsOf(<AppText>Log</AppText>).maxFontSizeMultiplier).toBe(2);
});

test('pinned text grows only a little, even when it asks for more', () => {
  const pinned = (
    <Pinned>
      <AppText maxFontSizeMultiplier={1.3}>Log</AppText>
    </Pinned>
  );

  expect(propsOf(pinned).maxFontSizeMultiplier).toBe(1.15);
});

test('only text that shrinks to fit has no set line height', () => {
  expect(propsOf(<AppText>Log</AppText>).className).toContain('leading-');
  expect(propsOf(<AppText adjustsFontSizeToFit>Log</AppText>).className).not.toContain('leading-');
});
