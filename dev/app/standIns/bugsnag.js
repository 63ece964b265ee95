import { phone } from "../phone";

let settings = null;
let breadcrumbs = [];

function createEvent(error) {
  const metadata = {};

  return {
    errors: [
      { errorClass: error.name, errorMessage: error.message, stacktrace: [] },
    ],
    breadcrumbs: [...breadcrumbs],
    request: {},
    _metadata: metadata,
    getMetadata: (section) => metadata[section],
    clearMetadata: (section) => delete metadata[section],
    addMetadata(section, values) {
      metadata[section] = { ...metadata[section], ...values };
    },
  };
}

/** As in Bugsnag, a callback may change its argument, or drop it by returning false. */
const passes = (subject, ...callbacks) =>
  callbacks.flat().every((callback) => callback?.(subject) !== false);

export default {
  start(options = {}) {
    settings = options;
    breadcrumbs = [];
  },

  isStarted: () => settings !== null,

  leaveBreadcrumb(message, metadata = {}, type = "manual") {
    const breadcrumb = { message, metadata, type };
    if (settings && passes(breadcrumb, settings.onBreadcrumb)) {
      breadcrumbs.push(breadcrumb);
    }
  },

  notify(error, onError) {
    const event = createEvent(error);
    if (settings && passes(event, settings.onError, onError)) {
      phone.crashReports.push(JSON.parse(JSON.stringify(event)));
    }
  },
};
