import {
  DAMAGED_PDF_FILE,
  DAMAGED_PNG_FILE,
  JPEG_FILE,
  LOCKED_PDF_FILE,
  PDF_FILE,
  PNG_FILE,
} from '../../__tests__/fakes/picked-files';
import { pickFiles } from '../support/preview';

function attach(app, kind, ...files) {
  return pickFiles(app.page, app.strings.attachments[kind === 'pdf' ? 'addPdf' : 'addImage'], ...files);
}

async function openViewer(app, kind, ...files) {
  await app.openSampleTask();
  await attach(app, kind, ...files);
  await app.press(app.strings.attachments.tileLabel[kind](files[0].name));
}

async function attachThreeFiles(app) {
  await app.openSampleTask();
  await attach(app, 'image', PNG_FILE, JPEG_FILE);
  await app.page.getByText(JPEG_FILE.name).waitFor();
  await attach(app, 'pdf', PDF_FILE);
  await app.page.getByText(PDF_FILE.name).waitFor();
}

/** Runs in the page. Every later copy of a picked file stays pending. */
function suspendFileWrites() {
  FileSystemFileHandle.prototype.createWritable = () => new Promise(() => {});
}

/** Runs in the page. The preview's PDF view reads its file with `fetch`. */
function suspendFetch() {
  window.fetch = () => new Promise(() => {});
}

export const ATTACHMENT_SCENES = {
  attachments: attachThreeFiles,
  async 'attachments-full'(app) {
    await app.openSampleTask();
    await attach(app, 'image', ...Array(20).fill({ ...JPEG_FILE, name: '北側の壁 2026年5月1日 撮影.jpg' }));
    await app.page.getByText(app.strings.attachments.count(20)).waitFor();
  },
  async 'attachments-importing'(app) {
    await attachThreeFiles(app);
    await app.page.evaluate(suspendFileWrites);
    await attach(app, 'image', PNG_FILE, JPEG_FILE);
    await app.page.getByText(app.strings.attachments.progress(1, 2)).waitFor();
  },
  async 'attachments-limited-access'(app) {
    await app.openSampleTask('&photos=limited');
    await attach(app, 'image', PNG_FILE, DAMAGED_PNG_FILE);
    await app.page.getByText(PNG_FILE.name).waitFor();
  },
  async 'attachments-remove'(app) {
    await attachThreeFiles(app);
    await app.page.getByText(PDF_FILE.name).click({ delay: 600 });
  },
  async 'attachments-refused'(app) {
    await app.openSampleTask('&disk=full');
    await attach(app, 'pdf', PDF_FILE);
  },
  async 'attachments-no-access'(app) {
    await app.openSampleTask('&photos=denied');
    await app.press(app.strings.attachments.addImage);
  },
  'viewer-image': (app) => openViewer(app, 'image', PNG_FILE, JPEG_FILE),
  async 'viewer-image-damaged'(app) {
    await openViewer(app, 'image', DAMAGED_PNG_FILE, JPEG_FILE);
    await app.page.getByText(app.strings.attachments.failureTitles.damaged).waitFor();
  },
  async 'viewer-pdf-loading'(app) {
    await attachThreeFiles(app);
    await app.page.evaluate(suspendFetch);
    await app.press(app.strings.attachments.tileLabel.pdf(PDF_FILE.name));
    await app.page.getByText(app.strings.attachments.loading).waitFor();
  },
  async 'viewer-pdf'(app) {
    await openViewer(app, 'pdf', PDF_FILE);
    await app.page.getByText(app.strings.attachments.pagePosition(1, 3)).waitFor();
  },
  async 'viewer-pdf-locked'(app) {
    await openViewer(app, 'pdf', LOCKED_PDF_FILE);
    await app.page.getByText(app.strings.attachments.failureTitles.locked).waitFor();
  },
  async 'viewer-pdf-damaged'(app) {
    await openViewer(app, 'pdf', DAMAGED_PDF_FILE);
    await app.page.getByText(app.strings.attachments.failureTitles.damaged).waitFor();
  },
  async 'viewer-missing-file'(app) {
    await attachThreeFiles(app);
    await app.page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('attachments', { recursive: true }),
    );
    await app.press(app.strings.attachments.tileLabel.pdf(PDF_FILE.name));
  },
};
