import type { Notifier } from "./local-push-gateway";

export const notifier: Notifier = {
  requestPermission: () => Notification.requestPermission(),
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: "notifications" });
    return state === "granted";
  },
  showReminder({ title, body }, onTap) {
    new Notification(title, { body }).addEventListener("click", () => {
      window.focus();
      onTap();
    });
  },
};
