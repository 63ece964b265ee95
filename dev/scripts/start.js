// `npm start`. It may run before anything is installed, so the sandbox is imported late.

import { installDependencies } from "./dependencies.js";

await installDependencies();
await import("../sandbox.js");
