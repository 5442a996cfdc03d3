import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** Returns what the entry point handed in: `{platform, connection, pushService}`, plus the outbox. */
export function useServices() {
  return use(ServicesContext);
}

export function usePlatform() {
  return useServices().platform;
}
