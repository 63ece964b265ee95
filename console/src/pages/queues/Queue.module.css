.queue {
  display: grid;
  grid-template-columns: minmax(220px, 300px) minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.list {
  max-height: calc(100vh - 300px);
  margin: 0;
  padding: 6px;
  list-style: none;
  overflow-y: auto;
}
.item {
  display: grid;
  gap: 4px;
  width: 100%;
  padding: 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}
.item > :empty {
  display: none;
}
.item:hover {
  background: var(--tare-card);
}
.item[aria-current="true"] {
  background: var(--tare-soft);
}
.keys {
  padding: 10px 16px;
  border-top: 1px solid var(--tare-hairline);
  color: var(--tare-muted);
  font-size: 0.75rem;
}

@media (width < 75em) {
  .queue {
    grid-template-columns: 220px minmax(0, 1fr);
  }
}
@media (width < 48em) {
  .queue {
    grid-template-columns: minmax(0, 1fr);
  }
  .list {
    max-height: 200px;
  }
  .keys {
    display: none;
  }
}
