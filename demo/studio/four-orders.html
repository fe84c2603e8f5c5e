<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Four orders, one supplier: extract from the file</title>
  <style>
    @page { size: A5; margin: 12mm; }
    body { font-size: 9.5pt; line-height: 1.4; }
    header { padding: 14pt; border-radius: 14pt; background: var(--forest); color: #fff; }
    h1 { color: var(--lime); font-size: 19pt; }
    h2 { margin: 12pt 0 4pt; font-size: 11.5pt; }
    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 3.5pt 7pt; text-align: left; }
    tr > :last-child { text-align: right; }
    thead { background: var(--card); }
    tfoot { background: var(--pale); }
    ul { padding-left: 13pt; }
    footer { margin-top: 12pt; color: var(--muted); font-size: 8pt; }
  </style>
  <header><p>Extract from the file</p><h1>Four orders, one supplier</h1></header>
  <h2>The office’s purchasing rule</h2>
  <p>A direct order may not exceed €15,000 before tax. Similar goods that are planned together are valued together. Above the limit, the purchase is advertised.</p>
  <h2>Orders placed</h2>
  <table>
    <thead><tr><th>Date</th><th>Goods</th><th>For</th><th>Before tax</th></tr></thead>
    <tbody>
      <tr><td>4 March</td><td>24 desks and chairs</td><td>Floor 1</td><td>€14,400</td></tr>
      <tr><td>25 March</td><td>24 desks and chairs</td><td>Floor 2</td><td>€14,400</td></tr>
      <tr><td>15 April</td><td>24 desks and chairs</td><td>Floor 3</td><td>€14,880</td></tr>
      <tr><td>6 May</td><td>24 desks and chairs</td><td>Floor 4</td><td>€14,880</td></tr>
    </tbody>
    <tfoot><tr><th colspan="3">Total</th><th>€58,560</th></tr></tfoot>
  </table>
  <h2>Other papers</h2>
  <ul>
    <li>The plan approved in January has one line: “Refurnish all five floors, €75,000.”</li>
    <li>The supplier’s quotation of 20 February covers 120 desks and chairs and offers to “invoice in stages”.</li>
    <li>No other firm was asked for a price.</li>
    <li>The same person requested and approved all four orders.</li>
    <li>The price per set rose from €600 to €620 in April. The file gives no reason.</li>
    <li>The order for floor 5 is drafted but not yet sent.</li>
  </ul>
  <footer>A teaching case. The office, the supplier and the figures are fictional.</footer>
</html>
