import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimeInput } from "@/services/device/DateTimeInput";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const NOW = new Date("2026-06-12T19:00:00Z");

/** Picks `date` in whichever native control the platform shows, and returns the resulting value. */
function pickDateTime(date) {
  const onChange = jest.fn();
  const props = {
    value: NOW,
    maximumDate: NOW,
    locale: "en",
    accessibilityLabel: "Date",
    onChange,
  };
  render(<DateTimeInput mode="datetime" {...props} />);
  if (Platform.OS === "ios") {
    fireEvent(screen.getByLabelText("Date"), "valueChange", {}, date);
  } else {
    DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange }) => {
      const picked = new Date(value);
      if (mode === "date") picked.setFullYear(date.getFullYear(), date.getMonth(), date.getDate());
      else picked.setHours(date.getHours(), date.getMinutes());
      onValueChange({}, picked);
    });
    fireEvent.press(screen.getByLabelText("Date"));
  }
  return onChange.mock.lastCall[0];
}

test("reports the picked day and time together", () => {
  const date = new Date("2026-06-03T08:30:00Z");

  expect(pickDateTime(date)).toEqual(date);
});

test("limits a picked time to the maximum", () => {
  expect(pickDateTime(new Date("2026-06-12T19:45:00Z"))).toEqual(NOW);
});
