import type { Db } from "./db/tables";
import type { Settings } from "./settings";

export const MEDIA_FOLDER = "media";
export const LANGUAGES_FOLDER = "languages";

/** A language that the school adds or corrects, by a file in its data folder. */
export type OwnLanguage = { tag: string; name: string; version: string; texts: Record<string, string> };

/** `from` is the sender's name. */
export type Letter = { from: string; language: string; subject: string; text: string };
export type Mailer = { sendCode(email: string, code: string, letter: Letter): Promise<void> };

/** A program with the words that come before its arguments. */
export type Command = [string, ...string[]];
export type Ffmpeg = { ffmpeg: Command; ffprobe: Command; rateModeOption: "-fps_mode" | "-vsync" };

/** What every part of the server works with. */
export type School = {
  settings: Settings;
  /** SQLite has one connection, so inside a transaction use only that transaction: this handle would wait forever. */
  db: Db;
  mediaDir: string;
  webDir: string;
  ownLanguages(): Promise<OwnLanguage[]>;
  mailer: Mailer;
  /** Without it, only what phones play as it is can be uploaded, and no small versions are made. */
  ffmpeg?: Ffmpeg;
  /** Signs addresses and hashes codes. It lives in the database, so all instances share it. */
  secret: string;
  /** Without `PUBLIC_URL`, this is known once the server listens. */
  publicUrl: string;
  /** The second port, on which packaged courses play, once the server listens there. */
  contentPort?: number;
  /** Epoch milliseconds. The server reads no other clock. */
  now(): number;
};
