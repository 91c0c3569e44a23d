import { useRoute, type RouteProp } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { parseSignInFragment } from "../services/sign-in-link";

type SignInRoute = RouteProp<{ "sign-in": { "#"?: string } | undefined }>;

function removeFragmentFromAddressBar(): void {
  if (Platform.OS === "web") {
    history.replaceState(history.state, "", location.pathname + location.search);
  }
}

/** Reads the sign-in link that opened the calling screen. Without one, `credentials` is null. */
export function useSignInLink() {
  // useLocalSearchParams would decode the fragment, and a "+" in an address would become a space.
  const fragment = useRoute<SignInRoute>().params?.["#"] ?? "";
  const [dismissedFragment, setDismissedFragment] = useState("");
  // Otherwise the router copies the fragment to the URL of the next screen.
  useEffect(() => removeFragmentFromAddressBar, []);
  return {
    credentials: parseSignInFragment(fragment),
    isDismissed: fragment === dismissedFragment,
    dismiss: () => setDismissedFragment(fragment),
  };
}
