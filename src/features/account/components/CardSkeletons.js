import { StyleSheet, View } from "react-native";

import { Card, Skeleton } from "../../../shared/components";

export const CardSkeletons = ({ count = 3 }) => (
  <View style={styles.cards}>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index} gap={12}>
        <Skeleton width={140} height={16} />
        <Skeleton width="100%" height={10} />
        <Skeleton width="60%" height={10} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  cards: { gap: 12 },
});
