import type { StoreApi } from 'zustand/vanilla';

import type { DayIndex } from '@/lib/calendar-math';
import type { DeviceLocale } from '@/services/service-types';

import type { Database, EnqueueWrite } from './database';
import { OPTED_OUT_SETTINGS } from './document-decoders';
import type { Settings, Trigger } from './schemas';
import type { Timeline } from './timeline';

export type OpenFailure = 'newer-version' | 'deletion-incomplete' | 'storage-unavailable';

type DatabaseSnapshot = {
  triggers: readonly Trigger[];
  settings: Settings;
  hasUnreadableEpisodes: boolean;
  hasUnreadableTriggers: boolean;
  hasUnreadableSettings: boolean;
};

export type ClockState = { today: DayIndex; zoneSignature: string; locale: DeviceLocale };

export type JournalState = DatabaseSnapshot &
  ClockState & {
    status: 'loading' | 'ready' | OpenFailure;
    /** Increments whenever the database is reopened, which invalidates the state of every screen. */
    generation: number;
    timeline: Timeline;
  };

export type ActionContext = {
  store: StoreApi<JournalState>;
  enqueueWrite: EnqueueWrite;
  createId(): string;
  getCurrentTime(): Date;
};

export const CLOSED_SNAPSHOT: DatabaseSnapshot = {
  triggers: [],
  settings: OPTED_OUT_SETTINGS,
  hasUnreadableEpisodes: false,
  hasUnreadableTriggers: false,
  hasUnreadableSettings: false,
};

export function readSnapshot({ episodes, triggers, settings }: Database): DatabaseSnapshot {
  return {
    triggers: triggers.value,
    settings: settings.value,
    hasUnreadableEpisodes: episodes.hasUnreadableData,
    hasUnreadableTriggers: triggers.hasUnreadableData,
    hasUnreadableSettings: settings.hasUnreadableData,
  };
}

export function getPresetIntensity({ settings }: JournalState): number {
  return settings.lastIntensity ?? settings.defaultIntensity;
}

export const UNREADABLE_MESSAGE = 'Some entries could not be read.';

export function hasUnreadableEntries(state: JournalState): boolean {
  return state.hasUnreadableEpisodes || state.hasUnreadableTriggers;
}

export function areDiagnosticsEnabled(state: JournalState): boolean {
  return state.settings.diagnosticsEnabled && !state.hasUnreadableTriggers;
}
