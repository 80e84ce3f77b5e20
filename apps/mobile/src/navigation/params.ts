import type { Division, EntryKind } from '@toshdaftar/domain';

export interface DetailParams {
  id: string;
}

export interface ProductDetailParams extends DetailParams {
  /** What "Adjust stock" starts with, in place of today and the product's division. */
  adjustmentDefaults?: { date: string; division: Division };
}

export interface RecordFormParams {
  /** The record to edit. Without it the form creates one. */
  id?: string;
  /** The id to give the new record, so that the picker which opened the form can choose it. */
  newId?: string;
  initialName?: string;
}

export interface EntryFormParams {
  /** The entry to edit. Without it the form creates one. */
  entryId?: string;
  /** For a form that serves several kinds. */
  kind?: EntryKind;
  division?: Division;
  /** The date that a new entry starts with, in place of today. */
  date?: string;
  /** The account that a new entry starts with. */
  accountId?: string;
}
