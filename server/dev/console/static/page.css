:root {
  color-scheme: light dark;
  --background: light-dark(#f6f5f1, #0a0c0e);
  --surface: light-dark(#ffffff, #15181c);
  --elevated: light-dark(#eceae4, #20242a);
  --outline: light-dark(#e3e0d8, #282d34);
  --text: light-dark(#17191c, #f1eee7);
  --muted: light-dark(#5c6066, #9a9fa7);
  --primary: light-dark(#08695f, #62d6c2);
  --on-primary: light-dark(#ffffff, #05231f);
  --primary-container: light-dark(#ddf1ec, #12332f);
  --error: light-dark(#b3302b, #ff8b82);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 system-ui,
    sans-serif;
}
main,
.card,
.stack {
  display: grid;
  gap: 12px;
  align-content: start;
}
main {
  max-width: 1080px;
  margin: auto;
  padding: 24px 16px;
}
main.narrow {
  max-width: 420px;
}
h1 {
  font-size: 36px;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 16px;
}
small,
.muted {
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}
pre {
  white-space: pre-wrap;
  font-size: 13px;
}
label {
  display: grid;
  flex: 1;
  gap: 4px;
  font-size: 14px;
  font-weight: 500;
}
input,
button {
  min-height: 48px;
  padding: 0 16px;
  color: inherit;
  font: inherit;
  font-size: 16px;
}
input {
  width: 100%;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  outline-color: var(--primary);
}
button {
  border: 0;
  border-radius: 24px;
  background: var(--elevated);
  font-weight: 600;
  cursor: pointer;
}
button.primary,
button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
button.chip {
  min-height: 36px;
  font-size: 14px;
}
.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 12px;
  align-items: start;
}
.row {
  display: flex;
  gap: 8px;
  align-items: end;
}
.row > span {
  flex: 1;
  align-self: center;
}
.wrap {
  flex-wrap: wrap;
}
.centered {
  text-align: center;
}
.tag {
  display: inline-block;
  padding: 2px 12px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 14px;
  font-weight: 600;
}
.error {
  color: var(--error);
  font-size: 14px;
}
