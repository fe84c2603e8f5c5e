import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import type { Hasher, Randomness } from "@/offline/ports";

export const random: Randomness = { uuid: randomUUID, fraction: Math.random };

export const sha256: Hasher = async (bytes) =>
  Array.from(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
