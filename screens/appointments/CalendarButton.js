import { useState } from "react";
import { View } from "react-native";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import Text from "../../components/common/Text.js";
import Icon from "../../components/icons/Icon.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useAddToCalendar, useCalendarLinks } from "../../services/queries/calendar.js";
import { colors, layout } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";

const CalendarButton = ({ appointment, variant }) => {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const addToCalendar = useAddToCalendar();
  const isAdded = appointment.id in useCalendarLinks();
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState(null);

  const handleAdd = async () => {
    setError(null);
    setIsAdding(true);
    await addToCalendar(appointment).catch(setError);
    setIsAdding(false);
  };

  if (isAdded) {
    return (
      <View aria-live="polite" style={layout.tightRow}>
        <Icon name="checkmark-circle" />
        <Text variant="strong" color={colors.tealText}>
          {t("appointments.inCalendar")}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        title={t("appointments.addToCalendar")}
        icon="calendar-outline"
        variant={variant}
        loading={isAdding}
        onPress={handleAdd}
      />
      {error && (
        <Banner message={getErrorMessage(error, t)}>
          {error.code === "calendar_denied" && (
            <Button title={t("common.openSettings")} variant="secondary" onPress={openSettings} />
          )}
        </Banner>
      )}
    </>
  );
};

export default CalendarButton;
