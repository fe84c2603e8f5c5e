import { multi, prose, single, trueFalse, type DemoProgram } from "../content";

export const conflictsOfInterest: DemoProgram = {
  title: "Conflicts of Interest and Gifts",
  description:
    "Everyone has private interests. Learn to notice when one touches your work, whom to tell, and how to turn down a gift without giving offence.",
  outcomes: ["Tell actual, apparent and potential conflicts apart", "Declare an interest early and in writing"],
  areaIds: ["integrity"],
  level: "beginner",
  hours: 0.5,
  modules: [
    {
      title: "Keeping the public’s trust",
      lessons: [
        {
          type: "caseStudy",
          title: "Two tickets for the final",
          body: prose(
            "A conflict of interest is actual when a private interest could improperly influence a duty that you have now. It is apparent when a reasonable observer would think so, even if it is not the case. It is potential when it would arise if your duties changed. Having one is not misconduct. Hiding one can be.",
            "You assess applications for sports grants. A club whose application is on your desk sends you two tickets for a sold-out final, with a card: “No strings attached.” You are sure that the tickets would not sway you. Your daughter trains at the same club.",
            "The usual remedies are to declare the interest in writing, to hand the decision to someone else, and to return the gift and record the offer.",
            "What would a club that was refused a grant make of these facts? Say what you will do today, and whom you will tell.",
          ),
        },
        {
          type: "quiz",
          title: "Would you declare it?",
          questions: [
            trueFalse("Having a conflict of interest is in itself misconduct.", false),
            single(
              "When should you declare an interest?",
              ["When someone asks", "After the decision", "As soon as you notice it"],
              2,
            ),
            multi(
              "Which of these should you declare?",
              [
                "Shares in a firm that you inspect",
                "Job talks with a supplier that you manage",
                "A hobby that has nothing to do with your duties",
              ],
              [0, 1],
            ),
            single(
              "An applicant sends a gift while you are deciding their case. What is the safe course?",
              ["Share it with the team", "Return it and record the offer", "Keep it until the case is closed"],
              1,
            ),
          ],
        },
      ],
    },
  ],
};
