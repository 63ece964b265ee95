import { phone } from "../phone";

export default {
  isJailBroken: () => phone.rooted,
  hookDetected: () => false,
};
