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
  /** Throws a StockShortageError, and stores nothing, if a sale takes its product below zero. */
  refusesStockShortage?: boolean;
}

export interface StockShortage {
  productId: string;
  /** Negative, in `stockUnit`. */
  lowestStock: number;
  stockUnit: StockUnit;
}

/** Thrown only if no write breaks a rule, so that a form shows its errors before it asks for confirmation. */
export class StockShortageError extends Error {
  readonly shortage: StockShortage;

  constructor(shortage: StockShortage) {
    super(
      `stock of product ${shortage.productId} would fall to ${shortage.lowestStock} ${shortage.stockUnit}`,
    );
    this.shortage = shortage;
  }
}

export function getWriteRecordId(write: Write): string {
  return (write.action === 'create' ? write.input.id : write.id).toLowerCase();
}
