export default function RatesScreen() {
  return null;
}
