import { addAnnouncementCommands } from "./announcements.js";
import { addApprovalCommands } from "./approvals.js";
import { addAssetCommands } from "./assets.js";
import {
  addBlockedAddressCommands,
  addComplianceCommands,
} from "./compliance.js";
import { addCustodyCommands } from "./custody.js";
import { addDepositCommands } from "./deposits.js";
import { addHouseCommands } from "./house.js";
import { addInstrumentCommands } from "./instruments.js";
import { addKeyCommands } from "./keys.js";
import { addKycCommands } from "./kyc.js";
import { addLogCommand } from "./log.js";
import { addOverviewCommands } from "./overview.js";
import { addCapCommands } from "./position-caps.js";
import { addProviderCommands } from "./providers.js";
import { addRebateCommands } from "./rebates.js";
import { addSettingCommands } from "./rule-settings.js";
import { addTeamCommands } from "./team.js";
import { addUserCommands } from "./users.js";
import { addWithdrawalCommands } from "./withdrawals.js";

const CONFIG_HELP = `
Environment:
  TARE_URL             the exchange's admin port; by default, the one on this machine
  TARE_OPERATOR_TOKEN  your token, from \`tare operators add\``;

export function defineCommand(admin) {
  admin
    .option("--json", "print JSON instead of tables")
    .addHelpText("after", CONFIG_HELP);

  addOverviewCommands(admin);
  addInstrumentCommands(admin);
  addSettingCommands(admin);
  addUserCommands(admin);
  addKycCommands(admin);
  addComplianceCommands(admin);
  addBlockedAddressCommands(admin);
  addProviderCommands(admin);
  addKeyCommands(admin);
  addCapCommands(admin);
  addAssetCommands(admin);
  addHouseCommands(admin);
  addDepositCommands(admin);
  addWithdrawalCommands(admin);
  addCustodyCommands(admin);
  addRebateCommands(admin);
  addAnnouncementCommands(admin);
  addApprovalCommands(admin);
  addTeamCommands(admin);
  addLogCommand(admin);
}
