import {
  createEntryRecord,
  deleteEntryRecord,
  updateEntryRecord,
  type Entry,
  type EntryChanges,
  type EntryInput,
  type Member,
} from '@toshdaftar/domain';

import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findEntry } from '../../repositories/entries';
import {
  answerRepeatedChange,
  answerRepeatedCreate,
  type CreateResult,
  type DeleteRequest,
  type UpdateRequest,
} from '../writes/retries';
import { runWrite, type Write } from '../writes/runWrite';
import { loadEntryContext } from './entryContext';
import { saveEntry } from './saveEntry';

async function getEntry({ transaction, business }: Write, id: string): Promise<Entry> {
  const entry = await findEntry(transaction, business.id, id);
  if (!entry) throw new ApiError('not_found', `entry ${id} does not exist`);
  return entry;
}

export function createEntry(
  dependencies: CoreDependencies,
  member: Member,
  input: EntryInput,
): Promise<CreateResult<Entry>> {
  return runWrite(dependencies, member, async (write) => {
    const context = await loadEntryContext(write, input);
    if (context.isEntryStored) return answerRepeatedCreate(write, 'entry', await getEntry(write, input.id));

    const after = createEntryRecord(input, context);
    return { record: await saveEntry(context, { entity: 'entry', before: null, after }), isNew: true };
  });
}

export function updateEntry(
  dependencies: CoreDependencies,
  member: Member,
  { id, idempotencyKey, changes }: UpdateRequest<EntryChanges>,
): Promise<Entry> {
  return runWrite(dependencies, member, async (write) => {
    const before = await getEntry(write, id);
    const retryResult = await answerRepeatedChange(write, 'entry', before, idempotencyKey);
    if (retryResult) return retryResult;

    const { baseVersion, ...fields } = changes;
    const context = await loadEntryContext(write, before, fields);
    const after = updateEntryRecord(before, fields, context);
    return saveEntry(context, { entity: 'entry', before, after, baseVersion, idempotencyKey });
  });
}

export function deleteEntry(
  dependencies: CoreDependencies,
  member: Member,
  { id, idempotencyKey }: DeleteRequest,
): Promise<Entry> {
  return runWrite(dependencies, member, async (write) => {
    const before = await getEntry(write, id);
    const retryResult = await answerRepeatedChange(write, 'entry', before, idempotencyKey);
    if (retryResult) return retryResult;

    const context = await loadEntryContext(write, before);
    const after = deleteEntryRecord(before, context);
    return before.deleted ? before : saveEntry(context, { entity: 'entry', before, after, idempotencyKey });
  });
}
