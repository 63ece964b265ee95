import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsIndexStale } from "../../../../hooks";
import { CODE_FIELD } from "../../../../services";
import { Button, Notice, Row, Sheet } from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { describeStatus } from "../../../markets";
import { TradeCodeStep } from "../../../trade";
import { EndedPosition } from "./EndedPosition";
import { LiveMark } from "./LiveCells";
import { PositionTitle } from "../PositionTitle";
import { Headline, TitleRow } from "../TitleRow";

const Footer = ({ form, field, warning, submit, secondary }) => {
  const { write, code, isValid } = form;
  const awaitsCode = code !== undefined && !code.isReady;

  return (
    <>
      <WriteStatus write={write} ownFields={[field, CODE_FIELD]} />

      {!write.isChecking && (
        <>
          <Notice tone="warning" message={warning} />
          <Row>
            {secondary && (
              <Button
                variant="secondary"
                disabled={!write.canSubmit}
                style={styles.button}
                {...secondary}
              />
            )}
            <WriteButton
              write={write}
              disabled={!isValid || awaitsCode}
              onPress={form.submit}
              style={styles.button}
              {...submit}
            />
          </Row>
        </>
      )}
    </>
  );
};

/**
 * The frame of a position's forms. `submit` and `secondary` hold the props of its buttons, and `field` names the
 * input that shows its own refusal.
 */
export const PositionSheet = ({ sheet, form, title, children, ...footer }) => {
  const { position, instrument, visible } = sheet;
  const { t } = useTranslation("positions");
  const isIndexStale = useIsIndexStale(position.symbol);

  // News of the user's own close may come a moment before its reply.
  const hasEnded = sheet.hasEnded && !form.write.isUnsettled;

  return (
    <Sheet
      visible={visible}
      title={title}
      gap={12}
      footer={!hasEnded && <Footer form={form} {...footer} />}
      onClose={form.close}
    >
      <TitleRow>
        <PositionTitle position={position} instrument={instrument} />
        <LiveMark as={Headline} position={position} instrument={instrument} />
      </TitleRow>
      <Notice {...describeStatus(instrument)} />
      {isIndexStale && (
        <Notice tone="warning" icon="clock" message={t("staleIndex")} />
      )}

      {hasEnded ? (
        <EndedPosition position={position} onClose={form.close} />
      ) : (
        <>
          {children}
          {form.code && <TradeCodeStep code={form.code} onLeave={form.close} />}
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
