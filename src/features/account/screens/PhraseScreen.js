import { useNavigation } from "@react-navigation/native";
import {
  MAX_PHRASE_LENGTH,
  MIN_PHRASE_LENGTH,
  normalizeName,
  phraseProblem,
} from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraft, useMe, useSheet } from "../../../hooks";
import { showToast } from "../../../services";
import {
  Button,
  DetailPage,
  Notice,
  Text,
  TextField,
  TextLink,
} from "../../../shared/components";
import { setPhrase } from "../api";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { SampleMail } from "../components/SampleMail";
import { updateMe } from "../queries";
import { ConfirmOwnerSheet } from "../components/ConfirmOwnerSheet";

const LENGTHS = { min: MIN_PHRASE_LENGTH, max: MAX_PHRASE_LENGTH };

const PhraseForm = ({ hasPhrase }) => {
  const { t } = useTranslation("account", { keyPrefix: "phrase" });
  const navigation = useNavigation();
  const [{ typed }, change, clear] = useDraft("phrase", { typed: "" });
  const [problem, setProblem] = useState(null);
  const sheet = useSheet("confirmPhrase");
  const isRemoval = sheet.values.phrase === null;
  const phrase = normalizeName(typed);

  function type(text) {
    setProblem(null);
    change({ typed: text });
  }

  function review() {
    const found = phraseProblem(phrase);

    setProblem(found);
    if (!found) sheet.open({ phrase });
  }

  async function finish(me) {
    sheet.close();
    if (navigation.isFocused()) navigation.goBack();
    clear();
    await updateMe(me);
    showToast(t(me.hasAntiPhishingPhrase ? "saved" : "removed"));
  }

  return (
    <DetailPage
      title={t("title")}
      footer={<Button size="large" label={t("save")} onPress={review} />}
    >
      {hasPhrase && <Notice tone="success" message={t("isOn")} />}
      <Text color="muted">{t("lead")}</Text>
      <SampleMail phrase={phrase || t("example")} />
      <TextField
        label={t(hasPhrase ? "newLabel" : "label")}
        hint={t("hint", LENGTHS)}
        autoCapitalize="sentences"
        autoComplete="off"
        value={typed}
        error={problem?.reason}
        onChangeText={type}
        onSubmitEditing={review}
      />
      {hasPhrase && (
        <TextLink
          color="downText"
          label={t("remove")}
          onPress={() => sheet.open({ phrase: null })}
        />
      )}
      <ConfirmOwnerSheet
        sheet={sheet}
        title={t("confirm")}
        warning={isRemoval ? t("removalWarning") : undefined}
        confirmLabel={t(isRemoval ? "remove" : "save")}
        write={{
          name: "phrase",
          send: setPhrase,
          fixed: sheet.values,
          onSuccess: finish,
        }}
      />
    </DetailPage>
  );
};

const PhraseScreen = () => {
  const { t } = useTranslation("account");
  const query = useMe();

  return (
    <PageOnceLoaded title={t("phrase.title")} query={query}>
      {(me) => <PhraseForm hasPhrase={me.hasAntiPhishingPhrase} />}
    </PageOnceLoaded>
  );
};

export default PhraseScreen;
