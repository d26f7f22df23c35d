:root {
  --background: #f3f4f7;
  --surface: #fff;
  --border: #0000001a;
  --border-strong: #838a97;
  --text: #111827;
  --secondary: #596170;
  --accent: #2f5fcc;
  --accent-fill: #2f5fcc;
  --success: #256b2a;
  --warning: #a84020;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0e14;
    --surface: #171b24;
    --border: #ffffff1f;
    --border-strong: #6b7280;
    --text: #f0f2f5;
    --secondary: #9ca3af;
    --accent: #7ba1f5;
    --accent-fill: #3a69db;
    --success: #5cc27a;
    --warning: #f08a68;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.page {
  max-width: 40rem;
  margin: 0 auto;
  padding: 0 20px 32px;
}
.centered {
  display: grid;
  align-content: center;
  gap: 20px;
  max-width: 28rem;
  min-height: 90vh;
  padding-top: 20px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.1875rem;
  font-weight: 800;
}
.brand svg {
  width: 30px;
}
.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 16px;
  padding: 16px;
}
.panel,
.panel form {
  display: grid;
  gap: 14px;
}
.panel {
  border-radius: 24px;
  padding: 24px;
  overflow: hidden;
}
.masthead {
  margin: -24px -24px 8px;
  background: linear-gradient(135deg, #3a69db, #1c2f6e);
  color: #fff;
}
.masthead .brand {
  gap: 12px;
  padding: 56px 24px 24px;
  font-size: 1.5rem;
}
.masthead svg {
  width: 44px;
}
.secondary {
  color: var(--secondary);
}
.error {
  color: var(--warning);
}
.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--accent-fill);
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.destructive {
  background: #b93a26;
}
.button.outlined {
  border: 1px solid var(--border-strong);
  background: none;
  color: var(--text);
}
a:active,
.button:active {
  opacity: 0.7;
}
label {
  display: grid;
  gap: 6px;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
