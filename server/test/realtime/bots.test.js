// One exchange serves all of these. The first needs it without listeners, and the last restarts it.

import "./bots/channels.js";
import "./bots/order-entry.js";
import "./bots/reference.js";
import "./bots/frames.js";
import "./bots/closing.js";
