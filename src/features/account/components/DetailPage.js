import { StyleSheet } from "react-native";

import { Header, Page } from "../../../shared/components";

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
