:root {
  --page: #eef3fa;
  --card: #ffffff;
  --text: #102640;
  --secondary: #506582;
  --border: #cedaeb;
  --accent: #095ec2;
  --error: #c50f1f;
  color-scheme: light dark;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #07101b;
    --card: #111e2e;
    --text: #f1f6fc;
    --secondary: #aabfd5;
    --border: #304660;
    --accent: #80bcff;
    --error: #ff99a4;
  }
}
body {
  margin: 0;
  padding: 10vh 10px 10px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form,
label {
  display: grid;
  gap: 12px;
}
main {
  max-width: 400px;
  margin: auto;
  padding: 20px;
  border-radius: 21px;
  background: var(--card);
}
header {
  color: var(--accent);
  font-weight: 800;
}
h1 {
  margin: 0;
  font-size: 23px;
  font-weight: 800;
  letter-spacing: -0.45px;
}
p,
label {
  margin: 0;
  gap: 4px;
  color: var(--secondary);
}
[role='alert'] {
  color: var(--error);
}
input,
button,
.button {
  box-sizing: border-box;
  width: 100%;
  padding: 13px 14px;
  border: 1px solid var(--border);
  border-radius: 15px;
  background: none;
  color: var(--text);
  font: inherit;
}
button,
.button {
  border: 0;
  background: #1866ce;
  color: #ffffff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
