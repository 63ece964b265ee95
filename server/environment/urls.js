// The addresses of the exchange's peers. One on another machine must be reached in a way that is safe.

import ipaddr from "ipaddr.js";
import { z } from "zod";

const LOGIN = /^\w+:\/\/(.*)@/s;
const QUERY = /\?[\w.]+=[^#]*$/;
const BEFORE_NEXT_URL = /\s*,\s*(?=\w+:\/\/)/;

export function isLoopback(host) {
  const name = host.replace(/^\[(.*)\]$/, "$1").toLowerCase();

  return ipaddr.isValid(name)
    ? ipaddr.process(name).range() === "loopback"
    : name === "localhost";
}

/** One that would cut a password short, or be read as the start of an escape. */
function findMisreadCharacter(text) {
  const address = URL.canParse(text) ? text.replace(QUERY, "") : text;
  const [, login = ""] = LOGIN.exec(address) ?? [];

  try {
    decodeURIComponent(login);
  } catch {
    return "%";
  }
  return login.match(/[#/?]/)?.[0];
}

const url = (protocols, example) =>
  z.string().transform((text, context) => {
    const character = findMisreadCharacter(text);
    const parsed = URL.parse(text);

    if (character) {
      context.addIssue(
        `has a "${character}" in its user or password; write it as ${encodeURIComponent(character)}`,
      );
    } else if (!protocols.includes(parsed?.protocol)) {
      context.addIssue(`must be an address such as ${example}`);
    }
    return parsed;
  });

export const webUrl = (example) => url(["http:", "https:"], example);

/** Of a page that the app links to, if there is one. */
export const pageUrl = (example) =>
  url(["https:"], example).transform(String).optional();

/** Of a service that is sent a bearer token. */
export const serviceUrl = (example) =>
  webUrl(example)
    .refine(
      ({ username, password }) => !username && !password,
      "must have no user or password; the token has a variable of its own",
    )
    .refine(
      ({ protocol, hostname }) => protocol === "https:" || isLoopback(hostname),
      "must start with https:// unless it is on this machine",
    )
    .transform(({ href }) => href.replace(/\/$/, ""));

/** With no host, pg goes to this machine. One that is a path names the folder of a Unix socket. */
function isLocalDatabase({ hostname, searchParams }) {
  const host = searchParams.get("host") || hostname;
  return /^($|\/|%2f)/i.test(host) || isLoopback(host);
}

// Unlike libpq, pg never tries TLS unless it is told to.
const statesTls = ({ searchParams }) =>
  Boolean(searchParams.get("sslmode") || searchParams.get("ssl"));

export const databaseUrl = url(
  ["postgres:", "postgresql:"],
  "postgres://user:password@host/tare",
)
  .refine(
    (server) => statesTls(server) || isLocalDatabase(server),
    "must end with ?sslmode=verify-full unless it is on this machine; or with ?sslmode=disable, if nobody else can reach the network between them",
  )
  .transform(String);

// Left to itself, the mail client goes on without TLS if the server, or anyone on the way, does not offer it.
const insistsOnTls = ({ protocol, searchParams }) =>
  protocol === "smtps:" || searchParams.get("requireTLS") === "true";

export const smtpUrl = url(
  ["smtp:", "smtps:"],
  "smtps://user:password@mail.example.com",
)
  .refine(
    (server) => insistsOnTls(server) || isLoopback(server.hostname),
    "must start with smtps://, or end with ?requireTLS=true for STARTTLS, unless it is on this machine",
  )
  .transform(String);

/** Gives URL objects. The first one's login serves for all. */
export const natsUrls = z
  .string()
  .transform((text) => text.split(BEFORE_NEXT_URL))
  .pipe(z.array(url(["nats:", "tls:"], "nats://user:password@host:4222")))
  .refine(
    (servers) =>
      servers[0].username ||
      servers.every(({ hostname }) => isLoopback(hostname)),
    "needs a password or a token unless it is on this machine, since whoever can publish there can move money",
  );
