import { multi, prose, single, trueFalse, type DemoProgram } from "../content";

export const personalData: DemoProgram = {
  title: "Personal Data at Work",
  description:
    "The everyday rules for forms, lists and e-mail, following the EU’s General Data Protection Regulation (GDPR). No legal background is needed.",
  outcomes: ["Recognise personal data and its special categories", "Collect only what a task needs"],
  areaIds: ["data-protection"],
  level: "beginner",
  hours: 0.5,
  modules: [
    {
      title: "Collect less, keep it safe",
      lessons: [
        {
          type: "caseStudy",
          title: "The form that asked too much",
          body: prose(
            "Personal data is any information about a living person who can be identified, directly or indirectly. The GDPR asks you to have a lawful basis and a stated purpose, to collect no more than that purpose needs, to keep it accurate and secure, and to keep it no longer than necessary. Special categories, such as health, religion and trade union membership, need a further justification.",
            "Your town issues parking permits to residents. The form asks for name, address, number plate, date of birth, marital status, employer and “any medical conditions”. Nobody remembers why. Every form since 2009 sits in a folder that all staff can open.",
            "Which fields would you keep, and for what purpose? How would you serve residents who need a disabled parking space? What should happen to the folder?",
          ),
        },
        {
          type: "quiz",
          title: "Everyday decisions",
          questions: [
            multi(
              "Which of these are personal data?",
              ["A resident’s number plate", "A work e-mail address with a name in it", "The town’s total population"],
              [0, 1],
            ),
            single("Which is a special category of data?", ["A home address", "A medical condition", "A salary"], 1),
            trueFalse("A public body needs a person’s consent for every use of their data.", false),
            trueFalse("“It might be useful one day” is not a sufficient reason to collect personal data.", true),
          ],
        },
      ],
    },
  ],
};

export const dataBreach: DemoProgram = {
  title: "Responding to a Data Breach",
  description:
    "For managers and data protection officers. Decide under time pressure what to contain, whom to tell and what to record, following Articles 33 and 34 of the GDPR.",
  outcomes: ["Assess the risk to the people affected", "Meet the 72-hour duty with incomplete facts"],
  areaIds: ["data-protection", "integrity"],
  level: "advanced",
  hours: 0.5,
  modules: [
    {
      title: "The first 72 hours",
      lessons: [
        {
          type: "caseStudy",
          title: "Friday, ten past four",
          body: prose(
            "A controller must notify the supervisory authority of a personal data breach without undue delay and, where feasible, within 72 hours of becoming aware of it, unless the breach is unlikely to put people at risk. Facts may follow in phases. Where the risk is likely to be high, the people affected must be told too. Every breach is documented, notified or not.",
            "At 16:10 on Friday a caseworker tells you that a spreadsheet went to the wrong mailing list an hour ago. It holds the names, addresses and bank details of 340 people who receive disability benefit. It was not encrypted, and the list has 85 outside recipients. Your director suggests waiting until Tuesday, when IT will know who opened it.",
            "When do the 72 hours end? Set out what you will do in the next hour, what you will tell the authority, and whether you will write to the 340 people.",
          ),
        },
      ],
    },
  ],
};
