import { Button, Group, Modal, Stack, Text } from "@mantine/core";
import { getHotkeyHandler } from "@mantine/hooks";
import { notifications } from "@mantine/notifications";
import isEmpty from "lodash/isEmpty.js";
import pickBy from "lodash/pickBy.js";
import { useState } from "react";

import { toUrl } from "../api/client.js";
import { refreshAll } from "../api/queries.js";
import { useMe } from "../api/session.js";
import { formatTime } from "../format.js";
import { Facts } from "../parts/Facts.js";
import { Notice } from "../parts/states.js";
import { t } from "../texts.js";
import { color } from "../theme/theme.js";
import { Fields, useFields } from "./Form.js";
import { useWrite } from "./useWrite.js";

const drafts = new Map();

/** A key that is held down, or the second click of a double click, must not answer a step that nobody has read. */
function ignoreRepeats(event) {
  if ((event.repeat && event.key === "Enter") || event.detail > 1)
    event.preventDefault();
}

const submitFromParagraph = getHotkeyHandler([
  ["mod+Enter", (event) => event.repeat || event.target.form.requestSubmit()],
]);

function Outcome({ answer, problem, Result, onClose }) {
  const { approval } = answer;

  return (
    <Stack onKeyDownCapture={ignoreRepeats}>
      {approval && (
        <>
          <Text>{approval.summary}</Text>
          <Notice tone="waiting">
            {t("shell:waitsForSecond", { time: formatTime(approval.dueAt) })}
          </Notice>
        </>
      )}
      {problem && <Notice tone="bad">{problem}</Notice>}
      {Result && <Result answer={answer} />}

      <Button
        ml="auto"
        autoFocus
        onClick={({ detail }) => detail > 1 || onClose()}
      >
        {t("shell:close")}
      </Button>
    </Stack>
  );
}

/** Asks for an action's fields, says what it will do, and sends it once. See `Actions.js` for what an action is. */
export function ActionDialog({ action, onClose }) {
  const { route, params, fields = {}, toBody, review, Result } = action;
  const id = [
    useMe().name,
    action.text,
    toUrl(route, params),
    action.item,
  ].join();
  const say = (part) => t(`${action.text}.${part}`, action.about);

  const { send, unsettled } = useWrite(id, action);
  const { form, failure, submitTo } = useFields(
    fields,
    unsettled?.typed ?? drafts.get(id),
  );
  const [reviewed, setReviewed] = useState(null);
  const [outcome, setOutcome] = useState(null);

  // What was reviewed, or sent without an answer, can no longer be edited.
  const frozen = unsettled ?? reviewed;
  const isLastStep = !review || frozen;

  async function prepare(values) {
    const typed = form.getValues();
    const body = (await toBody?.(values)) ?? values;

    return { typed, body: isEmpty(body) ? undefined : body, ...reviewed };
  }

  function finish(answer) {
    drafts.delete(id);
    action.onDone?.();
    refreshAll();

    const problem = action.failureOf?.(answer);
    if (answer.approval || problem || Result)
      return setOutcome({ answer, problem });

    notifications.show({ message: say("done"), color: color("up") });
    onClose();
  }

  async function submit(values) {
    if (!isLastStep) return setReviewed({ values, ...(await review(values)) });

    const { answer, error } = await send(
      unsettled ?? (await prepare(reviewed?.values ?? values)),
    );
    if (error) {
      setReviewed(null);
      refreshAll();
      throw error;
    }
    if (answer) finish(answer);
  }

  function close() {
    if (form.submitting) return;

    const isDraft = (_, name) => fields[name]?.isDraft;
    if (!outcome) drafts.set(id, pickBy(form.getValues(), isDraft));
    onClose();
  }

  const canGoBack = reviewed && !unsettled;
  const showsFields = !isEmpty(fields) && !frozen?.facts;

  return (
    <Modal
      opened
      title={outcome?.answer.approval ? t("shell:waiting") : say("title")}
      onClose={close}
      size={500}
      padding="lg"
      yOffset="10vh"
      withCloseButton={false}
      closeOnClickOutside={false}
      // It must hide with the page when a session ends.
      withinPortal={false}
      // That needs an inline style, which the content security policy refuses.
      lockScroll={false}
    >
      {outcome ? (
        <Outcome {...outcome} Result={Result} onClose={close} />
      ) : (
        <Stack
          component="form"
          onSubmit={submitTo(submit)}
          onKeyDownCapture={ignoreRepeats}
          onKeyDown={submitFromParagraph}
        >
          <Text>{say("says")}</Text>
          {action.facts && <Facts isBoxed facts={action.facts} />}
          {action.warning && <Notice tone="waiting">{action.warning}</Notice>}

          {frozen?.facts && <Facts isBoxed facts={frozen.facts} />}
          {frozen?.warning && <Notice tone="waiting">{frozen.warning}</Notice>}
          {showsFields && (
            <div inert={Boolean(frozen)}>
              <Fields fields={fields} form={form} />
            </div>
          )}

          {unsettled && <Notice tone="waiting">{t("shell:unsettled")}</Notice>}
          {failure && !unsettled && <Notice tone="bad">{failure}</Notice>}

          <Group justify="end" gap="xs" mt="xs">
            <Button
              variant="light"
              disabled={form.submitting}
              onClick={canGoBack ? () => setReviewed(null) : close}
            >
              {t(canGoBack ? "shell:back" : "shell:close")}
            </Button>
            <Button
              // A new button for each step takes the focus.
              key={`${Boolean(frozen)} ${failure}`}
              type="submit"
              variant={action.isDangerous && isLastStep ? "danger" : "filled"}
              loading={form.submitting}
              autoFocus={isEmpty(fields) || Boolean(frozen)}
              data-autofocus={isEmpty(fields) || Boolean(frozen) || undefined}
              onClick={ignoreRepeats}
            >
              {unsettled && t("shell:askAgain")}
              {!unsettled && (isLastStep ? say("button") : t("shell:review"))}
            </Button>
          </Group>
        </Stack>
      )}
    </Modal>
  );
}
