import Bugsnag from "@bugsnag/react-native";

import { CRASH_REPORTS_ON } from "../config";
import { redact } from "./redact";

// A breadcrumb is cleaned as it is left, because native crash reports carry it too.
function cleanBreadcrumb(breadcrumb) {
  breadcrumb.message = redact(breadcrumb.message);
  breadcrumb.metadata = redact(breadcrumb.metadata);
}

// Bugsnag files a thrown value that is no Error under the name of whatever caught it.
const THROWN_VALUE_SECTIONS = [
  "notify()",
  "error cause",
  "ErrorUtils globalHandler",
  "promise rejection tracking",
];

function cleanReport(event) {
  event.context = redact(event.context);
  event.request = redact(event.request);

  for (const error of event.errors) {
    error.errorMessage = redact(error.errorMessage);
  }
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
}

export function startCrashReports() {
  if (!CRASH_REPORTS_ON) return;
  Bugsnag.start({ onBreadcrumb: cleanBreadcrumb, onError: cleanReport });
}

export function reportError(error) {
  if (CRASH_REPORTS_ON) Bugsnag.notify(error);
  else console.error(error);
}
