import type { DemoProgram } from "./content";
import { budgetReports } from "./programs/budgeting";
import { dataBreach, personalData } from "./programs/dataProtection";
import { conflictsOfInterest } from "./programs/integrity";
import { evaluatingTenders, procurementEssentials } from "./programs/procurement";

export const office = { email: "office@example.org", displayName: "School office" };

/** In the order of publication. The complete program is last, so lists that put the newest first open with it. */
export const programs: DemoProgram[] = [
  dataBreach,
  budgetReports,
  personalData,
  evaluatingTenders,
  conflictsOfInterest,
  procurementEssentials,
];

export const deadline = { program: procurementEssentials, title: "Hand in your case study", inDays: 10, hour: 17 };

export const event = { title: "Open clinic: bring your questions", inDays: 5, hour: 14 };

/** A thread without a program goes to the general forum. */
export const threads: { program?: DemoProgram; title: string; body: string }[] = [
  {
    title: "Learning without a connection",
    body: "Open a program, enroll, and choose “Download for offline”. Its lessons then work on the train or in the field. Your progress stays on your device and is sent when you are back online.",
  },
  {
    title: "Welcome: tell us what you work on",
    body: "This forum is for everyone at the school. Say what your job is and what you hope to learn. Please leave out anything that could identify a member of the public, or that concerns an open case or tender.",
  },
  {
    program: procurementEssentials,
    title: "Lots or splitting: where is the line?",
    body: "Dividing a contract into lots can help small firms to bid, and the lots are normally valued together. Splitting means valuing the parts separately to avoid a competition. How does your office tell the two apart?",
  },
  {
    program: conflictsOfInterest,
    title: "How do you refuse a gift politely?",
    body: "A sentence that often works: “That is kind of you, but our rules do not allow it, and they are the same for everyone.” What has worked for you?",
  },
];
