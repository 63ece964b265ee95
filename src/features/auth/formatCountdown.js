import { SECOND_MS } from "@tare/rules";
import moment from "moment";

/** `14:59` */
export const formatCountdown = (seconds) =>
  moment.utc(seconds * SECOND_MS).format("m:ss");
