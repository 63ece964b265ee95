const FIELDS = [
  "revision",
  "blockedCountries",
  "identityBeforeDeposits",
  "identityBeforeLeverage",
];

/** The operator's rules on countries and identity. Every trader points at the one object, so a change binds all at once. */
export class Compliance {
  revision = 0;
  blockedCountries = null;
  identityBeforeDeposits = false;
  identityBeforeLeverage = false;

  blocked = new Set();
  changed = false;

  /** Takes a stored record, or some of its fields. */
  set(fields) {
    for (const name of FIELDS) this[name] = fields[name] ?? this[name];
    this.blocked = new Set(this.blockedCountries);
  }

  get table() {
    return "compliance";
  }

  toRecord() {
    const fields = FIELDS.map((name) => [name, this[name]]);

    return { onlyRow: true, ...Object.fromEntries(fields) };
  }
}
