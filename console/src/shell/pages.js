import {
  ArrowDownCircle,
  ArrowUpCircle,
  BarChart2,
  Briefcase,
  CheckSquare,
  FileText,
  Gift,
  Globe,
  Home,
  Layers,
  Radio,
  Send,
  Shield,
  Slash,
  Sliders,
  UserCheck,
  Users,
} from "react-feather";

import { BlockedAddresses } from "../pages/compliance/BlockedAddresses.js";
import { Compliance } from "../pages/compliance/Compliance.js";
import { Announcements } from "../pages/markets/Announcements.js";
import { Assets } from "../pages/markets/Assets.js";
import { House } from "../pages/markets/House.js";
import { Markets } from "../pages/markets/Markets.js";
import { Providers } from "../pages/markets/Providers.js";
import { Settings } from "../pages/markets/Settings.js";
import { Overview } from "../pages/overview/Overview.js";
import { Approvals } from "../pages/queues/Approvals.js";
import { Deposits } from "../pages/queues/Deposits.js";
import { Identity } from "../pages/queues/Identity.js";
import { Rebates } from "../pages/queues/Rebates.js";
import { Withdrawals } from "../pages/queues/Withdrawals.js";
import { Log } from "../pages/team/Log.js";
import { Team } from "../pages/team/Team.js";
import { Customers } from "../pages/users/Customers.js";

const page = (name, reads, Icon, Page, path = `/${name}`) => ({
  name,
  route: `GET /admin/${reads}`,
  Icon,
  Page,
  path,
});

/** The pages by their group in the navigation. An operator has those whose `route` they may read. */
export const PAGES = {
  home: [
    page("overview", "overview", Home, Overview, "/"),
    page("users", "users", Users, Customers),
  ],
  queues: [
    page("identity", "kyc", UserCheck, Identity),
    page("withdrawals", "withdrawals", ArrowUpCircle, Withdrawals),
    page("deposits", "deposits", ArrowDownCircle, Deposits),
    page("rebates", "rebates", Gift, Rebates),
    page("approvals", "approvals", CheckSquare, Approvals),
  ],
  markets: [
    page("markets", "instruments", BarChart2, Markets),
    page("assets", "assets", Layers, Assets),
    page("providers", "providers", Radio, Providers),
    page("settings", "settings", Sliders, Settings),
    page("house", "house", Briefcase, House),
    page("announcements", "announcements", Send, Announcements),
  ],
  compliance: [
    page("compliance", "compliance", Globe, Compliance),
    page("addresses", "blocked-addresses", Slash, BlockedAddresses),
  ],
  team: [
    page("team", "operators", Shield, Team),
    page("log", "actions", FileText, Log),
  ],
};
