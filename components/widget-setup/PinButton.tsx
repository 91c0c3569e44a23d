import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import { showToast } from "../../stores/toast-store";
import type { WidgetKind } from "../../widgets/kinds";
import { Button } from "../button/Button";

export function PinButton({ kind }: { kind: WidgetKind }) {
  const { t } = useTranslation("widgets");
  const requestPin = useServices().widgetGateway?.requestPin;
  if (!requestPin) {
    return null;
  }

  const pinWidget = async () => {
    const isSupported = await requestPin(kind).catch(() => false);
    if (!isSupported) {
      showToast(t("pinUnsupported"));
    }
  };

  return (
    <Button
      variant="onPage"
      icon="add"
      label={t("pin")}
      aria-label={`${t("pin")}: ${t(`${kind}.title`)}`}
      onPress={() => void pinWidget()}
    />
  );
}
