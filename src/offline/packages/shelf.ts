import { CancelledError } from "../connection";
import { encodeStored } from "../storedValue";
import { pathOf, type JsonFile } from "./folder";
import { emptyInventory, namesOf, takeInventory, type Inventory } from "./inventory";
import { KEYS, LESSONS, REQUESTS, writeRecord, type PackageRequest } from "./records";
import type { LibraryOptions } from "./types";

/** Keeps the inventory true to the device. Records change and files are swept under one lock, shared by all tabs. */
export type Shelf = {
  inventory: Inventory;
  /** The names of the files of each open lesson. */
  pins: Set<string[]>;
  /** Rejects once the library has stopped. */
  locked<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs `work` under the lock, with the request as it is stored at that moment. */
  withRequest<Result>(programId: string, work: (request?: PackageRequest) => Promise<Result>): Promise<Result>;
  /** For use inside `withRequest`. */
  putRequest(request: PackageRequest): Promise<void>;
  /** For use inside `withRequest`, so that no sweep comes between the file and the record that names it. */
  putFile(file: JsonFile): Promise<void>;
  /** Changes a request if it is there and `edit` returns a change. */
  editRequest(programId: string, edit: (request: PackageRequest) => Partial<PackageRequest> | null): Promise<void>;
  /** Reads the device again, then removes the records and files that nothing refers to. */
  reconcile(): Promise<void>;
};

export function createShelf(options: Pick<LibraryOptions, "store" | "files" | "hash">, lifetime: AbortSignal): Shelf {
  const { store, files } = options;
  const inventory = emptyInventory();
  const pins = new Set<string[]>();
  const locked: Shelf["locked"] = (work) =>
    store.exclusive(`${KEYS}records`, () => (lifetime.aborted ? Promise.reject(new CancelledError()) : work()));

  async function reload(): Promise<string[]> {
    const taken = await takeInventory(options, inventory.manifests);
    Object.assign(inventory, taken.inventory);
    return taken.lapsed;
  }

  async function sweep(lapsed: string[]): Promise<void> {
    await Promise.all(lapsed.map((lessonId) => store.remove(LESSONS + lessonId)));
    const requested = [...inventory.requests.values()].flatMap((request) => [...namesOf(inventory, request)]);
    const named = new Set([...requested, ...[...pins].flat()]);
    const strays = [...inventory.disk.keys()].filter((name) => !named.has(name));
    // A file that another tab still uses stays until the next sweep.
    await Promise.allSettled(strays.map((name) => files.remove(pathOf(name)).then(() => inventory.disk.delete(name))));
  }

  const withRequest: Shelf["withRequest"] = (programId, work) =>
    locked(async () => {
      const known = inventory.requests.get(programId);
      if ((await store.get(REQUESTS + programId)) !== (known ? encodeStored(known) : null)) await reload();
      return work(inventory.requests.get(programId));
    });

  async function putRequest(request: PackageRequest): Promise<void> {
    await writeRecord(store, REQUESTS + request.programId, request);
    inventory.requests.set(request.programId, request);
  }

  return {
    inventory,
    pins,
    locked,
    withRequest,
    putRequest,
    async putFile({ name, bytes }) {
      await files.write(pathOf(name), bytes);
      inventory.disk.set(name, bytes.length);
    },
    editRequest: (programId, edit) =>
      withRequest(programId, async (request) => {
        const change = request && edit(request);
        if (request && change) await putRequest({ ...request, ...change });
      }),
    reconcile: () =>
      locked(async () => {
        const lapsed = await reload();
        if (inventory.whole) await sweep(lapsed);
      }),
  };
}
