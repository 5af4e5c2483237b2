:root {
  color-scheme: light dark;
  --page: #fff;
  --surface: #f5f5f5;
  --text: #000;
  --secondary-text: #666;
  --border: #e0e0e0;
  --link: #0062cc;
  --error: #d70015;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000;
    --surface: #1c1c1e;
    --text: #fff;
    --secondary-text: #ababab;
    --border: #38383a;
    --link: #5aabff;
    --error: #ff453a;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  margin: 24px 0 4px;
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  margin: 32px 0 0;
  font-size: 1.25rem;
  line-height: 1.3;
}

p,
ul {
  margin: 12px 0;
}

ul {
  padding-left: 1.25em;
}

li {
  margin: 8px 0;
}

a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  color: var(--link);
  text-underline-offset: 0.2em;
}

header,
nav,
.links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

header {
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}

footer {
  margin-top: 40px;
  padding: 12px 0 24px;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
}

[aria-current='page'] {
  color: var(--secondary-text);
  text-decoration: none;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand svg {
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: linear-gradient(135deg, #007aff, #5856d6);
}

.secondary {
  margin-top: 0;
  color: var(--secondary-text);
}

.card {
  margin: 24px 0 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}

label {
  display: block;
  margin-bottom: 8px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  font: inherit;
}

input {
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
}

input[aria-invalid='true'] {
  border: 2px solid var(--error);
}

[role='alert'] {
  margin: 8px 0 0;
  color: var(--error);
}

button {
  margin-top: 16px;
  border: 0;
  border-radius: 26px;
  background: #0066db;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.destructive {
  background: #d70015;
}

button.plain {
  margin-top: 4px;
  background: none;
  color: var(--link);
}
