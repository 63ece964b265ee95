// Loaded into `tare serve` with `--import`, so that it has the same processes on every machine.

import { syncBuiltinESMExports } from "node:module";
import os from "node:os";

os.availableParallelism = () => 4;
syncBuiltinESMExports();
