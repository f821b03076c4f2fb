import type { ComponentType } from 'react';

import type {
  CrewUpdates,
  CrewUpdatesRequest,
  FlightListPage,
  FlightListRequest,
  TripData,
  TripDataRequest,
} from '@/core/api/crew-calls';
import type { Diagnostics, Position } from '@/core/api/diagnostics';
import type { PartPageRequest, PiecesPage } from '@/core/api/part-pages';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { User } from '@/core/aviation/user';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import type { Flight } from '@/core/records/flight/flight-record';

export type Unsubscribe = () => void;

// One key-value file. A write that did not happen throws.
export type KeyValueStore = {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  keys: () => string[];
  clear: () => void;
};

export const STORE_NAMES = [
  'device',
  'token',
  'log',
  'outbox',
  'imports',
  'drafts',
  'flights',
  'entries',
  'status',
  'plans',
  'briefings',
] as const;

export type StoreName = (typeof STORE_NAMES)[number];

// Throws when the storage can't be opened.
export type OpenStore = (name: StoreName) => KeyValueStore;

// Calls to the server reject with a CallFailure.
export type Accounts = {
  // Rejects for an account that is not crew.
  signIn: (email: string, password: string) => Promise<User>;
  // Asks the server whether it still accepts this user's session.
  confirm: (userId: string) => Promise<User>;
  signOut: () => void;
};

// The server, as one pilot may use it. Nothing is sent while anyone else, or nobody, is signed in.
export type ApiClient = {
  listFlights: (request: FlightListRequest) => Promise<FlightListPage>;
  getPlan: (flightId: string, revisionId: string) => Promise<PlanRevision>;

  fetchTripData: (request: TripDataRequest) => Promise<TripData>;
  fetchPartPage: (request: PartPageRequest) => Promise<PiecesPage>;
  fetchCrewUpdates: (request: CrewUpdatesRequest) => Promise<CrewUpdates>;
  downloadChart: (chart: ChartDoc) => Promise<Uint8Array>;
  sendEntry: (entry: Entry) => Promise<void>;
  sendImport: (entry: EntryOf<'import'>, xml: string) => Promise<Flight>;

  sendClose: (job: EntryOf<'close'>, entries: Entry[]) => Promise<Flight>;
};

// What the app did and why things failed. An event names no person, flight or figure.
export type Log = { write: (event: string, error?: unknown) => void; read: () => string };

export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export type Network = {
  isOnline: () => boolean;
  // Going offline or online, or on to another network
  onChange: (listener: () => void) => Unsubscribe;
};

export type ChartFiles = {
  has: (chart: ChartDoc) => boolean;
  // Stores the file whole or not at all.
  save: (chart: ChartDoc, bytes: Uint8Array) => Promise<void>;
  read: (chart: ChartDoc) => Promise<Uint8Array>;
  // Good for this run of the app only, so it is never stored.
  uriOf: (chart: ChartDoc) => string;
  // Deletes the flight's other files.
  keepOnly: (flightId: string, charts: ChartDoc[]) => void;
  clear: () => void;
};

// The size comes first, so an oversized file is refused before it is read.
export type PickedFile = { name: string; sizeBytes: number; read: () => Promise<Uint8Array> };

export type PaperOrientation = 'portrait' | 'landscape';

export type PdfViewProps = { uri: string; onError: () => void };

// All that the app needs from outside itself. Only an entry file chooses them.
export type Services = {
  now: () => Instant;
  newId: () => string;
  openStore: OpenStore;
  // Storage that came from another phone's backup has no key here. Erasing it is the only way on.
  lostStorage: { isLost: () => boolean; erase: () => void };
  freeBytes: () => number;
  log: Log;
  accounts: Accounts;
  apiFor: (userId: string) => ApiClient;
  sendDiagnostics: (diagnostics: Diagnostics) => Promise<void>;
  network: Network;
  onForeground: (listener: () => void) => Unsubscribe;
  chartFiles: ChartFiles;
  // Null when the pilot cancels
  pickPlanFile: () => Promise<PickedFile | null>;
  // A file that another app has opened in Chocks
  openedFile: (uri: string) => PickedFile;
  // Lays the HTML out on A4 pages.
  printToPdf: (html: string, orientation: PaperOrientation) => Promise<Uint8Array>;
  shareFile: (file: SharedFile) => Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  location: {
    askPermission: () => Promise<void>;
    // Null without permission or without a fix
    roughPosition: () => Promise<Position | null>;
  };
};
