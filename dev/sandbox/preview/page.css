@font-face {
  font-family: Inter;
  src: url("assets/fonts/Inter-Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("assets/fonts/Inter-SemiBold.ttf");
}

:root {
  color-scheme: light dark;
  --page: light-dark(#f5f6f8, #121214);
  --card: light-dark(#ffffff, #1c1c1e);
  --soft: light-dark(#f3f4f6, #2a2a2e);
  --field: light-dark(#eaedf0, #2a2a2e);
  --hairline: light-dark(#e5e7eb, #2c2c2e);
  --text: light-dark(#0b0b0c, #ffffff);
  --muted: light-dark(#63666c, #9d9da6);
  --primary: light-dark(#303237, #ffffff);
  --on-primary: light-dark(#ffffff, #0b0b0c);
  --gold: light-dark(#8a6420, #d1aa67);
  --error: light-dark(#cf3030, #f26b6b);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter,
    sans-serif;
}

.phone {
  display: grid;
  flex: none;
  place-items: center;
  width: 406px;
  height: clamp(584px, 100vh - 40px, 860px);
  overflow: hidden;
  border: 8px solid #303237;
  border-radius: 40px;
  background: var(--card);

  p {
    padding: 48px;
    text-align: center;
    text-wrap: balance;
  }
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  @media (min-width: 820px) {
    position: sticky;
    top: 20px;
  }
}

main {
  display: flex;
  flex: 1 1 320px;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 12px;
  max-width: 800px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 8px 0;
}

.column {
  display: grid;
  flex: 1 1 320px;
  gap: 12px;
}

section,
form {
  display: grid;
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}

h1 {
  font-size: 20px;
  line-height: 1.2;
}

h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  font-size: 16px;

  a {
    color: inherit;
    font-size: 13px;
  }

  span {
    color: var(--muted);
    font-size: 13px;
    font-weight: 400;
    font-variant-numeric: tabular-nums;
  }
}

.hint,
label,
ul:empty::before {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
  overflow-wrap: anywhere;
}

ul {
  padding: 0;
  list-style: none;

  &:empty::before {
    content: attr(data-empty);
  }
}

li + li {
  border-top: 1px solid var(--hairline);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 54px;
  padding: 5px 0;
}

#mail {
  max-height: 190px;
  overflow-y: auto;

  summary {
    cursor: pointer;
  }
  details > p {
    padding-bottom: 10px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
