import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button, Notice, Sheet, Text } from "../../../../shared/components";
import { pickPhoto } from "../../helpers/pickPhoto";

const Sources = ({ kind, onPicked }) => {
  const { t } = useTranslation("account");

  const pick = useMutation({
    mutationFn: (source) => pickPhoto(source, kind),
    onSuccess({ photo }) {
      if (photo) onPicked(photo);
    },
  });

  return (
    <>
      <Text color="muted">
        {t(kind === "selfie" ? "photos.selfieTip" : "photos.documentTip")}
      </Text>
      <Notice tone="error" message={pick.data?.problem} />
      <Button
        icon="camera"
        label={t("photos.camera")}
        disabled={pick.isPending}
        onPress={() => pick.mutate("camera")}
      />
      <Button
        variant="soft"
        icon="image"
        label={t("photos.gallery")}
        disabled={pick.isPending}
        onPress={() => pick.mutate("gallery")}
      />
    </>
  );
};

/** It stays open under the system's picker, which iOS would dismiss along with it. */
export const PhotoSourceSheet = ({ kind, title, onPicked, onClose }) => (
  <Sheet visible={kind !== null} title={title} gap={12} onClose={onClose}>
    <Sources kind={kind} onPicked={onPicked} />
  </Sheet>
);
