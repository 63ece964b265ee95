body {
  margin: 0;
  background: #fff;
}

.waiting {
  padding: 20px;
  color: #63666c;
  font-family: sans-serif;
}

/* The socket's operations and channels. */

.swagger-ui
  .opblock:is(.opblock-options, .opblock-head)
  .opblock-summary-method {
  background: #303237;
  font-size: 0;
}

.opblock-options .opblock-summary-method::after {
  content: "OP";
  font-size: 14px;
}

.opblock-head .opblock-summary-method::after {
  content: "CHANNEL";
  font-size: 14px;
}

.swagger-ui
  :is(.opblock-options, .opblock-head)
  :is(
    .response-col_status,
    .response-col_links,
    .response-controls,
    .parameters-container,
    .opblock-section > .opblock-section-header:has(.tab-header)
  ) {
  display: none;
}
