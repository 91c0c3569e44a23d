import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import type { PushGateway } from "../../services/push/push-gateway";
import { useReminderStore } from "../../stores/reminder-store";
import { useSettingsStore } from "../../stores/settings-store";
import { Footnote } from "../card/Footnote";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { SettingsRow } from "../settings/SettingsRow";
import { PermissionHint } from "./PermissionHint";
import { ReminderSwitch } from "./ReminderSwitch";
import { TimePicker } from "./TimePicker";

function ReminderControls({ pushGateway }: { pushGateway: PushGateway }) {
  const { t } = useTranslation("reminder");
  const { notifyDaily, notifyTime } = useSettingsStore();
  const isPermissionDenied = useReminderStore((state) => state.isPermissionDenied);
  return (
    <>
      <RowGroup>
        <SettingsRow icon="bell" label={t("dailyWord")}>
          <ReminderSwitch pushGateway={pushGateway} />
        </SettingsRow>
        {notifyDaily && (
          <SettingsRow icon="clock" label={t("time")}>
            <TimePicker
              label={t("time")}
              time={notifyTime}
              onChange={(time) => useSettingsStore.setState({ notifyTime: time })}
            />
          </SettingsRow>
        )}
        {isPermissionDenied && <PermissionHint />}
      </RowGroup>
      <Footnote text={t("description")} />
    </>
  );
}

export function ReminderSection() {
  const { t } = useTranslation("reminder");
  const { pushGateway } = useServices();
  return (
    <>
      <SectionHeader title={t("title")} />
      {pushGateway ? (
        <ReminderControls pushGateway={pushGateway} />
      ) : (
        <RowGroup>
          <SettingsRow icon="bell" label={t("phoneOnly")} />
        </RowGroup>
      )}
    </>
  );
}
