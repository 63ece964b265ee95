import { PageBody } from "./PageBody";
import { PageFrame } from "./PageFrame";

/** The shell of a screen. `header` and `footer` stay put. */
export const Page = ({ header, background, ...body }) => (
  <PageFrame background={background}>
    {header}
    <PageBody {...body} />
  </PageFrame>
);
