import { notifyManager } from '@tanstack/react-query';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';

import { IsTabSelectedContext } from '../../src/hooks/data/IsTabSelectedContext';
import { useAccounts } from '../../src/hooks/data/useAccounts';
import { useCustomers } from '../../src/hooks/data/useCustomers';
import { useCustomerPlates } from '../../src/hooks/data/useCustomerSales';
import { useEntries } from '../../src/hooks/data/useEntries';
import { useQueue } from '../../src/hooks/data/useQueue';
import { useReplicaQuery } from '../../src/hooks/data/useReplicaQuery';
import { useSession, useSessionState } from '../../src/hooks/data/useSession';
import { useSyncStatus } from '../../src/hooks/data/useSyncStatus';
import { RuntimeProvider } from '../../src/runtime/RuntimeProvider';
import { loseRequest } from '../fakes/api/failures';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry } from './fixtures';

// The phone presets set these. This file runs on plain Node.
globalThis.IS_REACT_ACT_ENVIRONMENT = true;
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;
notifyManager.setScheduler(queueMicrotask);

function waitForReads(phone) {
  return phone.read(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Returns what `useValue` returned in each render from mounting until `action` had ended. */
async function recordRenders(phone, useValue, action = () => {}) {
  const values = [];
  function Probe() {
    values.push(useValue());
    return null;
  }
  const readAllQueries = () => waitForReads(phone);

  const renderer = await act(async () =>
    create(createElement(RuntimeProvider, { runtime: phone.runtime }, createElement(Probe))),
  );
  await act(readAllQueries);
  const mountRenderCount = values.length;
  await act(async () => action());
  await act(readAllQueries);
  await act(async () => renderer.unmount());
  return { mountValues: values.slice(0, mountRenderCount), laterValues: values.slice(mountRenderCount) };
}

function useCash() {
  return useAccounts().data?.[0].balance;
}

it('renders nothing again after a sync with no changes', async () => {
  const { api, foreman, buildSale } = createQuarry();
  api.addRecord('entry', buildSale({ division: 'crusher' }));
  const phone = await startSignedInPhone(api, foreman);
  const useScreenData = () => [
    useSession(),
    useSessionState(),
    useSyncStatus(),
    useQueue(),
    { ...useCustomers() },
    { ...useEntries({}) },
  ];
  api.clock.advanceBy(30_000);

  const { laterValues } = await recordRenders(phone, useScreenData, phone.sync);

  expect(laterValues).toEqual([]);
});

it('updates a mounted figure after an offline Save', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();

  const { laterValues } = await recordRenders(phone, useCash, () =>
    phone.createRecord('entry', buildExpense()),
  );

  expect(laterValues).toEqual([800_000]);
});

it('never gives an outdated figure to a screen that opens after a Save', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  await recordRenders(phone, useCash);
  await phone.createRecord('entry', buildExpense());

  const { mountValues } = await recordRenders(phone, useCash);

  expect(mountValues).toEqual([undefined, 800_000]);
});

it('gives no figure while a rebuild of the replica is unfinished', async () => {
  const { api, buildExpense } = createQuarry();
  api.addEntries(20, buildExpense());
  const phone = await startSignedInPhone(api);
  Object.assign(api.state, { syncEpoch: 'after-restore', syncPageSize: 15 });
  api.failAlways(/GET \/sync/, (forward, { query }) => (query.since === 15 ? loseRequest() : forward()));

  const { laterValues } = await recordRenders(phone, useCash, phone.sync);

  expect(new Set(laterValues)).toEqual(new Set([undefined]));
});

describe('a tab that is not selected', () => {
  /** Returns a tab that has been visited and then left, on an offline phone. */
  async function arrangeHiddenTab(useValue) {
    const { api, buildExpense } = createQuarry();
    const phone = await startSignedInPhone(api);
    phone.goOffline();
    const values = [];
    function Probe() {
      values.push(useValue());
      return null;
    }
    const createTab = (value) =>
      createElement(
        RuntimeProvider,
        { runtime: phone.runtime },
        createElement(IsTabSelectedContext, { value }, createElement(Probe)),
      );
    const renderer = await act(async () => create(createTab(true)));

    /** Returns the distinct values that the tab renders. */
    async function setSelected(isSelected) {
      values.length = 0;
      await act(async () => renderer.update(createTab(isSelected)));
      await act(() => waitForReads(phone));
      return [...new Set(values)];
    }
    await setSelected(true);
    await setSelected(false);
    return { phone, setSelected, saveExpense: () => act(() => phone.createRecord('entry', buildExpense())) };
  }

  it('is not read again after a Save', async () => {
    const read = jest.fn(async () => null);
    const { saveExpense } = await arrangeHiddenTab(() => useReplicaQuery(['probe'], read));

    await saveExpense();

    expect(read).toHaveBeenCalledTimes(1);
  });

  it('never shows an outdated figure once it is selected', async () => {
    const { saveExpense, setSelected } = await arrangeHiddenTab(useCash);
    await saveExpense();

    expect(await setSelected(true)).toEqual([undefined, 800_000]);
  });

  it('keeps its figure if nothing has changed', async () => {
    const { setSelected } = await arrangeHiddenTab(useCash);

    expect(await setSelected(true)).toEqual([1_000_000]);
  });

  it('gives no outdated figure to a form that has the same query', async () => {
    const { phone, saveExpense } = await arrangeHiddenTab(useCash);
    await saveExpense();

    const { mountValues } = await recordRenders(phone, useCash);

    expect(mountValues).toEqual([undefined, 800_000]);
  });
});

describe('the plates of a customer', () => {
  async function arrangePlates() {
    const { api, customer, buildSale } = createQuarry();
    const phone = await startSignedInPhone(api);
    phone.goOffline();
    return {
      phone,
      usePlates: () => useCustomerPlates(customer.id).data,
      saveSale: () => phone.createRecord('entry', buildSale({ vehiclePlate: '01 A 247 KB' })),
    };
  }

  it('are not read again by the form that saves', async () => {
    const { phone, usePlates, saveSale } = await arrangePlates();

    const { laterValues } = await recordRenders(phone, usePlates, saveSale);

    expect(laterValues).toEqual([]);
  });

  it('are current in the next form', async () => {
    const { phone, usePlates, saveSale } = await arrangePlates();
    await recordRenders(phone, usePlates, saveSale);

    const { mountValues } = await recordRenders(phone, usePlates);

    expect(mountValues).toEqual([undefined, ['01 A 247 KB']]);
  });
});
