import { describeNetwork } from "@tare/rules";

import { AddressField } from "./AddressField";
import { MemoField } from "./MemoField";

/** The fields of a `useDestinationFields`. `children` go between the address and the memo. */
export const DestinationFields = ({ terms, fields, hint, children }) => (
  <>
    <AddressField terms={terms} fields={fields} hint={hint} />
    {children}
    {describeNetwork(terms).takesMemo && (
      <MemoField terms={terms} fields={fields} />
    )}
  </>
);
