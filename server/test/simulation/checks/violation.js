// The checks share no formula with the engine or the rules, so that one mistake cannot pass in both.

import { inspect } from "node:util";

export class Violation extends Error {
  constructor(rule, evidence) {
    super(`Broken: ${rule}\n${inspect(evidence, { depth: 4 })}`);
    this.rule = rule;
  }
}

export function ensure(holds, rule, evidence) {
  if (!holds) throw new Violation(rule, evidence);
}
