import sharp from 'sharp';
import { createSampleLogo } from '../../dev/api/sampleImages';
import { expect, test } from '../support/e2e';

test.beforeEach(({ phone }) => phone.open());

test('a database and a file survive a restart', async ({ page, phone }) => {
  await page.evaluate(async () => {
    const { sqlDriver, fileSystem } = window.phoneControls.platform;
    const database = await sqlDriver.openDatabase('notes');
    await database.runTransaction(transaction =>
      transaction.execute("CREATE TABLE notes AS SELECT 'નમસ્તે' AS text"),
    );
    await fileSystem.writeText('documents/note.txt', 'नमस्ते');
  });

  await phone.restart();

  const storedValues = await page.evaluate(async () => {
    const { sqlDriver, fileSystem } = window.phoneControls.platform;
    const database = await sqlDriver.openDatabase('notes');
    const bytes = await fileSystem.readBytes(
      fileSystem.getUri('documents/note.txt'),
    );
    return [
      await database.execute('SELECT * FROM notes'),
      new TextDecoder().decode(bytes),
    ];
  });
  expect(storedValues).toEqual([[{ text: 'નમસ્તે' }], 'नमस्ते']);
});

test('the network switch fails requests and downloads', async ({
  page,
  phone,
  server,
}) => {
  function requestHealth() {
    return page.evaluate(async url => {
      const request = new XMLHttpRequest();
      request.open('GET', url);
      request.send();
      await new Promise(resolve =>
        request.addEventListener('loadend', resolve),
      );
      const isDownloaded = await window.phoneControls.platform.fileSystem
        .downloadFile({ url, path: 'cache/health' })
        .then(
          () => true,
          () => false,
        );
      return { status: request.status, isDownloaded };
    }, `${server.apiUrl}/health`);
  }
  expect(await requestHealth()).toEqual({ status: 200, isDownloaded: true });

  await phone.setSwitches({ isOnline: false });

  expect(await requestHealth()).toEqual({ status: 0, isDownloaded: false });
});

test('the image picker crops to a square within the size limit', async ({
  page,
  phone,
}) => {
  const buffer = await sharp(await createSampleLogo())
    .resize(900, 300)
    .toBuffer();
  phone.supplyFile({ name: 'logo.png', mimeType: 'image/png', buffer });

  const result = await page.evaluate(() =>
    window.phoneControls.platform.imagePicker.pickImage({
      source: 'gallery',
      shape: 'square',
      maxPixelLength: 200,
      cropTitle: 'Crop',
    }),
  );

  expect(result).toMatchObject({
    image: { width: 200, height: 200, mimeType: 'image/png' },
  });
});

test('the printer turns HTML into a PDF', async ({ page, phone }) => {
  await page.evaluate(async () => {
    const { printer } = window.phoneControls.platform;
    await printer.createPdf('<h1>Report</h1>', 'cache/report.pdf');
    await printer.printPdf('cache/report.pdf');
  });

  const { bytes } = await phone.waitForFile('printedFiles');
  expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('a wide window shows the phone beside a panel that controls it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 920 });
  await page.reload();

  await page.getByRole('checkbox', { name: 'Network' }).uncheck();

  await expect(
    page
      .getByTitle('Phone')
      .contentFrame()
      .getByText(/offline/i)
      .first(),
  ).toBeVisible();
});
