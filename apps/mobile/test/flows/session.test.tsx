import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loseRequest } from '../fakes/api/failures';
import {
  createPhone,
  fill,
  findInput,
  listServerRecords,
  openFromMore,
  openNewEntry,
  restartApp,
  setOnline,
  startApp,
  startSignedIn,
  submitCredentials,
  tap,
  waitForFigure,
} from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

async function queueExpenseOffline() {
  const phone = createPhone();
  phone.api.addRecord('account', { openingBalance: 1_000_000 });
  await startSignedIn(phone);
  await setOnline(phone, false);
  await openNewEntry('Expense');
  await fill('Amount', '200000');
  await tap('Save');
  await screen.findByText('pending');
  return phone;
}

async function signOut() {
  await openFromMore('Sign out');
  await screen.findByText('Sign out?');
  await tap('Sign out');
  await findInput('Login');
}

describe('sign-in', () => {
  it('says that a wrong password is incorrect', async () => {
    const phone = createPhone();
    startApp(phone);

    await submitCredentials({ login: phone.api.owner.login, password: 'wrong-password' });

    expect(await screen.findByText('Login or password incorrect')).toBeOnTheScreen();
  });

  it('says that a disabled account is disabled', async () => {
    const phone = createPhone();
    startApp(phone);

    await submitCredentials(phone.api.addStaff({}, { active: false }));

    expect(await screen.findByText('Account disabled by owner')).toBeOnTheScreen();
  });

  it('asks to try again when the server is unreachable, and keeps the login', async () => {
    const phone = createPhone();
    phone.api.failOnce(/login/, loseRequest);
    startApp(phone);

    await submitCredentials(phone.api.owner);

    expect(await screen.findByText(/Cannot reach the server.*try again/)).toBeOnTheScreen();
    expect(await findInput('Login')).toHaveDisplayValue('owner');
  });

  it('ignores the keyboard’s Go key while a sign-in is running', async () => {
    const phone = createPhone();
    phone.api.failAlways(/login/, () => new Promise(() => {}));
    startApp(phone);
    await submitCredentials(phone.api.owner);
    await screen.findByRole('button', { name: 'Sign in', busy: true });

    const passwordInput = await findInput('Password');
    await act(async () => fireEvent(passwordInput, 'submitEditing'));

    expect(phone.api.requests).toHaveLength(1);
  });

  it('sends nothing while a field is empty', async () => {
    const phone = createPhone();
    startApp(phone);

    await submitCredentials({ login: 'owner', password: '' });

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
    expect(phone.api.requests).toEqual([]);
  });

  it('shows no figure until the first sync is complete', async () => {
    const phone = createPhone();
    phone.api.failAlways(/GET \/sync/, loseRequest);
    startApp(phone);

    await submitCredentials(phone.api.owner);

    expect(await screen.findByText(/continues from where it stopped/)).toBeOnTheScreen();
    expect(screen.queryByText('Cash and bank')).toBeNull();
  });
});

describe('a stored session', () => {
  it('opens the replica again only after the previous mount has closed it', async () => {
    const phone = createPhone();
    const events = [];
    const { openDatabase } = phone.replicaStorage;
    phone.replicaStorage.openDatabase = async () => {
      const database = await openDatabase();
      events.push('open');
      async function closeSlowly() {
        await new Promise((resolve) => setTimeout(resolve, 200));
        await database.closeAsync();
        events.push('close');
      }
      return { ...database, closeAsync: closeSlowly };
    };
    await startSignedIn(phone);
    events.length = 0;

    await restartApp(phone);
    await screen.findByLabelText('Home');

    expect(events).toEqual(['close', 'open']);
  });

  it('opens offline, with its pending entries counted', async () => {
    const phone = await queueExpenseOffline();

    await restartApp(phone);

    await waitForFigure('Cash and bank', '800 000 UZS');
  });

  it('returns to sign-in once it has expired', async () => {
    const phone = createPhone();
    await startSignedIn(phone);

    phone.clock.advanceBy(31 * DAY_MS);
    await restartApp(phone);

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });
});

describe('sign-out with an unsent entry', () => {
  it('warns about it', async () => {
    await queueExpenseOffline();

    await openFromMore('Sign out');

    expect(await screen.findByText(/^1 entry has not been sent/)).toBeOnTheScreen();
  });

  it('lists it on the sign-in screen', async () => {
    await queueExpenseOffline();

    await signOut();

    expect(await screen.findByText(/Owner: 1 entry/)).toBeOnTheScreen();
  });

  it('sends it when its member signs in again', async () => {
    const phone = await queueExpenseOffline();
    await signOut();

    await setOnline(phone, true);
    await submitCredentials(phone.api.owner);

    await waitFor(() => expect(listServerRecords(phone, 'entry')).toMatchObject([{ amount: 200_000 }]));
  });

  it('keeps it out of the next member’s figures', async () => {
    const phone = await queueExpenseOffline();
    await signOut();

    await setOnline(phone, true);
    await submitCredentials(phone.api.addStaff({ enterprise: { view: true } }));

    await waitForFigure('Cash and bank', '1 000 000 UZS');
  });
});

describe('preferences', () => {
  it('start with the first language of the phone that the app has', async () => {
    startApp(createPhone({ languageCodes: ['kk', 'ru', 'en'] }));

    expect(await screen.findByText('Войти')).toBeOnTheScreen();
  });

  it('keep the chosen language after a restart', async () => {
    const phone = createPhone();
    startApp(phone);

    await tap('Oʻzbekcha');
    await restartApp(phone);

    expect(await screen.findByText('Kirish')).toBeOnTheScreen();
  });

  it('write money in the chosen language', async () => {
    await startSignedIn(createPhone());

    await openFromMore('Русский');
    await tap('Главная');

    await waitForFigure('Касса и банк', '0 сум');
  });

  it('apply the light theme', async () => {
    await startSignedIn(createPhone());

    await openFromMore('Light');

    expect(screen.getByText('This phone')).toHaveStyle({ color: '#0E2544' });
  });
});

describe('business setup', () => {
  async function openSetup(deviceOptions) {
    const phone = createPhone(deviceOptions);
    phone.api.updateBusiness({ divisions: [] });
    startApp(phone);
    await submitCredentials(phone.api.owner);
    await fill('Business name', 'Oqtosh');
    return phone;
  }

  it('saves the name, the divisions and the time zone of the phone', async () => {
    const phone = await openSetup({ timeZone: 'Asia/Samarkand' });

    await tap('Crusher');
    await tap('Continue');

    await screen.findByText('Get started');
    expect(phone.api.state.business).toMatchObject({
      name: 'Oqtosh',
      currency: 'UZS',
      divisions: ['quarry', 'enterprise'],
      timeZone: 'Asia/Samarkand',
    });
  });

  it('needs at least one division', async () => {
    await openSetup();

    for (const division of ['Quarry', 'Crusher', 'Enterprise']) await tap(division);
    await tap('Continue');

    expect(await screen.findByText('Keep at least one division on')).toBeOnTheScreen();
  });

  it('says that it needs the server while offline', async () => {
    const phone = await openSetup();

    await setOnline(phone, false);

    expect(screen.getByText('This needs a connection to the server.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Continue')).toBeDisabled();
  });
});
