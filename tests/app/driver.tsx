import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, RefreshControl, View } from 'react-native';
import { App } from '@/App';
import type { Controls } from '@/components/ui/controls';
import type { SleepSample } from '@/domain/samples';
import { updateSettings } from '@/services/journal/journal';
import { createStarterTags } from '@/services/tag.service';
import { createFakeAdapters, type FakeAdapters } from '../../dev/createFakeAdapters';
import { FakeClock } from '../../dev/FakeClock';
import type { NoteFixture } from '../../dev/fixtures/generateNights';
import { saveNoteFixtures } from '../../dev/fixtures/saveNoteFixtures';
import { openSupportedJournal } from '../../dev/openSupportedJournal';
import { createWatchSleep } from '../logic/samples';
import { listRecentDates, TODAY } from '../logic/TestPhone';

export type TestAdapters = FakeAdapters<FakeClock>;
type Name = string | RegExp;

const controls: Controls = { RefreshControl, DateTimePicker: (props) => <View {...props} /> };

const appStateListeners = new Set<(state: 'active') => void>();
const backListeners: (() => boolean | null | undefined)[] = [];

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** Returns `count` watch nights of 7 hours, from 23:00, that end with `TODAY`. */
export function createNights(count: number): SleepSample[] {
  return listRecentDates(count).flatMap((nightId) => createWatchSleep(nightId, 420));
}

/** Returns a fresh installation at 08:00 UTC on `TODAY`, Tuesday 10 March 2026. */
export function createInstallation(sleepSamples: SleepSample[] = []): TestAdapters {
  const clock = new FakeClock(Date.parse(`${TODAY}T08:00Z`));
  return createFakeAdapters(clock, { sleepSamples, heartSamples: [] });
}

/** Returns an installation that has been through Onboarding and has granted access. */
export function createOnboarded(sleepSamples: SleepSample[] = [], notes: NoteFixture[] = []) {
  const adapters = createInstallation(sleepSamples);
  const journal = openSupportedJournal(adapters.storage);
  createStarterTags(journal, adapters.clock.time);
  saveNoteFixtures(journal, notes, adapters.clock.time);
  updateSettings(journal, { onboarded: true });
  adapters.health.accessStatus = 'granted';
  return adapters;
}

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(adapters: TestAdapters): Promise<TestAdapters> {
  // The app keeps one session per adapters object, so a copy stands for a new process.
  render(<App adapters={{ ...adapters }} controls={controls} />);
  await advanceTime();
  return adapters;
}

export async function relaunchApp(adapters: TestAdapters) {
  screen.unmount();
  await launchApp(adapters);
}

/** Mounts the app again in the same process, as Android does after a change of font size. */
export async function remountApp() {
  const { adapters } = screen.UNSAFE_getByType(App).props;
  screen.unmount();
  render(<App adapters={adapters} controls={controls} />);
  await advanceTime();
}

export async function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}

export async function pressBackButton() {
  act(() => void backListeners.some((listener) => listener()));
  await advanceTime();
}

export async function pullToRefresh() {
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}

export async function press(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function openTab(name: string) {
  return press(name, 'tab');
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Sets a date picker to a date, or a time picker to a minute of the day. */
export async function pickValue(label: string, value: string | number) {
  fireEvent(screen.getByLabelText(label), 'change', value);
  await advanceTime();
}

export async function completeOnboarding() {
  await press('Continue');
  await press('Continue');
  await press('Continue');
  await press('Allow access');
}

export function openLastNight() {
  return press(/^(Duration|Time in bed),/);
}

export async function eraseAllData() {
  await openTab('Settings');
  await press('Erase all data');
  await typeText('Type ERASE to confirm', 'ERASE');
  await press('Erase everything');
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectLabel(label: Name) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}
