// Who may call each operator route, besides owners. Written out, so that no route gains a role by a slip.

const ROUTES_BY_ROLES = {
  "support compliance markets treasury": `
    GET me, POST me/password, DELETE session,
    GET approvals, POST approvals/{id}/approve, POST approvals/{id}/reject,
    GET instruments, GET instruments/{symbol}, GET settings, GET assets, GET assets/{asset},
    GET overview, GET alerts, POST alerts/{id}/close, GET figures, GET figures/markets,
    GET compliance, GET announcements`,
  "support compliance treasury": `
    GET users/{user}, GET deposits, GET withdrawals, GET withdrawals/{id}, GET blocked-addresses,
    GET users, GET users/{user}/notes, POST users/{user}/notes,
    GET users/{user}/balances, GET users/{user}/orders, GET users/{user}/positions, GET users/{user}/fills,
    GET users/{user}/ledger, GET users/{user}/deposits, GET users/{user}/withdrawals,
    GET users/{user}/sessions, GET users/{user}/security-log, GET users/{user}/notices`,
  "support compliance markets": `
    DELETE api-keys/{id}`,
  "support compliance": `
    POST users/{user}/freeze, POST users/{user}/unfreeze, POST users/{user}/lock, POST users/{user}/unlock,
    POST users/{user}/reset-2fa, POST users/{user}/change-email, POST users/{user}/cancel-orders`,
  "compliance treasury": `
    POST withdrawals/{id}/release, POST withdrawals/{id}/reject,
    GET rebates, GET rebates/{id}/counterparties, POST rebates/{id}/pay, POST rebates/{id}/refuse`,
  "markets treasury": `
    POST assets`,
  compliance: `
    GET kyc, GET kyc/{user}, POST kyc/{user}/approve, POST kyc/{user}/reject, GET actions,
    POST kyc/{user}/revoke, PUT users/{user}/country, PATCH compliance, POST compliance/preview,
    POST blocked-addresses, DELETE blocked-addresses/{address}`,
  markets: `
    POST instruments, PATCH instruments/{symbol}, POST instruments/{symbol}/halt, POST instruments/{symbol}/resume,
    POST instruments/{symbol}/delist, POST instruments/{symbol}/keep, PUT settings/{name},
    POST api-keys/{id}/scopes, GET position-caps, PUT position-caps/{user},
    GET providers, PATCH providers/{user}, POST announcements`,
  treasury: `
    PATCH assets/{asset}, POST assets/{asset}/networks, PATCH assets/{asset}/networks/{network},
    GET house, POST house/{account}/deposit-addresses, POST house/transfers, POST deposits/{id}/resolve,
    GET custody/balances, GET custody/events`,
  owner: `
    GET operators, POST operators, DELETE operators/{name}, POST operators/{name}/grant,
    POST operators/{name}/revoke, POST operators/{name}/reset, POST tokens`,
};

export const ROLES = ["support", "compliance", "markets", "treasury", "owner"];

export function rolesFor({ name }) {
  const isListed = ([, routes]) =>
    routes.trim().split(/,\s+/).includes(name.replace("/admin/", ""));
  const [roles] = Object.entries(ROUTES_BY_ROLES).find(isListed) ?? [];
  if (!roles) throw new Error(`Add ${name} to guards/support/roles.js.`);

  return ROLES.filter((role) => role === "owner" || roles.includes(role));
}
