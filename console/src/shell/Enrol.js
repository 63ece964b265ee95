import { useQuery } from "@tanstack/react-query";
import { useLocation } from "wouter";

import { code, newPassword } from "../actions/fields.js";
import { call } from "../api/client.js";
import { beginSession } from "../api/session.js";
import { Facts } from "../parts/Facts.js";
import { QrCode } from "../parts/QrCode.js";
import { Loaded } from "../parts/states.js";
import { Copyable } from "../parts/values.js";
import { roleNames, t } from "../texts.js";
import { Door, DoorForm } from "./Door.js";

/** The invitation is in the link's fragment, which no proxy sees or logs. */
export function Enrol() {
  const [, navigate] = useLocation();
  const invitation = location.hash.slice(1);
  const enrolment = useQuery({
    queryKey: ["enrolment", invitation],
    queryFn: () =>
      call("POST /admin/enrolment/start", { body: { invitation } }),
    // The key must not change under someone who has gone to their authenticator.
    staleTime: "static",
  });

  async function finish(values) {
    const body = { invitation, ...values };

    await beginSession(await call("POST /admin/enrolment/finish", { body }));
    navigate("/", { replace: true });
  }

  return (
    <Door text="shell:enrol">
      <Loaded query={enrolment}>
        {({ name, roles, secret, uri }) => (
          <>
            <QrCode value={uri} />
            <Facts
              isBoxed
              facts={{
                name,
                roles: roleNames(roles),
                key: <Copyable value={secret} />,
              }}
            />
            <DoorForm
              fields={{ password: newPassword(), code: code() }}
              button={t("shell:enrol.button")}
              onSubmit={finish}
            />
          </>
        )}
      </Loaded>
    </Door>
  );
}
