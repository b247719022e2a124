/* The values are the app's design tokens. */

@font-face {
  font-family: 'Instrument Sans';
  font-weight: 400;
  font-display: swap;
  src: url('instrument-sans-400.ttf');
}

@font-face {
  font-family: 'Instrument Sans';
  font-weight: 700;
  font-display: swap;
  src: url('instrument-sans-700.ttf');
}

:root {
  color-scheme: light dark;
  --page: #f5f5fa;
  --card: #ffffff;
  --divider: #e1e1e6;
  --text: #1a1a1e;
  --secondary-text: #5e5e64;
  --accent: #16734c;
  --on-accent: #ffffff;
  --error: #b83232;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0c;
    --card: #14141a;
    --divider: #2a2a35;
    --text: #f0ece4;
    --secondary-text: #8a8694;
    --accent: #7dd3a8;
    --on-accent: #0a0a0c;
    --error: #eb5757;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 16px 16px 40px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 'Instrument Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: 1.25rem;
  font-weight: 700;
}

footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 32px;
  font-size: 0.875rem;
}

footer a {
  padding: 12px 0;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  margin: 32px 0 8px;
  font-size: 2rem;
  line-height: 1.25;
  letter-spacing: -0.6px;
}

h2 {
  margin: 32px 0 8px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.lead {
  margin: 0 0 24px;
  color: var(--secondary-text);
}

.caption {
  display: block;
  margin: 4px 0 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.caption.error {
  color: var(--error);
}

.card {
  margin: 0;
  padding: 0 16px;
  border-radius: 16px;
  background: var(--card);
  list-style: none;
}

.card > * {
  margin: 0;
  padding: 12px 0;
}

.card > * + * {
  border-top: 1px solid var(--divider);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 24px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.98);
}

.button.destructive {
  background: var(--error);
}

.button.text {
  margin-top: 8px;
  background: none;
  color: var(--accent);
}

.choice {
  display: flex;
  gap: 12px;
}

.choice input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--accent);
}

.field {
  display: block;
  margin-top: 24px;
}

.field input {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  padding: 0 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 20px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

figure {
  margin: 16px 0 0;
}

figure img {
  display: block;
  width: 100%;
  border-radius: 16px;
  background: var(--card);
}
