import { createContext, useContext, useState } from "react";
import { useTranslation } from "../hooks/useTranslation.js";
import { createCalendarSync } from "../services/CalendarService.js";
import { useDevice } from "./DeviceContext.js";
import { useServices } from "./ServicesContext.js";
import { useSession } from "./SessionContext.js";

const CalendarContext = createContext(null);

export const CalendarProvider = ({ children }) => {
  const { i18n } = useTranslation();
  const device = useDevice();
  const { api } = useServices();
  const { user } = useSession();
  const [calendarSync] = useState(() =>
    createCalendarSync({ api, device, userId: user.id, t: i18n.t }),
  );
  return <CalendarContext value={calendarSync}>{children}</CalendarContext>;
};

export const useCalendarSync = () => useContext(CalendarContext);
