import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Billing} from 'features/extras/billing';

export type Database = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export interface FileDescription {
  name: string;
  mimeType: string;
  encoding: 'utf8' | 'base64';
}

/** Written in pieces, so that a large file never sits in memory whole. */
export interface OutgoingFile {
  append(content: string): Promise<void>;
  /** Opens the share sheet. Closing it without sharing is not an error. */
  share(): Promise<void>;
  discard(): Promise<void>;
}

export interface PickedFile {
  bytes: number;
  readText(): Promise<string>;
}

export interface Files {
  create(description: FileDescription): Promise<OutgoingFile>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

export type FaultCode =
  | 'uncaught'
  | 'unhandled-rejection'
  | 'render'
  | 'storage-read'
  | 'storage-write'
  | 'file';

export interface CrashReporter {
  /** Passes on the code and stack frames only, and never waits or throws. */
  report(code: FaultCode, error: unknown): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface GradientProps {
  colors: readonly [string, string];
  /** Degrees clockwise from "towards the top". */
  angle: number;
  style?: StyleProp<ViewStyle>;
}

export interface DatePickerProps {
  label: string;
  /** A calendar day, `yyyy-MM-dd`. */
  value: string;
  onChange(day: string): void;
}

/** Everything that exists only on a device. Each entry point builds its own. */
export interface Services {
  database: Database;
  files: Files;
  crashReporter: CrashReporter;
  /** Null until a store-backed implementation is handed in. */
  billing: Billing | null;
  keepAwake: KeepAwake;
  /** The device's language, as a BCP 47 tag. */
  language: string;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
