import { useFormPreview } from "../../hooks/useFormPreview";
import { EstimateRows } from "./EstimateRows";

export const OrderEstimates = ({ form }) => (
  <EstimateRows
    small
    order={{ mode: form.mode, side: form.draft.side }}
    preview={useFormPreview(form)}
    instrument={form.instrument}
  />
);
