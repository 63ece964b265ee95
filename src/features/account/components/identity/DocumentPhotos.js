import { DOCUMENT_PHOTOS } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldFrame } from "../../../../shared/components";
import { PhotoSourceSheet } from "./PhotoSourceSheet";
import { PhotoTile } from "./PhotoTile";

export const DocumentPhotos = ({
  documentType,
  photos,
  problems,
  onChange,
}) => {
  const { t } = useTranslation("account");
  const [wantedKind, setWantedKind] = useState(null);

  const labelOf = (kind) => t(`photos.${kind}`, { context: documentType });

  function keep(photo) {
    onChange({ [wantedKind]: photo });
    setWantedKind(null);
  }

  return (
    <FieldFrame label={t("photos.label")} hint={t("photos.hint")}>
      <View style={styles.tiles}>
        {DOCUMENT_PHOTOS[documentType].map((kind) => (
          <PhotoTile
            key={kind}
            icon={kind === "selfie" ? "user" : "camera"}
            label={labelOf(kind)}
            photo={photos[kind]}
            error={problems[kind]}
            onPress={() => setWantedKind(kind)}
          />
        ))}
      </View>
      <PhotoSourceSheet
        kind={wantedKind}
        title={wantedKind && labelOf(wantedKind)}
        onPicked={keep}
        onClose={() => setWantedKind(null)}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
});
