/** react-native-web's lists don't snap to a row, so in a browser the time is typed. */
export default function TimeWheels({ fallback }) {
  return fallback
}
