@font-face {
  font-family: Inter;
  src: url('../../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}

:root {
  --page: #f8f9fa;
  --text: #1c1c1e;
  --link: #0066cc;
  --danger: #c4231a;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 Inter,
    system-ui;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #111113;
    --text: #f2f2f7;
    --link: #64b0ff;
    --danger: #ff8078;
  }
}

body {
  margin: 0;
}

main {
  display: grid;
  gap: 12px;
  max-width: 390px;
  margin: auto;
  padding: 20px;
}

h1,
p {
  margin: 0;
}

h1 {
  font-size: 28px;
}

a,
button {
  padding: 15px;
  border: 0;
  border-radius: 8px;
  color: var(--link);
  font: inherit;
  text-align: center;
  text-decoration: none;
}

.primary {
  background: #0066cc;
  color: #fff;
}

:disabled {
  opacity: 0.5;
}

.apple-pay {
  -webkit-appearance: -apple-pay-button;
  height: 52px;
}

[role='alert'] {
  color: var(--danger);
}
