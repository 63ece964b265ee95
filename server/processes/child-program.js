import { runChild } from "./child.js";

await runChild();
