export {
  AwaitedPrices,
  ConnectionBanner,
  HeaderWithBanner,
} from "./ConnectionBanner";
export { CrashBoundary } from "./CrashBoundary";
export { Download } from "./Progress";
export { RestrictionHero, RestrictionNotice } from "./Restriction";
export { RootedWarning } from "./RootedWarning";
export { UpdateGate } from "./UpdateGate";
export {
  OfflineNotice,
  WriteButton,
  WriteOutcome,
  WriteStatus,
} from "./WriteStatus";
