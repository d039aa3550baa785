import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { TRANSITION_MS } from '../../src/constants/layout';
import { createFakeServices } from '../fakes/fakeServices';
import { UID, buildStoredValues } from './records';

export const TAP_LINK = 'tapsince://app/tap?u=04A1B2C3D4E5F6';

const appStateListeners = new Set();
let services;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a closing sheet or a collapsing row finish. */
export function finishTransition() {
  return advanceTime(TRANSITION_MS);
}

export async function renderApp(fakeServices) {
  services = fakeServices;
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Starts the whole app and returns its services; see `createFakeServices`. */
export function launchApp(options) {
  return renderApp(createFakeServices(options));
}

/** Starts the app with stored tags; see `buildStoredValues`. */
export function launchWithTags(...tagSpecs) {
  return launchApp({ storedValues: buildStoredValues(...tagSpecs) });
}

/** Starts a new process on the same stored data and direction flag. */
export function restartApp(options) {
  screen.unmount();
  return launchApp({
    storedValues: services.keyValueStore.getSnapshot(),
    isRtl: services.layoutDirection.setRtl.mock.lastCall[0],
    ...options,
  });
}

export function setAppState(appState) {
  return act(async () =>
    appStateListeners.forEach(listener => listener(appState)),
  );
}

/** Presses the last control with that name, which is the one on top. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}

/** Delivers both presses before React renders the result of the first. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

export function pressAndroidBackInSheet() {
  fireEvent(screen.getByTestId('sheet'), 'requestClose');
  return finishTransition();
}

export function chooseBackup(text, buttonName = 'Restore from a backup') {
  services.fileSystem.openTextFile.mockResolvedValue({
    status: 'opened',
    text,
  });
  return pressControl(buttonName);
}

export function presentTag(uid = UID) {
  return act(async () => services.nfc.tapUid(uid));
}

export function openUrl(url = TAP_LINK) {
  return act(async () => services.linking.openUrl(url));
}

export async function scanTag(uid = UID) {
  await pressControl('Scan');
  await presentTag(uid);
}

export async function openAddForm(uid = UID) {
  await pressControl(/^Add (your first )?tag$/);
  await presentTag(uid);
  await finishTransition();
}

export function enterName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

export function getTagRow(name = 'Take medicine') {
  return screen
    .getAllByTestId('tag-row')
    .find(row => within(row).queryByText(name));
}

export async function openDetail(name) {
  fireEvent.press(getTagRow(name));
  await advanceTime(0);
}

export async function openEditForm(name) {
  await openDetail(name);
  await pressControl('Edit');
}

export async function openSetting(label) {
  await pressControl('Settings', 'tab');
  await pressControl(label);
}

export function getHistoryRows() {
  return screen.queryAllByTestId('history-row');
}

export async function deleteHistoryRow(index) {
  fireEvent(getHistoryRows()[index], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await finishTransition();
}

export function readStoredTags() {
  return services.keyValueStore.readValue('tags');
}

export function readStoredHistory(tagId = readStoredTags()[0].id) {
  return services.keyValueStore.readValue(`taps:${tagId}`) ?? [];
}
