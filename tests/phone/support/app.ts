// The app is loaded anew at each launch, so that nothing but what it stored is carried over.
const load = (name) => jest.requireActual(name);
const PATIENCE = { timeout: 60_000 };

// Each timer belongs to the launch that set it, and falls silent with it.
const timers = new Set();
for (const name of ["setTimeout", "setInterval", "setImmediate"]) {
  const start = globalThis[name];
  globalThis[name] = Object.assign((...given) => {
    const timer = start(...given);
    timers.add([name, timer]);
    return timer;
  }, start);
}

let running;

/** The system ends the app without a word: no screen unmounts, and nothing more is written. */
export function killApp() {
  running = undefined;
  phone.player = undefined;
  phone.launch += 1;
  for (const [name, timer] of timers) globalThis[name.replace("set", "clear")](timer);
  timers.clear();
  for (const call of phone.calls) call.destroy();
  for (const handle of phone.openHandles) handle.close();
}

/** A cold start of the real routes. */
export function launchApp(location = "/") {
  if (running) killApp();
  jest.resetModules();
  process.env.EXPO_PUBLIC_SERVER_URL = phone.serverUrl;
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

  const library = load("@testing-library/react-native/pure");
  const { AppState } = load("react-native");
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
    moveTo(state) {
      AppState.currentState = state;
      for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === "change") listener(state);
    },
  });
}

export async function signIn(app, school, email) {
  app.fire(await app.type("E-mail", email), "submitEditing");
  await app.see(/Enter the 6 digits we sent/);
  app.fire(await app.type("Code", await school.codeFor(email)), "submitEditing");
}
