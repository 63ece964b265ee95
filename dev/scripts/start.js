// `npm start`. It may run before anything is installed, so the rest is imported late.

import { installDependencies, workspacesToStart } from "./dependencies.js";

await installDependencies(workspacesToStart(process.argv));
await import("../../console/build.js");
await import("../sandbox.js");
