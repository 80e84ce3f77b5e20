import { screen } from '@testing-library/react-native';

import { createPhone, fill, openNewEntry, startSignedIn, tap, waitForFigure } from '../support/renderApp';
import { selectOption } from '../support/selectOption';
import { addNote, createWorkPhone, waitForInputValue, waitForServerEntries } from '../support/workFlows';

async function openProductionForm(arrangeServer = () => {}) {
  const fixture = createWorkPhone();
  arrangeServer(fixture);
  await startSignedIn(fixture.phone);
  await openNewEntry('Production');
  await fill('Bags', '400');
  return fixture;
}

describe('the production form', () => {
  it('calculates the tonnes from the bags and a typed bag weight', async () => {
    await openProductionForm();

    await fill('Bag weight', '30');

    await waitForInputValue('Tonnes', '12');
  });

  it('saves tonnes that are typed over', async () => {
    const { phone } = await openProductionForm();

    await fill('Tonnes', '9,8');
    await tap('Farhod');
    await tap('Save');

    await waitForServerEntries(phone, 'production', [{ bags: 400, unit: 'bag', tonnes: 9.8 }]);
  });

  it('shows the calculated tonnes beside typed ones', async () => {
    await openProductionForm();

    await fill('Tonnes', '9,8');

    expect(await screen.findByText('Calculated: 10 t')).toBeOnTheScreen();
  });

  it('calculates typed tonnes again when the bags change', async () => {
    await openProductionForm();
    await fill('Tonnes', '9,8');

    await fill('Bags', '200');

    await waitForInputValue('Tonnes', '5');
  });

  it('saves bulk output with the stone used', async () => {
    const { phone, gravel } = await openProductionForm();
    await selectOption('Unit', 'Tonnes');

    await fill('Quantity', '20');
    await tap('Add the stone used');
    await tap('Gravel');
    await fill('Quantity of stone', '24');
    await tap('Farhod');
    await tap('Save');

    await waitForServerEntries(phone, 'production', [
      { unit: 't', tonnes: 20, inputProductId: gravel.id, inputQty: 24 },
    ]);
  });

  it("does not prefill the last shift's workers", async () => {
    await openProductionForm(({ addProduction }) => addProduction({ date: '2026-04-14' }));

    await tap('Save');

    expect(await screen.findByText('Choose at least one worker')).toBeOnTheScreen();
  });
});

describe('editing production', () => {
  async function openEditForm() {
    const { phone, addProduction, powder } = createWorkPhone();
    addProduction({ tonnes: 9.8 });
    phone.api.updateRecord('product', powder.id, { bagKg: 50 });
    await startSignedIn(phone);
    await tap('Microcalcite');
    await tap('Edit');
    return phone;
  }

  it('keeps the typed tonnes when only the note changes', async () => {
    const phone = await openEditForm();

    await addNote('Night shift');
    await tap('Save');

    await waitForServerEntries(phone, 'production', [{ note: 'Night shift', bagKg: 25, tonnes: 9.8 }]);
  });

  it("calculates the tonnes of a new bag count with the entry's own bag weight", async () => {
    const phone = await openEditForm();

    await fill('Bags', '200');
    await tap('Save');

    await waitForServerEntries(phone, 'production', [{ bags: 200, bagKg: 25, tonnes: 5 }]);
  });

  it('counts the entry once in the stock after', async () => {
    await openEditForm();

    await fill('Bags', '200');

    await waitForFigure('Stock after', /^Stock after5 t$/);
  });
});

describe('the worker picker', () => {
  it("lists the entry's division first, then the workers without one", async () => {
    await openProductionForm();

    const headings = await screen.findAllByText(/^(Crusher|Quarry|No division)$/);

    expect(headings.map(({ props }) => props.children)).toEqual(['Crusher', 'No division', 'Quarry']);
  });

  it('finds a Cyrillic name by its Latin spelling', async () => {
    await openProductionForm();

    await fill('Search workers', 'sher');

    expect(screen.getByText('Шерзод')).toBeOnTheScreen();
    expect(screen.queryByText('Farhod')).toBeNull();
  });

  it('shows what each chosen worker earns', async () => {
    await openProductionForm();

    await tap('Farhod');
    await tap('Шерзод');

    expect(await screen.findByText('Earns 25 000 for 5 t')).toBeOnTheScreen();
    expect(screen.getByText('Earns 150 000 for the day')).toBeOnTheScreen();
  });

  it('does not promise a second daily wage for the same day', async () => {
    await openProductionForm(({ addExtraction, guard }) => addExtraction({ workerIds: [guard.id] }));

    await tap('Шерзод');

    expect(await screen.findByText('This day is already counted')).toBeOnTheScreen();
  });

  it('shows no pay to a member who may not see wages', async () => {
    const { phone } = createWorkPhone();
    await startSignedIn(phone, phone.api.addStaff({ crusher: { create: true } }));
    await openNewEntry('Production');
    await fill('Bags', '400');

    await tap('Farhod');

    expect(screen.getByText('1 chosen')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Earns|Paid) /)).toBeNull();
  });

  it('refers a member who may not add workers to the owner when there are none', async () => {
    const phone = createPhone();
    await startSignedIn(phone, phone.api.addStaff({ crusher: { create: true } }));

    await openNewEntry('Production');

    expect(await screen.findByText(/^Ask the owner to add the people/)).toBeOnTheScreen();
  });

  it('chooses a worker who is created from it', async () => {
    await openProductionForm();

    await fill('Search workers', 'Bobur');
    await tap('New worker');
    await fill(/^Rate/, '100000');
    await tap('Save');

    expect(await screen.findByRole('checkbox', { name: /Bobur/, checked: true })).toBeOnTheScreen();
  });
});

