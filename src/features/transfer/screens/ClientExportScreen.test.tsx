import { waitFor } from '@testing-library/react-native';
import { fakeSession } from '../../../../dev/fake-server/fixtures/account';
import { pressButton } from '../../../../test/support/pressButton';
import { buildClient } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';
import { getFileDirectory } from '../../../services/account/accountPaths';

it('leaves another exported file in place when it shares the CSV file', async () => {
  const { fileSystem, shareSheet } = await renderScreen('ClientExport', {
    isSignedIn: true,
    records: { client: [buildClient()] },
  });
  const shareFile = jest.spyOn(shareSheet, 'shareFile');
  const reportPath =
    `${getFileDirectory(fakeSession.userId)}/exports/report.pdf` as const;
  await fileSystem.writeText(reportPath, '%PDF');

  await pressButton('Share');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());

  expect(await fileSystem.hasFile(reportPath)).toBe(true);
});
