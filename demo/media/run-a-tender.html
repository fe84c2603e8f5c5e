<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Run a tender</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { max-width: 40rem; margin: auto; padding: 1rem; background: #fff; color: #0e0f0c; font: 1rem/1.45 Inter, -apple-system, Roboto, "Segoe UI", Arial, sans-serif; }
      main, #choices { display: grid; gap: 0.75rem; }
      dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0.5rem 1rem; padding: 1rem; border-radius: 1.5rem; background: #163300; color: #fff; }
      dt, #step { font-size: 0.875rem; }
      dd { color: #9fe870; font-size: 1.25rem; font-weight: 600; }
      #step { margin-bottom: -0.5rem; color: #454745; }
      h1 { font-size: 1.25rem; font-weight: 600; outline: 0; }
      button { min-height: 3rem; padding: 0.75rem 1rem; border: 0; border-radius: 1rem; background: #f3f3f3; color: inherit; font: inherit; font-weight: 600; text-align: left; cursor: pointer; }
      button:hover, button:active { background: #e2f6d5; }
      button:focus-visible { outline: 2px solid #163300; outline-offset: 2px; }
      button:only-child { background: #9fe870; color: #163300; text-align: center; }
    </style>
  </head>
  <body>
    <main aria-label="Run a tender">
      <dl>
        <div><dt>Days left</dt><dd id="days"></dd></div>
        <div><dt>Bidders</dt><dd id="bidders"></dd></div>
        <div><dt>Legal flaws</dt><dd id="flaws"></dd></div>
      </dl>
      <p id="step"></p>
      <h1 tabindex="-1" aria-describedby="story"></h1>
      <p id="story"></p>
      <div id="choices"></div>
    </main>
    <script>
      // A choice is [label, verdict, explanation, effect].
      const decisions = [
        {
          title: "Describe the need",
          story: "A new service centre opens in 70 days and needs 120 laptops. IT sends you the data sheet of its favourite model.",
          choices: [
            ["Name that model in the notice", "Quick, but closed", "Only that maker’s dealers can bid, and the others have grounds to complain.", { days: 1, bidders: -2, flaw: "named a brand without need" }],
            ["Spend a week turning it into performance requirements", "The market opens", "Weight, battery life and repair time can be met by several makers.", { days: 7, bidders: 1 }],
            ["Consult the market openly for three weeks first", "Thorough, and slow", "You learn a lot and attract new firms, but it uses much of your spare time.", { days: 21, bidders: 2 }],
          ],
        },
        {
          title: "Set the conditions",
          story: "The contract is worth about €110,000, and bidders will have 30 days. Who may take part?",
          choices: [
            ["Firms that have made one similar delivery", "In proportion", "That shows they can do the job, and small firms can meet it.", { days: 30 }],
            ["Firms with a turnover above €5 million", "Out of proportion", "You have shut out able firms, for no risk that this contract carries.", { days: 30, bidders: -2, flaw: "demanded a turnover far beyond the contract" }],
          ],
        },
        {
          title: "A bidder calls",
          story: "Three days before the deadline, a bidder asks whether docking stations are included. They are, but your notice forgot to say so.",
          choices: [
            ["Tell the caller and keep the deadline", "One bidder knows more", "The others will price a different job, so the bids cannot be compared fairly.", { flaw: "gave one bidder information that the others lacked" }],
            ["Publish the answer and extend by a week", "Everyone knows the same", "A change that affects the price needs time for all to respond.", { days: 7 }],
            ["Cancel and start again", "Lawful, but costly", "A published correction would have been enough. One firm does not come back.", { days: 30, bidders: -1 }],
          ],
        },
        {
          title: "The panel meets",
          story: "Your best technical evaluator mentions that her husband manages sales at one of the bidders.",
          choices: [
            ["Record it and bring in another evaluator", "Beyond doubt", "Briefing a colleague takes a few days, and nobody can question the scores.", { days: 9 }],
            ["Keep her, but not for scoring that bid", "Still a conflict", "She can help that bid just as well by marking its rivals down.", { days: 5, flaw: "left a conflict of interest on the panel" }],
          ],
        },
        {
          title: "Award the contract",
          story: "The scores are final. Your rules require a standstill of 10 days between announcing the result and signing. Your director wants it signed today.",
          choices: [
            ["Sign now and write to the bidders afterwards", "No chance to object", "The standstill lets a mistake be corrected before there is a contract to undo.", { flaw: "signed during the standstill" }],
            ["Send the result with your reasons, and wait", "Open to scrutiny", "Bidders who understand a result have less reason to challenge it.", { days: 10 }],
          ],
        },
      ];

      let tender;

      function show(step, title, story, buttons) {
        const texts = { "#days": tender.days < 0 ? `${-tender.days} over` : tender.days, "#bidders": tender.bidders, "#flaws": tender.flaws.length, "#step": step, h1: title, "#story": story };
        for (const [selector, text] of Object.entries(texts)) document.querySelector(selector).textContent = text;
        document.querySelector("#choices").replaceChildren(
          ...buttons.map(([textContent, run]) => {
            const button = Object.assign(document.createElement("button"), { textContent });
            button.addEventListener("click", () => {
              run();
              document.querySelector("h1").focus();
            });
            return button;
          }),
        );
      }

      function ask(index) {
        const { title, story, choices } = decisions[index];
        const step = `Decision ${index + 1} of ${decisions.length}`;
        const next = index + 1 < decisions.length ? ["Next decision", () => ask(index + 1)] : ["See the outcome", finish];
        const buttons = choices.map(([label, verdict, explanation, { days = 0, bidders = 0, flaw }]) => [
          label,
          () => {
            tender.days -= days;
            tender.bidders = Math.max(1, tender.bidders + bidders);
            if (flaw) tender.flaws.push(flaw);
            show(step, verdict, explanation, [next]);
          },
        ]);
        show(step, title, story, buttons);
      }

      function outcome() {
        if (tender.flaws.length > 0) {
          return ["The award is challenged", `The review body finds that you ${tender.flaws.join("; ")}. The tender must be run again, which costs far more time than you saved.`];
        }
        if (tender.days < 0) {
          return ["Sound, but late", `Nobody can fault the award, but the centre waits ${-tender.days} days for its laptops. Fit the effort to the purchase, and plan back from the day of need.`];
        }
        return ["Signed, fair and on time", `${tender.bidders} firms competed on equal terms, the file explains every step, and you have ${tender.days} days left for delivery.`];
      }

      function finish() {
        show("Outcome", ...outcome(), [["Try other decisions", start]]);
        window.parent.postMessage({ type: "complete" }, "*");
      }

      function start() {
        tender = { days: 70, bidders: 4, flaws: [] };
        ask(0);
      }

      start();
    </script>
  </body>
</html>
