import { request } from "node:http";

/** OkHttp reads one segment of this size at a time, and each becomes an event. */
const ANDROID_EVENT_BYTES = 8192;

/**
 * The native half of Expo's fetch on real sockets, with no timeout and no backpressure. A drop is reported once
 * streaming has begun. Before that, Android ends the body as if it were whole, and iOS never ends it.
 */
export function fetchModule(phone) {
  const { SharedObject } = globalThis.expo;
  const { launch } = phone;
  const alive = () => phone.launch === launch;

  class NativeResponse extends SharedObject {
    queued = [];
    get _rawHeaders() {
      return Object.entries(this.message.headers);
    }
    get status() {
      return this.message.statusCode;
    }
    get statusText() {
      return this.message.statusMessage;
    }
    get redirected() {
      return false;
    }
    receive(message) {
      this.message = message;
      message.on("data", (chunk) => {
        if (!this.streaming) return void this.queued.push(chunk);
        const step = phone.android ? ANDROID_EVENT_BYTES : chunk.length;
        for (let at = 0; at < chunk.length; at += step) {
          this.emit("didReceiveResponseData", new Uint8Array(chunk.subarray(at, at + step)));
        }
      });
      this.whole = new Promise((resolve) => {
        message.on("close", () => {
          if (!alive()) return;
          this.ended = true;
          this.failed = !message.complete && (this.streaming || !phone.android);
          if (this.streaming) this.emit(this.failed ? "didFailWithError" : "didComplete", "The connection was lost.");
          resolve();
        });
      });
    }
    takeQueued() {
      if (this.failed) throw new Error("The connection was lost.");
      return new Uint8Array(Buffer.concat(this.queued.splice(0)));
    }
    async startStreaming() {
      await phone.beforeFirstRead?.(this.whole);
      if (this.ended) return this.failed ? null : this.takeQueued();
      this.streaming = true;
      this.emit("didReceiveResponseData", this.takeQueued());
      return null;
    }
    cancelStreaming() {
      this.message.destroy();
    }
    async arrayBuffer() {
      await this.whole;
      return this.takeQueued().buffer;
    }
    async text() {
      return Buffer.from(await this.arrayBuffer()).toString();
    }
  }

  class NativeRequest extends SharedObject {
    constructor(response) {
      super();
      this.response = response;
    }
    start(url, { method, headers }, body) {
      phone.requests.push({ url, method, headers: Object.fromEntries(headers) });
      return new Promise((resolve, reject) => {
        if (!alive()) return;
        if (!phone.reaches(url)) throw new Error("The Internet connection appears to be offline.");
        const call = request(url, { method, headers: Object.fromEntries(headers), agent: false }, (message) => {
          this.response.receive(message);
          resolve();
        });
        this.call = call;
        phone.calls.add(call);
        call.on("close", () => phone.calls.delete(call));
        call.on("error", ({ message }) => alive() && reject(new Error(message)));
        call.end(body ? Buffer.from(body) : undefined);
      });
    }
    cancel() {
      this.call?.destroy();
    }
  }

  return { NativeRequest, NativeResponse };
}
