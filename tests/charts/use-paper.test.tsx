import { renderHook } from '@testing-library/react-native';

import { usePaper } from '@/charts/use-paper';
import { SchemeScope } from '@/theme/scheme';

function opacityIn(scheme) {
  const wrapper = ({ children }) => <SchemeScope scheme={scheme}>{children}</SchemeScope>;
  return renderHook(usePaper, { wrapper }).result.current.opacity;
}

test('a chart is dimmer in the dark theme', () => {
  expect(opacityIn('dark')).toBeLessThan(opacityIn('light'));
});
