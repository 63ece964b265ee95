// One chain serves all of these.

import "./operating/command.js";
import "./operating/contract.js";
import "./operating/rollups.js";
import "./operating/settings.js";
