export { ConnectionBanner } from "./ConnectionBanner";
export { CrashBoundary } from "./CrashBoundary";
export { OfflineNotice } from "./OfflineNotice";
export { RootedWarning } from "./RootedWarning";
export { WriteButton } from "./WriteButton";
export { WriteStatus } from "./WriteStatus";
