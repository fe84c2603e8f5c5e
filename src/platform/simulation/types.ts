export type SimulationListener = {
  onComplete(): void;
  /** A link to another page was tapped. It was not followed, and the simulation goes on. */
  onLink(address: string): void;
  /** The simulation's script tried to open another page, which leaves an error page in its frame. */
  onLeft(): void;
};

export type SimulationFrameProps = SimulationListener & {
  html: string;
  title: string;
  /** The system ended the web view's process, which leaves it blank until it is mounted again. */
  onEnded(): void;
};
