export type SimulationFrameProps = {
  html: string;
  title: string;
  onComplete(): void;
  /** The system ended the web view's process, which leaves it blank until it is mounted again. */
  onEnded(): void;
};
