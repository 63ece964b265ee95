.panel {
  min-width: 0;
  border: 1px solid var(--tare-hairline);
  border-radius: 12px;
  background: var(--tare-surface);
  overflow: clip;
}
.panelHead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 54px;
  padding: 12px 16px;
}
.heading {
  flex: 1 1 200px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.finder {
  max-width: 360px;
  margin: 12px 16px 4px;
}
.panelHead + .finder {
  margin-top: 0;
}
.scroller {
  position: relative;
  overflow-x: auto;
}
.table {
  font-size: 0.8125rem;
  white-space: nowrap;
}
.table th {
  color: var(--tare-muted);
  font-size: 0.75rem;
  font-weight: 500;
}
.table td {
  height: 44px;
}
.table :is(th, td):first-child {
  padding-left: 16px;
}
.table :is(th, td):last-child {
  padding-right: 16px;
}
.number {
  text-align: right;
  font-variant-numeric: tabular-nums;
}
.number + :not(.number, .actions) {
  padding-left: 32px;
}
/* A row's buttons stay in reach where the table scrolls sideways. */
.actions {
  position: sticky;
  right: 0;
  width: 1%;
  padding-left: 24px;
  background: var(--tare-surface) padding-box;
  text-align: right;
}
.prose {
  width: 55%;
  min-width: 240px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (width < 48em) {
  /* Without an edge, a number that runs under the buttons would read as a shorter one. */
  .actions {
    padding-left: 12px;
    box-shadow: inset 1px 0 var(--tare-track);
  }
  .prose {
    min-width: 190px;
  }
}

.facts {
  display: grid;
  grid-template-columns: fit-content(45%) minmax(0, 1fr);
  gap: 8px 24px;
  margin: 0;
  font-size: 0.8125rem;
  align-content: start;
}
.facts dt {
  color: var(--tare-muted);
}
.facts dd {
  margin: 0;
  font-weight: 500;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.boxed {
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--tare-card);
}
