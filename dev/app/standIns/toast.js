import { phone } from "../phone";

export default {
  SHORT: 0,
  LONG: 1,

  show(message) {
    phone.toasts.push(message);
    phone.flash(message);
  },
};
