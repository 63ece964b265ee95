import { Box } from "@mantine/core";
import { Fragment } from "react";

import { labelOf } from "../texts.js";
import classes from "./parts.module.css";

/** Values by the names of their labels. Those that are missing are left out. */
export function Facts({ facts, isBoxed, ...props }) {
  return (
    <Box
      component="dl"
      className={`${classes.facts} ${isBoxed ? classes.boxed : ""}`}
      {...props}
    >
      {Object.entries(facts)
        .filter(([, value]) => value || value === 0)
        .map(([name, value]) => (
          <Fragment key={name}>
            <dt>{labelOf(name)}</dt>
            <dd>{value}</dd>
          </Fragment>
        ))}
    </Box>
  );
}
