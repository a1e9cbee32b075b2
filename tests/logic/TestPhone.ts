import type { Night } from '@/domain/nights/types';
import type { SleepSample } from '@/domain/samples';
import type { HeartSample } from '@/domain/nights/heart';
import { DAY_MS, listDates, shiftDate, type DateKey } from '@/domain/time';
import type { DataLossKind } from '@/lib/storage/createTables';
import { eraseJournal, type Journal } from '@/services/journal/journal';
import { createView, type JournalView } from '@/services/journal/view';
import { getNote } from '@/services/note.service';
import type { OnSyncProgress, SyncMode } from '@/services/sync/sync.service';
import type { SyncOutcome } from '@/services/sync/healthReader';
import type { Backup } from '@/services/transfer/backup';
import { exportJournal } from '@/services/transfer/export.service';
import { readBackup, restoreBackup } from '@/services/transfer/restore.service';
import { FakeClock } from '../../dev/FakeClock';
import { UK_LOCALE } from '../../dev/FakeDevice';
import { createPickedFile, FakeFileAccess } from '../../dev/FakeFileAccess';
import { FakeHealthSource } from '../../dev/FakeHealthSource';
import { FakeLogger } from '../../dev/FakeLogger';
import { saveNoteFixtures } from '../../dev/fixtures/saveNoteFixtures';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { syncHealthStore } from '../../dev/syncHealthStore';
import { createWatchSleep } from './samples';

export const TODAY = '2026-03-10';

/** Returns the date `dayCount` days before `TODAY`. */
export function getPastDate(dayCount: number): DateKey {
  return shiftDate(TODAY, -dayCount);
}

/** Returns the `count` dates that end with `TODAY`, oldest first. */
export function listRecentDates(count: number): DateKey[] {
  return listDates({ start: getPastDate(count - 1), end: TODAY });
}

export function readBackupText(text: string): Promise<Backup> {
  return readBackup(createPickedFile(new TextEncoder().encode(text)), () => {});
}

/** The real services over fakes, at 12:00 UTC on `TODAY`, with health access granted. */
export class TestPhone {
  readonly clock = new FakeClock(Date.parse(`${TODAY}T12:00Z`));
  readonly health = new FakeHealthSource();
  readonly files = new FakeFileAccess();
  readonly dataLosses = new Set<DataLossKind>();
  readonly logger = new FakeLogger();
  journal: Journal;

  constructor(readonly storage = new MemoryStorage()) {
    this.health.accessStatus = 'granted';
    this.journal = this.openJournal();
  }

  /** Returns a phone that has synced an 8-hour watch night for each of `nightIds`. */
  static async createWithNights(nightIds: DateKey[]): Promise<TestPhone> {
    const phone = new TestPhone();
    phone.setWatchNights(nightIds);
    await phone.sync();
    return phone;
  }

  get now(): number {
    return this.clock.getTime();
  }

  get view(): JournalView {
    return createView(this.journal, this.clock, UK_LOCALE);
  }

  /** Drops everything that is held in memory only, and lets writes succeed again. */
  relaunch(): void {
    this.storage.writeLimit = Infinity;
    this.journal = this.openJournal();
  }

  /** Returns a phone that has just launched on a copy of the storage. */
  launchCopy(): TestPhone {
    const copy = new TestPhone(this.storage.clone());
    copy.clock.time = this.now;
    return copy;
  }

  failWritesAfter(writeCount: number): void {
    this.storage.writeLimit = this.storage.writeCount + writeCount;
  }

  advanceDays(dayCount: number): void {
    this.clock.time += dayCount * DAY_MS;
  }

  setSamples(sleepSamples: SleepSample[], heartSamples: HeartSample[] = []): void {
    this.health.setData({ sleepSamples, heartSamples });
  }

  setWatchNights(nightIds: DateKey[], heartSamples: HeartSample[] = []): void {
    this.setSamples(
      nightIds.flatMap((id) => createWatchSleep(id)),
      heartSamples,
    );
  }

  sync(
    mode: SyncMode = 'incremental',
    onProgress: OnSyncProgress = () => {},
  ): Promise<SyncOutcome> {
    const { journal, health, clock } = this;
    return syncHealthStore({ journal, health, clock }, mode, onProgress);
  }

  saveNote(nightId: DateKey, tagLabels: string[], text = ''): void {
    saveNoteFixtures(this.journal, [{ nightId, tagLabels, text }], this.now);
  }

  getNoteContent(nightId: DateKey): { tagLabels: string[]; text: string } | undefined {
    const note = getNote(this.journal, nightId);
    return note && { tagLabels: note.tags.map(({ label }) => label), text: note.text };
  }

  getNight(nightId: DateKey): Night | undefined {
    return this.journal.nights.getNight(nightId);
  }

  /** Returns the nights that screens can show, oldest first. */
  listNights(): Night[] {
    return this.journal.nights.listNights({ start: '2020-01-01', end: '2030-01-01' });
  }

  listNightIds(): DateKey[] {
    return this.listNights().map(({ id }) => id);
  }

  async exportText(): Promise<string> {
    await exportJournal(this.view, this.files, this.now, () => {});
    return this.files.getExportText();
  }

  async restoreText(text: string): Promise<void> {
    await restoreBackup(this.journal, await readBackupText(text), () => {});
  }

  erase(): void {
    this.journal = eraseJournal(this.journal);
  }

  private openJournal(): Journal {
    return openSupportedJournal(this.storage, (kind) => this.dataLosses.add(kind), this.logger);
  }
}
