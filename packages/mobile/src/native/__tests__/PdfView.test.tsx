import { fireEvent, render, screen } from '@testing-library/react-native';
import PdfView from '../PdfView';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('./support/blobUtilMock')
);
jest.mock('react-native-pdf', () => 'Pdf');

const onLoad = jest.fn();
const onError = jest.fn();

beforeEach(() => {
  render(<PdfView path="relevé.pdf" onLoad={onLoad} onError={onError} />);
});

test('opens the stored file by its encoded URI', () => {
  expect(screen.root).toHaveProp('source', {
    uri: 'file:///Library/Application%20Support/documents/relev%C3%A9.pdf',
  });
});

test('reports the page count', () => {
  fireEvent(screen.root, 'loadComplete', 3, '/path');
  expect(onLoad).toHaveBeenCalledWith(3);
});

test('reports a file that cannot be read', () => {
  const error = new Error('Load pdf failed');
  fireEvent(screen.root, 'error', error);
  expect(onError).toHaveBeenCalledWith(error);
});
