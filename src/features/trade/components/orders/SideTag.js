import { Tag } from "../../../../shared/components";

export const SideTag = ({ side, label }) => (
  <Tag
    label={label}
    tone={["buy", "long"].includes(side) ? "success" : "error"}
  />
);
