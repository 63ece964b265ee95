// The page's own server passes API calls on, and crash reports end in `phone.crashReports`.
export const API_URL = window.location.origin;
export const CRASH_REPORTS_ON = true;
