import { formatUnits } from "@tare/rules";
import { formatTime } from "../../formats.js";

function presentDetail([name, value]) {
  if (name.endsWith("Id")) return [name, value && String(value)];

  return [name, typeof value === "bigint" ? formatUnits(value) : value];
}

export const presentNotice = ({ id, kind, details, createdAt }) => ({
  id: String(id),
  kind,
  ...Object.fromEntries(Object.entries(details).map(presentDetail)),
  createdAt: formatTime(createdAt),
});
