import { useQuery } from "@tanstack/react-query";

import { findPortugueseVoice } from "../services/speech";

export function usePortugueseVoice() {
  const { data } = useQuery({
    queryKey: ["portuguese-voice"],
    queryFn: findPortugueseVoice,
    gcTime: Infinity,
  });
  return data ?? null;
}
