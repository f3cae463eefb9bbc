import { Html } from './html';

export const STYLE = new Html(`<style>
:root { color-scheme: light dark; --ground: #eef3fb; --card: #fff; --ink: #15202e; --soft: #566375;
  --line: #dce3ee; --blue: #0062cc; --on-blue: #fff; --tint: #e6f0fd; --red: #b9261c; }
@media (prefers-color-scheme: dark) { :root { --ground: #0e141d; --card: #1a2330; --ink: #eef2f8;
  --soft: #a3b0c2; --line: #2c3849; --blue: #74b2ff; --on-blue: #0e141d; --tint: #1f3149; --red: #ff8f87; } }
* { box-sizing: border-box; }
body { margin: 0 auto; max-width: 460px; padding: 16px 16px 48px; background: var(--ground); color: var(--ink);
  font: 16px/1.5 system-ui, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', sans-serif;
  word-break: keep-all; overflow-wrap: anywhere; }
h1, h2, h3, p, ul { margin: 0; padding: 0; }
h1 { font-size: 24px; } h3 { font-size: 17px; }
h2 { margin: 24px 4px 8px; font-size: 14px; color: var(--soft); }
a { color: var(--blue); }
nav { display: flex; justify-content: space-between; align-items: center; }
nav a, summary { padding: 10px 4px; cursor: pointer; }
summary { color: var(--blue); font-weight: 600; }
.badge { padding: 3px 10px; border-radius: 99px; background: var(--tint); color: var(--blue); font-size: 13px; font-weight: 600; }
.card { display: grid; gap: 8px; margin-top: 8px; padding: 16px; border-radius: 16px; background: var(--card);
  box-shadow: 0 2px 10px #0b1b3312; }
.card.urgent { outline: 2px solid var(--blue); }
.soft { color: var(--soft); font-size: 14px; }
.problem { color: var(--red); }
.bubble { padding: 10px 14px; border-radius: 4px 16px 16px; background: var(--tint); }
.code { font-size: 32px; font-weight: 700; letter-spacing: 4px; user-select: all; }
.row { display: flex; gap: 8px; align-items: center; } .row > * { flex: 1; min-width: 0; }
.list { list-style: none; gap: 0; padding-block: 4px; }
.list li + li { border-top: 1px solid var(--line); }
.list a { display: block; padding: 10px 0; color: inherit; text-decoration: none; }
button, input { width: 100%; min-height: 48px; padding: 0 14px; border-radius: 12px; font: inherit; }
input { border: 1px solid var(--soft); background: none; color: inherit; }
button { border: 0; background: var(--blue); color: var(--on-blue); font-weight: 700; cursor: pointer; }
button.quiet { background: var(--tint); color: var(--blue); }
button:active, a:active { opacity: 0.7; }
</style>`);
