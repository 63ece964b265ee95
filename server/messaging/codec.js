// Plain data as bytes. Node's own serializer keeps all that it has encoded alive into V8's old space, which in a
// cascade of liquidations means a full collection every few seconds.

import { Packr } from "msgpackr/pack";

const packr = new Packr({ useBigIntExtension: true, useToJSON: false });

export const serialize = (value) => packr.pack(value);
export const deserialize = (bytes) => packr.unpack(bytes);
