export default function DeleteAccountScreen() {
  return null;
}
