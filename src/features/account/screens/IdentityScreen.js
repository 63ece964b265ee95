import { useTranslation } from "react-i18next";

import {
  IdentityApproved,
  IdentityNotStarted,
  IdentityPending,
  IdentityRejected,
} from "../components/identity/IdentityPages";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { useWatchedMe } from "../queries";

const PAGES = {
  none: IdentityNotStarted,
  pending: IdentityPending,
  approved: IdentityApproved,
  rejected: IdentityRejected,
};

const IdentityScreen = () => {
  const { t } = useTranslation("account");
  const query = useWatchedMe();
  // A status that this release does not know is some further step of the review.
  const StatusPage = PAGES[query.data?.kycStatus] ?? IdentityPending;

  return (
    <PageOnceLoaded title={t("identity.title")} query={query}>
      {(me) => <StatusPage me={me} />}
    </PageOnceLoaded>
  );
};

export default IdentityScreen;