describe('the quarry operation form', () => {
  async function openOperationForm(kindLabel, arrangeServer = () => {}) {
    const fixture = createWorkPhone();
    arrangeServer(fixture.phone.api);
    await startSignedIn(fixture.phone);
    await tap('Quarry');
    await openNewEntry(kindLabel);
    await screen.findByText('New operation');
    return fixture;
  }

  it('saves an extraction in cubic metres with its trips', async () => {
    const { phone } = await openOperationForm('Extraction');

    await tap('Sand');
    await fill('Quantity', '50');
    await fill('Trips', '4');
    await tap('Akmal');
    await tap('Save');

    await waitForServerEntries(phone, 'extraction', [{ qty: 50, unit: 'm3', tonnes: 80, trips: 4 }]);
  });

  it('saves a blasting with only a worker who has no division', async () => {
    const { phone, guard } = await openOperationForm('Blasting');

    await tap('Шерзод');
    await tap('Save');

    await waitForServerEntries(phone, 'blasting', [{ productId: null, workerIds: [guard.id] }]);
  });

  it('drops the quantity together with the product', async () => {
    const { phone } = await openOperationForm('Extraction');
    await tap('Gravel');
    await fill('Quantity', '96');
    await tap('Akmal');

    await tap('Loading');
    await tap('No product');
    await tap('Save');

    await waitForServerEntries(phone, 'loading', [{ productId: null, qty: null, tonnes: null }]);
  });

  it('drops a quantity without a product when the type no longer needs one', async () => {
    const { phone } = await openOperationForm('Extraction');
    await fill('Quantity', '96');
    await tap('Akmal');

    await tap('Blasting');
    await tap('Save');

    await waitForServerEntries(phone, 'blasting', [{ productId: null, qty: null }]);
  });

  it('drops a service when a loading becomes an extraction', async () => {
    await openOperationForm('Loading', (api) =>
      api.addRecord('product', { name: 'Haulage', tracksStock: false }),
    );
    await tap('Haulage');

    await tap('Extraction');

    expect(screen.queryByText('Haulage')).toBeNull();
  });

  it('saves trips that were stepped back to zero', async () => {
    const { phone } = await openOperationForm('Loading');
    await tap('Akmal');

    await tap('Increase');
    await tap('Decrease');
    await tap('Save');

    await waitForServerEntries(phone, 'loading', [{ trips: 0 }]);
  });
});

describe('a division tab', () => {
  async function openMarch(tabName, permissions, arrangeServer = () => {}) {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    arrangeServer(phone.api);
    await startSignedIn(phone, phone.api.addStaff(permissions));
    await tap(tabName);
    await tap('Choose a month');
    await tap('March 2026');
  }

  it("shows a foreman the quarry's whole month", async () => {
    await openMarch('Quarry', { quarry: { create: true } });

    expect(await screen.findByText('180 t')).toBeOnTheScreen();
    expect(screen.getByText('5 trips')).toBeOnTheScreen();
    expect(screen.getByText('1 555 000')).toBeOnTheScreen();
    expect(screen.getByText('31.1 t')).toBeOnTheScreen();
  });

  it('returns to the current month to show an entry added from an earlier one', async () => {
    await openMarch('Quarry', { quarry: { create: true } });

    await openNewEntry('Blasting');
    await tap('W1');
    await tap('Save');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  it("shows an operator the crusher's whole month", async () => {
    await openMarch('Crusher', { crusher: { create: true } });

    expect(await screen.findByText('19.8 t')).toBeOnTheScreen();
    expect(screen.getByText('800 bags')).toBeOnTheScreen();
    expect(screen.getByText('5 t')).toBeOnTheScreen();
  });

  it('filters by type', async () => {
    await openMarch('Quarry', { quarry: { view: true } });
    await screen.findByText('Extraction · Sand');

    await tap('Sales');

    expect(await screen.findByText('16.1 t · Gravel')).toBeOnTheScreen();
    expect(screen.queryByText('Extraction · Sand')).toBeNull();
  });

  it('lists the sales filter before those of the operations', async () => {
    await openMarch('Quarry', { quarry: { view: true } });

    const chips = await screen.findAllByRole('radio', { name: /^(Sales|Extraction)$/ });

    expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual(['Sales', 'Extraction']);
  });

  it('has no filters in a month without entries', async () => {
    await startSignedIn(createPhone());

    await tap('Quarry');

    await screen.findByText(/^Extraction, blasting, loading and sales/);
    expect(screen.queryByText('Blasting')).toBeNull();
  });

  it('has no "+" for a member who may only view', async () => {
    await openMarch('Quarry', { quarry: { view: true } });

    expect(screen.queryByLabelText('New entry')).toBeNull();
  });

  it('says that the month is closed', async () => {
    await openMarch('Quarry', { quarry: { view: true } }, (api) => api.closePeriod('quarry_2026-03'));

    expect(await screen.findByText('Quarry, March 2026 is closed')).toBeOnTheScreen();
  });
});
