import { useEffect, useState } from "react";
import { AppState } from "react-native";

const REFRESH_INTERVAL_MS = 60_000;

export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refreshTime = () => setNow(new Date());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener("change", refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
