import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openCsvFile, type ExportProgress } from '../../csv/csvFile';
import type { ExportSelection } from '../../csv/datasets';
import type { CsvFormat } from '../../csv/encodeCsv';
import type { AppRuntime } from '../../runtime/createAppRuntime';
import type { MemberSession } from '../../runtime/memberSession';
import { useDevice } from '../useDevice';
import { useFormatters } from '../useFormatters';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useToday } from './useToday';

export type ExportState =
  | { status: 'idle' | 'empty' }
  | ({ status: 'running' } & ExportProgress)
  | { status: 'failed'; error: unknown };

export interface CsvExport {
  state: ExportState;
  /** Writes the file and opens the share sheet. It never rejects. */
  startExport: (selection: ExportSelection, format: CsvFormat) => Promise<void>;
  /** Stops a running export, or clears the outcome of the last one. */
  cancelExport: () => void;
}

/** The reader throws once the replica is being rebuilt, as after a change of grants: rows would be missing. */
function createCompleteReplicaReader(runtime: AppRuntime): MemberSession['readReplica'] {
  const expectedGeneration = runtime.store.getState().sync.replicaGeneration;
  return (read) =>
    runtime.getSession().readReplica((database) => {
      const { isFirstSyncComplete, replicaGeneration } = runtime.store.getState().sync;
      if (!isFirstSyncComplete || replicaGeneration !== expectedGeneration) {
        throw new Error(`replica generation ${expectedGeneration} is incomplete or was replaced`);
      }
      return read(database);
    });
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const device = useDevice();
  const context = { ...useSession(), t, formatters: useFormatters(), today: useToday() };
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const runningExport = useRef<AbortController | null>(null);

  useEffect(() => () => runningExport.current?.abort(), []);

  async function shareFile(
    selection: ExportSelection,
    format: CsvFormat,
    signal: AbortSignal,
  ): Promise<ExportState> {
    try {
      const file = await openCsvFile(selection, {
        ...context,
        format,
        signal,
        api: runtime.getSession().api,
        readReplica: createCompleteReplicaReader(runtime),
        onProgress: (progress) => setState({ status: 'running', ...progress }),
      });
      if (!file) return { status: 'empty' };
      // A cancelled export must not overwrite the file of the one that was started after it.
      if (!signal.aborted) await device.shareCsv(file);
      return { status: 'idle' };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  function endExport(finalState: ExportState): void {
    runningExport.current?.abort();
    runningExport.current = null;
    setState(finalState);
  }

  async function startExport(selection: ExportSelection, format: CsvFormat): Promise<void> {
    if (runningExport.current) return;
    runningExport.current = new AbortController();
    const { signal } = runningExport.current;
    setState({ status: 'running', writtenCount: 0, rowCount: null });
    const finalState = await shareFile(selection, format, signal);
    if (!signal.aborted) endExport(finalState);
  }

  return { state, startExport, cancelExport: () => endExport({ status: 'idle' }) };
}
