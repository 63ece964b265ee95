export { ConnectionBanner } from "./ConnectionBanner";
export { CrashBoundary } from "./CrashBoundary";
export { RootedWarning } from "./RootedWarning";
export { WriteStatus } from "./WriteStatus";
