@import '../fonts.css';

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  background: #cbd5e1;
  color: #0f172a;
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
  accent-color: #4f46e5;
}

iframe,
aside {
  height: min(844px, 100dvh - 32px);
}

iframe {
  width: 390px;
  border: 0;
  border-radius: 24px;
  background: #f8fafc;
  box-shadow: 0 0 0 6px #0f172a;
}

aside {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 430px;
  overflow-y: auto;
}

section {
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 12px;
  background: #fff;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 18px Inter-Bold;
}

h2 {
  font: 13px Inter-SemiBold;
}

pre {
  max-height: 160px;
  overflow: auto;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

label,
.row {
  display: flex;
  align-items: center;
  gap: 6px;
}

input {
  margin: 0;
}

button,
select,
input[type='search'] {
  padding: 7px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: none;
  font: inherit;
}

button:enabled:hover {
  background: #eef2ff;
  cursor: pointer;
}

select,
input[type='search'],
.wide {
  flex: 1;
}

.role {
  flex: auto;
  text-transform: capitalize;
}

.barcodes {
  height: 168px;
  overflow-y: auto;
}

.barcodes button {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
  padding-block: 5px;
  border: 0;
  text-align: left;
  overflow-wrap: anywhere;
}

.quiet {
  color: #5b6b82;
}

[role='alert'] {
  color: #be123c;
}

@media (width < 880px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  aside {
    display: none;
  }
}
