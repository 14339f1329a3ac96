* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f6f6f4;
  color: #1d2125;
  font:
    15px/1.4 Roboto,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding: 14px 16px;
  background: var(--brand);
  color: white;
}
header a {
  color: inherit;
  font-size: 17px;
  font-weight: 700;
  text-decoration: none;
}
main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
main {
  max-width: 640px;
  margin: auto;
  padding: 16px;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 21px;
}
h2 {
  margin-top: 6px;
  color: #565e66;
  font-size: 13px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
a {
  color: var(--brand);
}
main > a {
  padding: 6px 0;
  font-weight: 600;
}
small {
  display: block;
  color: #565e66;
  font-size: 13px;
}
section {
  overflow: hidden;
  border: 1px solid #e0e1dd;
  border-radius: 8px;
  background: white;
}
.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  margin-top: -1px;
  padding: 12px;
  border-top: 1px solid #e0e1dd;
  color: inherit;
  text-decoration: none;
}
.row[hidden] {
  display: none;
}
.row > :last-child {
  white-space: nowrap;
}
.figures {
  display: flex;
  gap: 8px;
}
.figures section {
  flex: 1;
  padding: 12px;
  font-size: 18px;
  font-weight: 700;
}
.figures small {
  font-weight: 400;
}
.bar {
  height: 6px;
  border-radius: 3px;
  background: var(--brand);
}
mark {
  padding: 3px 8px;
  border-radius: 10px;
  background: color-mix(in srgb, var(--brand) 10%, white);
  color: var(--brand);
  font-size: 12px;
  font-weight: 600;
}
label {
  display: grid;
  flex: 1;
  gap: 4px;
  font-size: 13px;
  font-weight: 600;
}
input,
button,
.button {
  min-width: 0;
  padding: 11px 12px;
  border: 1px solid #c3c6c1;
  border-radius: 6px;
  background: white;
  font:
    16px Roboto,
    system-ui,
    sans-serif;
}
input {
  width: 100%;
}
button,
main > .button {
  padding: 11px 14px;
  border-color: var(--brand);
  background: var(--brand);
  color: white;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
button[type='button'] {
  background: white;
  color: var(--brand);
}
.pair {
  display: flex;
  align-items: end;
  gap: 8px;
}
