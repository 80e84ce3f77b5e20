import type { SyncServices } from '../sync/services';

export interface CsvFile {
  fileName: string;
  /** The text in order, so that a long export is never in memory as a whole. */
  chunks: AsyncIterable<string>;
}

export interface HtmlDocument {
  /** Ends in `.pdf`. */
  fileName: string;
  html: string;
}

/** What screens need from the phone. */
export interface DeviceServices {
  /** ISO 639-1 codes, the preferred language first. */
  getLanguageCodes(): string[];
  getTimeZone(): string | null;
  playHaptic(): void;
  /** Appends each chunk to a UTF-8 file and opens the share sheet. Nothing is shared if `chunks` throws. */
  shareCsv(file: CsvFile): Promise<void>;
  /** Prints the document to an A4 PDF and opens the share sheet. */
  sharePdf(document: HtmlDocument): Promise<void>;
  shareText(text: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
}

/** Everything that `<App>` depends on. Each entry point supplies its own. */
export interface AppServices extends SyncServices {
  device: DeviceServices;
}
