import { writeCues } from "@/domain/captions";

export const SECONDS_PER_CAPTION = 5;

/** One slide of the lecture. Its captions appear in turn, and together they are the transcript. */
export type Slide = { label: string; heading: string; points: string[]; captions: string[] };

export const slides: Slide[] = [
  {
    label: "Public Procurement Essentials",
    heading: "Five principles of public buying",
    points: [],
    captions: [
      "When you buy for the public, you spend other people’s money.",
      "Five principles help you spend it well.",
    ],
  },
  {
    label: "Principle 1",
    heading: "Competition",
    points: ["Describe the need, not a brand", "Value the whole contract"],
    captions: ["Say what you need, so that many can offer it.", "Never split a purchase to stay below a threshold."],
  },
  {
    label: "Principle 2",
    heading: "Equal treatment",
    points: ["Same facts for every bidder", "Same deadline for every bid"],
    captions: [
      "If one bidder asks, send the answer to all.",
      "If you have a private interest, declare it and step aside.",
    ],
  },
  {
    label: "Principle 3",
    heading: "Transparency",
    points: ["Publish the criteria first", "Record every reason"],
    captions: ["Publish your criteria, and then keep to them.", "Write down each reason, and tell those who lost."],
  },
  {
    label: "Principle 4",
    heading: "Proportionality",
    points: ["Ask only what the job needs", "Leave room for small firms"],
    captions: ["Fit your demands to the size and risk of the job.", "Needless conditions shut out able small firms."],
  },
  {
    label: "Principle 5",
    heading: "Value for money",
    points: ["Purchase + running + disposal", "Quality counts too"],
    captions: ["The lowest price is not always the lowest cost.", "Compare quality and cost over the whole life."],
  },
  {
    label: "Before you decide",
    heading: "Could you explain it to the bidder who lost?",
    points: [],
    captions: ["If you could, your decision is probably sound."],
  },
];

export const transcript = slides.map(({ heading, captions }) => `${heading}\n${captions.join(" ")}`).join("\n\n");

export const captions = writeCues(
  slides
    .flatMap((slide) => slide.captions)
    .map((text, index) => ({ startSec: index * SECONDS_PER_CAPTION, endSec: (index + 1) * SECONDS_PER_CAPTION, text })),
);
