import { readFileSync } from "node:fs";
import { request } from "node:http";
import { basename } from "node:path";
import { pathOf } from "./fileSystem";

/** expo-file-system's native upload task, after its Kotlin and Swift source: multipart, named after the file on disk. */
export class UploadTask {
  addListener() {
    return { remove() {} };
  }

  cancel() {
    this.call?.destroy(new Error("Upload cancelled"));
  }

  start(url, file, { httpMethod, uploadType, headers, fieldName }) {
    if (!phone.reaches(url)) return Promise.reject(new Error("Unable to upload"));
    const path = pathOf(file.uri);
    const head = `--edge\r\nContent-Disposition: form-data; name="${fieldName}"; filename="${basename(path)}"\r\n\r\n`;
    const parts = uploadType === 1 ? [head, readFileSync(path), "\r\n--edge--\r\n"] : [readFileSync(path)];
    const options = {
      method: httpMethod,
      headers: { ...headers, "content-type": "multipart/form-data; boundary=edge" },
    };
    // OkHttp gives header names in lower case, and iOS capitalises them.
    const cased = (name) => (phone.android ? name : name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()));

    return new Promise((resolve, reject) => {
      this.call = request(url, options, async (reply) =>
        resolve({
          status: reply.statusCode,
          headers: Object.fromEntries(Object.entries(reply.headers).map(([name, value]) => [cased(name), value])),
          body: Buffer.concat(await reply.toArray()).toString(),
        }),
      );
      this.call.on("error", reject).end(Buffer.concat(parts.map((part) => Buffer.from(part))));
    });
  }
}
