import { Header, Page, QueryView } from "../../../shared/components";

/** For a screen whose whole layout depends on `query`: `children(data)` draws the page once there is data. */
export const PageOnceLoaded = ({ title, query, children }) => {
  if (query.data !== undefined) return children(query.data);

  return (
    <Page header={<Header title={title} />} gutter="form">
      <QueryView query={query} />
    </Page>
  );
};
