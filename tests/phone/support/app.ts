import { setTimeout as pause } from "node:timers/promises";

// The app is loaded anew at each launch, so that nothing but what it stored is carried over.
const load = (name) => jest.requireActual(name);
const PATIENCE = { timeout: 60_000 };

// Each timer belongs to the launch that set it, and falls silent with it.
const timers = new Set();
for (const name of ["setTimeout", "setInterval", "setImmediate"]) {
  const start = globalThis[name];
  globalThis[name] = Object.assign((run, ...given) => {
    const timer = start(name === "setTimeout" ? whenTimersRun(run, () => timer) : run, ...given);
    timers.add([name, timer]);
    return timer;
  }, start);
}

// A timer that falls due while the system has stopped them fires when they run again.
const overdue = new Map();
const clear = globalThis.clearTimeout;
globalThis.clearTimeout = (timer) => void (overdue.delete(timer), clear(timer));
function whenTimersRun(run, timerOf) {
  return (...given) => (phone.timersStopped() ? overdue.set(timerOf(), () => run(...given)) : run(...given));
}
function fireOverdue() {
  for (const [timer, run] of overdue) if (overdue.delete(timer)) run();
}

function moveTo(state) {
  const { AppState } = load("react-native");
  AppState.currentState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === "change") listener(state);
}

let running;

/** The system ends the app without a word: no screen unmounts, and nothing more is written. */
export function killApp() {
  running = undefined;
  phone.player = undefined;
  phone.launch += 1;
  phone.endProcess();
  phone.courseServer?.then((server) => server.stop(), String);
  phone.courseServer = undefined;
  for (const [name, timer] of timers) globalThis[name.replace("set", "clear")](timer);
  timers.clear();
  for (const call of phone.calls) call.destroy();
  for (const handle of phone.openHandles) handle.close();
}

function loadEntry(state) {
  if (running) killApp();
  jest.resetModules();
  process.env.EXPO_PUBLIC_SERVER_URL = phone.serverUrl;
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  load("react-native").AppState.currentState = state;
  // It only registers the root, which `mountRoutes` mounts.
  jest.doMock("expo-router/entry", () => ({}));
  load("../../../src/entry");
}

/** The system starts the JavaScript for a background task. `open` is a tap on the app's icon while it still runs. */
export function launchWithoutScreen() {
  loadEntry("background");
  phone.away = true;
  return (running = {
    open() {
      phone.away = false;
      moveTo("active");
      fireOverdue();
      return mountRoutes("/");
    },
  });
}

/** A cold start of the real routes. */
export function launchApp(location = "/") {
  loadEntry("active");
  return mountRoutes(location);
}

function mountRoutes(location) {
  const library = load("@testing-library/react-native/pure");
  const { ExpoRoot, router } = load("expo-router");
  const context = load("expo-router/build/testing-library/mock-config").getMockContext("./app");
  const screen = library.render(load("react").createElement(ExpoRoot, { context, location }));
  // The app runs on real timers and sockets, so its updates come outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const eventually = (check) => library.waitFor(check, PATIENCE);
  return (running = {
    screen,
    router,
    eventually,
    fire: library.fireEvent,
    see: (text) => eventually(() => screen.getAllByText(text)),
    press: async (name, role = "button") =>
      library.fireEvent.press(await eventually(() => screen.getByRole(role, { name }))),
    async type(label, text) {
      const box = await eventually(() => screen.getByLabelText(label));
      library.fireEvent.changeText(box, text);
      return box;
    },
    moveTo,
    /** She goes to another app. Android stops the timers at once. iOS suspends the app, and its sockets die. */
    async leave() {
      if (!phone.android) moveTo("inactive");
      moveTo("background");
      if (!phone.android) await pause(300);
      phone.away = true;
      if (!phone.android) for (const call of phone.calls) call.destroy();
    },
    comeBack() {
      phone.away = false;
      moveTo("active");
      fireOverdue();
      phone.deliverTransfers();
    },
  });
}

export async function signIn(app, school, email) {
  app.fire(await app.type("E-mail", email), "submitEditing");
  await app.see(/Enter the 6 digits we sent/);
  app.fire(await app.type("Code", await school.codeFor(email)), "submitEditing");
}

/** Like `eventually`, on a clock that the phone cannot stop. */
export async function until(check) {
  for (const end = Date.now() + PATIENCE.timeout; ; await pause(50)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}
