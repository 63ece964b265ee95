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
  const StatusPage = PAGES[query.data?.kycStatus];

  return (
    <PageOnceLoaded title={t("identity.title")} query={query}>
      {(me) => <StatusPage me={me} />}
    </PageOnceLoaded>
  );
};

export default IdentityScreen;
