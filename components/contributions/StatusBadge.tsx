import { useTranslation } from "react-i18next";

import type { ColorName } from "../../constants/colors";
import type { DefinitionStatus } from "../../contract/definitions";
import { Badge } from "../card/Badge";

const STATUS_COLORS: Record<DefinitionStatus, ColorName> = {
  pending: "accent",
  published: "positive",
  rejected: "negative",
  hidden: "negative",
};

export function StatusBadge({ status }: { status: DefinitionStatus }) {
  const { t } = useTranslation("contributions");
  return <Badge label={t(`statuses.${status}`)} color={STATUS_COLORS[status]} />;
}
