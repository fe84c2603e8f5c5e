import { refusals } from "@/domain/refusals";
import { account } from "./account";
import { admin } from "./admin";
import { catalog } from "./catalog";
import { common } from "./common";
import { downloads } from "./downloads";
import { errors } from "./errors";
import { forums } from "./forums";
import { home } from "./home";
import { language } from "./language";
import { imports } from "./imports";
import { lesson } from "./lesson";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { program } from "./program";
import { progress } from "./progress";
import { quizReview } from "./quizReview";
import { school } from "./school";
import { shell } from "./shell";
import { signIn } from "./signIn";
import { sync } from "./sync";

export const en = {
  account,
  admin,
  catalog,
  common,
  downloads,
  errors,
  forums,
  home,
  language,
  imports,
  lesson,
  notifications,
  onboarding,
  program,
  progress,
  quizReview,
  refusals,
  school,
  shell,
  signIn,
  sync,
} as const;
