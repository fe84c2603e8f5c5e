import { multi, prose, single, trueFalse, type DemoProgram } from "../content";
import { captions, transcript } from "../lecture";

export const procurementEssentials: DemoProgram = {
  title: "Public Procurement Essentials",
  description:
    "For anyone who buys goods or services with public money. Learn the five principles that procurement laws have in common, run a tender of your own, and review a file in which things went wrong. Thresholds and time limits differ by country, so use this beside your own rules.",
  outcomes: [
    "Apply the five principles of public buying to everyday decisions",
    "Write a requirement that invites competition",
    "Compare offers by their whole-life cost",
    "Recognise a split purchase in a file",
  ],
  areaIds: ["procurement"],
  level: "beginner",
  hours: 1,
  modules: [
    {
      title: "The principles",
      lessons: [
        {
          type: "video",
          title: "Five principles of public buying",
          media: "five-principles.mp4",
          captions,
          body: transcript,
        },
        {
          type: "quiz",
          title: "Check your understanding",
          questions: [
            single(
              "Which requirement invites the most competition?",
              [
                "The same printers as we have now",
                "Printers that print 40 pages a minute on both sides",
                "Printers from a well-known maker",
              ],
              1,
            ),
            trueFalse(
              "You may divide one purchase into several orders so that each stays below the tender threshold.",
              false,
            ),
            single(
              "A bidder asks whether delivery includes installation. Who gets your answer?",
              ["Only the bidder who asked", "Nobody, until the bids are in", "All bidders, at the same time"],
              2,
            ),
            single(
              "Your sister is a director of one of the bidders. What do you do?",
              [
                "Declare it and step aside from the evaluation",
                "Score her firm a little more strictly",
                "Mention it only if her firm wins",
              ],
              0,
            ),
            trueFalse("Bidders should know the award criteria before they write their bids.", true),
            multi(
              "Which of these belong in the procurement file?",
              [
                "The reason for each score",
                "Bidders’ questions and your answers",
                "Nothing about the bids that lost",
                "Evaluators’ declarations of interest",
              ],
              [0, 1, 3],
            ),
            single(
              "A cleaning contract worth €40,000 demands a yearly turnover of €5 million. Which principle does that offend most directly?",
              ["Transparency", "Proportionality", "Neither: a buyer may ask for anything"],
              1,
            ),
            multi(
              "Which of these are part of a vehicle’s whole-life cost?",
              ["Its purchase price", "Fuel and servicing", "The supplier’s share price", "Disposal at the end"],
              [0, 1, 3],
            ),
            single(
              "Printer A costs €400 and €300 a year to run. Printer B costs €700 and €150 a year. Which costs less over four years?",
              ["Printer A", "They cost the same", "Printer B"],
              2,
            ),
            trueFalse("Once the bids are open, you may change the weights if the result surprises you.", false),
          ],
        },
      ],
    },
    {
      title: "In practice",
      lessons: [
        { type: "simulation", title: "Run a tender", media: "run-a-tender.html" },
        {
          type: "caseStudy",
          title: "Four orders, one supplier",
          attachments: ["four-orders.pdf"],
          body: prose(
            "A regional office is refurnishing its building. Its rules allow a direct order up to €15,000; anything larger must be put out to competition.",
            "Between March and May the facilities unit placed four orders for desks and chairs with the same supplier, each just below the limit. The furniture arrived on time and the staff like it. The head of the unit says that each floor was a separate need, and that a tender would have taken too long.",
            "Internal audit has asked you for a view. Read the attached extract from the file, then answer in a few sentences: was this one purchase or four? Which facts tell you so? What should the office do about the last floor, and what should it change for next time?",
          ),
        },
      ],
    },
  ],
};

export const evaluatingTenders: DemoProgram = {
  title: "Evaluating Tenders",
  description:
    "For members of evaluation panels. Work through a weighted score, handle a suspiciously low price, and leave a record that stands up to a challenge.",
  outcomes: ["Calculate a weighted price and quality score", "Tell a clarification from a change to a bid"],
  areaIds: ["procurement"],
  level: "intermediate",
  hours: 0.5,
  modules: [
    {
      title: "From bids to a decision",
      lessons: [
        {
          type: "caseStudy",
          title: "The cheapest bid comes second",
          body: prose(
            "Your notice gave quality 60 points and price 40. The lowest price earns all 40; any other earns 40 times the lowest price divided by its own. Each evaluator scored quality alone, and the panel then agreed one score and recorded its reasons.",
            "Bid A asks €80,000 and earned 42 points for quality. Bid B asks €100,000 and earned 54. So A has 42 + 40 = 82 points, and B has 54 + 32 = 86.",
            "Your finance director would like to save the €20,000 and suggests weighting price and quality equally. Bidder A, meanwhile, offers to send a better staffing plan. A panel may ask a bidder to clarify what it submitted, but may not let it submit what amounts to a new bid.",
            "Write your reply to the director. Who wins, why can neither suggestion be taken up, and what could be done differently in the next tender?",
          ),
        },
        {
          type: "quiz",
          title: "Scoring with confidence",
          questions: [
            single(
              "Price is worth 40 points and the lowest bid is €90,000. By the formula in the case, what does a bid of €120,000 earn?",
              ["10 points", "30 points", "36 points"],
              1,
            ),
            single(
              "One price is less than half of all the others. What comes first?",
              ["Ask the bidder to explain it", "Reject the bid", "Sign before the bidder notices"],
              0,
            ),
            trueFalse("A clarification may be used to let a bidder improve its offer.", false),
            multi(
              "What makes a score defensible?",
              ["It follows the published criteria", "Its reasons cite the bid", "It matches the firm’s reputation"],
              [0, 1],
            ),
          ],
        },
      ],
    },
  ],
};
