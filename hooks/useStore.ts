import { createContext, use } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";

import type { Services } from "../services";
import type { AppDispatch, AppStore, RootState } from "../store/types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error("useServices requires a ServicesContext provider");
  }
  return services;
}
