import { photoType } from "@tare/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import {
  Icon,
  IconDisc,
  Row,
  Text,
  Touchable,
} from "../../../../shared/components";
import { HAIRLINE, radius, useTheme } from "../../../../theme";

const Preview = ({ label, photo }) => {
  const source = useMemo(
    () => ({ uri: `data:${photoType(photo)};base64,${photo}` }),
    [photo],
  );

  return (
    <>
      <Image source={source} resizeMode="contain" style={styles.fill} />
      <Row gap={6} style={styles.caption}>
        <Text variant="label" weight="semibold" style={styles.fill}>
          {label}
        </Text>
        <Icon name="refresh-cw" size={14} color="muted" />
      </Row>
    </>
  );
};

const Invitation = ({ icon, label, error }) => (
  <View style={styles.invitation}>
    <IconDisc icon={icon} fill="field" />
    <Text variant="label" weight="semibold" align="center">
      {label}
    </Text>
    {error && (
      <Text variant="caption" color="downText" align="center">
        {error}
      </Text>
    )}
  </View>
);

export const PhotoTile = ({ icon, label, photo, error, onPress }) => {
  const { t } = useTranslation("account");
  const { colors } = useTheme();

  const dashColor = error ? colors.downText : colors.outline;
  const border = photo
    ? { borderColor: colors.hairline }
    : { borderColor: dashColor, borderStyle: "dashed" };

  return (
    <Touchable
      label={t(photo ? "photos.replace" : "photos.add", { name: label })}
      onPress={onPress}
      style={[styles.tile, border, { backgroundColor: colors.card }]}
    >
      {photo ? (
        <Preview label={label} photo={photo} />
      ) : (
        <Invitation icon={icon} label={label} error={error} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minHeight: 140,
    borderWidth: HAIRLINE,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  fill: { flex: 1 },
  caption: { paddingHorizontal: 12, paddingVertical: 8 },
  invitation: { alignItems: "center", gap: 6, padding: 12 },
});
