export const DISK_FULL_ERROR = new Error('database or disk is full (code 13 SQLITE_FULL)');
export const DISK_IO_ERROR = new Error('disk I/O error');

/** Makes the operations of a fake storage fail. A pattern is a RegExp over the operation's description. */
export function createFaultInjector() {
  let faults: { pattern: Pick<RegExp, 'test'>; error: Error; isOneTime: boolean }[] = [];
  return {
    /** Called by the fake before each operation. */
    throwIfFaulty(operation) {
      const fault = faults.find(({ pattern }) => pattern.test(operation));
      if (!fault) return;
      if (fault.isOneTime) faults = faults.filter((otherFault) => otherFault !== fault);
      throw fault.error;
    },
    failOnce(pattern, error = DISK_IO_ERROR) {
      faults.push({ pattern, error, isOneTime: true });
    },
    failAlways(pattern, error = DISK_IO_ERROR) {
      faults.push({ pattern, error, isOneTime: false });
    },
    clearFailures() {
      faults = [];
    },
  };
}
