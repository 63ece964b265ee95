import { phone } from "../phone";

export default {
  start() {},
  notify: ({ message }) => phone.crashReports.push(message),
};
