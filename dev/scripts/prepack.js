// `npm pack` silently leaves out a bundled workspace that is not installed, as some are not after `npm start`.

import { ALL_WORKSPACES, installDependencies } from "./dependencies.js";

await installDependencies(ALL_WORKSPACES);
