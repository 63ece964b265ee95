import Mark from "../../../../assets/images/logo.svg";
import { Disc } from "./IconDisc";

export const Logo = ({ size = 44 }) => (
  <Disc size={size}>
    <Mark width={size} height={size} />
  </Disc>
);
