<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Slide</title>
  <style>
    body { height: 720px; padding: 32px; display: grid; grid-template: 140px 1fr / 1fr 1fr; gap: 24px; background: #fff; }
    header { display: flex; flex-direction: column; gap: 24px; padding: 44px; border-radius: 48px; background: var(--forest); color: #fff; font-size: 38px; font-weight: 600; }
    h1 { color: var(--lime); font-size: 68px; line-height: 1.1; letter-spacing: -0.02em; }
    ul { display: grid; gap: 24px; padding: 0; }
    li { display: flex; align-items: center; gap: 28px; padding: 36px; border-radius: 48px; background: var(--card); font-size: 44px; font-weight: 600; line-height: 1.2; }
    li::before { content: "✓"; flex: none; width: 76px; line-height: 76px; border-radius: 50%; text-align: center; background: var(--lime); color: var(--forest); }
    ul:empty { display: none; }
    header:has(+ ul:empty), p { grid-column: 1 / -1; }
    header:has(+ ul:empty) h1 { font-size: 100px; max-width: 960px; }
    p { order: -1; /* On top, where a player's controls do not cover it. */ place-self: center; padding: 0 40px; text-align: center; text-wrap: balance; font-size: 48px; line-height: 1.25; }
  </style>
  <header><span></span><h1></h1></header>
  <ul></ul>
  <p></p>
</html>
