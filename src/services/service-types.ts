import type { ComponentType, ReactNode } from 'react';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Names and codes are closed unions, so user data cannot enter a report. */
export type DiagnosticEventName = 'storage_error' | 'export_error' | 'backup_error' | 'app_error';

export type DiagnosticCode =
  'read_failed' | 'write_failed' | 'cleanup_failed' | 'csv_failed' | 'pdf_failed' | 'render_failed';

export interface DiagnosticsSink {
  report(eventName: DiagnosticEventName, code: DiagnosticCode): void;
}

export type OutgoingFile = {
  baseName: string;
  extension: 'csv' | 'pdf' | 'json';
  bytes: Uint8Array<ArrayBuffer>;
};

export type PickedFile = {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy, if it made one. The original is never modified. */
  deleteTemporaryCopy(): void;
};

export interface FileService {
  /** Resolves when the share sheet closes, whether the file was sent or not. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the shared and printed files that were last modified before `cutoffTimestamp`. */
  deleteFilesBefore(cutoffTimestamp: number): Promise<void>;
}

/** All values are in points (1/72 inch). */
export type PageSetup = { width: number; height: number; margin: number };

export interface PdfPrinter {
  /** True when the HTML must declare the margin in an `@page` rule; false when the printer adds it. */
  requiresCssMargin: boolean;
  renderPdf(html: string, page: PageSetup): Promise<Uint8Array<ArrayBuffer>>;
}

export type DeviceLocale = {
  languageTag: string;
  regionCode: string | null;
  timeZone: string | null;
  uses24HourClock: boolean;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** `value` as it is displayed, for screen readers. */
  valueText: string;
  value: Date;
  /** The bounds apply in date mode only, and callers still validate the result. */
  minimumDate: Date;
  maximumDate: Date;
  locale: DeviceLocale;
  onChange(value: Date): void;
  /** The visible field. Pressing it opens the picker. */
  children: ReactNode;
};

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  appVersion: string;
  storage: KeyValueStorage;
  diagnostics: DiagnosticsSink;
  files: FileService;
  printer: PdfPrinter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createId(): string;
  readLocale(): DeviceLocale;
  playLightHaptic(): void;
  isScreenReaderEnabled(): Promise<boolean>;
};
