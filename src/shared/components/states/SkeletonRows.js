import { StyleSheet, View } from "react-native";

import { Row } from "../basics/Row";
import { Skeleton } from "./Skeleton";

/** The shape of most lists: two lines at each side, after a coin if `disc` is set. */
export const SkeletonRows = ({ count = 6, disc, style }) => (
  <View style={style}>
    {Array.from({ length: count }, (_, index) => (
      <Row key={index} gap={12} style={styles.row}>
        {disc && <Skeleton round width={32} height={32} />}

        <View style={styles.lines}>
          <Skeleton width={96} />
          <Skeleton width={60} height={10} />
        </View>
        <View style={[styles.lines, styles.end]}>
          <Skeleton width={76} />
          <Skeleton width={48} height={10} />
        </View>
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { height: 60 },
  lines: { flex: 1, gap: 8 },
  end: { alignItems: "flex-end" },
});
