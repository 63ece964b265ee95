import { useTranslation } from "react-i18next";

import { useIsIndexStale } from "../../../../hooks";
import { CODE_FIELD } from "../../../../services";
import { Notice, Sheet } from "../../../../shared/components";
import { WriteButton, WriteStatus } from "../../../../shared/status";
import { describeStatus } from "../../../markets";
import { TradeCodeStep } from "../../../trade";
import { EndedPosition } from "./EndedPosition";
import { LiveMark } from "./LiveCells";
import { PositionTitle } from "../PositionTitle";
import { Headline, TitleRow } from "../TitleRow";

const Footer = ({ form, fields, warning, submit }) => {
  const { write, code, isValid } = form;
  const awaitsCode = code !== undefined && !code.isReady;

  return (
    <>
      <WriteStatus write={write} ownFields={[...fields, CODE_FIELD]} />

      {!write.isChecking && (
        <>
          <Notice tone="warning" message={warning} />
          <WriteButton
            write={write}
            disabled={!isValid || awaitsCode}
            onPress={form.submit}
            {...submit}
          />
        </>
      )}
    </>
  );
};

/** The frame of a position's forms. `submit` holds its button's props, and `fields` show their own refusals. */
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
