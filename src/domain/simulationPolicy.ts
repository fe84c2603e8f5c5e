/** The content security policy of a simulation, wherever it is shown: any script of its own, and no network. */
export const SIMULATION_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval' data: blob:",
  "style-src 'unsafe-inline' data: blob:",
  "img-src data: blob:",
  "media-src data: blob:",
  "font-src data: blob:",
  "connect-src data: blob:",
  "form-action 'none'",
].join("; ");
