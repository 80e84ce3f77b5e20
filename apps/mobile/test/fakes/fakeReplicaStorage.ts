import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { createFaultInjector } from './faultInjector';

let sqlJsPromise;

function loadSqlJs() {
  sqlJsPromise ??= initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
  return sqlJsPromise;
}

function selectRows<Row>(file, source, parameters) {
  const statement = file.prepare(source, parameters);
  try {
    // Like expo-sqlite, this reads the column names once. `getAsObject` would decode them for every row.
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(
        Object.fromEntries(statement.get().map((value, index) => [columnNames[index], value])) as Row,
      );
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * Real SQLite (sql.js) on a file in memory, which outlives its connections. An operation is described by its
 * SQL, so `failOnce(/^COMMIT/)` works.
 */
export function createFakeReplicaStorage() {
  const { throwIfFaulty, ...faultControls } = createFaultInjector();
  let file;

  return {
    ...faultControls,
    hasFile: () => file !== undefined,

    async openDatabase() {
      throwIfFaulty('openDatabase');
      const { Database } = await loadSqlJs();
      file ??= new Database();

      let isOpen = true;
      let isInTransaction = false;
      function getFile(source) {
        if (!isOpen) throw new Error(`the connection is closed: ${source}`);
        throwIfFaulty(source);
        return file;
      }
      return {
        async execAsync(source) {
          getFile(source).exec(source);
          if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(source)) isInTransaction = source === 'BEGIN';
        },
        runAsync: async (source, parameters) => void getFile(source).run(source, parameters),
        getAllAsync: async <Row>(source, parameters) => selectRows<Row>(getFile(source), source, parameters),
        async closeAsync() {
          isOpen = false;
          if (isInTransaction) file.exec('ROLLBACK');
        },
      };
    },

    async deleteDatabase() {
      throwIfFaulty('deleteDatabase');
      file.close();
      file = undefined;
    },

    /** Overwrites the file from `byteOffset` to its end. */
    async damageFile(byteOffset = 0) {
      const { Database } = await loadSqlJs();
      const bytes = file.export().fill(0x55, byteOffset);
      file.close();
      file = new Database(bytes);
    },
  };
}
