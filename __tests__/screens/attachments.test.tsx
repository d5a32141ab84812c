import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  DAMAGED_PDF_FILE,
  GIF_FILE,
  HEIC_FILE,
  JPEG_FILE,
  LOCKED_PDF_FILE,
  PDF_FILE,
  PNG_FILE,
} from '../fakes/picked-files';
import { advanceTime, press, pressAndroidBack } from '../support/app';
import { attachImages, attachPdfs, launchTask, readViewedImage, restartAndOpenTask } from '../support/attachment-app';

let services;

beforeEach(async () => {
  services = await launchTask();
});

function getTile(name) {
  return screen.getByRole('button', { name });
}

/** Makes the next conversion wait, and returns a function that lets it finish. */
function suspendConversion() {
  const { convertToJpeg } = services.imageConverter;
  const convert = convertToJpeg.getMockImplementation();
  let finishConversion;
  convertToJpeg.mockImplementationOnce(() => new Promise((resolve) => (finishConversion = () => resolve(convert()))));
  return () => {
    finishConversion();
    return advanceTime();
  };
}

async function deleteStoredFiles() {
  for (const localUri of await services.fileStore.listFiles()) await services.fileStore.deleteFile(localUri);
}

describe('the section', () => {
  test('counts the attachments, as does the list row', async () => {
    await attachImages(services, PNG_FILE, JPEG_FILE);

    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Demolition, .*2 attachments/ })).toBeOnTheScreen();
  });

  test('shows progress in place of its buttons during an import', async () => {
    const finishConversion = suspendConversion();
    await attachImages(services, PNG_FILE, HEIC_FILE);
    expect(screen.getByText('Adding 2 of 2…')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add PDF' })).not.toBeOnTheScreen();

    await finishConversion();

    expect(screen.getByRole('button', { name: 'Add PDF' })).toBeOnTheScreen();
  });

  test('still shows the progress after the task is closed and reopened', async () => {
    suspendConversion();
    await attachImages(services, PNG_FILE, HEIC_FILE);
    await press('Save');
    await press(/^Demolition, /);

    expect(screen.getByText('Adding 2 of 2…')).toBeOnTheScreen();
  });

  test('names a refused file, even if the task was closed during the import', async () => {
    const finishConversion = suspendConversion();
    await attachImages(services, HEIC_FILE, GIF_FILE);
    await press('Save');
    await finishConversion();

    expect(screen.getByText('“animation.gif” is not a JPEG, PNG, HEIC or PDF file.')).toBeOnTheScreen();
  });

  test('attaches under limited access and shows a note', async () => {
    services.imagePicker.access = 'limited';
    await attachImages(services, PNG_FILE);

    expect(screen.getByText(/^Photo access is limited/)).toBeOnTheScreen();
    expect(getTile('Image, north-wall.png')).toBeOnTheScreen();
  });

  test.each([
    ['a long press', 'longPress'],
    ['the accessibility action', 'accessibilityAction'],
  ])('removes an attachment after %s and a confirmation', async (_description, eventName) => {
    await attachPdfs(services, PDF_FILE);
    fireEvent(getTile('PDF, permit.pdf'), eventName, { nativeEvent: { actionName: 'remove' } });
    await advanceTime();
    expect(await services.fileStore.listFiles()).toHaveLength(1);

    await press('Remove');

    expect(screen.getByText('0 of 20')).toBeOnTheScreen();
    expect(await services.fileStore.listFiles()).toEqual([]);
  });
});

describe('the image viewer', () => {
  test('opens at the tapped image and pages past PDFs', async () => {
    await attachImages(services, PNG_FILE);
    await attachPdfs(services, PDF_FILE);
    await attachImages(services, JPEG_FILE);
    await press('Image, sink.jpg');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();

    await press('Previous image');

    expect(screen.getByRole('heading', { name: 'north-wall.png' })).toBeOnTheScreen();
  });

  test('opens an attachment after the documents directory has moved', async () => {
    await attachImages(services, PNG_FILE);
    services.fileStore.moveContainer();
    await restartAndOpenTask(services);
    await press('Image, north-wall.png');

    expect(readViewedImage('north-wall.png')).toEqual(PNG_FILE.bytes);
  });

  test('reports an image that cannot be decoded, in place of the image', async () => {
    await attachImages(services, PNG_FILE);
    await press('Image, north-wall.png');
    fireEvent(screen.getByLabelText('north-wall.png'), 'error', { nativeEvent: { error: 'Decoding failed' } });

    expect(screen.getByText('This file cannot be opened')).toBeOnTheScreen();
    expect(screen.queryByLabelText('north-wall.png')).not.toBeOnTheScreen();
  });
});

describe('the PDF reader', () => {
  test('shows the current page', async () => {
    await attachPdfs(services, PDF_FILE);
    await press('PDF, permit.pdf');
    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2);

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('shows a loading state until the document reports its pages', async () => {
    services.PdfViewer = jest.fn(() => null);
    await attachPdfs(services, PDF_FILE);
    await press('PDF, permit.pdf');

    expect(screen.getByText('Opening…')).toBeOnTheScreen();
  });

  test.each([
    ['This PDF is locked', LOCKED_PDF_FILE],
    ['This file cannot be opened', DAMAGED_PDF_FILE],
  ])('shows "%s"', async (expectedTitle, file) => {
    await attachPdfs(services, file);
    await press(`PDF, ${file.name}`);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe.each([
  ['Image, north-wall.png', PNG_FILE],
  ['PDF, permit.pdf', PDF_FILE],
])('the viewer of "%s"', (tileName, file) => {
  beforeEach(() => attachPdfs(services, file));

  test('offers to remove a missing file, and then returns to the task', async () => {
    await deleteStoredFiles();
    await press(tileName);
    expect(screen.getByText('File not found')).toBeOnTheScreen();

    await press('Remove');
    await press('Remove');

    expect(screen.getByText('0 of 20')).toBeOnTheScreen();
  });

  test('returns to the open task on the back action', async () => {
    await press(tileName);
    await (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));

    expect(screen.queryByRole('heading', { name: file.name })).not.toBeOnTheScreen();
    expect(getTile(tileName)).toBeOnTheScreen();
  });
});
