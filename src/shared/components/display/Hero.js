import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "../basics/Text";
import { Drawing } from "../drawings/Drawing";

// On a short phone the drawing gives way to the words.
const DRAWING_SHARE_OF_HEIGHT = 0.24;

export const Hero = ({ drawing, title, lead }) => {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      <Drawing name={drawing} width={height * DRAWING_SHARE_OF_HEIGHT} />
      <Text role="heading" variant="hero" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {lead}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: 8 },
});
