import { useEffect } from "react";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useGoBackWhen } from "../../hooks/useGoBackWhen";
import { useSignInLink } from "../../hooks/useSignInLink";
import { finishSignIn } from "../../stores/member-actions";
import { CodeSignIn } from "./CodeSignIn";
import { LinkStep } from "./LinkStep";
import { NameStep } from "./NameStep";
import { OtherAccountStep } from "./OtherAccountStep";

export function SignInFlow() {
  const user = useCurrentUser();
  const { credentials, isDismissed, dismiss } = useSignInLink();
  const link = isDismissed ? null : credentials;
  const isLinkForOtherAccount = user !== null && link !== null && link.email !== user.email;

  useGoBackWhen(user !== null && !user.hasDefaultName && !isLinkForOtherAccount);
  // Unmounting covers every way of leaving, including the system's back gesture.
  useEffect(() => finishSignIn, []);

  if (isLinkForOtherAccount) {
    return <OtherAccountStep currentEmail={user.email} linkEmail={link.email} />;
  }
  if (user) {
    return user.hasDefaultName ? <NameStep defaultName={user.displayName} /> : null;
  }
  if (link) {
    return <LinkStep key={link.code} credentials={link} onRequestNewCode={dismiss} />;
  }
  return <CodeSignIn initialEmail={credentials?.email ?? ""} />;
}
