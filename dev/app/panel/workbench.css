.workbench {
  display: flex;
  flex: 1;
  gap: 28px;
  padding-left: 28px;
  min-height: 0;
  background: #d6deea;
  color: #102640;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.workbench > iframe {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #0b1420;
  border-radius: 36px;
}
.workbench main {
  flex: 1;
  padding-right: 28px;
  overflow-y: auto;
}
.workbench h1 {
  margin: 16px 0 0;
  font-size: 23px;
}
.workbench h2 {
  margin: 0;
  font-size: 16px;
}
.workbench p {
  margin: 0;
  color: #506582;
}
.workbench .sections {
  columns: 330px;
  column-gap: 12px;
}
.workbench section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 21px;
  background: #fff;
  break-inside: avoid;
  overflow-wrap: anywhere;
}
.workbench .row,
.workbench label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.workbench button {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: #e1efff;
  color: #095ec2;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.workbench button:hover {
  background: #cfe4fd;
}
.workbench button[aria-pressed='true'] {
  background: #095ec2;
  color: #fff;
}
/* The steps stay in sight while the controls that they name scroll by. */
.workbench .checks {
  position: sticky;
  top: 0;
  padding-top: 12px;
  background: #d6deea;
  overflow: hidden;
}
.workbench input,
.workbench select,
.workbench textarea {
  padding: 6px 8px;
  border: 1px solid #cedaeb;
  border-radius: 10px;
  font: inherit;
}
.workbench [role='alert'] {
  color: #c50f1f;
}
/* On a phone, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}
