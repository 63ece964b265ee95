import { parseSync, traverse } from "@babel/core";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const PARSING = {
  configFile: false,
  babelrc: false,
  parserOpts: { plugins: ["jsx"] },
};

export const readSources = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter(
      (name) => name.endsWith(".js") && !/^(node_modules|test)\b/.test(name),
    )
    .map((name) => join(folder, name))
    .map((file) => ({ file, code: readFileSync(file, "utf8") }));

/** The keys that an expression can be, with a `*` for each part that is only known at run time. */
function patternsOf(node) {
  switch (node.type) {
    case "StringLiteral":
      return [node.value];
    case "TemplateLiteral":
      return [node.quasis.map(({ value }) => value.cooked).join("*")];
    case "ConditionalExpression":
      return [node.consequent, node.alternate].flatMap(patternsOf);
    case "ArrayExpression":
      return node.elements.flatMap(patternsOf);
    default:
      return ["*"];
  }
}

/** What the `useTranslation` that gave this `t` puts before its keys. */
function prefixOf(call) {
  const [namespace, options] =
    call.scope.getBinding("t").path.node.init.arguments;
  const keyPrefix = options
    ? `${patternsOf(options.properties[0].value)}.`
    : "";

  return `${namespace?.value ?? "common"}:${keyPrefix}`;
}

/** The full key pattern of every `t(…)` and `i18next.t(…)` in a file. */
export function keyPatternsIn(code) {
  const patterns = [];

  traverse(parseSync(code, PARSING), {
    CallExpression(call) {
      const {
        callee,
        arguments: [key],
      } = call.node;
      if ((callee.property ?? callee).name !== "t") return;

      const prefix = callee.property ? "" : prefixOf(call);

      for (const pattern of patternsOf(key)) {
        patterns.push(pattern.includes(":") ? pattern : prefix + pattern);
      }
    },
  });

  return patterns;
}
