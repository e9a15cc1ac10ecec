:root {
  --ink: #111827;
  --muted: #566072;
  --line: #e1e5eb;
  --blue: #0b5fd9;
  --tint: #e7f0fe;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f4f6f9;
  color: var(--ink);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}
#root {
  display: flex;
  height: 100dvh;
}

aside {
  display: grid;
  place-items: center;
  padding: 0 32px;
  background: #dde1e9;
}
iframe {
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border: 0;
  border-radius: 44px;
  color-scheme: light dark;
  box-shadow:
    0 0 0 8px var(--ink),
    0 20px 50px #0e1b3340;
  &[data-sideways] {
    width: min(844px, 62vw);
    height: 390px;
  }
}
main {
  flex: 1;
  min-width: 0;
  padding: 24px 28px;
  overflow: auto;
}
@media (max-width: 860px) {
  #root main {
    display: none;
  }
  aside {
    padding: 0;
  }
  iframe,
  iframe[data-sideways] {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
h1 {
  font: 24px/30px Inter-Bold;
  letter-spacing: -0.4px;
}
h2 {
  font: 17px/24px Inter-SemiBold;
}
h3,
strong,
th {
  font: 14px/20px Inter-SemiBold;
  color: var(--ink);
}
code {
  overflow-wrap: anywhere;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
table {
  width: 100%;
  border-collapse: collapse;
  color: var(--muted);
}
th,
td {
  padding: 8px 12px 8px 0;
  border-top: 1px solid var(--line);
  text-align: left;
  vertical-align: top;
}
label {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 13px;
}

button,
select,
input {
  min-height: 38px;
  padding: 0 12px;
  border: 1px solid #cfd5df;
  border-radius: 10px;
  background: white;
  color: var(--ink);
  font: 14px Inter-Medium;
}
select,
input {
  width: 100%;
  min-width: 0;
}
button {
  cursor: pointer;
  &:hover {
    filter: brightness(0.97);
  }
  &:disabled {
    opacity: 0.6;
  }
  &[aria-pressed='true'] {
    border-color: var(--blue);
    background: var(--tint);
    color: var(--blue);
  }
  &.primary {
    border-color: var(--blue);
    background: var(--blue);
    color: white;
  }
  &.danger {
    border-color: transparent;
    background: #fde9e7;
    color: #b42318;
  }
}

[role='tablist'] {
  display: flex;
  flex-wrap: wrap;
  border-bottom: 1px solid #cfd5df;
  button {
    border: 0;
    border-radius: 0;
    background: none;
    color: var(--muted);
    font-size: 15px;
  }
  [aria-selected='true'] {
    box-shadow: 0 2px var(--blue);
    color: var(--blue);
  }
}

.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: white;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}
.buttons,
.fields {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.fields label {
  flex: 1 1 120px;
  &.wide {
    flex: 3 1 180px;
  }
}
.hint {
  color: var(--muted);
}
.letter {
  white-space: pre-wrap;
}
.failure {
  padding: 10px 12px;
  border-radius: 10px;
  background: #fde9e7;
  color: #b42318;
}

.logins {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(145px, 1fr));
  gap: 8px;
  margin-bottom: 8px;
  button {
    display: grid;
    padding: 10px;
    border-radius: 14px;
    text-align: left;
  }
  span {
    color: var(--muted);
    font: 12px/17px Inter-Regular;
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  div {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
  }
  button {
    min-height: 32px;
    padding: 0 10px;
    font-size: 13px;
  }
}

.trips {
  gap: 0;
  max-height: 560px;
  padding: 6px;
  overflow: auto;
  button {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 8px 10px;
    border: 0;
    color: var(--muted);
    font: 13px/18px Inter-Regular;
    text-align: left;
  }
  strong {
    display: block;
  }
}

.status {
  padding: 4px 10px;
  border-radius: 20px;
  background: #d9b56c;
  color: #0e1b33;
  font: 12px Inter-SemiBold;
  white-space: nowrap;
  &[data-status='offered'] {
    background: #fff1db;
    color: #8a4b00;
  }
  &[data-status='accepted'] {
    background: var(--tint);
    color: var(--blue);
  }
  &[data-status='completed'] {
    background: #e2f5e9;
    color: #146c3a;
  }
  &[data-status='declined'],
  &[data-status='cancelled'] {
    background: #fde9e7;
    color: #b42318;
  }
}

.signature {
  height: 120px;
  border: 1px solid var(--line);
  border-radius: 12px;
  object-fit: contain;
}
.track {
  position: relative;
  display: flex;
  height: 220px;
  border-radius: 12px;
  overflow: hidden;
}
