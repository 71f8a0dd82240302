export default function CalculatorScreen() {
  return null;
}
