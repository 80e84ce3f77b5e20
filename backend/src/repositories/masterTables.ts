import {
  fromHundredths,
  fromThousandths,
  toHundredths,
  toThousandths,
  type MasterEntity,
} from '@toshdaftar/domain';
import type { Insertable, Selectable } from 'kysely';

import type { RecordMap, Tables } from '../database/tables';
import { convertNullable } from './convertNullable';

export type MasterTableName = `${MasterEntity}s`;
export type MasterRow<Entity extends MasterEntity> = Selectable<Tables[`${Entity}s`]>;

interface MasterTable<Entity extends MasterEntity> {
  tableName: MasterTableName;
  toRecord: (row: MasterRow<Entity>) => RecordMap[Entity];
  toRow: (record: RecordMap[Entity]) => Insertable<Tables[`${Entity}s`]>;
}

export const MASTER_TABLES: { [Entity in MasterEntity]: MasterTable<Entity> } = {
  customer: {
    tableName: 'customers',
    toRecord: ({ openingDebtHundredths, ...row }) => ({
      openingDebt: fromHundredths(openingDebtHundredths),
      ...row,
    }),
    toRow: ({ openingDebt, ...customer }) => ({
      ...customer,
      openingDebtHundredths: toHundredths(openingDebt),
    }),
  },
  worker: {
    tableName: 'workers',
    toRecord: ({ rateHundredths, openingUnpaidHundredths, ...row }) => ({
      ...row,
      rate: fromHundredths(rateHundredths),
      openingUnpaid: fromHundredths(openingUnpaidHundredths),
    }),
    toRow: ({ rate, openingUnpaid, ...worker }) => ({
      ...worker,
      rateHundredths: toHundredths(rate),
      openingUnpaidHundredths: toHundredths(openingUnpaid),
      // pg would send an array as a PostgreSQL array.
      rateHistory: JSON.stringify(worker.rateHistory),
    }),
  },
  product: {
    tableName: 'products',
    toRecord: ({ bagKgThousandths, densityThousandths, minPriceHundredths, maxPriceHundredths, ...row }) => ({
      ...row,
      bagKg: convertNullable(bagKgThousandths, fromThousandths),
      density: convertNullable(densityThousandths, fromThousandths),
      minPrice: convertNullable(minPriceHundredths, fromHundredths),
      maxPrice: convertNullable(maxPriceHundredths, fromHundredths),
    }),
    toRow: ({ bagKg, density, minPrice, maxPrice, ...product }) => ({
      ...product,
      bagKgThousandths: convertNullable(bagKg, toThousandths),
      densityThousandths: convertNullable(density, toThousandths),
      minPriceHundredths: convertNullable(minPrice, toHundredths),
      maxPriceHundredths: convertNullable(maxPrice, toHundredths),
    }),
  },
  account: {
    tableName: 'accounts',
    toRecord: ({ openingBalanceHundredths, ...row }) => ({
      ...row,
      openingBalance: fromHundredths(openingBalanceHundredths),
    }),
    toRow: ({ openingBalance, ...account }) => ({
      ...account,
      openingBalanceHundredths: toHundredths(openingBalance),
    }),
  },
  loan: {
    tableName: 'loans',
    toRecord: ({ principalHundredths, ratePctHundredths, ...row }) => ({
      ...row,
      principal: fromHundredths(principalHundredths),
      ratePct: fromHundredths(ratePctHundredths),
    }),
    toRow: ({ principal, ratePct, ...loan }) => ({
      ...loan,
      principalHundredths: toHundredths(principal),
      ratePctHundredths: toHundredths(ratePct),
    }),
  },
};
