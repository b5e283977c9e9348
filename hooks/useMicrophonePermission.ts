import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useAdapters } from "./useAdapters";

const QUERY_KEY = ["microphone-denied"];

interface MicrophonePermission {
  isDenied: boolean;
  requestPermission: () => Promise<boolean>;
}

export function useMicrophonePermission(): MicrophonePermission {
  const { recorder } = useAdapters();
  const queryClient = useQueryClient();
  // With a staleTime of 0, the permission is read again on return from Settings.
  const { data: isDenied = false } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => recorder.isPermissionDenied(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await recorder.requestPermission();
    // Closing the prompt starts a refetch, whose result can predate the answer.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, !isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
