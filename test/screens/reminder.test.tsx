import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, Platform, Switch } from "react-native";

// This import mocks expo-notifications, so it precedes device-push-gateway.
import { notificationCenter, notificationsMock, tapNotification } from "../app/notification-center";

import { createDevicePushGateway } from "../../services/push/device-push-gateway";
import { formatReminderTime, parseReminderTime } from "../../services/push/reminder-schedule";
import { setAppState } from "../app/app-state";
import { pressControl, settleApp } from "../app/interactions";
import { createPushGatewayMock } from "../app/push-gateway-mock";
import { renderApp, restartApp } from "../app/render-app";

const HINT = /As notificações do Verbete estão bloqueadas/;
const services = { pushGateway: createDevicePushGateway() };

// Testing Library finds only the iOS switch by its role.
function getSwitch() {
  return screen.UNSAFE_getByType(Switch);
}

async function setSwitch(isOn: boolean) {
  fireEvent(getSwitch(), "valueChange", isOn);
  await settleApp();
}

async function openSettingsAndTurnOn(options = {}) {
  const { api } = await renderApp("/settings", { services, ...options });
  await setSwitch(true);
  return api;
}

async function pickTime(time: string) {
  const date = parseReminderTime(time);
  if (Platform.OS === "android") {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementationOnce(({ onValueChange }) => onValueChange!({} as any, date));
    await pressControl(/^Horário/);
  } else {
    const event = { nativeEvent: { timestamp: date.getTime() } };
    fireEvent(screen.getByLabelText("Horário"), "change", event);
    await settleApp();
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-03-10T00:00:30-03:00") });
});

test("turning the reminder on schedules each coming day with its word", async () => {
  await openSettingsAndTurnOn();

  expect(notificationCenter.scheduled.slice(0, 2).map(({ content }) => content)).toMatchObject([
    { title: "Palavra do dia: cafuné", body: "Carinho feito no cabelo de alguém." },
    { title: "Palavra do dia: efêmero", body: "Que dura muito pouco." },
  ]);
});

test("turning it off cancels the schedule", async () => {
  await openSettingsAndTurnOn();

  await setSwitch(false);

  expect(notificationCenter.scheduled).toEqual([]);
});

test("changing the time three times leaves one schedule", async () => {
  await openSettingsAndTurnOn();

  await pickTime("07:00");
  await pickTime("12:15");
  await pickTime("21:40");

  const times = notificationCenter.scheduled.map(({ trigger }) => formatReminderTime(trigger.date));
  expect(times).toEqual(Array(15).fill("21:40"));
});

test("a change of language rewrites the notifications", async () => {
  await openSettingsAndTurnOn();

  await pressControl("English", "radio");

  expect(notificationCenter.scheduled[0].content.title).toBe("Word of the day: cafuné");
});

test("a failure to schedule is shown", async () => {
  notificationsMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Refused"));

  await openSettingsAndTurnOn();

  expect(screen.getByText(/Não deu para atualizar o lembrete/)).toBeOnTheScreen();
});

test("a member's reminder and push token are saved on the account", async () => {
  const pushGateway = createPushGatewayMock();
  pushGateway.register.mockResolvedValue("token-1");

  const api = await openSettingsAndTurnOn({ isSignedIn: true, services: { pushGateway } });

  expect(api.state.user).toMatchObject({ notifyDaily: true, pushToken: "token-1" });
});

test("without a gateway, Settings says that reminders are in the phone app", async () => {
  await renderApp("/settings", { services: { pushGateway: null } });

  expect(screen.getByText("Os lembretes ficam no aplicativo para celular.")).toBeOnTheScreen();
});

describe("permission", () => {
  test("is not requested before the reminder is turned on", async () => {
    await renderApp("/settings", { services });

    expect(notificationCenter.permission).toBe("undetermined");
    expect(screen.queryByText(HINT)).toBeNull();
  });

  test("denied at the prompt turns the switch off and shows the hint", async () => {
    notificationCenter.promptAnswer = "denied";

    await openSettingsAndTurnOn();

    expect(getSwitch().props.value).toBe(false);
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  test("revoked in the system's settings turns the switch off and shows the hint", async () => {
    await openSettingsAndTurnOn();

    notificationCenter.permission = "denied";
    await setAppState("active");

    expect(getSwitch().props.value).toBe(false);
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });
});

describe("the hint", () => {
  beforeEach(async () => {
    notificationCenter.promptAnswer = "denied";
    await openSettingsAndTurnOn();
  });

  test("survives a restart", async () => {
    await restartApp("/settings", { services });

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  test("leads to the system's settings", async () => {
    await pressControl("Abrir os ajustes do aparelho");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("disappears once permission is granted", async () => {
    notificationCenter.permission = "granted";
    await setAppState("active");

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe("a tap on a notification", () => {
  test("opens its word in the running app", async () => {
    await openSettingsAndTurnOn();

    act(() => tapNotification(notificationCenter.scheduled[1]));
    await settleApp();

    expect(screen).toHavePathname("/word/efêmero");
  });

  test("opens its word in a killed app", async () => {
    tapNotification({ content: { data: { wordId: "ação" } } });

    await renderApp("/", { services });
    await settleApp();

    expect(screen).toHavePathname("/word/ação");
  });
});
