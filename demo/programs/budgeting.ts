import { prose, single, trueFalse, type DemoProgram } from "../content";

export const budgetReports: DemoProgram = {
  title: "Reading a Budget Report",
  description:
    "For new budget holders. Find out how much is really left, forecast the end of the year, and raise a problem while there is still time to solve it.",
  outcomes: ["Tell appropriations, commitments and payments apart", "Forecast the year’s outturn"],
  areaIds: ["budgeting"],
  level: "intermediate",
  hours: 0.5,
  modules: [
    {
      title: "What is really left",
      lessons: [
        {
          type: "caseStudy",
          title: "The surplus that was not there",
          body: prose(
            "An appropriation is the authority to spend up to an amount for a purpose. A commitment reserves part of it when you sign a contract or place an order. A payment comes last, after delivery. What you can still use is the appropriation less what is paid and less what is committed but unpaid.",
            "It is the end of September. Your unit’s appropriation is €600,000, and €390,000 is paid. Signed contracts will take another €150,000 this year. Running costs that are not yet committed come to €25,000 a month.",
            "Your head of department has seen that €210,000 is “unspent” and wants to order equipment for €90,000.",
            "How much is free to commit today, and where will the year end even without the equipment? Write the short note that you would send, with one thing that you recommend.",
          ),
        },
        {
          type: "quiz",
          title: "Do the sums",
          questions: [
            single(
              "The appropriation is €200,000. You have paid €120,000, and unpaid orders come to €50,000. What is free to commit?",
              ["€80,000", "€30,000", "€150,000"],
              1,
            ),
            single(
              "When does a commitment arise?",
              ["When the contract is signed", "When the invoice arrives", "When the money is paid"],
              0,
            ),
            trueFalse("If half the budget is paid after six months, the year is certain to end on budget.", false),
            single(
              "Your forecast shows an overspend in December. When do you report it?",
              ["Once it has happened", "In the annual report", "Now, with options"],
              2,
            ),
          ],
        },
      ],
    },
  ],
};
