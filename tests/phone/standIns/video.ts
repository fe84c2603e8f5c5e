import { existsSync } from "node:fs";
import { extname } from "node:path";
import { pathOf } from "./fileSystem";

/** expo-video's native player. It decodes nothing: a test plays it, and the monotonic clock moves on to match. */
export function videoModule(phone) {
  class VideoPlayer extends globalThis.expo.SharedObject {
    status = "loading";
    started = false;
    playing = false;
    rate = 1;
    preservesPitch = !phone.android;
    timeUpdateEventInterval = 0;
    position = 0;

    constructor(source) {
      super();
      this.source = source;
      phone.player = this;
      void this.canLoad().then((loaded) => {
        this.status = loaded ? "readyToPlay" : "error";
        this.emit("statusChange", { status: this.status });
        this.setPlaying(this.started);
      });
    }

    async canLoad() {
      const { uri, headers } = this.source;
      // AVPlayer goes by the extension.
      if (uri.startsWith("file:")) return existsSync(pathOf(uri)) && (phone.android || extname(uri) !== "");
      const reply = await fetch(uri, { headers: { ...headers, Range: "bytes=0-1" } }).catch(() => undefined);
      return reply?.status === 206;
    }

    get currentTime() {
      if (this.released) throw new Error("Cannot use shared object that was already released");
      return this.position;
    }
    set currentTime(sec) {
      setImmediate(() => (this.position = sec));
    }

    get playbackRate() {
      return this.rate;
    }
    set playbackRate(playbackRate) {
      if (playbackRate !== this.rate) setImmediate(() => this.emit("playbackRateChange", { playbackRate }));
      this.rate = playbackRate;
      // AVPlayer plays whenever its rate is above zero, and expo-video sets that rate.
      if (!phone.android) this.play();
    }

    setPlaying(started) {
      this.started = started;
      const isPlaying = started && this.status === "readyToPlay";
      if (this.playing === isPlaying) return;
      this.playing = isPlaying;
      this.emit("playingChange", { isPlaying });
    }
    play() {
      this.setPlaying(true);
    }
    pause() {
      this.setPlaying(false);
    }
    replace() {}
    async replaceAsync() {}
    release() {
      this.released = true;
    }

    tick() {
      if (this.timeUpdateEventInterval > 0) this.emit("timeUpdate", { currentTime: this.position });
    }
    /** The learner drags the slider. The native players send no event for it. */
    dragTo(sec) {
      this.position = sec;
      this.tick();
    }
    playTo(sec) {
      this.play();
      while (this.position < sec) {
        const next = Math.min(sec, this.position + (this.timeUpdateEventInterval || Infinity) * this.playbackRate);
        phone.skippedMs += ((next - this.position) / this.playbackRate) * 1000;
        this.position = next;
        this.tick();
      }
    }
  }
  return { VideoPlayer, VideoThumbnail: class {} };
}
