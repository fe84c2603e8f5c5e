import { hash } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { createApi } from "@/data/api";
import { createConnection, NoAnswerError } from "@/offline/connection";
import {
  fetchCertificate,
  listCertificates,
  mendCopies,
  readCopies,
  storeCertificate,
  storedPathOf,
} from "@/offline/storedCertificates";
import { encodeStored } from "@/offline/storedValue";
import { systemClock } from "@/offline/systemClock";
import { receiveWholeFile } from "@/offline/wholeFile";
import { createProgram, enroll, pdfBytes, startSchool } from "../../server/testing";
import { completeLessons } from "../../server/testing/learning";
import { inTurn, startFaultyProxy } from "../support/faultyProxy";
import { createMemoryDisk } from "../support/memoryStore";
import { createNodeFiles } from "../support/nodeFiles";
import { seededRandom } from "../support/seededRandom";

let school, proxy, connection, api, learner, certificate, pdf, device;

beforeAll(async () => {
  school = await startSchool();
  proxy = await startFaultyProxy(school.url);
  learner = await school.learner();
  const { program, lessons } = await createProgram(school.admin);
  await enroll(learner, program.id);
  await completeLessons(learner, lessons);
  [certificate] = (await learner.get("/certificates")).items;
  pdf = (await learner.request("GET", `/media/${certificate.pdfPath}`)).bytes;
  connection = createConnection({ serverUrl: proxy.url, fetch, clock: systemClock, random: seededRandom("1") });
  api = createApi(connection, { token: learner.token, onRejected() {} });
});

afterAll(async () => {
  connection.stop();
  await proxy.close();
  await school.close();
});

beforeEach(async () => {
  const folder = await mkdtemp(join(tmpdir(), "pal-certificates-"));
  device = {
    store: createMemoryDisk().open(),
    files: createNodeFiles(folder),
    hash: async (bytes) => hash("sha256", bytes),
  };
  return () => rm(folder, { recursive: true });
});

const download = async () => storeCertificate(device, certificate, await fetchCertificate(api, certificate));
const listStoredCertificates = async (storage) =>
  (await readCopies(storage)).filter(({ whole }) => whole).map((copy) => copy.certificate);
const ours = { "X-Api-Version": "1" };

test.each([
  ["a dropped connection", { cutAt: 5_000 }],
  ["a short body that ends as if whole", { endAt: 5_000 }],
  ["a hotel's sign-in page", { answer: { status: 200, body: "<html>Accept the terms</html>" } }],
  ["a stranger's PDF", { answer: { status: 200, body: pdfBytes().toString() } }],
  ["an empty reply", { answer: { status: 200, headers: ours } }],
  ["an error page that kept our header", { answer: { status: 200, headers: ours, body: "Try later" } }],
])("%s is never stored as a certificate, and the next try succeeds", async (_, fault) => {
  proxy.fault = inTurn("/media/", fault);
  await expect(download()).rejects.toBeInstanceOf(NoAnswerError);
  expect(await device.files.list("certificates")).toEqual([]);
  expect(await listStoredCertificates(device)).toEqual([]);

  await download();
  expect(await listStoredCertificates(device)).toEqual([certificate]);
  expect(await device.files.size(storedPathOf(certificate))).toBe(pdf.length);
});

test("a copy whose record was not written, or whose file was lost or cut, is offered for download again", async () => {
  device.store.fault = ({ op }) => (op === "set" ? "fail" : undefined);
  await expect(download()).rejects.toThrow("failed to set");
  device.store.fault = () => undefined;
  expect(await listStoredCertificates(device)).toEqual([]);

  const path = storedPathOf(certificate);
  for (const damage of [() => device.files.remove(path), () => device.files.write(path, pdf.subarray(0, 100))]) {
    await download();
    await damage();
    expect(await listStoredCertificates(device)).toEqual([]);
  }
});

test("an attachment that ends early is not handed on as whole", async () => {
  const attachment = await learner.upload(pdfBytes(), "note.pdf", "forum");
  proxy.fault = inTurn("/media/", { endAt: 100 });
  await expect(receiveWholeFile(api, attachment, () => {})).rejects.toBeInstanceOf(NoAnswerError);

  const pieces = [];
  await receiveWholeFile(api, attachment, (piece) => pieces.push(piece));
  expect(Buffer.concat(pieces)).toEqual(pdfBytes());
});

test("a PDF that rots without changing its size is noticed, and fetched again", async () => {
  await download();
  const rotten = Uint8Array.from(pdf);
  rotten[2_000] ^= 1;
  await device.files.write(storedPathOf(certificate), rotten);
  expect(listCertificates(await readCopies(device), [certificate], true)).toMatchObject([{ copy: "damaged" }]);

  expect(await mendCopies(device, api, [certificate])).toBe(true);
  expect(await readCopies(device)).toEqual([{ certificate, whole: true }]);
  expect(await mendCopies(device, api, [certificate])).toBe(false);
});

test("one damaged record does not hide the other stored certificates, and one from 0.1.0 still counts", async () => {
  await download();
  const { verifyUrl, completedOn, ...old } = certificate;
  await device.store.set(`certificates/${certificate.id}`, encodeStored({ certificate: old, sizeBytes: pdf.length }));
  await device.store.set("certificates/cut", '{"format":1,"value":{"certif');
  await device.store.set("certificates/odd", encodeStored({ certificate: { id: "odd" }, sizeBytes: 1 }));
  expect(await readCopies(device)).toMatchObject([{ certificate: old, whole: true }]);
});

test("a certificate that a restore took says so, and gives way to the one issued again without showing twice", async () => {
  const lost = { ...certificate, id: "lost", serial: "LOST-1", pdfPath: "certificates/lost.pdf" };
  await storeCertificate(device, lost, Uint8Array.from(pdf));
  const shown = async (issued, complete = true) => listCertificates(await readCopies(device), issued, complete);
  expect(await shown([])).toEqual([{ certificate: lost, copy: "whole", unknownToSchool: true }]);
  expect(await shown([], false)).toMatchObject([{ unknownToSchool: false }]);
  expect(await shown([certificate])).toEqual([{ certificate, copy: undefined, unknownToSchool: false }]);

  await mendCopies(device, api, [certificate]);
  expect(await shown([certificate])).toEqual([{ certificate, copy: "whole", unknownToSchool: false }]);
  expect(await device.files.list("certificates")).toHaveLength(1);
});

test("a stored copy gives way to a reissued certificate, but stays whole while that cannot be fetched", async () => {
  await download();
  await learner.patch("/me", { displayName: "Right Name" });
  const reissued = await school.admin.post(`/admin/certificates/${certificate.id}/reissue`);
  proxy.fault = inTurn("/media/", { endAt: 5_000 });
  await expect(mendCopies(device, api, [reissued])).rejects.toBeInstanceOf(NoAnswerError);
  expect(await listStoredCertificates(device)).toEqual([certificate]);

  await mendCopies(device, api, [reissued]);
  expect(await listStoredCertificates(device)).toEqual([reissued]);
  expect(await mendCopies(device, api, [reissued])).toBe(false);
});
