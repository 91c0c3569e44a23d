import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { User } from "../../contract/accounts";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { openSignIn } from "../../services/navigation";
import { Button } from "../button/Button";
import { EmptyState } from "../feedback/EmptyState";
import { ScreenScrollView } from "../screen/ScreenScrollView";

type RoleGuardProps = { requiredRole: User["role"]; children: ReactNode };

export function RoleGuard({ requiredRole, children }: RoleGuardProps) {
  const { t } = useTranslation(["account", "signIn"]);
  const user = useCurrentUser();
  if (user?.role === requiredRole || user?.role === "moderator") {
    return children;
  }
  return (
    <ScreenScrollView>
      {user ? (
        <EmptyState icon="moderation" message={t("access.moderatorsOnly")} />
      ) : (
        <EmptyState icon="person" message={t("access.signInRequired")}>
          <Button label={t("signIn:title")} onPress={openSignIn} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
