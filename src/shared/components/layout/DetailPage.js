import { StyleSheet } from "react-native";

import { Header } from "./Header";
import { Page } from "./Page";

/** A scrolling inner page under its title. */
export const DetailPage = ({ title, back, right, ...page }) => (
  <Page
    header={<Header title={title} back={back} right={right} />}
    scroll
    gutter="form"
    gap={20}
    contentStyle={styles.content}
    {...page}
  />
);

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
});
