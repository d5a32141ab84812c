import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfViewer } from '@/services/native/NativePdfViewer';

// The library's own JavaScript runs. Only its native view and its file access are replaced.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({ __esModule: true, default: 'RNPDFPdfView' }));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/Caches' }, unlink: async () => {} } }));
// React Native's mock returns nothing. The real function returns a source object unchanged.
jest.mock('react-native/Libraries/Image/resolveAssetSource', () => ({ __esModule: true, default: (source) => source }));

async function renderViewer() {
  const callbacks = { onLoad: jest.fn(), onPageChange: jest.fn(), onFailure: jest.fn() };
  render(<NativePdfViewer uri="file:///App%20Data/attachments/1.pdf" backgroundColor="#FFFFFF" {...callbacks} />);
  await act(async () => {});
  return callbacks;
}

function getNativeView() {
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

function sendNativeMessage(message) {
  fireEvent(getNativeView(), 'change', { nativeEvent: { message } });
}

test('opens the local path', async () => {
  await renderViewer();

  expect(getNativeView().props.path).toBe('/App Data/attachments/1.pdf');
});

test('reports the page count', async () => {
  const { onLoad } = await renderViewer();
  sendNativeMessage('loadComplete|3|595.0|842.0|[]');

  expect(onLoad.mock.calls).toEqual([[3]]);
});

test('reports the page without passing it back, which would reload the document on Android', async () => {
  const { onPageChange } = await renderViewer();
  sendNativeMessage('pageChanged|2|3');

  expect(onPageChange.mock.calls).toEqual([[2]]);
  expect(getNativeView().props.page).toBe(1);
});

test.each([
  ['Password required or incorrect password.', 'locked'],
  ['Load pdf failed. path=/App Data/attachments/1.pdf', 'damaged'],
  ['cannot create document: File not in PDF format or corrupted.', 'damaged'],
])('reports "%s" as %s', async (message, expectedFailure) => {
  const { onFailure } = await renderViewer();
  sendNativeMessage(`error|${message}`);

  expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
});
