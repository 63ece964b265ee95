export { createBus } from "./bus.js";
export { createChannel } from "./channel.js";
export { createNats } from "./nats.js";
export { createRemoteEngine } from "./remote-engine.js";
export { createSharedEngine } from "./shared-engine.js";
