// One exchange serves all of these. Those that count what the whole exchange holds come first.

import "./back-office/figures.js";
import "./back-office/queues.js";
import "./back-office/search.js";
import "./back-office/customers.js";
import "./back-office/identity.js";
import "./back-office/announcements.js";
