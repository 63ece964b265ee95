import { code, line, password } from "../actions/fields.js";
import { call } from "../api/client.js";
import { beginSession } from "../api/session.js";
import { t } from "../texts.js";
import { Door, DoorForm } from "./Door.js";

const signIn = (body) =>
  call("POST /admin/session", { body }).then(beginSession);

/** `name` is that of the operator whose session has just ended, if one has. */
export function SignIn({ name }) {
  return (
    <Door text={name ? "shell:expired" : "shell:signIn"}>
      <DoorForm
        fields={{
          name: line({
            initial: name,
            autoComplete: "username",
            autoCapitalize: "none",
          }),
          password: password(),
          code: code(),
        }}
        button={t("shell:signIn.button")}
        onSubmit={signIn}
      />
    </Door>
  );
}
