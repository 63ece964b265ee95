import { base64 } from "@scure/base";
import { useState } from "react";

import { ActionButton, RowButton } from "../../actions/Actions.js";
import { file, line, paragraph } from "../../actions/fields.js";
import { call } from "../../api/client.js";
import { formatAmount } from "../../format.js";
import { Page } from "../../parts/layout.js";
import { SearchForm } from "../../parts/SearchForm.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Copyable } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";

const MAX_FILE_MEGABYTES = 16;
const SHOWN_SKIPPED = 8;

function describeSkipped({ skipped, skippedCount }) {
  const lines = skipped.slice(0, SHOWN_SKIPPED).map((each) =>
    t("compliance:addresses.skippedLine", {
      ...each,
      problem: nameOf("compliance:addresses.problems", each.problem),
    }),
  );

  return [
    t("compliance:addresses.skipped", { count: skippedCount }),
    ...lines,
  ].join("\n");
}

/** A file goes as its bytes, since only the server knows its encoding. */
async function tryImport({ file: chosen, text, label }) {
  const list = chosen
    ? { file: base64.encode(new Uint8Array(await chosen.arrayBuffer())) }
    : { text };
  const body = { ...list, label };
  const trial = await call("POST /admin/blocked-addresses", {
    body: { ...body, dryRun: true },
  });

  return {
    body,
    facts: {
      newAddresses: formatAmount(trial.added),
      known: formatAmount(trial.known),
      repeated: formatAmount(trial.repeated),
      label,
    },
    warning: trial.skippedCount > 0 && describeSkipped(trial),
  };
}

const importList = () => ({
  route: "POST /admin/blocked-addresses",
  text: "compliance:addresses.import",
  fields: {
    // Untrimmed, so that the lines keep their numbers.
    text: paragraph({
      label: t("labels:addresses"),
      read: (value) => ({ value }),
      askedIf: (values) => !values.file,
      spellCheck: false,
    }),
    file: file({
      megabytes: MAX_FILE_MEGABYTES,
      placeholder: t("compliance:addresses.chooseFile"),
      isOptional: true,
    }),
    label: line({ isOptional: true }),
  },
  review: tryImport,
  isNeverStored: true,
});

const unblock = ({ address, label }) => ({
  route: "DELETE /admin/blocked-addresses/{address}",
  params: { address },
  text: "compliance:addresses.unblock",
  facts: { address, label },
  isDangerous: true,
});

const COLUMNS = [
  column.text("address", ({ address }) => <Copyable value={address} />),
  column.text("label"),
  column.text("operator"),
  column.time("createdAt"),
  column.actions((row) => <RowButton action={unblock(row)} />),
];

export function BlockedAddresses() {
  const [q, setQ] = useState("");
  const actions = (
    <>
      <SearchForm
        w={280}
        label={t("compliance:addresses.search")}
        onSearch={setQ}
      />
      <ActionButton action={importList()} />
    </>
  );

  return (
    <Page text="compliance:addresses" actions={actions}>
      <PagedTable
        path="/admin/blocked-addresses"
        params={{ q }}
        empty={t(`compliance:addresses.${q ? "notBlocked" : "none"}`)}
        columns={COLUMNS}
      />
    </Page>
  );
}
