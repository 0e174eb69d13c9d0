@font-face {
  font-family: Inter;
  src: url(fonts/Inter-Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(fonts/Inter-Bold.ttf);
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --card: #ffffff;
  --raised: #eef2ff;
  --text: #0f172a;
  --quiet: #5b6b82;
  --line: #dbeafe;
  --fill: #4f46e5;
  --accent: #4f46e5;
  --good: #047857;
  --bad: #be123c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --raised: #334155;
    --text: #f1f5f9;
    --quiet: #94a3b8;
    --line: #2b3a5c;
    --accent: #a5b4fc;
    --good: #34d399;
    --bad: #fb7185;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 64px;
  padding: 0 max(16px, 50% - 224px);
  background: var(--fill);
  color: white;
}
header button {
  min-height: 44px;
  padding: 0;
  font-size: 13px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.brand img {
  width: 44px;
  height: 44px;
}

main {
  display: grid;
  gap: 12px;
  max-width: 480px;
  margin: auto;
  padding: 24px 16px 48px;
}
h1 {
  font-size: 22px;
}
h1 + .quiet {
  margin-top: -10px;
}
h2 {
  margin-top: 12px;
  padding-left: 8px;
  border-left: 4px solid var(--accent);
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.quiet,
small {
  color: var(--quiet);
}
small {
  display: block;
  font-size: 13px;
}
small:empty {
  display: none;
}

.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
}
form,
section,
.notice {
  display: grid;
  gap: 12px;
}
details form {
  margin-top: 16px;
}
summary {
  cursor: pointer;
}
summary::after {
  content: '';
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0 -4px;
  background: url(chevron.svg);
}
[open] > summary::after {
  rotate: 180deg;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row > * {
  flex: none;
}
.row > :first-child {
  flex: 1;
}
dl {
  display: grid;
  grid-template-columns: auto auto;
  gap: 6px 12px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--background);
  font-size: 13px;
}
dt {
  color: var(--quiet);
}
dd {
  font-weight: 700;
  text-align: right;
}
.badge {
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--raised);
  color: var(--accent);
  font-size: 11px;
  font-weight: 700;
  text-transform: uppercase;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  color: var(--quiet);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.field input,
.field textarea,
.field select {
  width: 100%;
  height: 48px;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
.field textarea {
  height: auto;
  padding-block: 12px;
  resize: vertical;
}
.field select {
  padding-right: 44px;
  background: var(--background) url(chevron.svg) no-repeat right 12px center;
  appearance: none;
}
.field [aria-invalid='true'] {
  border-color: var(--bad);
}
.field [aria-invalid='true'] + small {
  color: var(--bad);
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin: -6px 0;
}
.check input {
  width: 22px;
  height: 22px;
  accent-color: var(--fill);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

button,
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0 20px;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: white;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.8;
}
.soft {
  background: var(--raised);
  color: var(--accent);
}

.notice {
  --tone: var(--accent);
  padding: 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 35%, transparent);
  border-radius: 16px;
  background: color-mix(in srgb, var(--tone) 10%, var(--card));
}
.good {
  --tone: var(--good);
}
.bad {
  --tone: var(--bad);
}
output {
  font-weight: 700;
  user-select: all;
}
