import { Group, Text } from "@mantine/core";

import { RowButton } from "../../actions/Actions.js";
import { sentence } from "../../actions/fields.js";
import { useRead } from "../../api/queries.js";
import { countryName, formatDate, formatTime } from "../../format.js";
import { Facts } from "../../parts/Facts.js";
import { Page, Panel, TextTabs } from "../../parts/layout.js";
import { Loaded, Notice } from "../../parts/states.js";
import { Flags, Status, TwoLines, userOf } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";
import classes from "./Identity.module.css";
import { Photo } from "./Photo.js";
import { Decision, Queue } from "./Queue.js";

/** It names the submission, so that one which the customer has replaced meanwhile is never decided unseen. */
const decide = (verb, { id, userId, email, legalName, duplicates }) => ({
  route: `POST /admin/kyc/{user}/${verb}`,
  params: { user: userId },
  item: id,
  text: `queues:identity.${verb}`,
  facts: { customer: email, legalName },
  toBody: (values) => ({ ...values, submissionId: id }),
  ...(verb === "approve"
    ? { warning: duplicates?.length > 0 && t("queues:identity.duplicates") }
    : { fields: { reason: sentence() }, isDangerous: true }),
});

const decisionsOn = (submission) =>
  ({
    pending: {
      R: decide("reject", submission),
      A: decide("approve", submission),
    },
    approved: { R: decide("revoke", submission) },
  })[submission.status] ?? {};

// Each reading is a line in the log, and megabytes of photos.
const useSubmission = (user, options) =>
  useRead(
    "/admin/kyc/{user}",
    { user },
    { refetchOnWindowFocus: false, ...options },
  );

function Likeness({ of: { samePerson, samePhoto } }) {
  return <Flags same_person={samePerson} same_photo={samePhoto} />;
}

function Submission({ submission }) {
  const { duplicates, photos } = submission;

  return (
    <>
      {duplicates.length > 0 && (
        <Notice tone="waiting">
          <Text fw={600}>{t("queues:identity.duplicates")}</Text>
          {duplicates.map((other) => (
            <Group key={other.userId} gap={6} mt={6}>
              {userOf(other)}
              <Likeness of={other} />
              <Status status={other.closedAt ? "closed" : other.kycStatus} />
            </Group>
          ))}
        </Notice>
      )}
      {!submission.allCompared && (
        <Notice>{t("queues:identity.comparing")}</Notice>
      )}

      <div className={classes.submission}>
        <Facts
          isBoxed
          facts={{
            legalName: submission.legalName,
            dateOfBirth: formatDate(submission.dateOfBirth),
            country: countryName(submission.country),
            document: nameOf(
              "queues:identity.documents",
              submission.documentType,
            ),
            customer: userOf(submission),
            status: <Status status={submission.status} />,
            reviewedBy: submission.reviewedBy,
            reason: submission.rejectionReason,
          }}
        />
        <div className={classes.photos}>
          {photos.map((photo) => (
            <Photo key={photo.kind} {...photo} />
          ))}
        </div>
      </div>
    </>
  );
}

const sentAt = ({ submittedAt }) =>
  t("queues:identity.sent", { time: formatTime(submittedAt) });

function Summary({ item }) {
  return (
    <>
      <TwoLines first={item.email} second={formatTime(item.submittedAt)} />
      <Likeness of={item} />
    </>
  );
}

function Detail({ item, queue }) {
  const opened = useSubmission(item.userId, {
    queryKey: ["submission", item.id],
    staleTime: "static",
  });
  const isShown = opened.data?.id === item.id;

  return (
    <Decision
      queue={queue}
      title={item.email}
      hint={sentAt(item)}
      isShown={isShown}
      decisions={decisionsOn({ ...opened.data, ...item })}
    >
      <Loaded query={opened}>
        {(submission) =>
          isShown ? (
            <Submission submission={submission} />
          ) : (
            <Notice>{t("queues:identity.replaced")}</Notice>
          )
        }
      </Loaded>
    </Decision>
  );
}

/** For the customer's own page. */
export function LatestSubmission({ userId }) {
  return (
    <Loaded query={useSubmission(userId)}>
      {(submission) => (
        <Panel
          title={t("queues:identity.title")}
          hint={sentAt(submission)}
          actions={Object.values(decisionsOn(submission)).map((action) => (
            <RowButton key={action.text} action={action} />
          ))}
        >
          <div className={classes.alone}>
            <Submission submission={submission} />
          </div>
        </Panel>
      )}
    </Loaded>
  );
}

const queueOf = (status) => [
  status,
  <Queue
    key={status}
    path="/admin/kyc"
    params={{ status }}
    counted="identity"
    empty={t("queues:identity.none")}
    Summary={Summary}
    Detail={Detail}
  />,
];

export function Identity() {
  return (
    <Page text="queues:identity">
      <TextTabs
        text="shell:statuses"
        tabs={Object.fromEntries(
          ["pending", "approved", "rejected", "revoked"].map(queueOf),
        )}
      />
    </Page>
  );
}
