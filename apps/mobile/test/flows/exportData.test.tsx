import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  openFromMore,
  restartApp,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
} from '../support/renderApp';

let phone;

beforeEach(() => {
  phone = createPhone();
});

async function openExport(member) {
  await startSignedIn(phone, member);
  await openFromMore('Export to CSV');
}

async function exportFile() {
  await tap('Export and share');
  await waitFor(() => expect(phone.device.sharedCsvFiles).toHaveLength(1));
  return phone.device.sharedCsvFiles[0];
}

/** Starts an export of 1,200 entries that pauses in its second page. Returns a function that lets it finish. */
async function startPausedExport(member) {
  const accountId = phone.api.addRecord('account').id;
  phone.api.addEntries(1200, {
    kind: 'expense',
    division: 'quarry',
    date: '2026-04-01',
    accountId,
    amount: 100,
  });
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  async function* pauseChunks(chunks) {
    let chunkCount = 0;
    for await (const chunk of chunks) {
      if (++chunkCount === 3) await resumed;
      yield chunk;
    }
  }
  const { shareCsv } = phone.device;
  const recordFile = shareCsv.getMockImplementation();
  shareCsv.mockImplementationOnce((file) => recordFile({ ...file, chunks: pauseChunks(file.chunks) }));

  await openExport(member);
  await tap('Entries');
  await tap('Export and share');
  await screen.findByText('Cancel');
  return () =>
    act(async () => {
      resume();
      await Promise.allSettled([shareCsv.mock.results[0].value]);
    });
}

describe('the export screen', () => {
  it('shares a file for Excel, with a byte order mark', async () => {
    phone.api.addRecord('customer', { name: 'Oʻktam', openingDebt: -1250.5 });
    await openExport();

    await tap('For Excel');

    expect(await exportFile()).toEqual({
      fileName: 'Customers_2026-04-15.csv',
      text: '\ufeffCustomer;Phone number;Note;Opening debt;Debt;Active\r\nOʻktam;;;-1250,5;-1250,5;Yes\r\n',
    });
  });

  it('remembers the format after a restart', async () => {
    phone.api.addRecord('customer');
    await openExport();
    await tap('For Excel');

    await restartApp(phone);
    await openFromMore('Export to CSV');

    expect((await exportFile()).text).toContain('Customer;Phone number;');
  });

  it('exports the entries of the chosen division and period without a connection', async () => {
    phone.api.addWorkedMonth();
    await openExport();
    await setOnline(phone, false);

    await tap('Entries');
    await tap('Crusher');
    await tap('Last month');

    const { fileName, text } = await exportFile();
    expect(fileName).toBe('Entries_Crusher_2026-03-01_2026-03-31.csv');
    expect(text.match(/^2026-\d\d-\d\d/gm)).toEqual(['2026-03-02', '2026-03-10', '2026-03-11', '2026-03-16']);
  });

  it('exports the report of an earlier month', async () => {
    phone.api.addWorkedMonth();
    await openExport();

    await tap('Monthly report');
    await tap('Earlier');

    expect((await exportFile()).text).toContain('2026-03,Total,Profit,952073,,');
  });

  it('offers only what the member may export', async () => {
    await openExport(phone.api.addStaff({ quarry: { export: true }, enterprise: { view: true } }));

    expect(await screen.findAllByText(/^(Customers|Products|Entries)$/)).toHaveLength(3);
    expect(screen.queryAllByText(/^(Workers|Accounts|Loans|Monthly report|Change log)$/)).toHaveLength(0);
  });

  it.each([
    { chipLabels: ['Loans'], expectedFileName: 'Customers_2026-04-15.csv' },
    { chipLabels: ['Entries', 'Enterprise'], expectedFileName: 'Entries_2026-04-01_2026-04-15.csv' },
  ])('drops the choice $chipLabels when its grant is revoked', async ({ chipLabels, expectedFileName }) => {
    const member = phone.api.addStaff({ quarry: { export: true }, enterprise: { export: true } });
    await openExport(member);
    for (const chipLabel of chipLabels) await tap(chipLabel);

    phone.api.updateMember(member.uid, {
      permissions: { quarry: { export: true }, enterprise: { view: true } },
    });
    await returnToForeground(phone);

    expect(await screen.findByText(expectedFileName)).toBeOnTheScreen();
  });

  it('says so instead of sharing an empty file', async () => {
    await openExport();

    await tap('Export and share');

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
    expect(phone.device.shareCsv).not.toHaveBeenCalled();
  });

  it('disables the change log offline, and says why', async () => {
    await openExport();
    await setOnline(phone, false);

    await tap('Change log');

    expect(screen.getByLabelText('Export and share')).toBeDisabled();
    expect(screen.getByText('This needs a connection to the server.')).toBeOnTheScreen();
  });

  it('shows that the file could not be written', async () => {
    phone.api.addRecord('customer');
    phone.device.shareCsv.mockRejectedValueOnce(new Error('write failed'));
    await openExport();

    await tap('Export and share');

    expect(await screen.findByText('The file was not made')).toBeOnTheScreen();
  });
});

describe('a long export', () => {
  it('shows its progress', async () => {
    await startPausedExport();

    expect(screen.getByText('500 of 1 200 rows')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('shares nothing after %s', async (buttonLabel) => {
    const finishExport = await startPausedExport();

    await tap(buttonLabel);
    await waitFor(() => expect(screen.queryByText('Cancel', { includeHiddenElements: true })).toBeNull());
    await finishExport();

    expect(phone.device.sharedCsvFiles).toEqual([]);
  });

  it('fails instead of sharing a partial file when the replica is rebuilt meanwhile', async () => {
    const member = phone.api.addStaff({ quarry: { export: true }, enterprise: { view: true } });
    const finishExport = await startPausedExport(member);

    phone.api.updateMember(member.uid, { permissions: { quarry: { export: true } } });
    await returnToForeground(phone);
    await waitFor(() => expect(phone.api.requests.filter(({ query }) => query.since === 0)).toHaveLength(2));
    await finishExport();

    expect(await screen.findByText('The file was not made')).toBeOnTheScreen();
    expect(phone.device.sharedCsvFiles).toEqual([]);
  });
});
