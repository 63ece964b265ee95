label {
  display: grid;
  flex: 1;
  gap: 4px;
}

input,
select,
button {
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  color: var(--text);
  font:
    14px Inter,
    sans-serif;
}

input,
select {
  width: 100%;
  background: var(--field);
  text-overflow: ellipsis;
}

select {
  border-right: 10px solid transparent;
}

button {
  flex: none;
  background: var(--soft);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
  cursor: pointer;

  &:active,
  [aria-busy="true"] & {
    opacity: 0.7;
  }
}

:focus-visible {
  outline: 2px solid var(--gold);
  outline-offset: -2px;
}

.fields,
.chips {
  display: flex;
  align-items: flex-end;
  gap: 8px;
}

.fields button,
button[aria-pressed="true"] {
  background: var(--primary);
  color: var(--on-primary);
}

.fields button {
  padding: 0 20px;
  border-radius: 22px;
}

.chips button {
  flex: 1;
  padding: 0;
  font-size: 13px;
}

.danger {
  background: color-mix(in srgb, var(--error) 7%, transparent);
  color: var(--error);
}

output {
  color: var(--gold);
  font-weight: 600;
  overflow-wrap: anywhere;

  &:empty {
    display: none;
  }
  &.failed {
    color: var(--error);
    font-weight: 400;
  }
}
