import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { createFaultInjector } from './faultInjector';

let sqlJsPromise;

function loadSqlJs() {
  sqlJsPromise ??= initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
  return sqlJsPromise;
}

function selectRows(file, source, parameters) {
  const statement = file.prepare(source, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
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
  let file = null;

  return {
    ...faultControls,
    hasFile: () => file !== null,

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
        getAllAsync: async (source, parameters) => selectRows(getFile(source), source, parameters),
        async closeAsync() {
          isOpen = false;
          if (isInTransaction) file.exec('ROLLBACK');
        },
      };
    },

    async deleteDatabase() {
      throwIfFaulty('deleteDatabase');
      file.close();
      file = null;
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
