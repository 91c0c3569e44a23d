import isEmpty from "lodash/isEmpty";
import pickBy from "lodash/pickBy";

import type { UserChanges } from "../contract/accounts";
import type { RequestApi } from "./request-api";
import { useSessionStore } from "./session-store";
import { useSettingsStore, type Settings } from "./settings-store";

function getSettingsChangedSince(baseline: Settings): Partial<Settings> {
  return pickBy(
    useSettingsStore.getState(),
    (value, key) => value !== baseline[key as keyof Settings],
  );
}

/**
 * Saves `userChanges` and the settings changed since the last sync on the User record, then applies
 * the record to the device. Calls must not overlap.
 */
export async function syncAccount(requestApi: RequestApi, userChanges: UserChanges): Promise<void> {
  const { session, syncedSettings } = useSessionStore.getState();
  if (!session) {
    return;
  }
  const sentSettings = useSettingsStore.getState();
  const baseline = syncedSettings ?? useSettingsStore.getInitialState();
  const body = { ...getSettingsChangedSince(baseline), ...userChanges };
  const user = isEmpty(body)
    ? await requestApi("getAccount", {})
    : await requestApi("updateAccount", { body });
  if (useSessionStore.getState().session?.token !== session.token) {
    return;
  }

  // `notifyDaily` and `pushToken` depend on one device's permission, so no other device adopts them.
  const mergedSettings = { ...sentSettings, locale: user.locale, notifyTime: user.notifyTime };
  const changesDuringRequest = getSettingsChangedSince(sentSettings);
  useSessionStore.setState({ session: { ...session, user }, syncedSettings: mergedSettings });
  useSettingsStore.setState({ ...mergedSettings, ...changesDuringRequest });
}
