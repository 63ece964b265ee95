// One exchange serves all of these.

import "./binance/quoting.js";
import "./binance/hedging.js";
import "./binance/recovery.js";
import "./binance/starting.js";
