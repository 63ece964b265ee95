import { bitcoin } from "./bitcoin.js";
import { ethereum } from "./ethereum.js";
import { solana } from "./solana.js";
import { tron } from "./tron.js";
import { xrp } from "./xrp.js";

/**
 * The format of each network. Any of its functions may answer `{ problem }` instead.
 * - `decode(text)`: `{ address, account }`, the canonical text and the bytes that name the owner.
 * - `readRequest(path, parameters)`: `{ recipient, token, amount, atomicAmount, memo }`, still unchecked.
 * - `readMemo(text)`, where transfers carry one: `{ memo }`.
 */
export const FORMATS = { bitcoin, ethereum, tron, solana, xrp };

export const NETWORKS = Object.keys(FORMATS);
