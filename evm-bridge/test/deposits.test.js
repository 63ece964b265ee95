// One chain serves all of these.

import "./deposits/crediting.js";
import "./deposits/awkward-tokens.js";
import "./deposits/faulty-nodes.js";
import "./deposits/sweeps.js";
import "./deposits/reorganisations.js";
