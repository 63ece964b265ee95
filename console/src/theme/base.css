@import "@mantine/core/styles.layer.css";
@import "@mantine/charts/styles.layer.css";
@import "@mantine/notifications/styles.layer.css";

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("../../../assets/fonts/Inter-Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url("../../../assets/fonts/Inter-Medium.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url("../../../assets/fonts/Inter-SemiBold.ttf");
}

body {
  background: var(--tare-page);
  font-size: 0.875rem;
}

a {
  color: inherit;
  font-weight: 500;
  text-decoration-color: var(--tare-track);
  text-underline-offset: 3px;
}
a:hover {
  text-decoration-color: currentColor;
}
a:focus-visible {
  outline: 2px solid var(--tare-primary);
  outline-offset: 1px;
}

/* Mantine's parts, in Tare's look. */

.mantine-Badge-root {
  flex: none;
  padding-inline: 6px;
  overflow: visible;
  font-size: 0.75rem;
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
  cursor: inherit;
}
.mantine-Badge-label {
  overflow: visible;
}

.mantine-Alert-root {
  padding: 10px 14px;
}
.mantine-Alert-icon {
  margin-inline-end: 8px;
}
.mantine-Alert-message {
  color: inherit;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 0.8125rem;
}
.mantine-InputWrapper-description {
  line-height: 1.4;
}
.mantine-Input-input {
  text-overflow: ellipsis;
}
.mantine-Checkbox-input:not(:checked, [data-error]) {
  border-color: var(--tare-outline);
}
.mantine-Checkbox-icon {
  color: var(--tare-on-primary);
}

.mantine-Kbd-root {
  min-width: 20px;
  padding: 0 4px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  background: none;
  color: inherit;
  font:
    500 0.6875rem/18px Inter,
    sans-serif;
}

.mantine-Modal-overlay {
  background: var(--tare-scrim);
}
.mantine-Modal-content {
  border: 1px solid var(--tare-hairline);
  border-radius: 20px;
}
.mantine-Modal-title {
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-Notification-description {
  color: var(--tare-text);
  overflow-wrap: anywhere;
}

.mantine-Tabs-list {
  flex-wrap: nowrap;
  gap: 20px;
  overflow-x: auto;
}
.mantine-Tabs-tab {
  padding: 8px 0 12px;
  color: var(--tare-muted);
  font-weight: 600;
  outline-offset: -2px;
}
.mantine-Tabs-tab:hover,
.mantine-Tabs-tab[data-active] {
  color: var(--tare-text);
}
.mantine-Tabs-tab[data-active]::after {
  content: "";
  position: absolute;
  inset: auto calc(50% - 10px) 0;
  height: 3px;
  border-radius: 2px;
  background: var(--tare-primary);
}
