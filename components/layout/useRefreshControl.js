import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { useServices } from "../../context/ServicesContext.js";
import { colors } from "../../styles/index.js";

/** A pull-to-refresh control that refetches every query in use. */
export const useRefreshControl = () => {
  const { queryClient, connectivity } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    if (onlineManager.isOnline()) await queryClient.refetchQueries({ type: "active" });
    else await connectivity.checkServer();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.teal]}
      tintColor={colors.teal}
    />
  );
};
