// On Android the real module throws at import unless its native half is there.
export default function DateTimePicker() {
  return null;
}

export const DateTimePickerAndroid = { open() {} };
