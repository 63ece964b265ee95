import { phone } from "../phone";

export default {
  async open(options) {
    phone.shares.push(options);
    phone.flash(`Shared: ${options.message ?? options.filename}`);

    return { success: true, message: "" };
  },
};
