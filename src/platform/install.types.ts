/** How the web app can be installed here. Without `prompt`, the learner does it from Safari's Share menu. */
export type InstallOffer = { prompt?: () => void };
