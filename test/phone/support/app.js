import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { Linking } from "react-native";
import { town } from "../../../domain/town.js";
import { App } from "../../../src/App.js";
import { watchStaffSession } from "../../../src/firebase/staffSession.js";
import { i18n } from "../../../src/i18n/i18n.js";
import { phonePlatform } from "../../../src/platform/phone/index.js";
import { staffMember } from "./fixtures.js";
import { WINDOW } from "./nativeDefaults.js";

export const t = i18n.getFixedT("fr");

const FRAME_MS = 20;
// React commits once per frame here, and a launch chains storage, navigation, queries and layout.
const SETTLING_FRAME_COUNT = 6;

const session = {
  auth: {
    authStateReady: jest.fn(),
    currentUser: { getIdToken: async () => "id-token" },
  },
};
const connection = {
  functionsUrl: "https://functions.example.org",
  device: session,
  staff: session,
};
const laidOutViews = new WeakSet();

// The test renderer computes no layout, and maps and charts wait for their width.
function emitLayoutEvents() {
  const layout = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
  const views = screen.UNSAFE_root.findAll(
    (view) =>
      view.type === "View" && view.props.onLayout && !laidOutViews.has(view),
  );
  for (const view of views) {
    laidOutViews.add(view);
    view.props.onLayout({ nativeEvent: { layout }, persist: jest.fn() });
  }
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function settleApp() {
  for (let frame = 0; frame < SETTLING_FRAME_COUNT; frame += 1) {
    await advanceTime(FRAME_MS);
    await act(async () => emitLayoutEvents());
  }
}

/** Runs `callback` as an event from the system or the server, and renders its effects. */
export async function emitEvent(callback) {
  await act(async () => callback());
  await settleApp();
}

/** Starts the app from the link to `path`. */
export async function launchApp(
  path = "",
  { pushService, staffSession = { status: "signedOut" } } = {},
) {
  Linking.getInitialURL.mockResolvedValue(`${town.app.scheme}://${path}`);
  watchStaffSession.mockImplementation((_connection, onChange) => {
    onChange(staffSession);
    return jest.fn();
  });
  render(
    <App
      platform={phonePlatform}
      connection={connection}
      pushService={pushService}
    />,
  );
  await settleApp();
}

export function launchAsStaff(path) {
  return launchApp(path, {
    staffSession: { status: "signedIn", member: staffMember },
  });
}

export async function pressControl(name, role = "button") {
  await userEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
