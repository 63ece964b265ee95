import { accountScenes } from "./account.js";
import { alertScenes } from "./alerts.js";
import { authScenes } from "./auth.js";
import { chartScenes } from "./chart.js";
import { complianceScenes } from "./compliance.js";
import { convertScenes } from "./convert.js";
import { crowdedScenes } from "./crowded.js";
import { extremeScenes } from "./extremes.js";
import { inboxScenes } from "./inbox.js";
import { linkScenes } from "./link.js";
import { peopleScenes } from "./people.js";
import { positionScenes } from "./positions.js";
import { stateScenes } from "./states.js";
import { thinMarketScenes } from "./thin-markets.js";
import { tradingScenes } from "./trading.js";
import { walletScenes } from "./wallet.js";

/**
 * Each scene gets a fresh phone. `cast` gives the user who is signed in on it, `phone` presets its hardware,
 * and `play` walks through the app, calling `shot` at each stop. One that `crashes` does so on purpose.
 */
export const SCENES = {
  ...authScenes,
  ...peopleScenes,
  ...tradingScenes,
  ...alertScenes,
  ...chartScenes,
  ...positionScenes,
  ...walletScenes,
  ...convertScenes,
  ...accountScenes,
  ...inboxScenes,
  ...stateScenes,
  ...linkScenes,
  ...extremeScenes,
  ...thinMarketScenes,
  ...complianceScenes,
  ...crowdedScenes,
};
