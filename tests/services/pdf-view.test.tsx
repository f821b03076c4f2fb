import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from '@/services/pdf-view';

// The library's own JavaScript runs. Only its native view and file access are replaced.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'NativePdf',
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
  // A server with a forged certificate
  config: ({ trusty }) => ({
    fetch() {
      const download = trusty ? new Promise(() => {}) : Promise.reject(new Error('Untrusted certificate'));
      return Object.assign(download, { progress: () => download, cancel() {} });
    },
  }),
}));

function showPdf(onError = () => {}) {
  render(<PdfView uri="file:///data/My%20Files/charts/manual.v1.pdf" onError={onError} />);
  return screen.UNSAFE_getByType('NativePdf');
}

test('the native view gets the file’s plain path', () => {
  expect(showPdf().props.path).toBe('/data/My Files/charts/manual.v1.pdf');
});

test('a server with a forged certificate is refused', async () => {
  const onError = jest.fn();

  render(<PdfView uri="https://forged.test/manual.pdf" onError={onError} />);
  await act(async () => {});

  expect(onError).toHaveBeenCalledWith(new Error('Untrusted certificate'));
});

test('a file that the native view can’t open is reported', () => {
  const onError = jest.fn();

  fireEvent(showPdf(onError), 'change', { nativeEvent: { message: 'error|Load pdf failed' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
