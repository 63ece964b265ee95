// `npm start`. It may run before anything is installed, so the rest is imported late.

import { installDependencies } from "./dependencies.js";

await installDependencies();
await import("../../console/build.js");
await import("../sandbox.js");
