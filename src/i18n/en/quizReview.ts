export const quizReview = {
  explanationField: "Explanation (optional)",
  explanationHint: "Learners see it once they have passed. You can use Markdown.",
} as const;
