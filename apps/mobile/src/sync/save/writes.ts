import type {
  EntryChanges,
  EntryInput,
  MasterChangesMap,
  MasterInputMap,
  StockUnit,
} from '@toshdaftar/domain';

import type { Entity } from '../../database/records';

interface InputMap extends MasterInputMap {
  entry: EntryInput;
}

interface ChangesMap extends MasterChangesMap {
  entry: EntryChanges;
}

type EntityWrite<Name extends Entity> =
  | { entity: Name; action: 'create'; input: InputMap[Name] }
  | {
      entity: Name;
      action: 'update';
      id: string;
      changes: ChangesMap[Name];
      /** The `version` with which the form opened. By default, the version in the replica. */
      baseVersion?: number;
    }
  | { entity: Name; action: 'delete'; id: string };

export type Write = { [Name in Entity]: EntityWrite<Name> }[Entity];
export type CreateWrite = Extract<Write, { action: 'create' }>;
export type UpdateWrite = Extract<Write, { action: 'update' }>;

export interface SaveOptions {
  /** Runs every rule and returns the result, but stores nothing. */
  validateOnly?: boolean;
}

export interface StockShortage {
  productId: string;
  /** Negative, in `stockUnit`. */
  lowestStock: number;
  stockUnit: StockUnit;
}

export interface SaveResult {
  /** Set if a sale takes its product below zero. That is no refusal: the form asks for confirmation. */
  stockShortage: StockShortage | null;
}

export function getWriteRecordId(write: Write): string {
  return (write.action === 'create' ? write.input.id : write.id).toLowerCase();
}
