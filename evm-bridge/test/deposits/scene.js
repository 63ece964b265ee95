import { prepareScene } from "../support/scene.js";

export const { chain, relay, begin, skipWaits } = await prepareScene();

export const progressOf = async (bridge) =>
  (await bridge.deposits()).map(
    (each) => `${each.status} ${each.confirmations}`,
  );
