.notes {
  max-height: 230px;
  padding: 0 16px 16px;
  font-size: 0.8125rem;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  overflow-y: auto;
}
