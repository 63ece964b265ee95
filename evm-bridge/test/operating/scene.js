import { newAddress, prepareScene } from "../support/scene.js";

export const { chain, relay, db, begin, open } = await prepareScene();

export const OUTSIDE = newAddress();
