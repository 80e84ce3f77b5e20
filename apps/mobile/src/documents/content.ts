// A document is described in plain text. Only `renderDocument` writes markup, and it escapes every string.
import type { TFunction } from 'i18next';

import type { Formatters } from '../i18n/formatters';

/** Translates and formats in one language. A document's language need not be the app's. */
export interface TextContext extends Formatters {
  t: TFunction;
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface TableColumn {
  label: string;
  /** Only `text` wraps. A `number` is aligned right. */
  type: 'text' | 'date' | 'reference' | 'number';
}

export interface TableRow {
  cells: string[];
  isTotal?: boolean;
}

export interface DocumentContent {
  title: string;
  subtitle: string;
  /** They follow the title in the file name. */
  fileNameParts: string[];
  fields: LabelledValue[];
  columns: TableColumn[];
  rows: TableRow[];
  /** The figure on which the document closes. */
  result: LabelledValue;
  footnote?: string;
  /** The role under each signature line. */
  signatories: string[];
}
