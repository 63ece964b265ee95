.door {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 20px;
  background: var(--tare-page-alt);
}
.card {
  width: min(100%, 420px);
  padding: 32px;
  border: 1px solid var(--tare-hairline);
  border-radius: 20px;
  background: var(--tare-surface);
}

.bar {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-inline: var(--app-shell-padding);
  border-color: var(--tare-hairline);
  background: var(--tare-page);
}
.search {
  flex: 0 1 460px;
  min-width: 0;
}
.content {
  max-width: 1360px;
  margin-inline: auto;
}

.navigation {
  padding: 14px 12px;
  border-color: var(--tare-hairline);
  background: var(--tare-page-alt);
  overflow-y: auto;
}
.group {
  margin: 18px 10px 4px;
  color: var(--tare-muted);
  font-size: 0.75rem;
}
.link {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 34px;
  padding-inline: 10px;
  border-radius: 8px;
  text-decoration: none;
}
.link svg {
  flex: none;
  color: var(--tare-muted);
}
.link:hover,
.link[aria-current] {
  background: var(--tare-field);
}
.link[aria-current],
.link[aria-current] svg {
  color: var(--tare-text);
  font-weight: 600;
}

@media (pointer: coarse) {
  .link {
    height: 44px;
  }
}
